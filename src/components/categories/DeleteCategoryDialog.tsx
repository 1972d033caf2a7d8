import type { ReactElement } from 'react';

import type { CategoryGroup } from '../../domain/categories/categories';
import { bestStreakAt, standingsOf } from '../../domain/progress/bestStreak';
import { useApp } from '../../hooks/data/useApp';
import { useRecords } from '../../hooks/data/useAppState';
import { t } from '../../i18n';
import { ConfirmDialog } from '../ui/ConfirmDialog';

interface Props {
  category: CategoryGroup;
  onConfirm(): void;
  onClose(): void;
}

export function DeleteCategoryDialog({ category, ...answers }: Props): ReactElement {
  const { clock } = useApp();
  const categories = useRecords((state) => state.categories);
  const urgeIndex = useRecords((state) => state.urgeIndex);
  const bestOf = (groups: readonly CategoryGroup[]): number =>
    bestStreakAt(standingsOf(urgeIndex, groups), clock.now())?.days ?? 0;
  const best = bestOf(categories);
  const bestAfter = bestOf(categories.filter(({ id }) => id !== category.id));
  return (
    <ConfirmDialog
      title={t('categoryForm.deleteTitle', { name: category.name })}
      body={
        best > bestAfter
          ? t('categoryForm.deleteBestBody', { from: best, count: bestAfter })
          : t('categoryForm.deleteBody')
      }
      {...answers}
    />
  );
}
