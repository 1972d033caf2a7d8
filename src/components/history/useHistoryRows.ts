import { useMemo } from 'react';

import { endOf, firstDecidedFrom, type Month } from '../../domain/history/months';
import { withMonthHeadings, type HistoryRow } from '../../domain/history/rows';
import { findDecided } from '../../domain/history/search';
import type { DecidedUrge, Decision } from '../../domain/urges/urges';
import { useRecords } from '../../hooks/data/useAppState';
import { usePages } from '../../hooks/data/usePages';
import { useZoneOffset } from '../../hooks/time/useZoneOffset';
import { t } from '../../i18n';
import { useReadyToSearch } from './useReadyToSearch';

const URGES_PER_PAGE = 40;

interface Choices {
  search: string;
  only: Decision | null;
  /** Where the list starts. A search looks through every month. */
  month: Month | undefined;
}

interface HistoryRows {
  rows: HistoryRow[];
  /** Whether later decisions are left out. */
  hasLater: boolean;
  /** Undefined once the last match is in. */
  showMore?: () => void;
}

/** Newest first, a page at a time. */
export function useHistoryRows(
  decided: readonly DecidedUrge[],
  { search, only, month }: Choices
): HistoryRows {
  const categories = useRecords((state) => state.categoryByMember);
  const [limit, showMore] = usePages(URGES_PER_PAGE, `${month} ${only} ${search}`);
  const zoneOffset = useZoneOffset();
  useReadyToSearch(decided);
  const uncategorised = t('common.uncategorised');
  return useMemo(() => {
    const categoryName = (id: string | null): string =>
      id === null ? '' : (categories.get(id)?.name ?? uncategorised);
    const isSearching = search.trim() !== '';
    const listed =
      month && !isSearching ? decided.slice(0, firstDecidedFrom(decided, endOf(month))) : decided;
    const found = findDecided(listed, { only, search, categoryName }, limit);
    // A total is shown only above all the urges that make it up.
    const hasTotals = !isSearching && only !== 'bought';
    return {
      rows: withMonthHeadings(found, hasTotals ? decided : []),
      hasLater: listed.length < decided.length,
      showMore: found.length < limit ? undefined : showMore,
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- months begin at other times in another zone
  }, [decided, only, search, month, categories, limit, showMore, uncategorised, zoneOffset]);
}
