import type { Records } from '../storage/records';
import { BLANK_NOTES, wipeFor, wipesApartFrom, type BackupNotes } from './backupNotes';
import type { Notebook } from './notebook';
import { ownsDeletions, wipesWithDeletions } from './queue';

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
    const { era, account, purpose, owner, knownWipe } = notes;
    const keepTombstones = account !== null && ownsDeletions(notes, account.userId);
    const staysWithOwner = account?.userId === owner?.userId;
    const emptied: BackupNotes = {
      ...BLANK_NOTES,
      era: era + 1,
      account,
      purpose,
      wipes: keepTombstones ? notes.wipes : wipesWithDeletions(notes, records),
      ...(staysWithOwner && { owner, knownWipe }),
    };
    return notebook.erase(at, keepTombstones, () => withWipeQueued(emptied, at));
  });
}
