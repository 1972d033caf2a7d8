import { millisecondsInHour } from 'date-fns/constants';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { CategoryGroup } from '../../domain/categories/categories';
import { booksOf, mergeTimes } from '../../domain/history/urgeIndex';
import { standingOf, streakAt, type Streak } from '../../domain/categories/streaks';
import { useLibrary } from './useAppState';
import { useNowInSteps } from '../time/useNow';

/** Undefined without a category, and for the moment after launch in which old purchases are unread. */
export function useStreak(category: CategoryGroup | undefined): Streak | undefined {
  const isWhole = useLibrary((state) => state.isWhole);
  // Only purchases, so that letting an urge go redraws no streak.
  const purchases = useLibrary(
    useShallow((state) =>
      booksOf(state.ledger, state.isWhole && category ? category.memberIds : []).map(
        (book) => book.purchaseTimes
      )
    )
  );
  const standing = useMemo(
    () => (isWhole && category ? standingOf(category, mergeTimes(purchases)) : undefined),
    [isWhole, category, purchases]
  );
  const now = useNowInSteps(millisecondsInHour, standing?.since);
  return standing && streakAt(standing, now);
}
