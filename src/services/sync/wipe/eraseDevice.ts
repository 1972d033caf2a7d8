import { MAX_RECORDS_PER_PUSH } from '../../../../shared/limits';
import { idOf } from '../../storage/entries';
import type { Records } from '../../storage/records';
import type { BackupStorage } from '../backupStorage';
import { isContent, queuedEntries } from '../marks';
import {
  isOwner,
  nameAfterWipe,
  wipeFor,
  wipesApartFrom,
  withoutOwner,
  type QueuedWipe,
  type SavedBackupState,
} from '../savedBackupState';

/** Those most likely to reach the server after the tap come first: the queued, then the newest. */
function idsAtRisk(records: Records): string[] {
  const entries = [...queuedEntries(records), ...records.all().filter(isContent).reverse()];
  return entries.filter(({ kind }) => kind !== 'settings').map(idOf);
}

function afterErasing(
  saved: SavedBackupState,
  records: Records,
  tappedAt: number
): SavedBackupState {
  const erased = { ...withoutOwner(saved), deviceId: nameAfterWipe(saved) };
  if (!saved.account) return erased;

  const { userId } = saved.account;
  const { owner, knownWipe, checkpoint, contact, newsTold } = saved;
  const wipesOwner = isOwner(saved, userId);
  const ids = [
    ...(wipesOwner ? idsAtRisk(records) : []),
    ...(wipeFor(saved, userId)?.recentIds ?? []),
  ];
  const wipe: QueuedWipe = {
    userId,
    tappedAt,
    contact: wipesOwner ? contact : null,
    before: null,
    recentIds: [...new Set(ids)].slice(0, MAX_RECORDS_PER_PUSH),
  };
  return {
    ...erased,
    ...(wipesOwner && { owner, knownWipe, checkpoint, contact, newsTold, repair: 'pull' }),
    wipes: [...wipesApartFrom(saved, userId), wipe],
  };
}

/** "Delete all data": empties the device at once and, if signed in, queues the cloud's wipe. */
export async function eraseDevice(
  records: Records,
  backupStorage: BackupStorage,
  at: number
): Promise<void> {
  await records.whenLoaded();
  await backupStorage.hold((saved) =>
    backupStorage.erase('nothing', afterErasing(saved, records, at))
  );
}
