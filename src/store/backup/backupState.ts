import type { Records } from '../../services/storage/records';
import type { Activity } from '../../services/sync/backupLink';
import {
  isBackingUp,
  wipeFor,
  type SavedBackupState,
  type StoredNotice,
} from '../../services/sync/savedBackupState';
import { urgeToRestore } from '../../services/sync/notices';
import { countWaiting } from '../../services/sync/engine/queue';
import type { BackupNotice, BackupState } from './types';

export const NO_ACTIVITY: Activity = {
  phase: 'idle',
  needsSignIn: false,
  progress: null,
  accountQuestion: null,
};

function shown(notice: StoredNotice, records: Records): BackupNotice[] {
  if (notice.kind !== 'decisionReplaced') return [notice];
  const urge = urgeToRestore(notice, records);
  return urge ? [{ ...notice, name: urge.name }] : [];
}

export function backupStateOf(
  saved: SavedBackupState,
  { phase, ...activity }: Activity,
  records: Records,
  mayBackUp: boolean
): BackupState {
  const { account, wipes } = saved;
  const backsUp = isBackingUp(saved);
  return {
    ...activity,
    account,
    syncState: backsUp && mayBackUp ? phase : 'off',
    lastSyncAt: backsUp ? saved.lastSyncAt : null,
    waitingChanges: backsUp ? countWaiting(records) : 0,
    cloudWipeWaiting: account ? wipeFor(saved, account.userId) !== undefined : wipes.length > 0,
    notices: saved.notices.flatMap((notice) => shown(notice, records)),
  };
}
