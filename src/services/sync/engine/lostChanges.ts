import { hasSeen } from '../../../../shared/api/edits';
import type { IsoTime } from '../../../../shared/records';
import { groupsThatDiffer, withGroupsFrom } from '../../../../shared/records/fieldGroups';
import { toIso, toMillis } from '../../../../shared/time';
import type { Entry } from '../../storage/entries';
import type { LostChange } from '../../storage/syncMarks';
import { tombstonesFrom } from '../bringBack';
import { backedUpAt, onlyFor, withMarks } from '../marks';
import { lostApartFrom } from '../trackChange';
import type { Draft } from './draft';

export function lostAlso(
  earlier: LostChange | undefined,
  from: Entry,
  groups: string[],
  at: number
): LostChange | undefined {
  if (groups.length === 0) return earlier;
  const others = earlier?.groups.filter((group) => !groups.includes(group)) ?? [];
  return {
    groups: [...others, ...groups],
    values: withGroupsFrom(from.kind, earlier?.values ?? {}, from.record, groups),
    edits: { ...onlyFor(others, earlier?.edits), ...onlyFor(groups, from.sync?.edits) },
    at: Math.max(earlier?.at ?? 0, at),
  };
}

/** The entry's earlier lost change, and now its values for `groups` too. */
export function lostWith(
  held: Entry,
  groups: string[],
  serverNow: IsoTime
): LostChange | undefined {
  const backedUpBy = Math.max(...groups.map((group) => backedUpAt(held, group)));
  return lostAlso(held.sync?.lost, held, groups, Math.min(backedUpBy, toMillis(serverNow)));
}

/** The groups that someone has changed who had seen their lost values, as after a put-back. */
function groupsChangedSince(lost: LostChange, { sync }: Entry): string[] {
  return lost.groups.filter((group) => {
    const [latest, edit] = [sync?.edits?.[group], lost.edits?.[group]];
    return edit && hasSeen(latest, edit) && !hasSeen(edit, latest);
  });
}

/** A lost change needs no notice once the record has its values again, which count as set here. */
export function withLostChange(entry: Entry, lost: LostChange | undefined): Entry {
  if (!lost) return entry;
  const differing = groupsThatDiffer(entry.kind, entry.record, lost.values);
  const settled = lost.groups.filter((group) => !differing.includes(group));
  const own = {
    ...Object.fromEntries(settled.map((group) => [group, toIso(lost.at)])),
    ...entry.sync?.own,
  };
  return withMarks(entry, {
    own: onlyFor(Object.keys(own), own),
    lost: lostApartFrom(withMarks(entry, { lost }), [
      ...settled,
      ...groupsChangedSince(lost, entry),
    ]),
  });
}

/** A notice about a deleted record is needless once another device has put the change back. */
export function settleNoticesAbout(draft: Draft, entry: Entry): void {
  const { kind, record, sync } = entry;
  if (!('originalId' in record) || typeof record.originalId !== 'string') return;
  for (const tombstone of tombstonesFrom(draft, record.originalId)) {
    const lost = tombstone.sync?.lost;
    if (!lost) continue;
    const differing = groupsThatDiffer(kind, record, lost.values);
    const isBack = (group: string): boolean =>
      differing.includes(group)
        ? groupsChangedSince(lost, entry).includes(group)
        : hasSeen(sync?.edits?.[group], lost.edits?.[group]);
    if (lost.groups.every(isBack)) draft.set(withMarks(tombstone, { lost: undefined }));
  }
}
