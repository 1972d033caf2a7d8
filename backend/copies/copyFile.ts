import {
  closeSync,
  existsSync,
  mkdtempSync,
  openSync,
  readSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

import BetterSqlite from 'better-sqlite3';
import { sql } from 'kysely';

import { flushToDisk } from '../db/files';
import { connectSqlite } from '../db/sqlite';
import type { Database } from '../db/tables';

// A copy is one SQLite file, whichever engine it came from.

/** Lends `work` an empty file in `folder` that only this user can read. */
export async function withDraft<Result>(
  folder: string,
  work: (draft: string) => Promise<Result>
): Promise<Result> {
  if (!existsSync(folder)) throw new Error(`there is no folder ${folder}.`);
  const draftFolder = mkdtempSync(path.join(folder, '.unfinished-'));
  try {
    const draft = path.join(draftFolder, 'copy');
    writeFileSync(draft, '', { mode: 0o600 });
    return await work(draft);
  } finally {
    rmSync(draftFolder, { recursive: true });
  }
}

/** Lets `work` use a draft, and leaves it as a single file with no sign-ins. Counts its accounts. */
export async function editDraft(
  draft: string,
  work?: (db: Database) => Promise<void>
): Promise<number> {
  const db = connectSqlite(draft);
  try {
    // It is flushed once, when it is put in place.
    await sql`pragma synchronous = off`.execute(db);
    await work?.(db);
    await db.deleteFrom('grants').execute();
    await sql`pragma journal_mode = delete`.execute(db);
    const { count } = await db
      .selectFrom('accounts')
      .select(({ fn }) => fn.countAll<number>().as('count'))
      .executeTakeFirstOrThrow();
    return count;
  } finally {
    await db.destroy();
  }
}

export function nameForReplaced(file: string): string {
  return `${file}.replaced-${new Date().toISOString().replaceAll(':', '-')}`;
}

/** Renames a draft to `file`. Gives the new name of what was there, if anything. */
export function putInPlace(draft: string, file: string): string | null {
  flushToDisk(draft);
  const replaced = nameForReplaced(file);
  const hadOne = existsSync(file);
  // A log that stayed behind would be applied to the new file.
  for (const ending of ['', '-wal', '-shm']) {
    if (existsSync(file + ending)) renameSync(file + ending, replaced + ending);
  }
  renameSync(draft, file);
  flushToDisk(file);
  return hadOne ? replaced : null;
}

function isFromPgDump(file: string): boolean {
  const descriptor = openSync(file, 'r');
  const start = Buffer.alloc(5);
  readSync(descriptor, start);
  closeSync(descriptor);
  return start.toString('latin1') === 'PGDMP';
}

export function requireFile(file: string): void {
  if (!statSync(file, { throwIfNoEntry: false })?.isFile()) {
    throw new Error(`there is no database at ${file}.`);
  }
}

/** Checks a SQLite database of this server, and copies it as it is at one moment, however busy. */
export function copySqlite(file: string, draft: string): void {
  if (isFromPgDump(file)) throw new Error(`${file} is from pg_dump, so it needs pg_restore.`);
  const notWhole = (reason: unknown): Error =>
    new Error(`${file} is not a whole database of this server (${reason}).`);
  const database = new BetterSqlite(file, { readonly: true });
  try {
    const isOurs = database.prepare(`select 1 from sqlite_schema where name = 'grants'`).get();
    if (!isOurs) throw notWhole('it lacks its tables');
    const verdict = database.pragma('integrity_check(1)', { simple: true });
    if (verdict !== 'ok') throw notWhole('it is damaged');
    database.prepare('vacuum into ?').run(draft);
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    throw /^SQLITE_(CORRUPT|NOTADB)/.test(String(code)) ? notWhole(message) : error;
  } finally {
    database.close();
  }
}

export function isInUse(file: string): boolean {
  if (!existsSync(file)) return false;
  const database = new BetterSqlite(file, { timeout: 0 });
  try {
    database.exec('pragma locking_mode = exclusive; begin exclusive; commit');
    return false;
  } catch (error) {
    // Any other failure is damage, which is a reason to restore.
    return (error as NodeJS.ErrnoException).code === 'SQLITE_BUSY';
  } finally {
    database.close();
  }
}
