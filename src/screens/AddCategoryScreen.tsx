import { useEffect, useState, type ReactElement } from 'react';

import { CategoryForm } from '../components/categories/CategoryForm';
import { detailsIn } from '../domain/categories/categoryForm';
import { useApp, useFormats } from '../hooks/data/useApp';
import { useOneMoreCategory } from '../hooks/data/useAddCategory';
import { useWithPro } from '../hooks/data/useWithPro';
import { useClose } from '../hooks/platform/useClose';
import { t } from '../i18n';
import { GENERAL_EMOJI } from '../i18n/categoryEmoji';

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
      initial={{ name: '', emoji: GENERAL_EMOJI, daysClean: '', bestStreakDays: '' }}
      describeStart={(start, now) =>
        start === now
          ? t('categoryForm.startsNow')
          : t('categoryForm.startsOn', { date: formats.time(start, 'date') })
      }
      save={(values) => categories.add(detailsIn(values, clock.now()))}
    />
  );
}
