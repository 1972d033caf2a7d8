import { execFile } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import BetterSqlite from 'better-sqlite3';

import type { Urge } from '../../shared/records';
import { addAccount } from '../__fixtures__/accounts';
import { createStorage, type Storage } from '../__fixtures__/process';
import { anUrge, changesOf, someUrges } from '../__fixtures__/records';
import { loadVersion1 } from '../__fixtures__/version1';
import { createAccounts } from '../auth/accounts';
import { createGrants } from '../auth/grants';
import { connectPostgres } from '../db/postgres';
import { connectSqlite } from '../db/sqlite';
import { openDatabase, SQLITE_FILE, type Location } from '../db/open';
import type { Database } from '../db/tables';
import { createBackups } from '../sync/backups';
import { backUp, restore } from './commands';

let storage: Storage;
let folder: string;
let file: string;
beforeEach(async () => {
  storage = await createStorage();
  folder = mkdtempSync(path.join(tmpdir(), 'pause-copies-'));
  file = path.join(folder, 'pause.sqlite');
});
afterEach(async () => {
  await storage.remove();
  rmSync(folder, { recursive: true });
});

async function using<Result>(work: (db: Database) => Promise<Result>, at = storage.location) {
  const db = await openDatabase(at);
  return work(db).finally(() => db.destroy());
}

const push = (db: Database, id: string, urges: Urge[]) =>
  createBackups(db, Date.now).push(id, changesOf({ urges }));
const urgesOf = (id: string, at?: Location) =>
  using(async (db) => (await createBackups(db, Date.now).pull(id)).urges, at);
const keptIn = (message: string) => String(/kept as (.*)$/.exec(message)?.[1]);

async function withBackup(urges = someUrges(600, { note: 'Żółta\u0000☕' })) {
  const account = await using(async (db) => {
    const made = await addAccount(db, Date.now);
    await push(db, made.id, urges);
    return made;
  });
  return { ...account, urges };
}

test('a restore brings back the copy with no sign-ins, and can itself be undone', async () => {
  const { id, token, urges } = await withBackup();
  expect(await backUp(storage.location, file)).toBe(`Copied 1 account to ${file}`);
  expect([readdirSync(folder), statSync(file).mode & 0o777]).toEqual([['pause.sqlite'], 0o600]);
  const newer = anUrge();
  await using((db) => push(db, id, [newer]));

  const message = await restore(storage.location, file);
  expect(await urgesOf(id)).toEqual(urges);
  await expect(using((db) => createGrants(db, Date.now).authenticate(token))).rejects.toThrow(
    'Sign in again'
  );
  await restore(storage.location, keptIn(message));
  expect(await urgesOf(id)).toEqual([...urges, newer]);
});

test('a restore leaves out the accounts and records that were deleted or wiped since the copy', async () => {
  const [stays, goes] = [anUrge(), anUrge()];
  const [pruned, wiped] = [await withBackup([stays, goes]), await withBackup()];
  const gone = await withBackup([anUrge()]);
  await backUp(storage.location, file);
  await using(async (db) => {
    const backups = createBackups(db, Date.now);
    const urges = [{ id: goes.id, updatedAt: goes.updatedAt, deleted: true } as const];
    await backups.push(pruned.id, changesOf({ urges }));
    await backups.wipe(wiped.id);
    await createAccounts(db).remove(gone.id);
  });

  expect(await restore(storage.location, file)).toMatch(/^Restored 2 accounts.*\nWhat it replaced/);

  expect([await urgesOf(pruned.id), await urgesOf(wiped.id)]).toEqual([[stays], []]);
  expect(await using((db) => createBackups(db, Date.now).pull(wiped.id))).toMatchObject({
    wipedAt: expect.any(String),
    restoredAt: expect.any(String),
  });
  await expect(using((db) => createGrants(db, Date.now).authenticate(gone.token))).rejects.toThrow(
    'has been deleted'
  );
});

test('a copy keeps the file that it replaces, and restores on another machine’s SQLite', async () => {
  const { id, urges } = await withBackup();
  writeFileSync(file, 'Last night’s');
  expect(readFileSync(keptIn(await backUp(storage.location, file)), 'utf8')).toBe('Last night’s');
  const elsewhere = { dataDir: path.join(folder, 'new'), databaseUrl: null };
  await restore(elsewhere, file);
  expect(await urgesOf(id, elsewhere)).toEqual(urges);
});

