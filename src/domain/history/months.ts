import { endOfMonth } from 'date-fns/endOfMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import { toIso } from '../../../shared/time';
import type { DecidedUrge } from '../urges/urges';
import { partitionPoint } from './sortedList';

/** A local calendar month, such as `2027-03`. Unlike a time, it stays the same month after travel. */
export type Month = string;

export const monthOf = (time: number | string): Month => lightFormat(time, 'yyyy-MM');
export const yearOf = (month: Month): number => Number(month.slice(0, 4));
export const startOf = (month: Month): number => parseISO(month).getTime();
/** The first moment after it. */
export const endOf = (month: Month): number => endOfMonth(startOf(month)).getTime() + 1;
export const isMonth = (text: unknown): text is Month =>
  typeof text === 'string' && /^[12]\d{3}-(0[1-9]|1[0-2])$/.test(text);

export function monthsOfYear(year: number): Month[] {
  return Array.from({ length: 12 }, (_, index) => monthOf(new Date(year, index).getTime()));
}

/** In a list that is oldest first, the index of the first decision made at or after `time`. */
export function firstDecidedFrom(decided: readonly DecidedUrge[], time: number | Date): number {
  const from = toIso(time);
  return partitionPoint(decided, (urge) => urge.decidedAt < from);
}

export function decidedIn(decided: readonly DecidedUrge[], month: Month): DecidedUrge[] {
  return decided.slice(
    firstDecidedFrom(decided, startOf(month)),
    firstDecidedFrom(decided, endOf(month))
  );
}

export function spansMonths(decided: readonly DecidedUrge[]): boolean {
  const [first, last] = [decided[0], decided.at(-1)];
  return !!first && !!last && monthOf(first.decidedAt) !== monthOf(last.decidedAt);
}

/** The years in which anything was decided, oldest first. */
export function yearsWithDecisions(decided: readonly DecidedUrge[]): number[] {
  const years: number[] = [];
  for (let first = decided[0]; first;) {
    const year = yearOf(monthOf(first.decidedAt));
    years.push(year);
    first = decided[firstDecidedFrom(decided, new Date(year + 1, 0))];
  }
  return years;
}
