import { useMemo } from 'react';

import { bookOf } from '../../domain/history/urgeIndex';
import { standingOf, streakAt } from '../../domain/categories/streaks';
import { useLibrary } from '../../hooks/data/useAppState';
import { useNow } from '../../hooks/time/useNow';

/** The longest run in any category, the running ones included. */
export function useBestStreak(): number {
  const categories = useLibrary((state) => state.categories);
  const ledger = useLibrary((state) => state.ledger);
  const standings = useMemo(
    () =>
      categories.map((category) =>
        standingOf(category, bookOf(ledger, category.memberIds).purchaseTimes)
      ),
    [categories, ledger]
  );
  return useNow((now) =>
    standings.reduce((best, standing) => Math.max(best, streakAt(standing, now).bestDays), 0)
  );
}
