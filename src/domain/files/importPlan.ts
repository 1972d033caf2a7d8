import type { Edits } from '../../../shared/api/edits';
import { MAX_RECORDS } from '../../../shared/limits';
import type { Category, Settings, Urge } from '../../../shared/records';
import type { Item } from './item';

/** What the device has before an import. */
export interface Held {
  urges: readonly Urge[];
  categories: readonly Category[];
  settings: Settings;
  isPro: boolean;
}

interface Records {
  urges: Urge[];
  categories: Category[];
}

/** What an import would do. The preview shows it, and Import writes it. */
export interface ImportPlan {
  added: Records;
  /** Newer copies of held records, under the ids that those have here. */
  updated: Records;
  settings: Settings | undefined;
  /** A copy's, by id. */
  edits?: ReadonlyMap<string, Edits>;
  alreadyHere: number;
  /** New urges whose category is past the free limit. */
  uncategorised: number;
  /** New rows that came with no price. Those that the user has not priced are left out. */
  withoutPrice: Item[];
  /** How many of the added urges came with no status. */
  withoutStatus: number;
}

export function emptyPlan(): ImportPlan {
  return {
    added: { urges: [], categories: [] },
    updated: { urges: [], categories: [] },
    settings: undefined,
    alreadyHere: 0,
    uncategorised: 0,
    withoutPrice: [],
    withoutStatus: 0,
  };
}

export const countOf = ({ urges, categories }: Pick<Held, 'urges' | 'categories'>): number =>
  urges.length + categories.length;

export function fitsBeside(held: Held, { added }: ImportPlan): boolean {
  return countOf(held) + countOf(added) <= MAX_RECORDS;
}

/** A record is replaced whenever it changes, so the same objects mean that nothing has. */
export function isSameHeld(left: Held, right: Held): boolean {
  const isSameList = (one: readonly object[], other: readonly object[]): boolean =>
    one.length === other.length && one.every((record, index) => record === other[index]);
  return (
    left.isPro === right.isPro &&
    left.settings === right.settings &&
    isSameList(left.categories, right.categories) &&
    isSameList(left.urges, right.urges)
  );
}

export function changesNothing({ added, updated, settings }: ImportPlan): boolean {
  return countOf(added) + countOf(updated) === 0 && settings === undefined;
}

/** A file that was put together by hand can hold one id twice. The first is kept. */
export function withoutRepeats<Row extends { id?: string }>(rows: readonly Row[]): Row[] {
  const seen = new Set<string>();
  return rows.filter(({ id }) => id === undefined || (!seen.has(id) && seen.add(id)));
}
