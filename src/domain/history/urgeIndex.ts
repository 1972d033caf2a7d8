import type { Urge } from '../../../shared/records';
import { toMillis } from '../../../shared/time';
import { compareText, updateSorted, type Order } from './sortedList';
import { updateBiggestKept, type BiggestKept } from '../progress/biggestKept';
import { addTally, EMPTY_TALLY, subtractTally, tallyOf, type Tally } from '../progress/tally';
import { isDecided, type DecidedUrge } from '../urges/urges';

/** A set of urges, kept sorted and summed so that no screen has to walk them all. */
export interface SortedUrges {
  /** Soonest end first. */
  waiting: readonly Urge[];
  /** Oldest decision first. */
  decided: readonly DecidedUrge[];
  tally: Tally;
}

export interface CategoryUrges extends SortedUrges {
  /** When each bought urge was decided, oldest first. */
  purchaseTimes: readonly number[];
}

export interface UrgeIndex extends SortedUrges {
  byCategory: ReadonlyMap<string, CategoryUrges>;
  biggestKept: BiggestKept;
}

const NO_URGES: SortedUrges = { waiting: [], decided: [], tally: EMPTY_TALLY };
const NO_CATEGORY_URGES: CategoryUrges = { ...NO_URGES, purchaseTimes: [] };
export const EMPTY_URGE_INDEX: UrgeIndex = { ...NO_URGES, byCategory: new Map(), biggestKept: {} };

/** An edit removes the old version of an urge and adds the new one. */
export interface UrgeChanges {
  removed: Urge[];
  added: Urge[];
}

const byEnd: Order<Urge> = (left, right) =>
  compareText(left.endsAt, right.endsAt) || compareText(left.id, right.id);
const byDecision: Order<DecidedUrge> = (left, right) =>
  compareText(left.decidedAt, right.decidedAt) || compareText(left.id, right.id);
const ascending: Order<number> = (left, right) => left - right;

const isWaiting = (urge: Urge): boolean => !isDecided(urge);

function updateSortedUrges(sorted: SortedUrges, { removed, added }: UrgeChanges): SortedUrges {
  return {
    waiting: updateSorted(
      sorted.waiting,
      removed.filter(isWaiting),
      added.filter(isWaiting),
      byEnd
    ),
    decided: updateSorted(
      sorted.decided,
      removed.filter(isDecided),
      added.filter(isDecided),
      byDecision
    ),
    tally: addTally(subtractTally(sorted.tally, tallyOf(removed)), tallyOf(added)),
  };
}

function purchaseTimesOf(urges: readonly Urge[]): number[] {
  return urges
    .filter((urge): urge is DecidedUrge => urge.status === 'bought')
    .map((urge) => toMillis(urge.decidedAt));
}

function updateCategoryUrges(sorted: CategoryUrges, changes: UrgeChanges): CategoryUrges {
  const updated = updateSortedUrges(sorted, changes);
  // Two purchases can share a time, so one cannot be removed by its value.
  const purchaseTimes = changes.removed.some((urge) => urge.status === 'bought')
    ? purchaseTimesOf(updated.decided)
    : updateSorted(sorted.purchaseTimes, [], purchaseTimesOf(changes.added), ascending);
  return { ...updated, purchaseTimes };
}

function splitByCategory(changes: UrgeChanges): Map<string, UrgeChanges> {
  const split = new Map<string, UrgeChanges>();
  for (const side of ['removed', 'added'] as const) {
    for (const urge of changes[side]) {
      if (urge.categoryId === null) continue;
      const share = split.get(urge.categoryId) ?? { removed: [], added: [] };
      share[side].push(urge);
      split.set(urge.categoryId, share);
    }
  }
  return split;
}

export function updateUrgeIndex(urgeIndex: UrgeIndex, changes: UrgeChanges): UrgeIndex {
  if (changes.removed.length === 0 && changes.added.length === 0) return urgeIndex;
  const byCategory = new Map(urgeIndex.byCategory);
  for (const [id, share] of splitByCategory(changes)) {
    byCategory.set(id, updateCategoryUrges(byCategory.get(id) ?? NO_CATEGORY_URGES, share));
  }
  const sorted = updateSortedUrges(urgeIndex, changes);
  const biggestKept = updateBiggestKept(urgeIndex.biggestKept, changes, sorted.decided);
  return { ...sorted, byCategory, biggestKept };
}

export function urgesOfEachCategory(
  urgeIndex: UrgeIndex,
  categoryIds: readonly string[]
): CategoryUrges[] {
  return categoryIds.flatMap((id) => urgeIndex.byCategory.get(id) ?? []);
}

export function mergeCategoryUrges([
  first = NO_CATEGORY_URGES,
  ...others
]: readonly CategoryUrges[]): CategoryUrges {
  return others.reduce(
    (sorted, other) =>
      updateCategoryUrges(sorted, { removed: [], added: [...other.waiting, ...other.decided] }),
    first
  );
}

export function mergeTimes([
  first = [],
  ...others
]: readonly (readonly number[])[]): readonly number[] {
  return updateSorted(first, [], others.flat(), ascending);
}

/** The urges of several categories as one set. */
export function urgesInCategories(
  urgeIndex: UrgeIndex,
  categoryIds: readonly string[]
): CategoryUrges {
  return mergeCategoryUrges(urgesOfEachCategory(urgeIndex, categoryIds));
}
