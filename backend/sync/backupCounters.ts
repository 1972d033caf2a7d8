import type { Transaction } from 'kysely';

import { precompile } from '../db/precompile';
import type { BackupHead, Database, Tables } from '../db/tables';
import { signInRequired } from '../refusal';

/** The account's row, held locked while its backup is written. */
export interface BackupCounters extends BackupHead {
  id: string;
  live_count: number;
  removed_count: number;
}

interface CounterRows {
  /**
   * Writers to one account queue here until the one ahead commits, so stamps rise in commit order
   * across processes.
   */
  lock(trx: Transaction<Tables>, accountId: string): Promise<BackupCounters>;
  save(trx: Transaction<Tables>, counters: BackupCounters): Promise<void>;
}

export function createCounterRows(db: Database): CounterRows {
  // An update takes the lock because SQLite has no `for update`.
  const lockRow = precompile((accountId: string) =>
    db
      .updateTable('accounts')
      .set(({ ref }) => ({ stamp: ref('stamp') }))
      .where('id', '=', accountId)
      .returning(['id', 'stamp', 'live_count', 'removed_count', 'wiped_at'])
  );
  const saveRow = precompile(
    (
      id: string,
      stamp: number,
      live_count: number,
      removed_count: number,
      wiped_at: number | null
    ) =>
      db
        .updateTable('accounts')
        .set({ stamp, live_count, removed_count, wiped_at })
        .where('id', '=', id)
  );

  return {
    async lock(trx, accountId) {
      const [counters] = await lockRow(trx, accountId);
      if (!counters) throw signInRequired();
      return counters;
    },
    async save(trx, { id, stamp, live_count, removed_count, wiped_at }) {
      await saveRow(trx, id, stamp, live_count, removed_count, wiped_at);
    },
  };
}
