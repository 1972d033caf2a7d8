import type { Database } from '../db/tables';

// A copy of the database holds tokens that have been revoked since, and lacks what devices believe
// that they have backed up. Ending every sign-in mends both: a device that signs in refills it.

/**
 * Ends every sign-in if the database is a copy that was put back, and makes every copy taken so far
 * recognisable as one. Call it after revoking a token. True if it ended any.
 */
export async function endSignInsIfRestored(db: Database): Promise<boolean> {
  const { marker } = db.engine;
  const { endedAny, afterCommit } = await db.transaction().execute(async (trx) => {
    const ended = (await marker.isCurrent(trx))
      ? null
      : await trx.deleteFrom('grants').executeTakeFirstOrThrow();
    return { endedAny: Boolean(ended?.numDeletedRows), afterCommit: await marker.renew(trx) };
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
    if (firstMeeting) await trx.deleteFrom('grants').execute();
    return firstMeeting !== undefined;
  });
}

/** For when one of the account's devices has shown that the database is an old copy. */
export async function endSignInsOf(db: Database, accountId: string): Promise<void> {
  await db.deleteFrom('grants').where('account_id', '=', accountId).execute();
  await endSignInsIfRestored(db);
}
