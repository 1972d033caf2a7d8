import { sql } from 'kysely';

import type { Marker } from './engine';
import { writeState } from './state';

const DATABASE_ID = sql`(select oid from pg_database where datname = current_database())`;

/**
 * A row that holds the ids of its database and of the transaction that wrote it. A restore writes
 * the row again in another transaction, while a vacuum or a failover to a standby changes neither.
 */
export const postgresMarker: Marker = {
  async isCurrent(on) {
    const { saved, actual } = await on
      .selectFrom('server_state')
      .select(['value as saved', sql<string>`concat(${DATABASE_ID}, ' ', xmin)`.as('actual')])
      .where('name', '=', 'marker')
      .executeTakeFirstOrThrow();
    return saved === null || saved === actual;
  },

  async renew(on) {
    await writeState(on, 'marker', sql`concat(${DATABASE_ID}, ' ', pg_current_xact_id()::xid)`);
    return () => {};
  },
};
