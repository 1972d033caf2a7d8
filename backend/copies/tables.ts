import { sql, type Kysely, type Selectable } from 'kysely';

import { BATCH_SIZE } from '../db/batches';
import type { Tables } from '../db/tables';

/** The tables that a copy holds, with their keys. Each comes after the ones that it refers to. */
const KEYS = {
  accounts: ['id'],
  records: ['account_id', 'id'],
  deleted_accounts: ['id'],
  deleted_account_tokens: ['hash'],
  restores: ['id'],
} satisfies { [Table in keyof Tables]?: (keyof Tables[Table])[] };

export const COPIED_TABLES = Object.keys(KEYS) as (keyof typeof KEYS)[];

/** Every row of a table, in the order of its key. */
export async function* batchesOf<Table extends keyof typeof KEYS>(
  db: Kysely<Tables>,
  table: Table
): AsyncGenerator<Selectable<Tables[Table]>[]> {
  const columns: string[] = KEYS[table];
  const key = sql.join(columns.map((column) => sql.ref(column)));
  for (let isNext = sql`true`; ;) {
    const { rows } = await sql<Selectable<Tables[Table]> & Record<string, unknown>>`
      select * from ${sql.table(table)} where ${isNext} order by ${key} limit ${BATCH_SIZE}
    `.execute(db);
    const last = rows.at(-1);
    if (!last) return;
    yield rows;
    isNext = sql`(${key}) > (${sql.join(columns.map((column) => last[column]))})`;
  }
}
