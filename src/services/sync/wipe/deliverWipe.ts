import type { IsoTime, Tombstone } from '../../../../shared/records';
import { toIso, toMillis } from '../../../../shared/time';
import { idOf } from '../../storage/entries';
import type { Attempt } from '../engine/syncRun';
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
async function fixBefore(attempt: Attempt, wipe: QueuedWipe): Promise<IsoTime> {
  const { api, notebook, clock, signal, step } = attempt;
  const serverNow = toMillis(await api.serverNow(signal));
  const before = toIso(serverNow - Math.max(0, clock.now() - wipe.tappedAt));
  await step(() =>
    notebook.revise((notes) => ({
      wipes: [...wipesApartFrom(notes, wipe.userId), { ...wipe, before }],
    }))
  );
  return before;
}

/** Sends the account's queued wipe, if it has one, and the deletions that go with it. */
export async function deliverWipe(attempt: Attempt, caller: Caller, userId: string): Promise<void> {
  const { api, records, notebook, step } = attempt;
  const wipe = wipeFor(notebook.read(), userId);
  if (!wipe) return;

  const before = wipe.before ?? (await fixBefore(attempt, wipe));
  await api.deleteAll(before, caller);

  // A push that was on its way at the tap lands after `before`, so its records are deleted by id.
  const queued = await step((notes) => (isOwner(notes, userId) ? queuedDeletions(records) : []));
  const queuedIds = new Set(queued.map(idOf));
  const urges = wipe.recentIds
    .filter((id) => !queuedIds.has(id))
    .map((id): Tombstone => ({ id, updatedAt: before, deleted: true }));
  if (urges.length > 0) await api.push({ urges, categories: [], settings: null }, caller);
  await pushEntries(attempt, caller, queued);

  await step(() =>
    notebook.revise((notes) => ({
      wipes: wipesApartFrom(notes, userId),
      // So that the device does not take its own wipe for another's.
      ...(isOwner(notes, userId) && withWipeKnown(notes, before)),
    }))
  );
}
