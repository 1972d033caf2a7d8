import { MAX_RECORDS_PER_PUSH } from '../../../../shared/limits';
import { SETTINGS_ID } from '../../../../shared/records';
import { idOf } from '../../storage/entries';
import type { Records } from '../../storage/records';
import {
  BLANK_NOTES,
  isOwner,
  wipeFor,
  wipesApartFrom,
  type BackupNotes,
} from '../savedBackupState';
import type { Notebook } from '../backupStorage';

/** Those most likely to reach the server around the tap come first: the queued, then the newest. */
function idsAtRisk(records: Records): string[] {
  const ids = [...records.queuedIds(), ...records.all().map(idOf).reverse()];
  return ids.filter((id) => id !== SETTINGS_ID);
}

function withWipeQueued(notes: BackupNotes, tappedAt: number, ids: string[]): BackupNotes {
  if (!notes.account) return notes;
  const { userId } = notes.account;
  const wanted = new Set([...ids, ...(wipeFor(notes, userId)?.recentIds ?? [])]);
  const recentIds = [...wanted].slice(0, MAX_RECORDS_PER_PUSH);
  const wipe = { userId, tappedAt, before: null, recentIds };
  return { ...notes, wipes: [...wipesApartFrom(notes, userId), wipe] };
}

/** "Delete all data": empties the device at once and, if signed in, queues the cloud's wipe. */
export async function eraseDevice(records: Records, notebook: Notebook, at: number): Promise<void> {
  await records.whole();
  await notebook.hold((notes) => {
    const { era, account, purpose, owner, knownWipe, wipes } = notes;
    const wipesOwner = account !== null && isOwner(notes, account.userId);
    const kept = { era: era + 1, account, purpose, wipes, ...(wipesOwner && { owner, knownWipe }) };
    return notebook.erase(
      { at, leaves: wipesOwner ? 'tombstones' : 'nothing' },
      withWipeQueued({ ...BLANK_NOTES, ...kept }, at, wipesOwner ? idsAtRisk(records) : [])
    );
  });
}
