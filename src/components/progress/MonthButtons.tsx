import type { ReactElement } from 'react';
import { View } from 'react-native';

import { startOf, type Month } from '../../domain/history/months';
import type { KeptInMonth } from '../../domain/progress/keptByMonth';
import { useFormats } from '../../hooks/data/useApp';
import { t } from '../../i18n';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  months: readonly KeptInMonth[];
  onOpen(month: Month): void;
}

/** Each month, with what was kept in it. Three across, where they fit. */
export function MonthButtons({ months, onOpen }: Props): ReactElement {
  const formats = useFormats();
  return (
    <View className="-m-[2px] flex-row flex-wrap">
      {months.map(({ month, kept, letGo, decided }) => (
        <View key={month} className="min-w-[33.3%] max-w-full grow p-[2px]">
          <Touchable
            testID="month-row"
            aria-label={t('progress.monthSpoken', {
              month: formats.time(startOf(month), 'month'),
              amount: formats.money(kept),
              letGo,
              count: decided,
            })}
            accessibilityHint={t('progress.opensHistory')}
            disabled={decided === 0}
            className={`justify-center rounded-button px-sm py-xs ${decided === 0 ? '' : 'bg-page border border-raised'}`}
            onPress={() => onOpen(month)}>
            <Text variant="small" tone="muted">
              {formats.time(startOf(month), 'monthName')}
            </Text>
            {decided > 0 && (
              <Text variant="label" tabular>
                {formats.money(kept)}
              </Text>
            )}
          </Touchable>
        </View>
      ))}
    </View>
  );
}
