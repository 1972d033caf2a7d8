import type { Kysely } from 'kysely';

import { UNTOUCHED } from '../../shared/records';
import { toIso } from '../../shared/time';
import { BATCH_SIZE } from '../db/batches';
import type { Database, Tables } from '../db/tables';
import { createBackups, type Backups } from '../sync/backups';
import { batchesOf } from './tables';

async function repeatRemovals(live: Kysely<Tables>, copy: Backups, id: string): Promise<void> {
  for (let after = 0; ;) {
    const rows = await live
      .selectFrom('records')
      .select(['id', 'stamp', 'body'])
      .where((eb) => eb.and({ account_id: id, kind: 'removed' }))
      .where('stamp', '>', after)
      .orderBy('stamp')
      .limit(BATCH_SIZE)
      .execute();
    const last = rows.at(-1);
    if (!last) return;
    const urges = rows.map((row) => ({
      ...JSON.parse(row.body ?? '{}'),
      id: row.id,
      updatedAt: UNTOUCHED,
      deleted: true,
    }));
    await copy.push(id, { urges, categories: [], settings: null });
    after = last.stamp;
  }
}

/** Takes out of `copy` the accounts and records that users have deleted from `live`, which it replaces. */
export async function repeatDeletions(live: Kysely<Tables>, copy: Database): Promise<void> {
  for (const table of ['deleted_accounts', 'deleted_account_tokens'] as const) {
    for await (const rows of batchesOf(live, table)) {
      await copy
        .insertInto(table)
        .values(rows)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
  }
  const deletedIds = copy.selectFrom('deleted_accounts').select('id');
  await copy.deleteFrom('accounts').where('id', 'in', deletedIds).execute();

  const backups = createBackups(copy, Date.now);
  for await (const copied of batchesOf(copy, 'accounts')) {
    const stamps = new Map(copied.filter((row) => !row.deleted).map((row) => [row.id, row.stamp]));
    const ids = copied.map(({ id }) => id);
    const accounts = await live
      .selectFrom('accounts')
      .select(['id', 'stamp', 'wiped_at'])
      .where('id', 'in', ids)
      .execute();
    for (const { id, stamp, wiped_at } of accounts) {
      if ((stamps.get(id) ?? stamp) === stamp) continue;
      await repeatRemovals(live, backups, id);
      if (wiped_at !== null) await backups.wipe(id, toIso(wiped_at));
    }
  }
}
