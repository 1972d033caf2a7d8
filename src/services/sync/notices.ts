import type { StoredNotice } from './savedBackupState';

/** There is one notice of each kind, so an added one takes the place of an earlier one. */
export function withNotice(notices: StoredNotice[], added: StoredNotice): StoredNotice[] {
  return [...withoutNotice(notices, added.kind), added];
}

export function withoutNotice(notices: StoredNotice[], kind: StoredNotice['kind']): StoredNotice[] {
  return notices.filter((notice) => notice.kind !== kind);
}
