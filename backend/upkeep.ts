import { millisecondsInMinute } from 'date-fns/constants';
import { sql } from 'kysely';

import { finishDeletion } from './auth/deletion';
import { endSignInsIfRestored } from './auth/restores';
import type { Database } from './db/tables';
import type { Services } from './services';

export const UPKEEP_INTERVAL = millisecondsInMinute;

export async function checkForRestore(db: Database): Promise<void> {
  if (await endSignInsIfRestored(db)) {
    console.log('The database is a copy that was put back, so every sign-in has been ended.');
  }
}

async function finishInterruptedWork({ db, backups }: Services): Promise<void> {
  const accounts = await db
    .selectFrom('accounts')
    .select(['id', 'deleted'])
    // Word for word the condition of its index.
    .where(sql<boolean>`deleted = 1 or wipe_cutoff is not null`)
    .execute();
  for (const { id, deleted } of accounts) {
    await (deleted ? finishDeletion(db, id) : backups.finishWipe(id));
  }
}

/** The work that no request waits for. */
export async function runUpkeep(services: Services): Promise<void> {
  const { attempts, db, grants } = services;
  await checkForRestore(db);
  await grants.saveRenewals();
  await grants.dropExpired();
  await attempts.dropExpired();
  await finishInterruptedWork(services);
  await db.engine.eraseDeleted();
}