test('the command finishes under a stream of writes, with whole pushes only', async () => {
  const { id } = await withBackup(someUrges(1_000));
  const cli = path.join(__dirname, '../../scripts/cli.ts');
  await using(async (db) => {
    let isDone = false;
    const command = promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', cli, 'backup', file],
      {
        env: { NODE_ENV: 'production', ...storage.env },
      }
    ).finally(() => (isDone = true));
    while (!isDone) {
      await push(db, id, someUrges(5));
      await new Promise((resolve) => setTimeout(resolve, 5));
    }
    expect((await command).stdout).toBe(`Copied 1 account to ${file}\n`);
  });
  const copy = new BetterSqlite(file);
  const counts = 'select live_count, (select count(*) from records) from accounts';
  const [counted, present] = copy.prepare(counts).raw().get() as [number, number];
  copy.close();
  expect([present, present > 1_000]).toEqual([counted, true]);
});

test('a version 1 database is copied as it is, and the copy restores', async () => {
  const { databaseUrl, dataDir } = storage.location;
  const db = databaseUrl
    ? connectPostgres(databaseUrl)
    : connectSqlite(path.join(dataDir, SQLITE_FILE));
  const { page } = await loadVersion1(db);
  const { id } = await db
    .selectFrom('accounts')
    .select('id')
    .where('email', '=', 'ann@example.com')
    .executeTakeFirstOrThrow();
  await backUp(storage.location, file);
  const tables = await db.introspection.getTables();
  await db.destroy();
  expect(tables.map(({ name }) => name)).not.toContain('server_state');
  await restore(storage.location, file);
  expect(await urgesOf(id)).toEqual(page.urges);
});

test('with no database where it looks, there is no copy', async () => {
  await expect(backUp(storage.location, file)).rejects.toThrow(
    /^Cannot back up .*: (there is no database at|.* none of this server’s tables)/
  );
  expect([readdirSync(folder), readdirSync(storage.location.dataDir)]).toEqual([[], []]);
});

test.each([
  ['a folder', () => folder, /is not a file/],
  ['a missing folder', () => path.join(folder, 'none', 'copy'), /there is no folder/],
])('a copy to %s is refused', async (_what, target, reason) => {
  await withBackup([]);
  await expect(backUp(storage.location, target())).rejects.toThrow(reason);
});

const edit = (statement: string) => new BetterSqlite(file).exec(statement).close();
const rewrite = (change: (bytes: Buffer) => Buffer | string) =>
  writeFileSync(file, change(readFileSync(file)));

test.each([
  ['is not there', () => rmSync(file), /no database at/],
  ['is empty', () => rewrite(() => ''), /not a whole database/],
  ['is text', () => rewrite(() => 'name,price\n'.repeat(99)), /not a whole database/],
  ['is cut off', () => rewrite((bytes) => bytes.subarray(0, bytes.length / 2)), /not a whole/],
  ['is damaged', () => rewrite((bytes) => bytes.fill(7, 150_000, 160_000)), /not a whole/],
  ['is from pg_dump', () => rewrite(() => 'PGDMP\u0001'), /needs pg_restore/],
  ['is another program’s', () => edit('drop table grants'), /lacks its tables/],
  ['is newer', () => edit(`insert into kysely_migration values ('999', '2099')`), /newer version/],
])('a restore from a file that %s says so, and changes nothing', async (_what, spoil, reason) => {
  const { id, token, urges } = await withBackup();
  await backUp(storage.location, file);
  spoil();
  const filesBefore = readdirSync(storage.location.dataDir);
  await expect(restore(storage.location, file)).rejects.toThrow(reason);
  expect(readdirSync(storage.location.dataDir)).toEqual(filesBefore);
  expect(await urgesOf(id)).toEqual(urges);
  await using((db) => createGrants(db, Date.now).authenticate(token));
});

describe('on SQLite', () => {
  const local = () => ({ dataDir: path.join(folder, 'data'), databaseUrl: null });
  const live = () => path.join(local().dataDir, SQLITE_FILE);

  test('a database in use is neither replaced nor copied over', async () => {
    await using(async () => {
      await backUp(local(), file);
      await expect(restore(local(), file)).rejects.toThrow('Stop it first');
      await expect(backUp(local(), live())).rejects.toThrow('belongs to the database itself');
    }, local());
  });

  test('a damaged database is replaced, and kept', async () => {
    await using(() => backUp(local(), file), local());
    writeFileSync(live(), 'Damaged'.repeat(999));
    const message = await restore(local(), file);
    expect(message).toMatch(/deleted after this copy was made are back/);
    expect(readFileSync(keptIn(message), 'utf8')).toMatch(/^Damaged/);
  });
});
