import { useMemo } from 'react';

import { monthOf } from '../../domain/history/months';
import { findDecided } from '../../domain/history/search';
import type { DecidedUrge, Decision } from '../../domain/urges/urges';
import { t } from '../../i18n';
import { useRecords } from '../../hooks/data/useAppState';
import { usePages } from '../../hooks/data/usePages';
import { useReadyToSearch } from './useReadyToSearch';

const URGES_PER_PAGE = 40;
const NONE: readonly DecidedUrge[] = [];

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
  const decided = useRecords((state) => (state.isLoaded ? state.urgeIndex.decided : NONE));
  const categories = useRecords((state) => state.categoryByMember);
  const [limit, showMore] = usePages(URGES_PER_PAGE, `${only} ${search}`);
  useReadyToSearch(decided);
  return useMemo(() => {
    const categoryName = (id: string | null): string =>
      id === null ? '' : (categories.get(id)?.name ?? t('common.uncategorised'));
    const found = findDecided(decided, { only, search, categoryName }, limit);
    return {
      rows: withMonthHeadings(found),
      showMore: found.length < limit ? undefined : showMore,
    };
  }, [decided, only, search, categories, limit, showMore]);
}
