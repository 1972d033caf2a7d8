import { hasSeen, type Deletion } from '../../../../shared/api/edits';
import { UNTOUCHED, type IsoTime } from '../../../../shared/records';
import { groupsThatDiffer, withGroupsFrom } from '../../../../shared/records/fieldGroups';
import { toMillis } from '../../../../shared/time';
import { revise } from '../../../domain/revisions';
import { idOf, liveUrge, type Entry } from '../../storage/entries';
import type { LostChange } from '../../storage/syncMarks';
import { underId, usableId, type Content } from '../bringBack';
import { asDelivered, backedUpAt, isContent, isUnsent, withMarks } from '../marks';
import { withOwnEdits, type Author } from '../trackChange';
import type { Draft } from './draft';
import { lostWith } from './lostChanges';
import { mergeCopies } from './mergeCopies';

export interface DeletionTerms extends Author {
  serverNow: IsoTime;
}

/** The groups that were set here and that the deletion's author had not seen. */
function unseenGroups(held: Entry, { seen }: Deletion): string[] {
  const { own = {}, edits = {}, untracked } = held.sync ?? {};
  if (untracked?.isOwn) return groupsThatDiffer(held.kind, held.record, {});
  return Object.keys(own).filter((group) => !edits[group] || !hasSeen(seen?.[group], edits[group]));
}

function lostTo(deletion: Deletion, held: Entry, terms: DeletionTerms): LostChange | undefined {
  // A wipe is meant to take all that the backup had at its tap, seen or not.
  const wipedAt = deletion.wipedAt ? toMillis(deletion.wipedAt) : -Infinity;
  const groups = deletion.wipedAt
    ? Object.keys(held.sync?.own ?? {}).filter((group) => backedUpAt(held, group) > wipedAt)
    : unseenGroups(held, deletion);
  const lost = lostWith(held, groups, terms.serverNow);
  if (!lost || lost.at <= wipedAt) return undefined;
  return {
    ...lost,
    values: withGroupsFrom(held.kind, held.record, lost.values, lost.groups),
    edits: { ...held.sync?.edits, ...lost.edits },
  };
}

/**
 * The backup has not had this device's deletion yet, or has forgotten it. A change that it takes
 * unseen is told here too, since the device that made it may never sync again.
 */
export function deletionOver(tombstone: Entry, incoming: Entry, serverNow: IsoTime): Entry {
  const { seen, wipedAt } = tombstone.sync?.deletion ?? {};
  const edits = incoming.sync?.edits ?? {};
  const groups = Object.keys(edits).filter((group) => !hasSeen(seen?.[group], edits[group]));
  const queued = { ...tombstone, queued: true };
  if (wipedAt || groups.length === 0) return queued;
  return withMarks(queued, {
    lost: { groups, values: incoming.record, edits, at: toMillis(serverNow) },
  });
}

function tombstoneFor(id: string, deletion: Deletion, held?: Entry, lost?: LostChange): Entry {
  const record = { id, updatedAt: held?.record.updatedAt ?? UNTOUCHED, deleted: true } as const;
  const kind = held?.kind === 'category' ? 'category' : 'urge';
  return withMarks({ kind, record, queued: false }, { deletion, lost });
}

/** Returns the id that the record now has. */
function moveToNewId(draft: Draft, held: Entry, serverNow: IsoTime): string {
  const id = usableId(draft, idOf(held));
  const record = underId(held.record as Content['record'], id);
  const moved = withMarks({ ...held, record } as Entry, { broughtBack: true });
  const there = draft.get(id);
  if (!there) {
    draft.set(moved);
    return id;
  }
  const merged = mergeCopies(moved, there, serverNow);
  const own = { ...there.sync?.own, ...merged.sync?.own };
  draft.set(withMarks({ ...merged, queued: merged.queued || there.queued }, { own }));
  return id;
}

function followCategories(draft: Draft, newIds: Map<string, string>, author: Author): void {
  for (const entry of draft.all()) {
    const urge = liveUrge(entry);
    const categoryId = urge && isUnsent(entry) && newIds.get(urge.categoryId ?? '');
    if (!urge || !categoryId) continue;
    const record = revise(urge, { categoryId }, author.now);
    const followed = withOwnEdits({ ...entry, kind: 'urge', record }, ['categoryId'], author);
    // The user did not make this change, so losing it needs no notice.
    draft.set(withMarks(followed, { own: entry.sync?.own }));
  }
}

/** A deletion always wins its id. What the user must not lose goes in a notice, or to a new id. */
export function mergeDeletions(
  draft: Draft,
  deletions: ReadonlyMap<string, Deletion>,
  terms: DeletionTerms
): void {
  const moving: Entry[] = [];
  for (const [id, deletion] of deletions) {
    const held = draft.get(id);
    if (!held) {
      draft.set(tombstoneFor(id, deletion));
    } else if (!isContent(held)) {
      // Sent again as part of the wipe, it offers nothing back that the wipe took.
      draft.set(
        withMarks(asDelivered(held, terms.serverNow), deletion.wipedAt ? { deletion } : {})
      );
    } else if (held.sync?.broughtBack || (deletion.wipedAt && isUnsent(held))) {
      moving.push(held.sync?.broughtBack ? held : withMarks(held, { awaitsAnswer: true }));
      draft.set(tombstoneFor(id, deletion, held));
    } else {
      draft.set(tombstoneFor(id, deletion, held, lostTo(deletion, held, terms)));
    }
  }

  const newCategoryIds = new Map<string, string>();
  for (const held of moving) {
    const id = moveToNewId(draft, held, terms.serverNow);
    if (held.kind === 'category') newCategoryIds.set(idOf(held), id);
  }
  if (newCategoryIds.size > 0) followCategories(draft, newCategoryIds, terms);
}
