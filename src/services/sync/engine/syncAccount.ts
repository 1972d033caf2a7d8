import { toIso } from '../../../../shared/time';
import { countBothSides } from '../account/counts';
import { noticingDeletedAccount } from '../account/deletedAccount';
import { oldestWaiting } from '../marks';
import { isBackingUp, wipeFor } from '../savedBackupState';
import { BackupMovedOn, type Caller } from '../transport/syncApi';
import { deliverWipe } from '../wipe/deliverWipe';
import { pullChanges } from './pull';
import { pushQueue } from './push';
import { beginRepairIfDue } from './repair';
import { callerFor, type SyncRun } from './syncRun';

/** Each round that is turned back means that another device got through, so few are needed. */
const MOST_ROUNDS = 10;

async function pullThenPush(run: SyncRun, caller: Caller): Promise<'sent' | 'held'> {
  for (let round = 1; ; round += 1) {
    await pullChanges(run, caller);
    try {
      return await pushQueue(run, caller);
    } catch (error) {
      if (!(error instanceof BackupMovedOn) || round === MOST_ROUNDS) throw error;
    }
  }
}

/** One sync of the signed-in account: a queued wipe, a repair if one is due, pull, then push. */
export async function syncAccount(run: SyncRun): Promise<void> {
  const { records, backupStorage, clock, step, mayBackUp, report } = run;
  const userId = backupStorage.read().account?.userId;
  if (!userId) return;
  const caller = await callerFor(run, userId);

  await noticingDeletedAccount(run, userId, async () => {
    const wipe = wipeFor(backupStorage.read(), userId);
    if (wipe?.needsConfirming) {
      const counts = await countBothSides(run, caller);
      return report({ wipeQuestion: { ...counts, tappedAt: wipe.tappedAt } });
    }
    await deliverWipe(run, caller, userId);
    if (!isBackingUp(backupStorage.read()) || !mayBackUp()) return;
    await beginRepairIfDue(run, caller);
    if ((await pullThenPush(run, caller)) === 'held') return;
    await step(() =>
      backupStorage.revise(({ queuedSince }) => ({
        lastSyncAt: toIso(clock.now()),
        queuedSince: oldestWaiting(records, queuedSince),
      }))
    );
  });
}
