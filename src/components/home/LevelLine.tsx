import type { ReactElement } from 'react';
import { View } from 'react-native';

import { levelProgress } from '../../domain/progress/levels';
import { useFormats } from '../../hooks/data/useApp';
import { useRecords } from '../../hooks/data/useAppState';
import { t } from '../../i18n';
import { Meter } from '../ui/Meter';
import { Text } from '../ui/Text';

/** Below a rule and between its own words, so that the bar does not read as a savings goal. */
export function LevelLine(): ReactElement {
  const formats = useFormats();
  const { level, xpToNext, fraction } = levelProgress(useRecords((state) => state.totals.xp));
  return (
    <View
      accessible
      className="flex-row flex-wrap items-center gap-x-[12px] gap-y-xs border-t border-raised px-md py-[10px]">
      <Text variant="label">{t('level.name', { level })}</Text>
      <View className="grow basis-[2rem]">
        <Meter thin percent={fraction * 100} />
      </View>
      <Text variant="small" tone="muted" tabular>
        {t('level.toNext', { xp: formats.number(xpToNext), level: level + 1 })}
      </Text>
    </View>
  );
}
