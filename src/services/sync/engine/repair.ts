import { UNTOUCHED } from '../../../../shared/records';
import { groupsThatDiffer } from '../../../../shared/records/fieldGroups';
import type { Entry } from '../../storage/entries';
import { isContent, isUnsent, withMarks } from '../marks';
import { withOwnEdits } from '../trackChange';
import type { Caller } from '../transport/syncApi';
import { saveOrFail, type SyncRun } from './syncRun';

function rechecked(entry: Entry): Entry[] {
  return entry.queued ? [] : [withMarks({ ...entry, queued: true }, { rechecks: true })];
}

function broughtIn(entry: Entry, { backupStorage, clock, firstSettings }: SyncRun): Entry[] {
  const marked = withMarks({ ...entry, queued: true }, { broughtBack: true, rechecks: undefined });
  if (entry.kind !== 'settings' || entry.record.updatedAt === UNTOUCHED) return [marked];
  // All of them are this device's choice now, also those that came from another account.
  const changed = groupsThatDiffer('settings', entry.record, firstSettings);
  const chosen = [...changed, ...Object.keys(entry.sync?.own ?? {})];
  return [
    withOwnEdits(marked, chosen, { deviceId: backupStorage.read().deviceId, now: clock.now() }),
  ];
}

/** A backup that was never written to has no deletion that the device's records could meet. */
async function addsToUnusedBackup({ api, records }: SyncRun, caller: Caller): Promise<boolean> {
  if (!records.all().some(isContent)) return false;
  return (await api.pull({ since: null, checkpoint: null }, caller)).cursor === UNTOUCHED;
}

/**
 * After a sign-in or local damage, either side may lack what the other has. Every record and every
 * removed id is queued, and the pull starts again, which unmarks what the server turns out to have.
 */
export async function beginRepairIfDue(run: SyncRun, caller: Caller): Promise<void> {
  const { records, backupStorage, step } = run;
  const { damage } = records.status();
  const { repair, repairedDamage } = backupStorage.read();
  const isDamaged = damage.some((copy) => !repairedDamage.includes(copy));
  if (repair !== 'join' && repair !== 'queue' && !isDamaged) return;

  // Marking records and clearing the marks would triple the writes of a first backup.
  const needsMarks = repair === 'join' && !(await addsToUnusedBackup(run, caller));
  function queue(entry: Entry): Entry[] {
    if (repair !== 'join') return rechecked(entry);
    if (needsMarks || entry.kind === 'settings') return broughtIn(entry, run);
    return isUnsent(entry) ? [] : [withMarks({ ...entry, queued: true }, { rechecks: undefined })];
  }

  await step(async () => {
    await saveOrFail(records, records.all().flatMap(queue));
    await backupStorage.revise(({ restoring }) => ({
      repair: 'pull',
      cursor: null,
      repairedDamage: damage,
      restoring: restoring || isDamaged,
    }));
  });
}
