import { useMemo } from 'react';

import { findDecided, monthOf } from '../domain/history';
import type { DecidedUrge, Decision } from '../domain/urges';
import { useLibrary } from './useAppState';
import { usePages } from './usePages';

const URGES_PER_PAGE = 60;

export type HistoryRow = { id: string } & (
  { type: 'month'; month: number } | { type: 'urge'; urge: DecidedUrge }
);

function withMonthHeadings(urges: readonly DecidedUrge[]): HistoryRow[] {
  const rows: HistoryRow[] = [];
  let heading: number | undefined;
  for (const urge of urges) {
    const month = monthOf(urge);
    if (month !== heading) rows.push({ type: 'month', id: String(month), month });
    heading = month;
    rows.push({ type: 'urge', id: urge.id, urge });
  }
  return rows;
}

/** Newest first, a page at a time. `showMore` is undefined once the last match is in. */
export function useHistoryRows(
  search: string,
  only: Decision | null
): { rows: HistoryRow[]; showMore?: () => void } {
  const decided = useLibrary((state) => (state.isWhole ? state.ledger.decided : undefined));
  const categoryNames = useLibrary((state) => state.categoryByMember);
  const [limit, showMore] = usePages(URGES_PER_PAGE, `${only} ${search}`);
  return useMemo(() => {
    const found = findDecided(decided ?? [], { only, search, categoryNames }, limit);
    return {
      rows: withMonthHeadings(found),
      showMore: found.length < limit ? undefined : showMore,
    };
  }, [decided, only, search, categoryNames, limit, showMore]);
}
