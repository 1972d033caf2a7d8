import { useEffect, type ReactElement } from 'react';

import { CategoryForm } from '../components/categories/CategoryForm';
import { DEFAULT_EMOJI } from '../components/categories/EmojiField';
import { daysBefore } from '../domain/categories/streaks';
import { useApp, useFormats } from '../hooks/data/useApp';
import { t } from '../i18n';
import type { ScreenProps } from '../navigation/routes';

export function AddCategoryScreen({ navigation }: ScreenProps<'AddCategory'>): ReactElement {
  const { categories, clock } = useApp();
  const formats = useFormats();
  // A link can lead here past the limit. Saying so now spares the user filling in the form.
  useEffect(() => {
    if (!categories.canAdd()) navigation.replace('Pro', { for: 'category' });
  }, [categories, navigation]);
  return (
    <CategoryForm
      title={t('categoryForm.addTitle')}
      initial={{ name: '', emoji: DEFAULT_EMOJI, daysClean: '' }}
      describeStart={(days) =>
        days === 0
          ? t('categoryForm.startsNow')
          : t('categoryForm.startsOn', {
              date: formats.time(daysBefore(clock.now(), days), 'date'),
            })
      }
      save={({ name, emoji, daysClean }) =>
        categories.add({ name, emoji, cleanSince: daysBefore(clock.now(), daysClean) })
      }
    />
  );
}
