import {
  editMadeByBoth,
  hasSeen,
  haveChangeInCommon,
  unnamedAuthor,
  type Edit,
} from '../../../../shared/api/edits';
import type { IsoTime } from '../../../../shared/records';
import { groupsThatDiffer, withGroupsFrom } from '../../../../shared/records/fieldGroups';
import { nextUpdatedAt, withFieldsLeftOut } from '../../../../shared/records/merge';
import { toMillis } from '../../../../shared/time';
import { decisionEnteredAt, firstParkedAt, isDecided } from '../../../domain/urges/urges';
import { liveUrge, type Entry } from '../../storage/entries';
import type { MadeAt } from '../../storage/syncMarks';
import { confirmed, isUnsent, onlyFor, withMarks } from '../marks';
import { lostAlso, lostWith, withLostChange } from './lostChanges';

/** What becomes of one group of fields. */
interface Verdict {
  /** The copy whose values stand. */
  winner: Entry;
  edit: Edit | undefined;
  /** The other copy had a change that the winner's author had not seen. */
  isConflict: boolean;
}

const isSameEdit = (one?: Edit, other?: Edit): boolean =>
  hasSeen(one, other) && hasSeen(other, one);

/** Two taps on the same button agree, though their times differ. A day that was picked does not. */
function isSameDecision(loser: Entry, winner: Entry): boolean {
  const [losing, winning] = [liveUrge(loser), liveUrge(winner)];
  if (!losing || losing.status !== winning?.status) return false;
  if (isDecided(losing)) return losing.decidedAt === decisionEnteredAt(losing);
  const bothWaitAgain = [losing, winning].every((urge) => firstParkedAt(urge) !== urge.parkedAt);
  return bothWaitAgain && losing.coolHours === winning.coolHours;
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
  const [tracked, theirs] = [held.sync?.edits?.[group], incoming.sync?.edits?.[group]];

  // Where nothing says which side changed it, the spec's rule for whole records decides.
  const upTo = differs ? untrackedUpTo(held, tracked, theirs) : undefined;
  if (upTo && upTo <= incoming.record.updatedAt)
    return { winner: incoming, edit: theirs, isConflict: true };
  const mine = upTo ? { by: unnamedAuthor(toMillis(upTo)), at: toMillis(upTo) } : tracked;

  const [winner, edit, loser, other] =
    mine && mine.at > (theirs?.at ?? -Infinity)
      ? [held, mine, incoming, theirs]
      : [incoming, theirs, held, mine];
  const agrees = !differs || (group === 'status' && isSameDecision(loser, winner));
  if (hasSeen(edit, other)) return { winner, edit, isConflict: !agrees && hasSeen(other, edit) };
  const joint = agrees && other && editMadeByBoth(edit ?? other, other);
  return { winner, edit: joint || edit, isConflict: !agrees };
}

/**
 * Merges the backup's live copy of a record into the device's. For each group of fields the later
 * edit wins, and the backup's on a tie. The result is queued if the backup lacks any of it.
 * A conflict is told here also if this device wins it, since the other may never sync again.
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
  const [won, lost, replaced]: [string[], string[], string[]] = [[], [], []];
  let hasNewEdits = false;
  for (const group of groups) {
    const { winner, edit, isConflict } = judge(group, differing.includes(group), held, incoming);
    if (winner === held) won.push(group);
    if (edit && (winner === held || !isSameEdit(edit, edits[group]))) {
      edits[group] = edit;
      hasNewEdits = true;
    }
    const isUntrackedOwn = held.sync?.untracked?.isOwn && differing.includes(group);
    const madeAt = held.sync?.own?.[group] ?? (isUntrackedOwn ? serverNow : undefined);
    if (isConflict && winner === held) replaced.push(group);
    if (madeAt === undefined) continue;
    if (winner === held) own[group] = madeAt;
    else if (isConflict) lost.push(group);
    else if (haveChangeInCommon(edit, held.sync?.edits?.[group]))
      own[group] = confirmed(madeAt, serverNow);
  }

  let merged = withMarks(incoming, { own: onlyFor([...groups], own) });
  if (hasNewEdits || lacksFields) {
    const updatedAt = nextUpdatedAt(incoming.record, toMillis(held.record.updatedAt));
    const record = { ...withGroupsFrom(kind, incoming.record, held.record, won), updatedAt };
    merged = withMarks({ ...merged, record, queued: true } as Entry, {
      edits: onlyFor(Object.keys(edits), edits),
      waitingSince: held.sync?.waitingSince,
      rechecks: isUnsent(held) ? undefined : true,
    });
  }
  const lostHere = lostWith(held, lost, serverNow);
  const untold = replaced.filter((group) => !lostHere?.groups.includes(group));
  return withLostChange(merged, lostAlso(lostHere, incoming, untold, toMillis(serverNow)));
}
