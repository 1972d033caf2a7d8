import type { Urge } from '../../../shared/records';
import { t } from '../../i18n';
import { useCategory } from '../../hooks/data/useAppState';
import { useStreak } from '../../hooks/data/useStreak';

/** Says which streak buying this urge would restart, if any. */
export function useBuyingEffect(urge: Urge): string | undefined {
  const category = useCategory(urge.categoryId);
  const days = useStreak(category)?.days;
  if (!category) return undefined;
  return days
    ? t('decide.restartsStreakOf', { count: days, category: category.name })
    : t('decide.restartsStreak', { category: category.name });
}
