import type { Urge } from '../../../shared/records';
import { toMillis } from '../../../shared/time';
import { compareText, updateSorted, type Order } from './sortedList';
import { addTally, EMPTY_TALLY, subtractTally, tallyOf, type Tally } from '../progress/tally';
import { isDecided, type DecidedUrge } from '../urges/urges';

/** A set of urges, kept sorted and summed so that no screen has to walk them all. */
export interface Book {
  /** Soonest end first. */
  waiting: readonly Urge[];
  /** Oldest decision first. */
  decided: readonly DecidedUrge[];
  tally: Tally;
}

export interface CategoryBook extends Book {
  /** When each bought urge was decided, oldest first. */
  purchaseTimes: readonly number[];
}

export interface Ledger extends Book {
  byCategory: ReadonlyMap<string, CategoryBook>;
}

const EMPTY_BOOK: Book = { waiting: [], decided: [], tally: EMPTY_TALLY };
const EMPTY_CATEGORY_BOOK: CategoryBook = { ...EMPTY_BOOK, purchaseTimes: [] };
export const EMPTY_LEDGER: Ledger = { ...EMPTY_BOOK, byCategory: new Map() };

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

function updateBook(book: Book, { removed, added }: UrgeChanges): Book {
  return {
    waiting: updateSorted(book.waiting, removed.filter(isWaiting), added.filter(isWaiting), byEnd),
    decided: updateSorted(
      book.decided,
      removed.filter(isDecided),
      added.filter(isDecided),
      byDecision
    ),
    tally: addTally(subtractTally(book.tally, tallyOf(removed)), tallyOf(added)),
  };
}

function purchaseTimesOf(urges: readonly Urge[]): number[] {
  return urges
    .filter((urge): urge is DecidedUrge => urge.status === 'bought')
    .map((urge) => toMillis(urge.decidedAt));
}

function updateCategoryBook(book: CategoryBook, changes: UrgeChanges): CategoryBook {
  const updated = updateBook(book, changes);
  // Two purchases can share a time, so one cannot be removed by its value.
  const purchaseTimes = changes.removed.some((urge) => urge.status === 'bought')
    ? purchaseTimesOf(updated.decided)
    : updateSorted(book.purchaseTimes, [], purchaseTimesOf(changes.added), ascending);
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

export function updateLedger(ledger: Ledger, changes: UrgeChanges): Ledger {
  if (changes.removed.length === 0 && changes.added.length === 0) return ledger;
  const byCategory = new Map(ledger.byCategory);
  for (const [id, share] of splitByCategory(changes)) {
    byCategory.set(id, updateCategoryBook(byCategory.get(id) ?? EMPTY_CATEGORY_BOOK, share));
  }
  return { ...updateBook(ledger, changes), byCategory };
}

export function booksOf(ledger: Ledger, categoryIds: readonly string[]): CategoryBook[] {
  return categoryIds.flatMap((id) => ledger.byCategory.get(id) ?? []);
}

export function mergeBooks([
  first = EMPTY_CATEGORY_BOOK,
  ...others
]: readonly CategoryBook[]): CategoryBook {
  return others.reduce(
    (book, other) =>
      updateCategoryBook(book, { removed: [], added: [...other.waiting, ...other.decided] }),
    first
  );
}

export function mergeTimes([
  first = [],
  ...others
]: readonly (readonly number[])[]): readonly number[] {
  return updateSorted(first, [], others.flat(), ascending);
}

/** The urges of several categories as one book. */
export function bookOf(ledger: Ledger, categoryIds: readonly string[]): CategoryBook {
  return mergeBooks(booksOf(ledger, categoryIds));
}
