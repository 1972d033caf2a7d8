import type { Urge } from '../../../shared/records';
import { liveUrge } from '../storage/entries';
import type { Records } from '../storage/records';
import type { StoredNotice } from './savedBackupState';

export type DecisionNotice = Extract<StoredNotice, { kind: 'decisionReplaced' }>;

/** Each added notice takes the place of any with its id. */
export function withNotices(notices: StoredNotice[], added: StoredNotice[]): StoredNotice[] {
  return [...new Map([...notices, ...added].map((notice) => [notice.id, notice])).values()];
}

export function withoutNotice(notices: StoredNotice[], id: string): StoredNotice[] {
  return notices.filter((notice) => notice.id !== id);
}

/** Undefined once the urge is gone, or has that decision again. */
export function urgeToRestore(notice: DecisionNotice, records: Records): Urge | undefined {
  const urge = liveUrge(records.get(notice.urgeId));
  return urge?.status === notice.decision.status ? undefined : urge;
}
