import type { PageEnvelope } from '../../../shared/api/wire';
import type { IsoTime } from '../../../shared/records';
import { toMillis } from '../../../shared/time';
import type { Entry } from '../storage/entries';
import type { Records } from '../storage/records';
import { isTombstone } from './marks';
import type { SavedBackupState, StoredNotice } from './savedBackupState';

/** There is one notice of each kind, so an added one takes the place of an earlier one. */
export function withNotice(notices: StoredNotice[], added: StoredNotice): StoredNotice[] {
  return [...withoutNotice(notices, added.kind), added];
}

export function withoutNotice(notices: StoredNotice[], kind: StoredNotice['kind']): StoredNotice[] {
  return notices.filter((notice) => notice.kind !== kind);
}

/** Adds a notice for what is new on the page. The one about an old app goes when that app does. */
export function withNewsFrom(
  page: PageEnvelope,
  saved: SavedBackupState
): Pick<SavedBackupState, 'notices' | 'newsTold'> {
  let { notices, newsTold } = saved;
  for (const [kind, at] of [
    ['serverRestored', page.restoredAt],
    ['oldAppSeen', page.plainPushAt],
  ] as const) {
    if (!at && kind === 'oldAppSeen') notices = withoutNotice(notices, kind);
    if (!at || at === newsTold[kind]) continue;
    notices = withNotice(notices, { kind, at });
    newsTold = { ...newsTold, [kind]: at };
  }
  return { notices, newsTold };
}

/** A device's tombstones go when it leaves their account, and the notices on them must not. */
export function lostOnLeaving(records: Records, lostEarlier: Entry[]): Entry[] {
  return [
    ...lostEarlier,
    ...records.all().filter((entry) => entry.sync?.lost && isTombstone(entry)),
  ];
}

export function lostAfter(wipedAt: IsoTime, lostEarlier: Entry[]): Entry[] {
  return lostEarlier.filter(({ sync }) => sync?.lost && sync.lost.at > toMillis(wipedAt));
}
