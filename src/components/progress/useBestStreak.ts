import { bestStreakAt, type BestStreak } from '../../domain/progress/bestStreak';
import { useCategory } from '../../hooks/data/useAppState';
import { useStandings } from '../../hooks/data/useStandings';
import { useNow } from '../../hooks/time/useNow';

/** Undefined until some category has had a whole day clean. */
export function useBestStreak(): BestStreak | undefined {
  const standings = useStandings();
  const days = useNow((now) => bestStreakAt(standings, now)?.days ?? 0);
  const category = useCategory(useNow((now) => bestStreakAt(standings, now)?.category.id));
  return category && { category, days };
}
