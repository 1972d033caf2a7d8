import { sql } from 'kysely';

import { createEmptyDatabase, type TestDatabase } from '../__fixtures__/database';
import { anUrge } from '../__fixtures__/records';
import { loadVersion1 } from '../__fixtures__/version1';
import { signInThroughPage } from '../__fixtures__/visitor';
import { buildApp } from '../app';
import { createAccounts } from '../auth/accounts';
import { readSettings } from '../settings';
import { migrate } from './migrate';

let database: TestDatabase;
beforeEach(async () => {
  database = await createEmptyDatabase();
});
afterEach(() => database.close());

async function upgradeVersion1() {
  const { db } = database;
  const old = await loadVersion1(db);
  await migrate(db);
  const clock = () => Date.parse(old.page.serverNow);
  return { ...old, db, app: await buildApp({ db, clock, settings: readSettings({}, '') }) };
}

describe('a version 1 database', () => {
  test('opens with its records, cursors and secrets intact', async () => {
    const { app, db, page, password, recoveryCode, token, signedOutToken } =
      await upgradeVersion1();
    const headers = { authorization: `Bearer ${token}` };
    expect(page.urges).toMatchObject([{ name: 'Żółta kurtka ☕' }]);
    const { checkpoint, ...now } = (await app.inject({ url: '/sync', headers })).json();
    expect(now).toEqual({ ...page, deletions: {}, changedAt: page.cursor });

    const urges = [anUrge()];
    await app.inject({ method: 'POST', url: '/sync', headers, body: { urges } });
    const next = await app.inject({
      url: '/sync',
      query: { since: page.cursor, checkpoint },
      headers,
    });
    expect(next.json().urges).toEqual(urges);

    const signedOut = { authorization: `Bearer ${signedOutToken}` };
    expect((await app.inject({ url: '/sync', headers: signedOut })).statusCode).toBe(401);
    const email = 'ann@example.com';
    expect(await signInThroughPage(app, { email, password })).toMatchObject({ email });
    expect(await createAccounts(db).recover(email, recoveryCode, 'a new one', 'A')).not.toBeNull();
  });

  test('has its backups measured in bytes', async () => {
    const { db, page } = await upgradeVersion1();
    const bodies = [...page.urges, ...page.categories, page.settings].map((record) =>
      JSON.stringify(record)
    );
    const sizes = await db.selectFrom('accounts').select('bytes').where('bytes', '>', 0).execute();
    expect(sizes).toEqual([{ bytes: Buffer.byteLength(bodies.join('')) }]);
  });

  test('signs in every email as before, also two that are now one, and in new spellings', async () => {
    const { app, password, userIds } = await upgradeVersion1();
    const expected = {
      ...userIds,
      'inci@example.com': userIds['İnci@example.com'],
      'IŞIK@example.com': userIds['ışık@example.com'],
    };
    expect(userIds['İpek@example.com']).not.toBe(userIds['ipek@example.com']);
    for (const [email, user_id] of Object.entries(expected)) {
      expect(await signInThroughPage(app, { email, password })).toMatchObject({ user_id });
    }
  });
});

test('a database from a newer version is refused', async () => {
  await migrate(database.db);
  await sql`insert into kysely_migration values ('999-future', '2099-01-01T00:00:00.000Z')`.execute(
    database.db
  );
  await expect(migrate(database.db)).rejects.toThrow('written by a newer version');
});

test('a migration that fails halfway leaves nothing behind', async () => {
  const { db } = database;
  await db.schema.createTable('grants').addColumn('in_the_way', 'text').execute();
  await expect(migrate(db)).rejects.toHaveProperty(
    'message',
    expect.stringMatching(/grants.* already exists/)
  );
  await db.schema.dropTable('grants').execute();
  await expect(migrate(db)).resolves.toBeUndefined();
});
