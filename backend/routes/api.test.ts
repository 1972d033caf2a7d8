import { gunzipSync } from 'node:zlib';

import fc from 'fast-check';
import type { InjectOptions } from 'fastify';

import { MAX_PUSH_BYTES } from '../../shared/limits';
import { toIso } from '../../shared/time';
import { pageEnvelopeSchema, pushResultSchema } from '../../shared/api/wire';
import type { TestAccount } from '../__fixtures__/accounts';
import { aCategory, anUrge, someSettings, someUrges } from '../__fixtures__/records';
import { createTestServer } from '../__fixtures__/server';
import { newCredentials, suiteServer, syncStatus } from '../__fixtures__/suite';
import { Flow, signInThroughPage, Visitor } from '../__fixtures__/visitor';
import { CALLS_PER_MINUTE } from './api';

const server = suiteServer();
let account: TestAccount;
beforeEach(async () => {
  account = await server.addAccount();
});

const call = (method: InjectOptions['method'], url: string, body?: object | string) => {
  const headers = { ...account.headers, ...(body && { 'content-type': 'application/json' }) };
  return server.app.inject({ method, url, headers, body });
};
const pull = async () => pageEnvelopeSchema.parse((await call('GET', '/sync')).json());

test.each([
  ['GET', '/sync'],
  ['POST', '/sync'],
  ['GET', '/account'],
  ['DELETE', '/account/data'],
  ['DELETE', '/account'],
] as const)('%s %s needs a token', async (method, url) => {
  for (const authorization of [undefined, 'Bearer unknown', 'Bearer', `Basic ${account.token}`]) {
    const headers = authorization ? { authorization } : {};
    const response = await server.app.inject({ method, url, headers });
    expect(response.statusCode).toBe(401);
    expect(response.headers['www-authenticate']).toBe('Bearer');
  }
});

test('syncs in the wire format, keeping unknown fields but never Pro', async () => {
  const [urge, settings] = [anUrge(), someSettings()];
  const body = { urges: [{ ...urge, extra: 1 }], settings: { ...settings, proUnlocked: true } };
  const pushed = await call('POST', '/sync', body);
  expect(pushResultSchema.parse(pushed.json())).toMatchObject({ rejected: [] });
  expect(pushed.headers['cache-control']).toBe('no-store');
  const page = await pull();
  expect([page.urges, page.settings]).toEqual([body.urges, settings]);
  expect((await call('GET', `/sync?since=${page.cursor}`)).json().urges).toEqual([]);
});

test('compresses a long page', async () => {
  const urges = someUrges(50);
  await call('POST', '/sync', { urges });
  const headers = { ...account.headers, 'accept-encoding': 'br, gzip' };
  const { rawPayload } = await server.app.inject({ url: '/sync', headers });
  expect(JSON.parse(gunzipSync(rawPayload).toString()).urges).toEqual(urges);
});

test.each(['a\u0000b', 'half \ud83d', '\udc00 half', `'); drop table records; --`, '\\u0000 $1 ?'])(
  'the text %j comes back as it went',
  async (text) => {
    const urge = anUrge({ name: text, note: text });
    const category = aCategory({ name: `${'a'.repeat(29)}👨‍👩‍👧‍👦` });
    await call('POST', '/sync', { urges: [urge], categories: [category] });
    expect(await pull()).toMatchObject({ urges: [urge], categories: [category] });
  }
);

test('any value in any field is either stored or rejected', async () => {
  const times = ['9999-12-31T23:59:59-12:00', '0000-01-01T00:00:00+12:00', '2027-02-30T00:00:00Z'];
  const values = fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' }), fc.constantFrom(...times));
  const fields = fc.constantFrom(...Object.keys(anUrge()));
  const property = fc.asyncProperty(fields, values, async (field, value) => {
    const { cursor } = await pull();
    const body = JSON.stringify({ urges: [{ ...anUrge(), [field]: value }] });
    fc.pre(!/"(__proto__|constructor)"/.test(body));
    const { rejected } = pushResultSchema.parse((await call('POST', '/sync', body)).json());
    const { urges, removed } = (await call('GET', `/sync?since=${cursor}`)).json();
    expect(rejected.length + urges.length + removed.length).toBe(1);
  });
  await fc.assert(property, { numRuns: 300, seed: 1 });
});

