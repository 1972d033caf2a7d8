import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { CategoryGroup } from '../../domain/categories/categories';
import {
  urgesOfEachCategory,
  mergeCategoryUrges,
  type CategoryUrges,
} from '../../domain/history/urgeIndex';
import { useRecords } from './useAppState';

export function useCategoryUrges(category: CategoryGroup | undefined): CategoryUrges {
  const sortedSets = useRecords(
    useShallow((state) => urgesOfEachCategory(state.urgeIndex, category?.memberIds ?? []))
  );
  return useMemo(() => mergeCategoryUrges(sortedSets), [sortedSets]);
}
