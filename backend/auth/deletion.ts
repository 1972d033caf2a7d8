import { BATCH_SIZE, letOthersRun } from '../db/batches';
import type { Database } from '../db/tables';

/** The one step that an account's owner and devices can tell: it is gone, and its email is free. */
export function startDeletion(db: Database, accountId: string): Promise<void> {
  return db.transaction().execute(async (trx) => {
    await trx
      .updateTable('accounts')
      .set((eb) => ({
        deleted: 1,
        generation: eb('generation', '+', 1),
        email: accountId,
        email_key: null,
        password_hash: '',
        recovery_hash: '',
      }))
      .where('id', '=', accountId)
      .execute();
    const tokensInForce = trx
      .selectFrom('grants')
      .innerJoin('accounts', 'accounts.id', 'account_id')
      .select(['hash', 'wiped_at', 'expires_at'])
      .where('account_id', '=', accountId)
      .where('kind', '=', 'token')
      .where((eb) => eb('grants.generation', '=', eb('accounts.generation', '-', 1)));
    await trx
      .insertInto('deleted_account_tokens')
      .columns(['hash', 'wiped_at', 'expires_at'])
      .expression(tokensInForce)
      .execute();
    await trx
      .insertInto('deleted_accounts')
      .values({ id: accountId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await trx.deleteFrom('grants').where('account_id', '=', accountId).execute();
  });
}

/** Takes the records in batches, so that a large account holds up nobody. Safe to repeat. */
export async function finishDeletion(db: Database, accountId: string): Promise<void> {
  const oldest = db
    .selectFrom('records')
    .select('stamp')
    .where('account_id', '=', accountId)
    .orderBy('stamp')
    .limit(BATCH_SIZE);
  const deleteBatch = db
    .deleteFrom('records')
    .where('account_id', '=', accountId)
    .where(
      'stamp',
      '<=',
      db.selectFrom(oldest.as('oldest')).select(({ fn }) => fn.max('stamp').as('last'))
    );
  while ((await deleteBatch.executeTakeFirstOrThrow()).numDeletedRows >= BATCH_SIZE) {
    await letOthersRun();
  }
  await db.deleteFrom('accounts').where('id', '=', accountId).execute();
  await db.engine.eraseDeleted();
}
