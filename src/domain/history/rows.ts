import type { Amounts } from '../money/amounts';
import { tallyOf } from '../progress/tally';
import type { DecidedUrge } from '../urges/urges';
import { decidedIn, monthOf, type Month } from './months';

export type HistoryRow = { id: string } & (
  { type: 'month'; month: Month; kept: Amounts } | { type: 'urge'; urge: DecidedUrge }
);

/** Totals come from `counted`, oldest first, since `listed` may stop part way through a month. */
export function withMonthHeadings(
  listed: readonly DecidedUrge[],
  counted: readonly DecidedUrge[]
): HistoryRow[] {
  const rows: HistoryRow[] = [];
  let heading: Month | undefined;
  for (const urge of listed) {
    const month = monthOf(urge.decidedAt);
    if (month !== heading) {
      rows.push({ type: 'month', id: month, month, kept: tallyOf(decidedIn(counted, month)).kept });
    }
    heading = month;
    rows.push({ type: 'urge', id: urge.id, urge });
  }
  return rows;
}
