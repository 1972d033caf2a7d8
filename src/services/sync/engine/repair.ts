import { UNTOUCHED } from '../../../../shared/records';
import { groupsThatDiffer } from '../../../../shared/records/fieldGroups';
import type { Entry } from '../../storage/entries';
import { withMarks } from '../marks';
import { withOwnEdits } from '../trackChange';
import { saveOrFail, type SyncRun } from './syncRun';

function rechecked(entry: Entry): Entry[] {
  return entry.queued ? [] : [withMarks({ ...entry, queued: true }, { rechecks: true })];
}

function broughtIn(entry: Entry, { backupStorage, clock, firstSettings }: SyncRun): Entry[] {
  const marked = withMarks({ ...entry, queued: true }, { broughtBack: true, rechecks: undefined });
  if (entry.kind !== 'settings' || entry.record.updatedAt === UNTOUCHED) return [marked];
  // All of them are this device's choice now, also those that came from another account.
  const chosen = groupsThatDiffer('settings', entry.record, firstSettings);
  return [
    withOwnEdits(marked, chosen, { deviceId: backupStorage.read().deviceId, now: clock.now() }),
  ];
}

/**
 * After a sign-in or local damage, either side may lack what the other has. Every record and every
 * removed id is queued, and the pull starts again, which unmarks what the server turns out to have.
 */
export async function beginRepairIfDue(run: SyncRun): Promise<void> {
  const { records, backupStorage, step } = run;
  const { damage } = records.status();
  const { repair, repairedDamage } = backupStorage.read();
  const isDamaged = damage.some((copy) => !repairedDamage.includes(copy));
  if (repair !== 'join' && repair !== 'queue' && !isDamaged) return;

  await step(async () => {
    const queue = (entry: Entry): Entry[] =>
      repair === 'join' ? broughtIn(entry, run) : rechecked(entry);
    await saveOrFail(records, records.all().flatMap(queue));
    await backupStorage.revise(({ restoring }) => ({
      repair: 'pull',
      cursor: null,
      repairedDamage: damage,
      restoring: restoring || isDamaged,
    }));
  });
}
