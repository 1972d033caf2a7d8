import { Mutex } from 'async-mutex';
import closeWithGrace from 'close-with-grace';
import type { FastifyInstance } from 'fastify';

import { ownOrigins } from './addresses';
import { buildApp, servicesOf } from './app';
import { endSignInsOnce } from './auth/restores';
import { openDatabase } from './db/open';
import { readSettings, type Environment, type ServerSettings } from './settings';
import { checkForRestore, runUpkeep, UPKEEP_INTERVAL } from './upkeep';

/** How long a shutdown waits for requests in progress. */
const TIME_TO_FINISH_MS = 3_000;

export interface ServeOptions {
  env: Environment;
  /** The web build to serve. Without it there are only the API and the hosted pages. */
  webDir?: string;
  /** Where SQLite lives when DATA_DIR is not set. */
  defaultDataDir: string;
}

/** Runs the upkeep now, at intervals, and once more before the database closes. */
function keepUp(app: FastifyInstance): void {
  const services = servicesOf(app);
  const turns = new Mutex();
  const run = (): Promise<void> =>
    turns
      .runExclusive(() => runUpkeep(services))
      .catch(({ code, stack }: NodeJS.ErrnoException) => app.log.error({ code, stack }));
  const timer = setInterval(() => turns.isLocked() || run(), UPKEEP_INTERVAL);
  app.addHook('onListen', run);
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await run();
    await services.db.destroy();
  });
}

async function listen(app: FastifyInstance, { host, port }: ServerSettings): Promise<void> {
  try {
    await app.listen({ host, port });
  } catch (cause) {
    await app.close();
    const { code, message } = cause as NodeJS.ErrnoException;
    const advice =
      code === 'EADDRINUSE'
        ? 'the port is in use. Set PORT to another one.'
        : `${message}. Check HOST and PORT.`;
    throw new Error(`Cannot listen on ${host}, port ${port}: ${advice}`, { cause });
  }
}

function closeOnSignals(app: FastifyInstance): void {
  const { close } = closeWithGrace({ skip: ['SIGINT'] }, async ({ err }) => {
    if (err) app.log.fatal({ stack: err.stack });
    // A connection that a browser opened ahead of need would otherwise hold the server open.
    setTimeout(() => app.server.closeAllConnections(), TIME_TO_FINISH_MS);
    await app.close();
  });
  // Under npm one Ctrl+C arrives twice, and the library takes a second signal as an order to abort.
  process.once('SIGINT', close).on('SIGINT', () => {});
}

/**
 * Runs the server until a signal ends the process, and gives the address that a person opens.
 * If it cannot start, it rejects with a message written for that person.
 */
export async function serve(options: ServeOptions): Promise<{ url: string }> {
  const settings = readSettings(options.env, options.defaultDataDir);
  const db = await openDatabase(settings);
  if (settings.restoreId && (await endSignInsOnce(db, settings.restoreId))) {
    console.log('RESTORE_ID is new, so every sign-in has been ended.');
  }
  await checkForRestore(db);

  const app = await buildApp({ db, settings, webDir: options.webDir });
  keepUp(app);
  await listen(app, settings);
  closeOnSignals(app);

  const [url] = ownOrigins(app, settings);
  console.log(`Impulse Spending Pause is running at ${url}`);
  return { url };
}
