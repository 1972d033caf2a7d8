import { millisecondsInHour } from 'date-fns/constants';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { CategoryGroup } from '../../domain/categories/categories';
import { urgesOfEachCategory, mergeTimes } from '../../domain/history/urgeIndex';
import { standingOf, streakAt, type Streak } from '../../domain/categories/streaks';
import { useRecords } from './useAppState';
import { useNowInSteps } from '../time/useNow';

/** Undefined without a category, and for the moment after launch in which old purchases are unread. */
export function useStreak(category: CategoryGroup | undefined): Streak | undefined {
  const isLoaded = useRecords((state) => state.isLoaded);
  // Only purchases, so that letting an urge go redraws no streak.
  const purchases = useRecords(
    useShallow((state) =>
      urgesOfEachCategory(
        state.urgeIndex,
        state.isLoaded && category ? category.memberIds : []
      ).map((sorted) => sorted.purchaseTimes)
    )
  );
  const standing = useMemo(
    () => (isLoaded && category ? standingOf(category, mergeTimes(purchases)) : undefined),
    [isLoaded, category, purchases]
  );
  const now = useNowInSteps(millisecondsInHour, standing?.since);
  return standing && streakAt(standing, now);
}
