import type { FastifyInstance } from 'fastify';

import { buildApp, servicesOf, type AppParts } from '../app';
import type { Account } from '../auth/accounts';
import type { Database } from '../db/tables';
import type { Services } from '../services';
import { readSettings, type Environment } from '../settings';
import type { Backups } from '../sync/backups';
import { addAccount, addDevice, type TestAccount } from './accounts';
import { createTestDatabase } from './database';

export interface TestServerOptions extends Pick<AppParts, 'clock' | 'limits' | 'webDir'> {
  env?: Environment;
}

export interface TestServer {
  /** Not listening: use `inject`, or call `listen`. */
  app: FastifyInstance;
  db: Database;
  /** The same storage as behind `app`, without HTTP. */
  backups: Backups;
  services: Services;
  logLines: string[];
  addAccount(): Promise<TestAccount>;
  addDevice(account: Account): Promise<TestAccount>;
  close(): Promise<void>;
}

/** The real server on a database of its own. */
export async function createTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const { env = {}, clock = Date.now, limits, webDir } = options;
  const { db, close } = await createTestDatabase();
  const logLines: string[] = [];
  const log = { write: (line: string) => void logLines.push(line) };
  const app = await buildApp({ db, settings: readSettings(env, ''), clock, limits, webDir, log });
  return {
    app,
    db,
    backups: servicesOf(app).backups,
    services: servicesOf(app),
    logLines,
    addAccount: () => addAccount(db, clock),
    addDevice: (account) => addDevice(db, clock, account),
    async close() {
      await app.close();
      await close();
    },
  };
}
