import { readFileSync } from 'node:fs';
import path from 'node:path';

import { SqliteAdapter, sql } from 'kysely';

import type { Page } from '../../shared/api/wire';
import type { Database } from '../db/tables';

/** What version 1's server told its users. All but `userIds` and `signedOutToken` is ann@example.com's. */
export interface Version1 {
  password: string;
  recoveryCode: string;
  token: string;
  signedOutToken: string;
  /** By the email as it was typed. */
  userIds: Record<string, string>;
  page: Page;
}

/** Fills an empty database with what version 1 wrote on the same engine. */
export async function loadVersion1(db: Database): Promise<Version1> {
  const engine = db.getExecutor().adapter instanceof SqliteAdapter ? 'sqlite' : 'postgres';
  const read = (ending: string): string =>
    readFileSync(path.join(__dirname, 'version-1', engine + ending), 'utf8');
  for (const statement of read('.sql').match(/^[A-Z].*/gm) ?? []) {
    await sql.raw(statement).execute(db);
  }
  return JSON.parse(read('.json'));
}
