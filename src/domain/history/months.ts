import { startOfMonth } from 'date-fns/startOfMonth';

import { toIso } from '../../../shared/time';
import type { Amounts } from '../money/amounts';
import { partitionPoint } from './sortedList';
import { tallyOf } from '../progress/tally';
import type { DecidedUrge } from '../urges/urges';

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
