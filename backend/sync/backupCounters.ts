import type { Transaction } from 'kysely';

import { precompile } from '../db/precompile';
import type { BackupHead, Database, Tables } from '../db/tables';
import { signInRequired } from '../refusal';

/** The account's row, held locked while its backup is written. */
export interface Ledger extends BackupHead {
  id: string;
  live_count: number;
  removed_count: number;
}

interface Ledgers {
  /**
   * Writers to one account queue here until the one ahead commits, so stamps rise in commit order
   * across processes.
   */
  lock(trx: Transaction<Tables>, accountId: string): Promise<Ledger>;
  save(trx: Transaction<Tables>, ledger: Ledger): Promise<void>;
}

export function createLedgers(db: Database): Ledgers {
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
      const [ledger] = await lockRow(trx, accountId);
      if (!ledger) throw signInRequired();
      return ledger;
    },
    async save(trx, { id, stamp, live_count, removed_count, wiped_at }) {
      await saveRow(trx, id, stamp, live_count, removed_count, wiped_at);
    },
  };
}
