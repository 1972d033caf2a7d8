import { millisecondsInHour } from 'date-fns/constants';
import { sql } from 'kysely';

import { BATCH_SIZE, letOthersRun } from '../db/batches';
import type { Database } from '../db/tables';

/** A token's expiry also tells when its device was last seen, to within this. */
const RENEWAL_INTERVAL = millisecondsInHour;

/** Collects the tokens that are due a renewal, because writing each would turn a pull into a write. */
export interface Renewals {
  note(hash: string, expiry: { stored: number; renewed: number }): void;
  unsavedExpiryOf(hash: string): number | undefined;
  save(): Promise<void>;
}

export function createRenewals(db: Database): Renewals {
  const expiries = new Map<string, number>();
  return {
    note(hash, { stored, renewed }) {
      if (renewed - stored >= RENEWAL_INTERVAL) expiries.set(hash, renewed);
    },

    unsavedExpiryOf: (hash) => expiries.get(hash),

    async save() {
      const due = [...expiries];
      while (due.length > 0) {
        const batch = due.splice(0, BATCH_SIZE);
        await sql`
          update grants set expires_at = cast(value->>1 as bigint)
          from ${db.engine.tableOf(batch)} where hash = value->>0`.execute(db);
        for (const [hash] of batch) expiries.delete(hash);
        await letOthersRun();
      }
    },
  };
}
