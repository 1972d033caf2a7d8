import type { Page } from '../../shared/api/wire';
import { toIso } from '../../shared/time';
import type { TestAccount } from '../__fixtures__/accounts';
import { anUrge } from '../__fixtures__/records';
import { suiteServer, syncStatus } from '../__fixtures__/suite';

const server = suiteServer();
let phone: TestAccount;
let tablet: TestAccount;
beforeEach(async () => {
  phone = await server.addAccount();
  tablet = await server.addDevice(phone);
  await park(phone);
});

async function park({ headers }: TestAccount, checkpoint?: string) {
  server.time.now += 1_000;
  const body = { urges: [anUrge()], checkpoint };
  const answer = await server.app.inject({ method: 'POST', url: '/sync', headers, body });
  return { status: answer.statusCode, checkpoint: answer.json().checkpoint as string };
}

async function pull({ headers }: TestAccount, checkpoint?: string) {
  const answer = await server.app.inject({
    url: '/sync',
    headers,
    query: { ...(checkpoint && { checkpoint }) },
  });
  return { status: answer.statusCode, ...answer.json<Page>() };
}

/** Like a snapshot of the whole machine, which the server cannot notice by itself. */
async function takeSnapshot() {
  const { db } = server;
  const rowsOf = (table: 'records' | 'grants') =>
    db.selectFrom(table).selectAll().where('account_id', '=', phone.id).execute();
  const account = await db.selectFrom('accounts').selectAll().where('id', '=', phone.id).execute();
  const [records, grants] = [await rowsOf('records'), await rowsOf('grants')];
  return async () => {
    await db.deleteFrom('accounts').where('id', '=', phone.id).execute();
    await db.insertInto('accounts').values(account).execute();
    await db.insertInto('records').values(records).execute();
    await db.insertInto('grants').values(grants).execute();
  };
}

test.each([
  ['a write', () => park(tablet)],
  ['a wipe', () => server.backups.wipe(phone.id)],
  ['a sign-out', () => server.services.grants.revoke('token', tablet.token)],
])('a device that saw %s which the server has lost ends the sign-ins', async (_what, act) => {
  const stranger = await server.addAccount();
  const putBack = await takeSnapshot();
  await act();
  const { checkpoint } = await pull(phone);
  await putBack();

  expect((await pull(phone, checkpoint)).status).toBe(401);
  expect(await syncStatus(server, tablet.token)).toBe(401);
  expect(await syncStatus(server, stranger.token)).toBe(200);
  expect(await pull(stranger)).not.toHaveProperty('restoredAt');
  expect(await pull(await server.addDevice(phone), checkpoint)).toMatchObject({
    status: 200,
    restoredAt: toIso(server.time.now),
  });
});

test('the loss shows even after another device has written to the old copy', async () => {
  const putBack = await takeSnapshot();
  const before = await pull(tablet);
  const lost = await park(phone);
  await putBack();
  for (let writes = 0; writes < 50; writes += 1) {
    expect((await park(tablet, before.checkpoint)).status).toBe(200);
  }
  expect((await park(phone, lost.checkpoint)).status).toBe(401);
});

test('every checkpoint that the server gave is accepted, however far behind', async () => {
  const given = [await pull(await server.addDevice(phone))];
  for (let writes = 0; writes < 120; writes += 1) {
    given.push(await park(tablet));
    if (writes % 50 > 0) continue;
    await server.backups.wipe(phone.id);
    await server.services.grants.revoke('token', (await server.addDevice(phone)).token);
    given.push(await pull(tablet));
  }
  for (const { checkpoint } of given) expect((await pull(phone, checkpoint)).status).toBe(200);
  expect((await pull(phone, given[0]?.checkpoint)).mayHaveForgotten).toBe(true);
  expect(await pull(phone, given.at(-20)?.checkpoint)).not.toHaveProperty('mayHaveForgotten');
});

test('a mistyped checkpoint, or a `since` in the future, signs nobody out', async () => {
  expect((await pull(phone, 'undefined')).status).toBe(400);
  const url = '/sync?since=2099-01-01T00:00:00Z';
  expect((await server.app.inject({ url, headers: phone.headers })).statusCode).toBe(200);
});
