import { useMemo } from 'react';

import { bestStreakAt, standingsOf, type BestStreak } from '../../domain/progress/bestStreak';
import { useCategory, useRecords } from '../../hooks/data/useAppState';
import { useNow } from '../../hooks/time/useNow';

/** Undefined until some category has had a whole day clean. */
export function useBestStreak(): BestStreak | undefined {
  const categories = useRecords((state) => state.categories);
  const urgeIndex = useRecords((state) => state.urgeIndex);
  const standings = useMemo(() => standingsOf(urgeIndex, categories), [categories, urgeIndex]);
  const days = useNow((now) => bestStreakAt(standings, now)?.days ?? 0);
  const category = useCategory(useNow((now) => bestStreakAt(standings, now)?.category.id));
  return category && { category, days };
}
