import { mkdirSync, realpathSync, statSync } from 'node:fs';
import path from 'node:path';

import { markRestored } from '../auth/restores';
import { latestMigrationOf, migrate } from '../db/migrate';
import { describeLocation, messageOf, SQLITE_FILE, type Location } from '../db/open';
import type { Database } from '../db/tables';
import {
  copySqlite,
  editDraft,
  isInUse,
  nameForReplaced,
  putInPlace,
  requireFile,
  withDraft,
} from './copyFile';
import { copyPostgres, replacePostgres, withPostgres } from './postgresCopy';
import { repeatDeletions } from './repeatDeletions';

interface Result {
  accounts: number;
  /** Where what was there before is now. */
  replaced: string | null;
  warning?: string;
}

function liveFileOf({ dataDir }: Location): string {
  return path.resolve(dataDir, SQLITE_FILE);
}

async function takeCopy(location: Location, file: string): Promise<Result> {
  const { databaseUrl } = location;
  const live = liveFileOf(location);
  if (!databaseUrl) requireFile(live);
  const inTheWay = statSync(file, { throwIfNoEntry: false });
  if (inTheWay && !inTheWay.isFile()) throw new Error(`${file} is not a file. Name one.`);
  if (inTheWay && !databaseUrl && realpathSync(file).startsWith(realpathSync(live))) {
    throw new Error(`${file} belongs to the database itself. Name another file.`);
  }

  return withDraft(path.dirname(file), async (draft) => {
    if (!databaseUrl) copySqlite(live, draft);
    const accounts = databaseUrl
      ? await withPostgres(databaseUrl, (db) =>
          db
            .transaction()
            .setIsolationLevel('repeatable read')
            .execute((trx) => copyPostgres(trx, draft))
        )
      : await editDraft(draft);
    return { accounts, replaced: putInPlace(draft, file) };
  });
}

function deletionsUnknown(reason: string | undefined): string {
  return `Accounts that were deleted after this copy was made are back, and so are deleted records that no device remembers, because ${reason}`;
}

async function prepare(copy: Database): Promise<void> {
  await migrate(copy);
  await markRestored(copy, Date.now());
}

/** A database that is missing or damaged is a reason to restore, so it gives a warning and no error. */
function repeatDeletionsOfFile(live: string, copy: Database): Promise<string | undefined> {
  return withDraft(path.dirname(live), async (draft) => {
    try {
      requireFile(live);
      copySqlite(live, draft);
      await editDraft(draft, migrate);
    } catch (cause) {
      return deletionsUnknown(`the database in use cannot be read: ${messageOf(cause)}`);
    }
    await editDraft(draft, (replaced) => repeatDeletions(replaced, copy));
    return undefined;
  });
}

function restoreSqlite(live: string, file: string): Promise<Result> {
  mkdirSync(path.dirname(live), { recursive: true, mode: 0o700 });
  return withDraft(path.dirname(live), async (draft) => {
    copySqlite(file, draft);
    let warning: string | undefined;
    const accounts = await editDraft(draft, async (copy) => {
      await prepare(copy);
      warning = await repeatDeletionsOfFile(live, copy);
    });
    if (isInUse(live)) throw new Error('a server is using the database. Stop it first.');
    return { accounts, warning, replaced: putInPlace(draft, live) };
  });
}

function restorePostgres(url: string, file: string): Promise<Result> {
  const folder = path.dirname(file);
  const replaced = nameForReplaced(path.join(folder, 'postgres'));
  return withDraft(folder, async (draft) => {
    copySqlite(file, draft);
    let warning: string | undefined;
    const accounts = await editDraft(draft, async (copy) => {
      await prepare(copy);
      await withPostgres(url, async (db) => {
        if (!(await latestMigrationOf(db))) warning = deletionsUnknown('the database was empty.');
        await migrate(db);
        await replacePostgres(db, copy, async (trx) => {
          await repeatDeletions(trx, copy);
          await withDraft(folder, async (kept) => {
            await copyPostgres(trx, kept);
            putInPlace(kept, replaced);
          });
        });
      });
    });
    return { accounts, warning, replaced };
  });
}

async function putCopyBack(location: Location, file: string): Promise<Result> {
  requireFile(file);
  const { databaseUrl } = location;
  return databaseUrl
    ? restorePostgres(databaseUrl, file)
    : restoreSqlite(liveFileOf(location), file);
}

async function report(
  work: Promise<Result>,
  failure: string,
  success: (accounts: string) => string
): Promise<string> {
  const { accounts, replaced, warning } = await work.catch((cause) => {
    throw new Error(`${failure}: ${messageOf(cause)}`, { cause });
  });
  const done = success(`${accounts} ${accounts === 1 ? 'account' : 'accounts'}`);
  const kept = replaced && `What it replaced is kept as ${replaced}`;
  return [done, warning, kept].filter(Boolean).join('\n');
}

// Each gives what to tell the person, or rejects with a message written for them.

export function backUp(location: Location, name: string): Promise<string> {
  const file = path.resolve(name);
  return report(
    takeCopy(location, file),
    `Cannot back up the database ${describeLocation(location)}`,
    (accounts) => `Copied ${accounts} to ${file}`
  );
}

export function restore(location: Location, name: string): Promise<string> {
  return report(
    putCopyBack(location, path.resolve(name)),
    'Nothing was restored',
    (accounts) =>
      `Restored ${accounts} ${describeLocation(location)}. Each device must sign in again, and then sends what the copy lacks.`
  );
}
