import { sql, type RawBuilder, type Selectable } from 'kysely';

import type { AccountsTable, Database, RecordsTable } from '../db/tables';
import { signInRequired } from '../refusal';

// What runs on every sync is written with the `sql` tag. Putting it together with the query builder
// each time would be a fifth of the server's work.

const HEAD_COLUMN_NAMES = [
  'id',
  'stamp',
  'past_stamps',
  'sign_outs',
  'live_count',
  'removed_count',
  'bytes',
  'wiped_at',
  'wipe_cutoff',
  'restored_at',
  'last_plain_push_at',
] as const;

/** Where an account's backup stands. Every write moves `stamp`. */
export type BackupHead = Pick<Selectable<AccountsTable>, (typeof HEAD_COLUMN_NAMES)[number]>;

export const HEAD_COLUMNS = sql.raw(HEAD_COLUMN_NAMES.join());

export type RecordRow = Omit<RecordsTable, 'account_id'>;

export async function readHead(db: Database, accountId: string): Promise<BackupHead> {
  const { rows } = await sql<BackupHead>`
    select ${HEAD_COLUMNS} from accounts where id = ${accountId} and deleted = 0`.execute(db);
  if (!rows[0]) throw signInRequired();
  return rows[0];
}

export function nextStamp({ stamp }: BackupHead, now: number): number {
  return Math.max(now, stamp + 1);
}

/**
 * Matches no row if another write has come since `from` was read. So the writes to one account form
 * a chain, and stamps rise in commit order across processes.
 */
export function moveHead(from: BackupHead, to: BackupHead): RawBuilder<unknown> {
  return sql`
    update accounts
    set stamp = ${to.stamp}, past_stamps = ${to.past_stamps}, live_count = ${to.live_count},
      removed_count = ${to.removed_count}, bytes = ${to.bytes}, wiped_at = ${to.wiped_at},
      wipe_cutoff = ${to.wipe_cutoff}
    where id = ${from.id} and stamp = ${from.stamp} and deleted = 0
    returning id`;
}

/** Saves the rows with their head. False, with nothing saved, if another write came first. */
export function saveWrite(
  { engine }: Database,
  from: BackupHead,
  to: BackupHead,
  rows: RecordRow[]
): Promise<boolean> {
  const items = rows.map((row) => [
    row.id,
    row.stamp,
    row.kind,
    row.body,
    row.updated_at,
    row.received_at,
  ]);
  return engine.updateThen(
    moveHead(from, to),
    (ifMoved) => sql`
      insert into records (account_id, id, stamp, kind, body, updated_at, received_at)
      select ${from.id}, value->>0, cast(value->>1 as bigint), value->>2, value->>3, value->>4,
        cast(value->>5 as bigint)
      from ${engine.tableOf(items)} where ${ifMoved}
      on conflict (account_id, id) do update
      set stamp = excluded.stamp, kind = excluded.kind, body = excluded.body,
        updated_at = excluded.updated_at, received_at = excluded.received_at`
  );
}
