import { millisecondsInHour } from 'date-fns/constants';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { CategoryGroup } from '../domain/categories';
import { booksOf, mergeBooks, type CategoryBook } from '../domain/ledger';
import { standingOf, streakAt, type Streak } from '../domain/streaks';
import { useLibrary } from './useAppState';
import { useNowInSteps } from './useNow';

export function useCategoryBook(category: CategoryGroup | undefined): CategoryBook {
  const books = useLibrary(useShallow((state) => booksOf(state.ledger, category?.memberIds ?? [])));
  return useMemo(() => mergeBooks(books), [books]);
}

/** Undefined without a category, and for the moment after launch in which old purchases are unread. */
export function useStreak(category: CategoryGroup | undefined): Streak | undefined {
  const isWhole = useLibrary((state) => state.isWhole);
  const books = useLibrary(
    useShallow((state) =>
      state.isWhole && category ? booksOf(state.ledger, category.memberIds) : []
    )
  );
  const standing = useMemo(
    () => (isWhole && category ? standingOf(category, mergeBooks(books).purchaseTimes) : undefined),
    [isWhole, category, books]
  );
  const now = useNowInSteps(millisecondsInHour, standing?.since);
  return standing && streakAt(standing, now);
}
