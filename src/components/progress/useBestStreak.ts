import { useMemo } from 'react';

import { urgesInCategories } from '../../domain/history/urgeIndex';
import { standingOf, streakAt } from '../../domain/categories/streaks';
import { useRecords } from '../../hooks/data/useAppState';
import { useNow } from '../../hooks/time/useNow';

/** The longest run in any category, the running ones included. */
export function useBestStreak(): number {
  const categories = useRecords((state) => state.categories);
  const urgeIndex = useRecords((state) => state.urgeIndex);
  const standings = useMemo(
    () =>
      categories.map((category) =>
        standingOf(category, urgesInCategories(urgeIndex, category.memberIds).purchaseTimes)
      ),
    [categories, urgeIndex]
  );
  return useNow((now) =>
    standings.reduce((best, standing) => Math.max(best, streakAt(standing, now).bestDays), 0)
  );
}
