import helmet from '@fastify/helmet';
import Fastify, { type FastifyInstance } from 'fastify';

import { redirectUris } from './addresses';
import { createAccounts } from './auth/accounts';
import { createAttempts } from './auth/attempts';
import { createGrants } from './auth/grants';
import { createOAuth } from './auth/oauth';
import type { Clock } from './clock';
import type { Database } from './db/tables';
import { createHealthCheck } from './health';
import { apiRoutes } from './routes/api';
import { sendFailure, sendNotFound } from './routes/failures';
import { hostedRoutes } from './routes/hosted';
import { webRoutes } from './routes/web';
import type { Services } from './services';
import { usesHttps, type ServerSettings } from './settings';
import { createBackups, type BackupLimits } from './sync/backups';

/** For every body but a push. */
const BODY_LIMIT_BYTES = 16 * 1024;
const REQUEST_TIMEOUT_MS = 60_000;

export interface AppParts {
  /** Already migrated. The caller closes it. */
  db: Database;
  settings: ServerSettings;
  clock?: Clock;
  /** The web build to serve. Without it there are only the API and the hosted pages. */
  webDir?: string;
  limits?: Partial<BackupLimits>;
  log?: { write(line: string): void };
}

export function servicesOf(app: FastifyInstance): Services {
  return app.getDecorator('services');
}

export async function buildApp(parts: AppParts): Promise<FastifyInstance> {
  const { db, settings, clock = Date.now, webDir, limits, log = process.stderr } = parts;
  const app = Fastify({
    // Requests are logged at a lower level, so no address or query is ever written.
    logger: { level: 'warn', stream: log },
    trustProxy: settings.trustedProxies,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendFailure,
  });
  const grants = createGrants(db, clock);
  const services: Services = {
    db,
    settings,
    clock,
    grants,
    accounts: createAccounts(db),
    attempts: createAttempts(db, clock),
    oauth: createOAuth(grants, () => redirectUris(app, settings)),
    backups: createBackups(db, clock, limits),
    health: createHealthCheck(db, clock),
  };
  app.decorate('services', services);
  app.addHook('onError', async (_request, _reply, fault) => services.health.noteFault(fault));

  app.setErrorHandler(sendFailure);
  await app.register(apiRoutes, services);
  await app.register(async (browser) => {
    await browser.register(helmet, {
      // The hosted pages and the web app each send their own.
      contentSecurityPolicy: false,
      // It would cut the sign-in popup off from the app that opened it.
      crossOriginOpenerPolicy: false,
      strictTransportSecurity: usesHttps(settings) && { includeSubDomains: false },
      xFrameOptions: { action: 'deny' },
    });
    await browser.register(hostedRoutes, services);
    if (webDir) await browser.register(webRoutes, { webDir });
    else browser.setNotFoundHandler(sendNotFound);
  });
  return app;
}
