import { Migrator, type Migration } from 'kysely';

import * as initial from './migrations/001-initial';
import * as safeBackups from './migrations/002-safe-backups';
import type { Database } from './tables';

/** Run in order of name. A released migration is never edited: add the next number. */
const MIGRATIONS: Record<string, Migration> = {
  '001-initial': initial,
  '002-safe-backups': safeBackups,
};

/** All or nothing, and safe when several processes start at once. */
export async function migrate(db: Database): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error instanceof Error && /previously executed migration .* is missing/.test(error.message)) {
    throw new Error('it was written by a newer version of this server', { cause: error });
  }
  if (error) throw error;
}
