import { startOfMonth } from 'date-fns/startOfMonth';

import { toIso } from '../../shared/time';
import { partitionPoint } from './sortedList';
import { tallyOf, type Amounts } from './tally';
import type { DecidedUrge, Decision } from './urges';

export interface HistoryQuery {
  only: Decision | null;
  search: string;
  /** Lets a search find urges by their category's name. */
  categoryNames: ReadonlyMap<string, { name: string }>;
}

const UNACCENTED: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  '’': "'",
};
const NOT_ASCII = /[^\x20-\x7e]/;

/** Drops case and accents, so that "zolta" finds "Żółta". */
function fold(text: string): string {
  const lower = text.toLowerCase();
  if (!NOT_ASCII.test(lower)) return lower;
  return lower
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[łøđðßæœ’]/g, (letter) => UNACCENTED[letter] ?? letter);
}

/** Longer than any name, and short enough that a stray paste cannot stall the search. */
const MAX_SEARCH_LENGTH = 300;

function matcherFor({ only, search, categoryNames }: HistoryQuery): (urge: DecidedUrge) => boolean {
  const words = fold(search.slice(0, MAX_SEARCH_LENGTH))
    .split(/\s+/)
    .filter(Boolean)
    .map((word) => ({
      word,
      // Most text is plain and lacks the word, and one pattern rules that out without folding it.
      mayMatch: new RegExp(`${word.replace(/\W/g, '.')}|${NOT_ASCII.source}`, 'i'),
      categoryIds: new Set(
        [...categoryNames].filter(([, { name }]) => fold(name).includes(word)).map(([id]) => id)
      ),
    }));
  return ({ status, name, note, categoryId }) =>
    (only === null || status === only) &&
    words.every(
      ({ word, mayMatch, categoryIds }) =>
        (mayMatch.test(name) && fold(name).includes(word)) ||
        (note !== null && mayMatch.test(note) && fold(note).includes(word)) ||
        (categoryId !== null && categoryIds.has(categoryId))
    );
}

/** The newest matches, newest first. It stops at `limit`, so a long history is not walked for nothing. */
export function findDecided(
  decided: readonly DecidedUrge[],
  query: HistoryQuery,
  limit: number
): DecidedUrge[] {
  const matches = matcherFor(query);
  const found: DecidedUrge[] = [];
  for (let index = decided.length - 1; index >= 0 && found.length < limit; index -= 1) {
    const urge = decided[index];
    if (urge && matches(urge)) found.push(urge);
  }
  return found;
}

/** The start of the local calendar month in which the urge was decided. */
export function monthOf(urge: DecidedUrge): number {
  return startOfMonth(urge.decidedAt).getTime();
}

/** In a list that is oldest first, the index of the first decision made at or after `time`. */
export function firstDecidedFrom(decided: readonly DecidedUrge[], time: number | Date): number {
  const from = toIso(time);
  return partitionPoint(decided, (urge) => urge.decidedAt < from);
}

export interface MonthKept {
  month: number;
  kept: Amounts;
}

/** The latest months in which something was kept, newest first. */
export function keptByMonth(decided: readonly DecidedUrge[], limit: number): MonthKept[] {
  const months: MonthKept[] = [];
  let end = decided.length;
  for (let last = decided[end - 1]; last && months.length < limit; last = decided[end - 1]) {
    const month = monthOf(last);
    const start = firstDecidedFrom(decided, month);
    const { kept, beaten } = tallyOf(decided.slice(start, end));
    if (beaten > 0) months.push({ month, kept });
    end = start;
  }
  return months;
}
