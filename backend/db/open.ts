import { mkdirSync } from 'node:fs';
import path from 'node:path';

import type { ServerSettings } from '../settings';
import { migrate } from './migrate';
import { connectPostgres } from './postgres';
import { connectSqlite } from './sqlite';
import type { Database } from './tables';

export const SQLITE_FILE = 'server.sqlite';

type Location = Pick<ServerSettings, 'databaseUrl' | 'dataDir'>;

function connect({ databaseUrl, dataDir }: Location): Database {
  if (databaseUrl) return connectPostgres(databaseUrl);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return connectSqlite(path.join(dataDir, SQLITE_FILE));
}

/** Connects and migrates, or throws an error that says which setting to look at. */
export async function openDatabase(location: Location): Promise<Database> {
  let db: Database | undefined;
  try {
    db = connect(location);
    await migrate(db);
    return db;
  } catch (cause) {
    await db?.destroy();
    const place = location.databaseUrl ? 'at DATABASE_URL' : `in DATA_DIR (${location.dataDir})`;
    // A host with several addresses refuses with a code and no message.
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(`Cannot open the database ${place}: ${message || code}`, { cause });
  }
}
