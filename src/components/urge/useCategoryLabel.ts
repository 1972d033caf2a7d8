import type { Urge } from '../../../shared/records';
import { useCategory } from '../../hooks/data/useAppState';
import { t } from '../../i18n';

/** Nothing for an urge that never had a category, and "Uncategorised" once its own is deleted. */
export function useCategoryLabel({ categoryId }: Urge): string | undefined {
  const category = useCategory(categoryId);
  return categoryId === null ? undefined : (category?.name ?? t('common.uncategorised'));
}
