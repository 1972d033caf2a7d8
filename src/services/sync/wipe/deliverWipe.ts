import type { IsoTime, Tombstone } from '../../../../shared/records';
import { toIso, toMillis } from '../../../../shared/time';
import { idOf } from '../../storage/entries';
import type { SyncRun } from '../engine/syncRun';
import {
  isOwner,
  wipeFor,
  wipesApartFrom,
  withWipeKnown,
  type QueuedWipe,
} from '../savedBackupState';
import { pushEntries } from '../engine/push';
import { queuedDeletions } from '../engine/queue';
import type { Caller } from '../transport/syncApi';

/** Only the time since the tap is taken from the device, whose clock may be days out. */
async function fixBefore(run: SyncRun, wipe: QueuedWipe): Promise<IsoTime> {
  const { api, backupStorage, clock, signal, step } = run;
  const serverNow = toMillis(await api.serverNow(signal));
  const before = toIso(serverNow - Math.max(0, clock.now() - wipe.tappedAt));
  await step(() =>
    backupStorage.revise((saved) => ({
      wipes: [...wipesApartFrom(saved, wipe.userId), { ...wipe, before }],
    }))
  );
  return before;
}

/** Sends the account's queued wipe, if it has one, and the deletions that go with it. */
export async function deliverWipe(run: SyncRun, caller: Caller, userId: string): Promise<void> {
  const { api, records, backupStorage, step } = run;
  const wipe = wipeFor(backupStorage.read(), userId);
  if (!wipe) return;

  const before = wipe.before ?? (await fixBefore(run, wipe));
  await api.deleteAll(before, caller);

  // A push that was on its way at the tap lands after `before`, so its records are deleted by id.
  const queued = await step((saved) => (isOwner(saved, userId) ? queuedDeletions(records) : []));
  const queuedIds = new Set(queued.map(idOf));
  const urges = wipe.recentIds
    .filter((id) => !queuedIds.has(id))
    .map((id): Tombstone => ({ id, updatedAt: before, deleted: true }));
  if (urges.length > 0) await api.push({ urges, categories: [], settings: null }, caller);
  await pushEntries(run, caller, queued);

  await step(() =>
    backupStorage.revise((saved) => ({
      wipes: wipesApartFrom(saved, userId),
      // So that the device does not take its own wipe for another's.
      ...(isOwner(saved, userId) && withWipeKnown(saved, before)),
    }))
  );
}
