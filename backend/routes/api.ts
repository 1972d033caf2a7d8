import compress from '@fastify/compress';
import formbody from '@fastify/formbody';
import rateLimit from '@fastify/rate-limit';
import { millisecondsInMinute } from 'date-fns/constants';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as z from 'zod';

import { MAX_PUSH_BYTES } from '../../shared/limits';
import { timeSchema } from '../../shared/records/schemas';
import { toIso } from '../../shared/time';
import { changesEnvelopeSchema, type Health } from '../../shared/api/wire';
import type { Caller } from '../auth/grants';
import { parseOrRefuse } from '../refusal';
import type { Services } from '../services';
import { createPlainClients } from '../sync/plainClients';
import { logFault } from './failures';

/** For each account, in each process. A full backup or restore takes about 50 calls. */
export const CALLS_PER_MINUTE = 1_200;

const pullQuerySchema = z.object({
  since: timeSchema.optional(),
  checkpoint: z.string().optional(),
});
// Strict, because a misspelt `before` would wipe everything.
const wipeQuerySchema = z.strictObject({ before: timeSchema.optional() });
const tokenBodySchema = z.record(z.string(), z.string());
const revokeBodySchema = z.object({ token: z.string() });

function callerOf(request: FastifyRequest): Caller {
  return request.getDecorator<Caller>('caller');
}

function bearerOf({ headers }: FastifyRequest): string | undefined {
  return /^bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
}

async function accountRoutes(app: FastifyInstance, services: Services): Promise<void> {
  const { accounts, attempts, backups, clock, db, grants } = services;
  const plainClients = createPlainClients(db, clock);

  app.decorateRequest('caller');
  // Before the body is read, so that only an account can make the server hold a large one.
  app.addHook('onRequest', async (request) => {
    request.setDecorator('caller', await grants.authenticate(bearerOf(request) ?? ''));
  });
  await app.register(rateLimit, {
    max: CALLS_PER_MINUTE,
    timeWindow: millisecondsInMinute,
    keyGenerator: (request) => callerOf(request).account.id,
  });
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });

  app.get('/sync', async (request) => {
    const query = parseOrRefuse(pullQuerySchema, request.query);
    const caller = callerOf(request);
    const page = await backups.pull(caller.account.id, query, caller.head);
    return { ...page, ...(await plainClients.sawPull(caller, query)) };
  });

  app.post('/sync', { bodyLimit: MAX_PUSH_BYTES }, async (request) => {
    const changes = parseOrRefuse(changesEnvelopeSchema, request.body);
    const caller = callerOf(request);
    await plainClients.sawPush(caller, changes);
    return backups.push(caller.account.id, changes, caller.head);
  });

  app.get('/account', async (request) => ({
    records: await backups.count(callerOf(request).account.id),
  }));

  app.delete('/account/data', async (request, reply) => {
    const { before } = parseOrRefuse(wipeQuerySchema, request.query);
    await backups.wipe(callerOf(request).account.id, before);
    return reply.code(204).send();
  });

  app.delete('/account', async (request, reply) => {
    const { id, email } = callerOf(request).account;
    await attempts.forget(email);
    await accounts.remove(id);
    return reply.code(204).send();
  });
}

async function tokenRoutes(app: FastifyInstance, { grants, oauth }: Services): Promise<void> {
  await app.register(formbody);

  app.post('/auth/token', ({ headers, body }) =>
    oauth.exchange({ headers, body: parseOrRefuse(tokenBodySchema, body) })
  );

  // An unknown token is a success, as RFC 7009 asks: signing out twice is not an error.
  app.post('/auth/revoke', async (request) => {
    const named = Object.assign({ token: bearerOf(request) }, request.body);
    const { token } = parseOrRefuse(revokeBodySchema, named);
    await grants.revoke('token', token);
    return {};
  });
}

/** The calls that programs make. */
export async function apiRoutes(app: FastifyInstance, services: Services): Promise<void> {
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
    done();
  });

  app.get('/health', async (request, reply): Promise<Health> => {
    try {
      await services.health.run();
    } catch (fault) {
      logFault(request, fault as Error);
      reply.code(503);
    }
    return { ok: reply.statusCode === 200, serverNow: toIso(services.clock()) };
  });

  await app.register(accountRoutes, services);
  await app.register(tokenRoutes, services);
}
