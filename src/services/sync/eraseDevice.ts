import type { Records } from '../storage/records';
import { BLANK_NOTES, isOwner, wipeFor, wipesApartFrom, type BackupNotes } from './backupNotes';
import type { Notebook } from './notebook';
import { wipesWithDeletions } from './queue';

function withWipeQueued(notes: BackupNotes, tappedAt: number): BackupNotes {
  if (!notes.account) return notes;
  const { userId } = notes.account;
  const carriedIds = wipeFor(notes, userId)?.carriedIds ?? [];
  const wipe = { userId, tappedAt, before: null, carriedIds };
  return { ...notes, wipes: [...wipesApartFrom(notes, userId), wipe] };
}

/** "Delete all data": empties the device at once and, if signed in, queues the cloud's wipe. */
export async function eraseDevice(records: Records, notebook: Notebook, at: number): Promise<void> {
  await records.whole();
  await notebook.hold((notes) => {
    const { era, account, purpose, owner, knownWipe, wipes } = notes;
    const staysWithOwner = account !== null && isOwner(notes, account.userId);
    const emptied: BackupNotes = {
      ...BLANK_NOTES,
      era: era + 1,
      account,
      purpose,
      ...(staysWithOwner
        ? { owner, knownWipe, wipes }
        : { wipes: wipesWithDeletions(notes, records) }),
    };
    return notebook.erase({ at, keepTombstones: staysWithOwner }, withWipeQueued(emptied, at));
  });
}
