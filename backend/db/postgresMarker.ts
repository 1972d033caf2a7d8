import { sql } from 'kysely';

import type { Marker } from './engine';
import { readState, writeState } from './state';

const DATABASE_ID = sql`(select oid from pg_database where datname = current_database())`;

/**
 * A row that holds the ids of its database and of the transaction that wrote it. A restore writes
 * the row again in another transaction, while a vacuum or a failover to a standby changes neither.
 * Nor does a snapshot, but a process that outlives one finds that the count of renewals has fallen.
 */
export function createPostgresMarker(): Marker {
  let renewalsSeen = 0;
  return {
    async isCurrent(on) {
      const expected = renewalsSeen;
      if (Number(await readState(on, 'renewals')) < expected) return false;
      const { saved, actual } = await on
        .selectFrom('server_state')
        .select(['value as saved', sql<string>`concat(${DATABASE_ID}, ' ', xmin)`.as('actual')])
        .where('name', '=', 'marker')
        .executeTakeFirstOrThrow();
      return saved === null || saved === actual;
    },

    async renew(on) {
      await writeState(on, 'marker', sql`concat(${DATABASE_ID}, ' ', pg_current_xact_id()::xid)`);
      await writeState(on, 'renewals', sql`greatest(value::bigint, ${renewalsSeen}) + 1`);
      const renewals = Number(await readState(on, 'renewals'));
      return () => void (renewalsSeen = Math.max(renewalsSeen, renewals));
    },
  };
}
