import { sql, type Kysely } from 'kysely';

import type { Database, Tables } from '../db/tables';

// A copy of the database holds tokens that have been revoked since, and lacks what devices believe
// that they have backed up. Ending every sign-in mends both: a device that signs in refills it.

/** Ends the sign-ins of one account or all, and notes why for their devices. True if it ended any. */
export async function markRestored(
  on: Kysely<Tables>,
  now: number,
  accountId?: string
): Promise<boolean> {
  await on
    .updateTable('accounts')
    // It must rise whatever the clock says, since checkpoints are compared by it.
    .set({ restored_at: sql`case when restored_at >= ${now} then restored_at + 1 else ${now} end` })
    .where((eb) => eb.and({ id: accountId }))
    .execute();
  const { numDeletedRows } = await on
    .deleteFrom('grants')
    .where((eb) => eb.and({ account_id: accountId }))
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

/**
 * Ends every sign-in if the database is a copy that was put back, and makes every copy taken so far
 * recognisable as one. Call it after revoking a token. True if it ended any.
 */
export async function endSignInsIfRestored(db: Database): Promise<boolean> {
  const { marker } = db.engine;
  const { endedAny, afterCommit } = await db.transaction().execute(async (trx) => {
    const endedAny = !(await marker.isCurrent(trx)) && (await markRestored(trx, Date.now()));
    return { endedAny, afterCommit: await marker.renew(trx) };
  });
  afterCommit();
  return endedAny;
}

/** Ends every sign-in, the first time that this database meets `restoreId`. */
export function endSignInsOnce(db: Database, restoreId: string): Promise<boolean> {
  return db.transaction().execute(async (trx) => {
    const firstMeeting = await trx
      .insertInto('restores')
      .values({ id: restoreId })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (firstMeeting) await markRestored(trx, Date.now());
    return firstMeeting !== undefined;
  });
}

/** For when one of the account's devices has shown that the database is an old copy. */
export async function endSignInsOf(db: Database, accountId: string, now: number): Promise<void> {
  await db.transaction().execute((trx) => markRestored(trx, now, accountId));
  await endSignInsIfRestored(db);
}
