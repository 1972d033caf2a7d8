import { hasSeen, unnamedAuthor, type Edit } from '../../../../shared/api/edits';
import type { IsoTime } from '../../../../shared/records';
import { groupsThatDiffer, withGroupsFrom } from '../../../../shared/records/fieldGroups';
import { nextUpdatedAt, withFieldsLeftOut } from '../../../../shared/records/merge';
import { toIso, toMillis } from '../../../../shared/time';
import { liveUrge, type Entry } from '../../storage/entries';
import type { LostChange, MadeAt } from '../../storage/syncMarks';
import { backedUpAt, confirmed, onlyFor, withMarks } from '../marks';
import { lostApartFrom } from '../trackChange';

/** What becomes of one group of fields. */
interface Verdict {
  /** Set if this device's values stand. */
  winning?: Edit;
  /** The values that stand were set here, whoever else set them too. */
  isOwn?: boolean;
  /** Values set here are replaced by someone who had not seen them. */
  isLost?: boolean;
}

const isSameEdit = (one?: Edit, other?: Edit): boolean =>
  one?.by === other?.by && one?.at === other?.at;

/** Two taps on the same button agree, though their times differ. A day that was picked does not. */
function isSameDecision(held: Entry, incoming: Entry): boolean {
  const [mine, theirs] = [liveUrge(held), liveUrge(incoming)];
  if (!mine?.decidedAt || mine.status !== theirs?.status) return false;
  return mine.decidedAt === (mine.decisionEnteredAt ?? mine.decidedAt);
}

/** Set if the device's values may come from a change that left no edit: the latest it can be. */
function untrackedUpTo(
  { record, sync = {} }: Entry,
  mine?: Edit,
  theirs?: Edit
): IsoTime | undefined {
  if (sync.untracked && !mine) return sync.untracked.upTo;
  const mayPredateEdits = sync.rechecks ?? sync.broughtBack;
  return mayPredateEdits && isSameEdit(mine, theirs) ? record.updatedAt : undefined;
}

function judge(group: string, differs: boolean, held: Entry, incoming: Entry): Verdict {
  const [mine, theirs] = [held.sync?.edits?.[group], incoming.sync?.edits?.[group]];
  const isOwn = held.sync?.own?.[group] !== undefined;

  const upTo = differs ? untrackedUpTo(held, mine, theirs) : undefined;
  if (upTo) {
    // Nothing says which side changed it, so the spec's rule for whole records decides.
    const wasSetHere = isOwn || held.sync?.untracked?.isOwn;
    if (upTo <= incoming.record.updatedAt) return { isLost: wasSetHere };
    const at = toMillis(upTo);
    return { winning: { by: unnamedAuthor(at), at }, isOwn: wasSetHere };
  }
  if (mine && mine.at > (theirs?.at ?? -Infinity)) return { winning: mine, isOwn };
  if (!isOwn || !mine) return {};
  if (!isSameEdit(mine, theirs) && hasSeen(theirs, mine)) return {};
  const agrees = !differs || (group === 'status' && isSameDecision(held, incoming));
  return { isOwn: agrees, isLost: !agrees };
}

/** The entry's earlier lost change, and now its values for `groups` too. */
export function lostWith(
  held: Entry,
  groups: string[],
  serverNow: IsoTime
): LostChange | undefined {
  const earlier = held.sync?.lost;
  if (groups.length === 0) return earlier;
  const times = groups.map((group) => Math.min(backedUpAt(held, group), toMillis(serverNow)));
  return {
    groups: [...new Set([...(earlier?.groups ?? []), ...groups])],
    values: withGroupsFrom(held.kind, earlier?.values ?? {}, held.record, groups),
    at: Math.max(earlier?.at ?? 0, ...times),
  };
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
    lost: lostApartFrom(withMarks(entry, { lost }), settled),
  });
}

/**
 * Merges the backup's live copy of a record into the device's. For each group of fields the later
 * edit wins, and the backup's on a tie. The result is queued if the backup lacks any of it.
 */
export function mergeCopies(held: Entry, pulled: Entry, serverNow: IsoTime): Entry {
  const { kind } = pulled;
  // An older app may have refilled the backup without the fields that it does not know.
  const whole = held.sync?.rechecks && withFieldsLeftOut(pulled.record, held.record);
  const lacksFields = whole && groupsThatDiffer(kind, whole, pulled.record).length > 0;
  const incoming = lacksFields ? ({ ...pulled, record: whole } as Entry) : pulled;
  const differing = groupsThatDiffer(kind, held.record, incoming.record);
  const groups = new Set([...differing, ...Object.keys(held.sync?.edits ?? {})]);

  const edits = { ...incoming.sync?.edits };
  const own: Record<string, MadeAt> = {};
  const [won, lost]: [string[], string[]] = [[], []];
  for (const group of groups) {
    const { winning, isOwn, isLost } = judge(group, differing.includes(group), held, incoming);
    if (winning) {
      edits[group] = winning;
      won.push(group);
    }
    const madeAt = held.sync?.own?.[group] ?? serverNow;
    if (isOwn) own[group] = winning ? madeAt : confirmed(madeAt, serverNow);
    if (isLost) lost.push(group);
  }

  let merged = withMarks(incoming, { own: onlyFor([...groups], own) });
  if (won.length > 0 || lacksFields) {
    const updatedAt = nextUpdatedAt(incoming.record, toMillis(held.record.updatedAt));
    const record = { ...withGroupsFrom(kind, incoming.record, held.record, won), updatedAt };
    const { waitingSince, rechecks } = held.sync ?? {};
    merged = withMarks({ ...merged, record, queued: true } as Entry, {
      edits: onlyFor(Object.keys(edits), edits),
      waitingSince,
      rechecks,
    });
  }
  return withLostChange(merged, lostWith(held, lost, serverNow));
}
