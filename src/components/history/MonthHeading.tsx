import type { ReactElement } from 'react';
import { View } from 'react-native';

import { startOf, type Month } from '../../domain/history/months';
import { ownCurrencyFirst, type Amounts } from '../../domain/money/amounts';
import { useFormats } from '../../hooks/data/useApp';
import { useSetting } from '../../hooks/data/useAppState';
import { t } from '../../i18n';
import { SectionTitle } from '../ui/SectionTitle';
import { Text } from '../ui/Text';

export function MonthHeading({ month, kept }: { month: Month; kept: Amounts }): ReactElement {
  const formats = useFormats();
  const amounts = ownCurrencyFirst(kept, useSetting('currency'));
  return (
    <View className="flex-row flex-wrap items-end justify-between gap-x-md">
      <SectionTitle title={formats.time(startOf(month), 'month')} />
      <View className="ml-auto max-w-full items-end py-[12px]">
        {amounts.map((amount) => (
          <Text key={amount.currency} variant="label" tone="accent" tabular testID="month-total">
            {t('history.monthKept', { amount: formats.money(amount) })}
          </Text>
        ))}
      </View>
    </View>
  );
}
