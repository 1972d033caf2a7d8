import { useState, type ReactElement } from 'react';

import { toMillis } from '../../shared/time';
import { CategoryForm } from '../components/categories/CategoryForm';
import { DeleteCategoryDialog } from '../components/categories/DeleteCategoryDialog';
import { GoneScreen } from '../components/layout/GoneScreen';
import { Button } from '../components/ui/Button';
import {
  editedStart,
  movesPastPurchase,
  type CategoryGroup,
} from '../domain/categories/categories';
import { detailsIn, type CategoryFields } from '../domain/categories/categoryForm';
import { readDays } from '../domain/categories/readDays';
import { spanBetween, standingOf, streakAt } from '../domain/categories/streaks';
import { changedFields } from '../domain/revisions';
import { useApp, useFormats } from '../hooks/data/useApp';
import { useCategory } from '../hooks/data/useAppState';
import { useCategoryUrges } from '../hooks/data/useCategoryUrges';
import { useRunAction } from '../hooks/data/useRunAction';
import { useTypedWords } from '../hooks/data/useTypedWords';
import { t } from '../i18n';
import type { ScreenProps } from '../navigation/routes';

function EditForm({ category }: { category: CategoryGroup }): ReactElement {
  const { categories, clock } = useApp();
  const formats = useFormats();
  const words = useTypedWords();
  const runAction = useRunAction();
  const { purchaseTimes } = useCategoryUrges(category);
  const [isAsking, setIsAsking] = useState(false);
  const [isDeleted, setIsDeleted] = useState(false);
  const [opened] = useState(() => ({
    cleanSince: toMillis(category.cleanSince),
    openedAt: clock.now(),
  }));
  const { id, name, emoji, bestStreakDays } = category;
  const original = { name, emoji, bestStreakDays, cleanSince: opened.cleanSince };

  function describeStart(cleanSince: number, now: number, fields: CategoryFields): string {
    const history = { start: category, purchaseTimes };
    const start = editedStart(history, { cleanSince }, now);
    const { days } = streakAt(standingOf(start, purchaseTimes), now);
    const starts = t('categoryForm.startedOn', {
      date: formats.time(cleanSince, 'date'),
      count: days,
    });
    const storesBest =
      movesPastPurchase(history, cleanSince) &&
      readDays(fields.bestStreakDays, words.dayCount) === bestStreakDays;
    return storesBest
      ? `${starts} ${t('categoryForm.bestIsStored', { count: start.bestStreakDays })}`
      : starts;
  }

  return (
    <CategoryForm
      title={t('categoryForm.editTitle')}
      initial={{
        name,
        emoji,
        daysClean: String(spanBetween(opened.cleanSince, opened.openedAt).days),
        bestStreakDays: String(bestStreakDays || ''),
      }}
      opened={opened}
      bestOnRecord={
        streakAt(standingOf({ ...category, bestStreakDays: 0 }, purchaseTimes), opened.openedAt)
          .bestDays
      }
      describeStart={describeStart}
      save={(values) =>
        categories.edit(id, changedFields(detailsIn(values, clock.now(), opened), original))
      }
      isAbandoned={isDeleted}>
      <Button kind="danger" label={t('categoryForm.delete')} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <DeleteCategoryDialog
          category={category}
          onConfirm={() => void runAction(categories.remove(id)).then(setIsDeleted)}
          onClose={() => setIsAsking(false)}
        />
      )}
    </CategoryForm>
  );
}

export function EditCategoryScreen({ route }: ScreenProps<'EditCategory'>): ReactElement {
  const [opened] = useState(useCategory(route.params.id));
  return opened ? <EditForm category={opened} /> : <GoneScreen subject="category" />;
}
