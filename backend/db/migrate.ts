import { Migrator, sql, type Kysely, type Migration, type MigrationResultSet } from 'kysely';

import * as initial from './migrations/001-initial';
import * as safeBackups from './migrations/002-safe-backups';
import * as toldRestores from './migrations/003-told-restores';
import type { Database, Tables } from './tables';

/** Run in order of name. A released migration is never edited: add the next number. */
const MIGRATIONS: Record<string, Migration> = {
  '001-initial': initial,
  '002-safe-backups': safeBackups,
  '003-told-restores': toldRestores,
};

async function run(
  db: Database,
  steps: (migrator: Migrator) => Promise<MigrationResultSet>
): Promise<void> {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await steps(new Migrator({ db, provider }));
  if (error instanceof Error && /migration .* (is missing|doesn't exist)/.test(error.message)) {
    throw new Error('it was written by a newer version of this server', { cause: error });
  }
  if (error) throw error;
}

/** All or nothing, and safe when several processes start at once. */
export function migrate(db: Database): Promise<void> {
  return run(db, (migrator) => migrator.migrateToLatest());
}

export function migrateTo(db: Database, name: string): Promise<void> {
  return run(db, (migrator) => migrator.migrateTo(name));
}

/** Null for a database that this server has never used. */
export async function latestMigrationOf(db: Kysely<Tables>): Promise<string | null> {
  const tables = await db.introspection.getTables();
  if (!tables.some(({ name }) => name === 'grants')) return null;
  const { rows } = await sql<{ name: string }>`
    select max(name) as name from kysely_migration`.execute(db);
  return rows[0]?.name ?? null;
}
