import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { CategoryGroup } from '../../domain/categories/categories';
import { booksOf, mergeBooks, type CategoryBook } from '../../domain/history/urgeIndex';
import { useLibrary } from './useAppState';

export function useCategoryBook(category: CategoryGroup | undefined): CategoryBook {
  const books = useLibrary(useShallow((state) => booksOf(state.ledger, category?.memberIds ?? [])));
  return useMemo(() => mergeBooks(books), [books]);
}
