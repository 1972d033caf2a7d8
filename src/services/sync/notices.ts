import { millisecondsInMinute } from 'date-fns/constants';

import type { PageEnvelope } from '../../../shared/api/wire';
import type { IsoTime } from '../../../shared/records';
import { toMillis } from '../../../shared/time';
import type { Entry } from '../storage/entries';
import type { Records } from '../storage/records';
import { isTombstone } from './marks';
import type { SavedBackupState, StoredNotice } from './savedBackupState';

/** A backup that changed this lately is current, and needs no date. */
const JUST_NOW_MS = 5 * millisecondsInMinute;

/** There is one notice of each kind, so an added one takes the place of an earlier one. */
export function withNotice(notices: StoredNotice[], added: StoredNotice): StoredNotice[] {
  return [...withoutNotice(notices, added.kind), added];
}

export function withoutNotice(notices: StoredNotice[], kind: StoredNotice['kind']): StoredNotice[] {
  return notices.filter((notice) => notice.kind !== kind);
}

/** Only the user can know of later changes, that a lost phone or an old copy of the server took. */
function dateOfJoinedBackup(page: PageEnvelope, saved: SavedBackupState): IsoTime | undefined {
  const { changedAt, serverNow } = page;
  if (!changedAt || saved.knownWipe !== null) return undefined;
  return toMillis(serverNow) - toMillis(changedAt) > JUST_NOW_MS ? changedAt : undefined;
}

/** Adds a notice for what is new on the page. The one about an old app goes when that app does. */
export function withNewsFrom(
  page: PageEnvelope,
  saved: SavedBackupState
): Pick<SavedBackupState, 'notices' | 'newsTold'> {
  let { notices, newsTold } = saved;
  for (const [kind, at] of [
    ['joinedBackup', dateOfJoinedBackup(page, saved)],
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
