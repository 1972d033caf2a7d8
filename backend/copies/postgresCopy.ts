import { sql, type Kysely, type Transaction } from 'kysely';

import { latestMigrationOf, migrateTo } from '../db/migrate';
import { connectPostgres } from '../db/postgres';
import type { Database, Tables } from '../db/tables';
import { editDraft } from './copyFile';
import { batchesOf, COPIED_TABLES } from './tables';

/** Between two databases with the same schema. `from` must not change meanwhile. */
async function copyTables(from: Kysely<Tables>, to: Kysely<Tables>): Promise<void> {
  const present = (await to.introspection.getTables()).map(({ name }) => name);
  for (const table of COPIED_TABLES.filter((name) => present.includes(name))) {
    for await (const rows of batchesOf(from, table))
      await to.insertInto(table).values(rows).execute();
  }
}

export async function withPostgres<Result>(
  url: string,
  work: (db: Database) => Promise<Result>
): Promise<Result> {
  const db = connectPostgres(url, { forLongWork: true });
  return work(db).finally(() => db.destroy());
}

/** Writes what a transaction sees into a draft, and counts the accounts. */
export async function copyPostgres(trx: Transaction<Tables>, draft: string): Promise<number> {
  const version = await latestMigrationOf(trx);
  if (!version) throw new Error('the database at DATABASE_URL has none of this server’s tables.');
  return editDraft(draft, async (copy) => {
    await migrateTo(copy, version);
    await copyTables(trx, copy);
  });
}

/** All or nothing. `keep` is shown what is about to go, which nobody can change from then on. */
export function replacePostgres<Kept>(
  db: Database,
  copy: Database,
  keep: (trx: Transaction<Tables>) => Promise<Kept>
): Promise<Kept> {
  const tables = sql.join([...COPIED_TABLES, 'grants'].map((name) => sql.table(name)));
  return db.transaction().execute(async (trx) => {
    await sql`lock table ${tables}`.execute(trx);
    const kept = await keep(trx);
    await sql`truncate ${tables}`.execute(trx);
    await copyTables(copy, trx);
    return kept;
  });
}
