import { useMemo } from 'react';

import type { TypedWords } from '../../domain/typedWords';
import { t } from '../../i18n';
import { useLanguage } from './useApp';

export function useTypedWords(): TypedWords {
  useLanguage();
  const dayCount = t('typedWords.dayCount');
  const timeOfDay = t('typedWords.timeOfDay');
  return useMemo(() => ({ dayCount, timeOfDay }), [dayCount, timeOfDay]);
}
