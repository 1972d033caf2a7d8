import { mkdirSync } from 'node:fs';
import path from 'node:path';

import type { ServerSettings } from '../settings';
import { migrate } from './migrate';
import { connectPostgres } from './postgres';
import { connectSqlite } from './sqlite';
import type { Database } from './tables';

export const SQLITE_FILE = 'server.sqlite';

export type Location = Pick<ServerSettings, 'databaseUrl' | 'dataDir'>;

export function describeLocation({ databaseUrl, dataDir }: Location): string {
  return databaseUrl ? 'at DATABASE_URL' : `in DATA_DIR (${dataDir})`;
}

/** A host with several addresses refuses with a code and no message. */
export function messageOf(error: unknown): string | undefined {
  const { message, code } = error as NodeJS.ErrnoException;
  return message || code;
}

function connect({ databaseUrl, dataDir }: Location, options?: { forLongWork: boolean }): Database {
  if (databaseUrl) return connectPostgres(databaseUrl, options);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return connectSqlite(path.join(dataDir, SQLITE_FILE));
}

/** Migrates and connects, or throws an error that says which setting to look at. */
export async function openDatabase(location: Location): Promise<Database> {
  try {
    const migrating = connect(location, { forLongWork: true });
    await migrate(migrating).finally(() => migrating.destroy());
    return connect(location);
  } catch (cause) {
    const place = describeLocation(location);
    throw new Error(`Cannot open the database ${place}: ${messageOf(cause)}`, { cause });
  }
}
