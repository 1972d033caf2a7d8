import { editOnTopOf, unnamedAuthor, type Edits } from '../../../shared/api/edits';
import { UNTOUCHED } from '../../../shared/records';
import { groupsThatDiffer, withGroupsFrom } from '../../../shared/records/fieldGroups';
import { toMillis } from '../../../shared/time';
import type { Entry } from '../storage/entries';
import type { LostChange } from '../storage/syncMarks';
import { isTombstone, isUnsent, withMarks } from './marks';

export interface Author {
  /** Null until the first sign-in. */
  deviceId: string | null;
  now: number;
}

/** Marks `groups` as changed here, on top of what the entry had and of `alsoSeen`. */
export function withOwnEdits(
  entry: Entry,
  groups: string[],
  { deviceId, now }: Author,
  alsoSeen?: Edits
): Entry {
  if (groups.length === 0) return entry;
  const at = toMillis(entry.record.updatedAt);
  const [edits, own] = [{ ...entry.sync?.edits }, { ...entry.sync?.own }];
  for (const group of groups) {
    edits[group] = editOnTopOf(
      [edits[group], alsoSeen?.[group]],
      deviceId ?? unnamedAuthor(at),
      at
    );
    own[group] = now;
  }
  return withMarks(entry, { edits, own });
}

export function lostApartFrom(entry: Entry, settled: readonly string[]): LostChange | undefined {
  const lost = entry.sync?.lost;
  const groups = lost?.groups.filter((group) => !settled.includes(group)) ?? [];
  if (!lost || groups.length === 0) return undefined;
  return { ...lost, groups, values: withGroupsFrom(entry.kind, {}, lost.values, groups) };
}

/**
 * Notes beside a record what a user's action changed, so that a merge can tell. It does so before
 * any sign-in too, since a saved copy may have taken the record to another device. Edits that
 * come with `next` are those of the copy that its values are from.
 */
export function trackChange(next: Entry, held: Entry | undefined, author: Author): Entry {
  if (next.record === held?.record) return next;
  if (!held || isTombstone(held)) {
    return author.deviceId ? withMarks(next, { waitingSince: author.now }) : next;
  }

  const wasWaiting = isUnsent(held) && held.record.updatedAt !== UNTOUCHED;
  const waitingSince = wasWaiting ? held.sync?.waitingSince : author.now;
  if (isTombstone(next)) {
    const { edits, own } = held.sync ?? {};
    const deletion = { seen: edits ?? {} };
    return withMarks({ ...next, sync: undefined }, { edits, own, deletion, waitingSince });
  }
  const groups = groupsThatDiffer(next.kind, held.record, next.record);
  const marks = { waitingSince, rechecks: undefined, lost: lostApartFrom(held, groups) };
  return withOwnEdits(
    withMarks({ ...next, sync: held.sync }, marks),
    groups,
    author,
    next.sync?.edits
  );
}
