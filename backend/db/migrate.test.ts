import { readFileSync } from 'node:fs';
import path from 'node:path';

import { sql } from 'kysely';

import { createEmptyDatabase, type TestDatabase } from '../__fixtures__/database';
import { anUrge } from '../__fixtures__/records';
import { signInThroughPage } from '../__fixtures__/visitor';
import { buildApp } from '../app';
import { createAccounts } from '../auth/accounts';
import { readSettings } from '../settings';
import { migrate } from './migrate';

const VERSION_1 = {
  dump: path.join(__dirname, '../__fixtures__/version-1.sql'),
  owner: { email: 'ann@example.com', password: 'a version 1 password' },
  recoveryCode: 'J56R-59QE-YK33-J0G0-KM6H',
  headers: { authorization: 'Bearer LknX-qDSvl2ERO3ZqlKrF66AqOAKYe0vmvtiY_nxrGM' },
};

let database: TestDatabase;
beforeEach(async () => {
  database = await createEmptyDatabase();
});
afterEach(() => database.close());

test('a version 1 database opens with its records, cursors and secrets intact', async () => {
  const { db } = database;
  const { dump, owner, recoveryCode, headers } = VERSION_1;
  const statements = readFileSync(dump, 'utf8').match(/^[A-Z].*/gm) ?? [];
  for (const statement of statements) await sql.raw(statement).execute(db);
  await migrate(db);

  const clock = () => Date.parse('2027-01-06T00:00:00.000Z');
  const app = await buildApp({ db, clock, settings: readSettings({}, '') });
  const page = (await app.inject({ url: '/sync', headers })).json();
  expect(page).toMatchObject({
    urges: [{ name: 'Żółta kurtka ☕', priceMinor: 8999 }],
    categories: [{ name: 'Coffee' }],
    settings: { currency: 'EUR' },
    removed: ['00000000-0000-4000-8000-000000000001'],
    wipedAt: '2027-01-05T12:00:00.000Z',
    cursor: '2027-01-05T12:01:00.002Z',
  });

  const urges = [anUrge()];
  await app.inject({ method: 'POST', url: '/sync', headers, body: { urges } });
  const next = await app.inject({ url: `/sync?since=${page.cursor}`, headers });
  expect(next.json().urges).toEqual(urges);
  expect(await signInThroughPage(app, owner)).toMatchObject({ email: owner.email });
  expect(
    await createAccounts(db).recover(owner.email, recoveryCode, 'a new one', 'NEXT')
  ).not.toBeNull();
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
