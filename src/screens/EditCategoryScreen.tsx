import { useState, type ReactElement } from 'react';

import { toMillis } from '../../shared/time';
import { CategoryForm } from '../components/categories/CategoryForm';
import { Button } from '../components/ui/Button';
import { ConfirmDialog } from '../components/ui/ConfirmDialog';
import { GoneScreen } from '../components/layout/GoneScreen';
import type { CategoryGroup } from '../domain/categories/categories';
import { changedFields } from '../domain/revisions';
import { daysBefore, spanBetween } from '../domain/categories/streaks';
import { useApp, useFormats } from '../hooks/data/useApp';
import { useCategory } from '../hooks/data/useAppState';
import { useRunAction } from '../hooks/data/useRunAction';
import { t } from '../i18n';
import type { ScreenProps } from '../navigation/routes';

function EditForm({ opened }: { opened: CategoryGroup }): ReactElement {
  const { categories, clock } = useApp();
  const formats = useFormats();
  const runAction = useRunAction();
  const [isAsking, setIsAsking] = useState(false);
  const [isDeleted, setIsDeleted] = useState(false);
  const { id, name, emoji } = opened;
  const cleanSince = toMillis(opened.cleanSince);
  const [daysAtOpening] = useState(() => spanBetween(cleanSince, clock.now()).days);
  // Moved by whole days, so the start keeps its time of day and an untouched field changes nothing.
  const startFor = (days: number): number => daysBefore(cleanSince, days - daysAtOpening);

  return (
    <CategoryForm
      title={t('categoryForm.editTitle')}
      initial={{ name, emoji, daysClean: String(daysAtOpening) }}
      describeStart={(days) =>
        t('categoryForm.startedOn', { date: formats.time(startFor(days), 'date') })
      }
      save={({ daysClean, ...details }) =>
        categories.edit(
          id,
          changedFields(
            { ...details, cleanSince: startFor(daysClean) },
            { name, emoji, cleanSince }
          )
        )
      }
      isAbandoned={isDeleted}>
      <Button kind="danger" label={t('categoryForm.delete')} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <ConfirmDialog
          title={t('categoryForm.deleteTitle', { name })}
          body={t('categoryForm.deleteBody')}
          onConfirm={() => void runAction(categories.remove(id)).then(setIsDeleted)}
          onClose={() => setIsAsking(false)}
        />
      )}
    </CategoryForm>
  );
}

export function EditCategoryScreen({ route }: ScreenProps<'EditCategory'>): ReactElement {
  const [opened] = useState(useCategory(route.params.id));
  return opened ? <EditForm opened={opened} /> : <GoneScreen subject="category" />;
}
