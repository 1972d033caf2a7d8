import { useMemo } from 'react';

import { NO_CATEGORY } from '../../domain/history/categoryScope';
import type { DecidedUrge } from '../../domain/urges/urges';
import { useCategory, useRecords } from '../../hooks/data/useAppState';
import { useCategoryUrges } from '../../hooks/data/useCategoryUrges';
import { t } from '../../i18n';

export interface DecidedInScope {
  /** Oldest first. */
  decided: readonly DecidedUrge[];
  /** Undefined when every category is shown. */
  scopeName: string | undefined;
}

/** The decisions of one category, or all of them if `categoryId` names none that exists. */
export function useDecidedInScope(categoryId: string | undefined): DecidedInScope {
  const all = useRecords((state) => state.urgeIndex.decided);
  const categories = useRecords((state) => state.categoryByMember);
  const category = useCategory(categoryId);
  const { decided: inCategory } = useCategoryUrges(category);
  const noCategory = t('progress.noCategory');
  return useMemo(() => {
    if (category) return { decided: inCategory, scopeName: category.name };
    if (categoryId !== NO_CATEGORY) return { decided: all, scopeName: undefined };
    return {
      decided: all.filter((urge) => !categories.has(urge.categoryId ?? '')),
      scopeName: noCategory,
    };
  }, [all, categories, category, categoryId, inCategory, noCategory]);
}
