import { useEffect, useState, type ReactElement } from 'react';

import { CategoryForm } from '../components/categories/CategoryForm';
import { DEFAULT_EMOJI } from '../components/categories/EmojiField';
import { daysBefore } from '../domain/categories/streaks';
import { useApp, useFormats } from '../hooks/data/useApp';
import { useOneMoreCategory } from '../hooks/data/useAddCategory';
import { useWithPro } from '../hooks/data/useWithPro';
import { useClose } from '../hooks/platform/useClose';
import { t } from '../i18n';

export function AddCategoryScreen(): ReactElement {
  const { categories, clock } = useApp();
  const formats = useFormats();
  const withPro = useWithPro();
  const close = useClose();
  const [feature] = useState(useOneMoreCategory());
  // A link can lead here past the limit. Saying so now spares the user filling in the form.
  useEffect(() => withPro(feature, () => undefined, close), [withPro, feature, close]);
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
