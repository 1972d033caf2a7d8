import { SETTINGS_ID } from '../../../../shared/records';
import type { Entry } from '../../storage/entries';
import type { Records } from '../../storage/records';
import { saveOrFail, type SyncRun } from './syncRun';
import { pullChanges } from './pull';
import type { Caller } from '../transport/syncApi';

function queueAgain(records: Records, entries: readonly (Entry | undefined)[]): Promise<void> {
  const marked = entries.flatMap((entry) =>
    entry?.queued === false ? { ...entry, queued: true } : []
  );
  return saveOrFail(records, marked);
}

/**
 * After a sign-in or local damage, either side may lack what the other has. Every record is
 * queued and everything is pulled, which unmarks the records that the server turns out to have.
 */
export async function repairIfDue(run: SyncRun, caller: Caller): Promise<void> {
  const { records, backupStorage, step } = run;
  const { damage } = records.status();
  const { repair, repairedDamage } = backupStorage.read();

  if (repair === 'queue' || damage.some((copy) => !repairedDamage.includes(copy))) {
    await step(async () => {
      const content = records.all().filter(({ kind }) => kind !== 'settings');
      await queueAgain(records, content);
      await backupStorage.revise(() => ({ repair: 'pull', cursor: null, repairedDamage: damage }));
    });
  }
  if (backupStorage.read().repair !== 'pull') return;

  await pullChanges(run, caller);
  await step(async () => {
    // Queued last: a mark would have carried them through a wipe that the pull told of.
    await queueAgain(records, [records.get(SETTINGS_ID)]);
    await backupStorage.revise(() => ({ repair: null, joining: false }));
  });
}
