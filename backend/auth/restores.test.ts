import {
  chmodSync,
  copyFileSync,
  cpSync,
  mkdtempSync,
  readdirSync,
  renameSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { addAccount, addDevice, type TestAccount } from '../__fixtures__/accounts';
import { loadVersion1 } from '../__fixtures__/version1';
import { openDatabase, SQLITE_FILE } from '../db/open';
import { connectSqlite } from '../db/sqlite';
import type { Database } from '../db/tables';
import { createBackups } from '../sync/backups';
import { createAccounts } from './accounts';
import { createGrants } from './grants';
import { endSignInsIfRestored } from './restores';

// PostgreSQL's ways of putting a copy back are in hosting.postgres.ts.

let folder: string;
beforeEach(() => {
  folder = mkdtempSync(path.join(tmpdir(), 'pause-restores-'));
});
afterEach(() => rmSync(folder, { recursive: true }));

const inFolder = (...names: string[]) => path.join(folder, ...names);
const live = () => inFolder('data', SQLITE_FILE);

/** One run of a server, which ends as a kill does, with no last upkeep. */
async function run<Result>(work: (db: Database) => Promise<Result>) {
  const db = await openDatabase({ dataDir: inFolder('data'), databaseUrl: null });
  await endSignInsIfRestored(db);
  return work(db).finally(() => db.destroy());
}

const isSignedIn = (token: string) =>
  run((db) =>
    createGrants(db, Date.now)
      .authenticate(token)
      .then(Boolean, () => false)
  );

const WAYS_BACK = {
  'over the file': () => copyFileSync(inFolder('copy', SQLITE_FILE), live()),
  'in place of the files': () => {
    rmSync(inFolder('data'), { recursive: true });
    cpSync(inFolder('copy', SQLITE_FILE), live());
  },
  'over the folder': () => cpSync(inFolder('copy'), inFolder('data'), { recursive: true }),
  'in place of the folder': () => {
    rmSync(inFolder('data'), { recursive: true });
    renameSync(inFolder('copy'), inFolder('data'));
  },
};

const WAYS_TO_REVOKE: Record<string, (db: Database, lost: TestAccount) => Promise<unknown>> = {
  'signed out': (db, { token }) => createGrants(db, Date.now).revoke('token', token),
  'locked out by a new password': (db, { id, email, generation }) =>
    createAccounts(db).changePassword({ id, email, generation }, 'a new password'),
  'deleted with its account': (db, { id }) => createAccounts(db).remove(id),
};

describe.each(Object.entries(WAYS_BACK))('with a copy put back %s', (_how, putBack) => {
  test.each(Object.entries(WAYS_TO_REVOKE))('a token %s since stays dead', async (_why, revoke) => {
    const lost = await run(async (db) => {
      const account = await addAccount(db, Date.now);
      await db.engine.eraseDeleted();
      // File times are no finer than a tick of the system's clock.
      await new Promise((resolve) => setTimeout(resolve, 20));
      cpSync(inFolder('data'), inFolder('copy'), { recursive: true, preserveTimestamps: true });
      await revoke(db, account);
      return account;
    });
    putBack();
    expect(await isSignedIn(lost.token)).toBe(false);

    const again = await run((db) => addDevice(db, Date.now, lost));
    expect(await isSignedIn(again.token)).toBe(true);
    expect(await run((db) => createBackups(db, Date.now).pull(lost.id))).toHaveProperty(
      'restoredAt'
    );
  });
});

test('restarts, new permissions and a renamed folder sign nobody out, and leave one marker', async () => {
  const { token } = await run((db) => addAccount(db, Date.now));
  await run((db) => Promise.all([1, 2, 3].map(() => endSignInsIfRestored(db))));
  for (const name of readdirSync(inFolder('data'))) chmodSync(inFolder('data', name), 0o660);
  renameSync(folder, (folder = `${folder}-moved`));
  expect(await isSignedIn(token)).toBe(true);
  expect(readdirSync(inFolder('data')).sort()).toEqual([
    expect.stringMatching(/marker/),
    SQLITE_FILE,
  ]);
});

test('an upgrade signs nobody out, but putting back the copy from before it does', async () => {
  const old = connectSqlite(inFolder(SQLITE_FILE));
  await loadVersion1(old);
  await old.destroy();
  const tokens = () => run((db) => db.selectFrom('grants').select('hash').execute());
  cpSync(inFolder(SQLITE_FILE), live());
  expect(await tokens()).not.toEqual([]);
  cpSync(inFolder(SQLITE_FILE), live());
  expect(await tokens()).toEqual([]);
});
