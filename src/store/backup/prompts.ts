import { millisecondsInDay } from 'date-fns/constants';

import type { Counts } from '../../services/sync/backupLink';
import type { BackupState } from './types';

/** Trouble that Settings shows in its status, once it matters to what Home shows or could lose. */
export function attentionNeeded(
  { isStalled, syncState, isRestoring, waitingSince }: BackupState,
  now: number
): 'restoreUnfinished' | 'overdue' | undefined {
  if (!isStalled || syncState === 'off') return undefined;
  if (isRestoring) return 'restoreUnfinished';
  return now - (waitingSince ?? now) > millisecondsInDay ? 'overdue' : undefined;
}

/** Replacing the device's data with an empty backup would only erase it. */
export function offersToReplace({ inBackup }: Counts): boolean {
  return inBackup > 0;
}
