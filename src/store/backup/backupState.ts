import type { Fields } from '../../../shared/records/fieldGroups';
import { idOf, type Entry } from '../../services/storage/entries';
import type { Records } from '../../services/storage/records';
import type { Activity } from '../../services/sync/backupLink';
import { hasUntouchedSettingsUnsent, isTombstone, oldestWaiting } from '../../services/sync/marks';
import { isBackingUp, wipeFor, type SavedBackupState } from '../../services/sync/savedBackupState';
import type { MarkIndex } from './markIndex';
import type { BackupState, LostChangeNotice } from './types';

export const NO_ACTIVITY: Activity = {
  phase: 'idle',
  isStalled: false,
  needsSignIn: false,
  progress: null,
  accountQuestion: null,
  wipeQuestion: null,
};

function lostChangeOf(entry: Entry | undefined): LostChangeNotice[] {
  if (!entry?.sync?.lost) return [];
  const { groups, values } = entry.sync.lost;
  const { name }: Fields = { ...values, ...entry.record };
  const wasDeleted = isTombstone(entry);
  return [
    { id: idOf(entry), kind: entry.kind, name: String(name ?? ''), wasDeleted, groups, values },
  ];
}

/** One notice a record at a time, in the order in which their answers take them. */
function lostChangesOf(records: Records, marks: MarkIndex, earlier: Entry[]): LostChangeNotice[] {
  const byId = new Map([...marks.lost].map((id) => [id, records.get(id)]));
  for (const entry of earlier) if (!byId.has(idOf(entry))) byId.set(idOf(entry), entry);
  return [...byId.values()].flatMap(lostChangeOf);
}

function queuedWipeOf(saved: SavedBackupState): BackupState['queuedWipe'] {
  if (saved.account && wipeFor(saved, saved.account.userId)) return 'thisAccount';
  return saved.wipes.length > 0 ? 'earlierAccount' : null;
}

export function backupStateOf(
  saved: SavedBackupState,
  { phase, ...activity }: Activity,
  { records, marks, mayBackUp }: { records: Records; marks: MarkIndex; mayBackUp: boolean }
): BackupState {
  const { account, owner, restoring } = saved;
  const backsUp = isBackingUp(saved);
  // Settings that the user never changed are not a change of theirs.
  const notChanges = marks.rechecks.size + Number(hasUntouchedSettingsUnsent(records));
  return {
    account,
    owner,
    syncState: backsUp && mayBackUp ? phase : 'off',
    lastSyncAt: backsUp ? saved.lastSyncAt : null,
    waitingChanges: owner ? Math.max(0, records.queuedIds().size - notChanges) : 0,
    waitingSince: backsUp && activity.isStalled ? oldestWaiting(records, saved.queuedSince) : null,
    isRestoring: backsUp && restoring,
    queuedWipe: queuedWipeOf(saved),
    // Until the pull is over, some of them may yet turn out to be in the backup.
    unsentAtWipe: backsUp && restoring ? 0 : marks.awaitsAnswer.size,
    // Those of version 1.0 are shown once the engine has upgraded them.
    notices: saved.deviceId ? saved.notices : [],
    lostChanges: lostChangesOf(records, marks, saved.lostEarlier),
    ...activity,
  };
}
