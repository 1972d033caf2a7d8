import { readdirSync, readFileSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { toIso } from '../shared/time';
import type { TestAccount } from './__fixtures__/accounts';
import { allPages } from './__fixtures__/client';
import { anUrge, changesOf, someSettings, someUrges, tombstoneOf } from './__fixtures__/records';
import { newCredentials, suiteServer } from './__fixtures__/suite';
import { signInThroughPage } from './__fixtures__/visitor';
import { buildApp, servicesOf } from './app';
import { LIFETIMES } from './auth/grants';
import * as batches from './db/batches';
import { openDatabase } from './db/open';
import { readSettings } from './settings';
import { runUpkeep } from './upkeep';

const server = suiteServer();
let owner: TestAccount;
beforeEach(async () => {
  owner = await server.addAccount();
});
afterEach(() => jest.restoreAllMocks());

const call = (method: 'GET' | 'DELETE', url: string, { headers } = owner) =>
  server.app.inject({ method, url, headers });

describe('a deleted account', () => {
  test.each([true, false])('tells its devices so, and if it was wiped: %s', async (wasWiped) => {
    const tablet = await server.addDevice(owner);
    const wipedAt = wasWiped ? toIso(server.time.now) : null;
    if (wasWiped) await call('DELETE', '/account/data');
    await call('DELETE', '/account');

    for (const answer of [await call('GET', '/sync', tablet), await call('DELETE', '/account')]) {
      expect([answer.statusCode, answer.json()]).toMatchObject([
        401,
        { error: 'unauthorized', accountDeleted: { wipedAt } },
      ]);
    }
  });

  test('tells nothing to a token that had been signed out, or has expired since', async () => {
    const lost = await server.addDevice(owner);
    const { id, email, generation } = owner;
    const account = await server.services.accounts.endSignIns({ id, email, generation });
    const current = await server.addDevice(account!);
    await call('DELETE', '/account', current);
    expect((await call('GET', '/sync', lost)).json()).not.toHaveProperty('accountDeleted');

    server.time.now += LIFETIMES.token;
    expect((await call('GET', '/sync', current)).json()).not.toHaveProperty('accountDeleted');
    await runUpkeep(server.services);
    expect(await server.db.selectFrom('deleted_account_tokens').selectAll().execute()).toEqual([]);
  });
});

describe.each(['/account/data', '/account'])('DELETE %s of a large backup', (url) => {
  const RECORDS = 4 * batches.BATCH_SIZE;
  beforeEach(() =>
    server.backups.push(
      owner.id,
      changesOf({ urges: someUrges(RECORDS), settings: someSettings() })
    )
  );

  const urgesLeft = async () => {
    const urges = server.db.selectFrom('records').select('id').where('kind', '=', 'urge');
    return (await urges.where('account_id', '=', owner.id).execute()).length;
  };
  const crashAfterOneBatch = async () => {
    jest.spyOn(batches, 'letOthersRun').mockRejectedValueOnce(new Error('The power went.'));
    expect((await call('DELETE', url)).statusCode).toBe(500);
    expect(await urgesLeft()).toBe(RECORDS - batches.BATCH_SIZE);
  };

  test('lets other accounts through after every batch', async () => {
    const stranger = await server.addAccount();
    const left = new Set([RECORDS]);
    jest.spyOn(batches, 'letOthersRun').mockImplementation(async () => {
      expect((await call('GET', '/sync', stranger)).statusCode).toBe(200);
      left.add(await urgesLeft());
    });
    expect((await call('DELETE', url)).statusCode).toBe(204);
    expect([...left]).toEqual([4, 3, 2, 1, 0].map((count) => count * batches.BATCH_SIZE));
  });

  test('is finished by the server after a crash', async () => {
    await crashAfterOneBatch();
    await runUpkeep(server.services);
    expect(await urgesLeft()).toBe(0);
  });

  test('is never seen half done by the account’s own devices', async () => {
    await crashAfterOneBatch();
    const fresh = anUrge();
    const body = { urges: [fresh] };
    const [pulled, pushed] = await Promise.all([
      call('GET', '/sync'),
      server.app.inject({ method: 'POST', url: '/sync', headers: owner.headers, body }),
    ]);
    if (url === '/account') {
      expect([pulled.statusCode, pushed.statusCode]).toEqual([401, 401]);
      return;
    }
    expect(pulled.json().removed).toHaveLength(RECORDS);
    const pages = await allPages((since) => server.backups.pull(owner.id, { since }));
    expect(pages.flatMap(({ urges }) => urges)).toEqual([fresh]);
    expect(await server.backups.count(owner.id)).toBe(1);
  });
});

test('deleted text leaves SQLite’s files while the server runs', async () => {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'pause-server-'));
  const db = await openDatabase({ dataDir, databaseUrl: null });
  const app = await buildApp({ db, settings: readSettings({}, dataDir) });
  const isOnDisk = (text: string) =>
    readdirSync(dataDir).some((name) => readFileSync(path.join(dataDir, name)).includes(text));
  const credentials = newCredentials();
  const [leaving, staying] = [
    await signInThroughPage(app, credentials, 'create'),
    await signInThroughPage(app, newCredentials(), 'create'),
  ];
  const push = ({ headers }: typeof leaving, urges: object[]) =>
    app.inject({ method: 'POST', url: '/sync', headers, body: { urges } });
  const fill = async (name: string) => {
    for (let round = 0; round < 30; round += 1) {
      await push(leaving, someUrges(20, { name }));
      await push(staying, someUrges(5));
    }
  };
  async function expectToErase(text: string, erase: () => Promise<unknown>) {
    expect(isOnDisk(text)).toBe(true);
    await erase();
    expect(isOnDisk(text)).toBe(false);
  }
  const remove = (url: string) => app.inject({ method: 'DELETE', url, headers: leaving.headers });

  try {
    const lamp = anUrge({ name: 'Deleted lamp' });
    await push(leaving, [lamp]);
    await push(leaving, [tombstoneOf(lamp)]);
    await expectToErase(lamp.name, () => runUpkeep(servicesOf(app)));
    await fill('Wiped coat');
    await expectToErase('Wiped coat', () => remove('/account/data'));
    await fill('Last boots');
    expect(isOnDisk(credentials.email)).toBe(true);
    await expectToErase('Last boots', () => remove('/account'));
    expect([isOnDisk(credentials.email), isOnDisk('Sneakers')]).toEqual([false, true]);
  } finally {
    await db.destroy();
    await rm(dataDir, { recursive: true });
  }
});
