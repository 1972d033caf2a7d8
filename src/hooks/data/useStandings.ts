import { useMemo } from 'react';

import { standingsOf, type CategoryStanding } from '../../domain/progress/bestStreak';
import { useRecords } from './useAppState';

/** Where every category stands. Empty for the moment after launch in which old purchases are unread. */
export function useStandings(): CategoryStanding[] {
  const categories = useRecords((state) => state.categories);
  const urgeIndex = useRecords((state) => (state.isLoaded ? state.urgeIndex : null));
  return useMemo(
    () => (urgeIndex ? standingsOf(urgeIndex, categories) : []),
    [categories, urgeIndex]
  );
}
