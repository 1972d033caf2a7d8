import { MAX_RECORDS_PER_PUSH } from '../../../../shared/limits';
import { SETTINGS_ID } from '../../../../shared/records';
import { idOf } from '../../storage/entries';
import type { Records } from '../../storage/records';
import {
  BLANK_STATE,
  isOwner,
  wipeFor,
  wipesApartFrom,
  type SavedBackupState,
} from '../savedBackupState';
import type { BackupStorage } from '../backupStorage';

/** Those most likely to reach the server around the tap come first: the queued, then the newest. */
function idsAtRisk(records: Records): string[] {
  const ids = [...records.queuedIds(), ...records.all().map(idOf).reverse()];
  return ids.filter((id) => id !== SETTINGS_ID);
}

function withWipeQueued(
  saved: SavedBackupState,
  tappedAt: number,
  ids: string[]
): SavedBackupState {
  if (!saved.account) return saved;
  const { userId } = saved.account;
  const wanted = new Set([...ids, ...(wipeFor(saved, userId)?.recentIds ?? [])]);
  const recentIds = [...wanted].slice(0, MAX_RECORDS_PER_PUSH);
  const wipe = { userId, tappedAt, before: null, recentIds };
  return { ...saved, wipes: [...wipesApartFrom(saved, userId), wipe] };
}

/** "Delete all data": empties the device at once and, if signed in, queues the cloud's wipe. */
export async function eraseDevice(
  records: Records,
  backupStorage: BackupStorage,
  at: number
): Promise<void> {
  await records.whenLoaded();
  await backupStorage.hold((saved) => {
    const { generation, account, purpose, owner, knownWipe, wipes } = saved;
    const wipesOwner = account !== null && isOwner(saved, account.userId);
    const kept = {
      generation: generation + 1,
      account,
      purpose,
      wipes,
      ...(wipesOwner && { owner, knownWipe }),
    };
    return backupStorage.erase(
      { at, leaves: wipesOwner ? 'tombstones' : 'nothing' },
      withWipeQueued({ ...BLANK_STATE, ...kept }, at, wipesOwner ? idsAtRisk(records) : [])
    );
  });
}