test.each([
  ['GET', '/sync?since=yesterday', undefined, 400, /^since: /],
  ['POST', '/sync', undefined, 400, /expected object/],
  ['POST', '/sync', '{"urges": [', 400, /JSON/],
  ['POST', '/sync', { urges: 'all' }, 400, /^urges: /],
  ['POST', '/sync', { urges: someUrges(1_001) }, 400, /at most 1000 records/],
  ['POST', '/sync', { padding: 'x'.repeat(MAX_PUSH_BYTES) }, 413, /at most 4194304 bytes/],
  ['DELETE', '/account/data?before=', undefined, 400, /^before: /],
  ['DELETE', '/account/data?befor=2020-01-01T00:00:00Z', undefined, 400, /befor/],
  ['GET', '/sync/all', undefined, 404, /nothing at this address/],
  ['GET', '/%zz', undefined, 400, /not a valid url/],
] as const)('refuses %s %s (%#) and changes nothing', async (method, url, body, status, reason) => {
  const urge = anUrge();
  await call('POST', '/sync', { urges: [urge] });
  const response = await call(method, url, body);
  expect(response.statusCode).toBe(status);
  expect(response.json().error_description).toMatch(reason);
  expect((await pull()).urges).toEqual([urge]);
});

test('limits the calls of one account, and not of the next', async () => {
  for (let made = 0; made < CALLS_PER_MINUTE; made += 1) await pull();
  const refused = await call('GET', '/sync');
  expect([refused.statusCode, refused.json().error]).toEqual([429, 'too_many_requests']);
  expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0);
  expect(await syncStatus(server, (await server.addAccount()).token)).toBe(200);
});

test('wipes up to a time, or everything', async () => {
  const [old, fresh] = [anUrge(), anUrge()];
  await call('POST', '/sync', { urges: [old] });
  const before = toIso(server.time.now);
  server.time.now += 1;
  await call('POST', '/sync', { urges: [fresh] });
  expect((await call('DELETE', `/account/data?before=${before}`)).statusCode).toBe(204);
  expect(await pull()).toMatchObject({ urges: [fresh], removed: [old.id], wipedAt: before });
  await call('DELETE', '/account/data');
  expect((await pull()).urges).toEqual([]);
});

test('a pull with no new record still tells of a wipe, and the next one of a new record', async () => {
  await call('POST', '/sync', { settings: someSettings() });
  const { cursor } = await pull();
  const pullSince = async () => (await call('GET', `/sync?since=${cursor}`)).json();
  await call('DELETE', '/account/data');
  const wipedAt = toIso(server.time.now);
  expect(await pullSince()).toMatchObject({ urges: [], removed: [], wipedAt, more: false });
  const urge = anUrge();
  await call('POST', '/sync', { urges: [urge] });
  expect(await pullSince()).toMatchObject({ urges: [urge], wipedAt });
});

test('deleting an account leaves none of its rows', async () => {
  const { app, db, close } = await createTestServer();
  const credentials = newCredentials();
  const { headers } = await signInThroughPage(app, credentials, 'create');
  await app.inject({ method: 'POST', url: '/sync', headers, body: { urges: [anUrge()] } });

  const deleted = await app.inject({ method: 'DELETE', url: '/account', headers });
  const afterwards = await app.inject({ url: '/sync', headers });
  const tables = ['accounts', 'records', 'grants', 'attempts'] as const;
  const rows = await Promise.all(tables.map((table) => db.selectFrom(table).selectAll().execute()));
  await close();
  expect([deleted.statusCode, afterwards.statusCode]).toEqual([204, 401]);
  // The network's counts of tries and of sign-ups belong to no account.
  const ofTheNetwork = expect.objectContaining({ email_hash: null });
  expect(rows).toEqual([[], [], [], [ofTheNetwork, ofTheNetwork]]);
});

test('health gives the server’s time', async () => {
  const response = await server.app.inject('/health');
  expect(response.json()).toEqual({ ok: true, serverNow: toIso(server.time.now) });
});

test('a broken database is no sign-out, and its log holds no secret or user text', async () => {
  const { app, db, logLines, addAccount, close } = await createTestServer();
  const { headers, token } = await addAccount();
  const credentials = newCredentials();
  const [flow, visitor] = [new Flow({ state: 'private-state' }), new Visitor(app)];
  await visitor.open(flow.url());
  await db.schema.alterTable('accounts').renameTo('gone').execute();

  const body = { urges: [anUrge({ name: 'Private lamp' })] };
  const pushed = await app.inject({ method: 'POST', url: '/sync', headers, body });
  const health = await app.inject('/health');
  const page = await visitor.submit({ ...credentials, intent: 'create' });
  await close();

  expect([pushed.statusCode, health.statusCode, page.status]).toEqual([500, 503, 500]);
  expect(health.json().ok).toBe(false);
  expect(pushed.body + page.text).not.toContain('accounts');
  expect(logLines.map((line) => JSON.parse(line).route)).toEqual([
    'POST /sync',
    'GET /health',
    'POST /auth/authorize',
  ]);
  const secrets = [token, 'Private', 'private-state', 'argon2id', ...Object.values(credentials)];
  expect(secrets.filter((secret) => logLines.join().includes(secret))).toEqual([]);
});
