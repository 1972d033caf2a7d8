import type { IsoTime } from '../../../shared/records';
import { toIso, toMillis } from '../../../shared/time';
import type { Attempt } from './attempt';
import { isOwner, wipeFor, wipesApartFrom, withWipeKnown, type QueuedWipe } from './backupNotes';
import { pushEntries } from './push';
import { queuedDeletions } from './queue';
import type { Caller } from './syncApi';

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
  if (wipe.carriedIds.length > 0) {
    const urges = wipe.carriedIds.map((id) => ({ id, updatedAt: before, deleted: true as const }));
    await api.push({ urges, categories: [], settings: null }, caller);
  }
  const deletions = await step((notes) => (isOwner(notes, userId) ? queuedDeletions(records) : []));
  await pushEntries(attempt, caller, deletions);

  await step(() =>
    notebook.revise((notes) => ({
      wipes: wipesApartFrom(notes, userId),
      // So that the device does not take its own wipe for another's.
      ...(isOwner(notes, userId) && withWipeKnown(notes, before)),
    }))
  );
}
