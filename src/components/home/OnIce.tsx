import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { amountIn, inOtherCurrencies, type Amounts } from '../../domain/money/amounts';
import { useFormats } from '../../hooks/data/useApp';
import { useRecords, useSetting } from '../../hooks/data/useAppState';
import { t } from '../../i18n';
import { Icon } from '../ui/Icon';
import { SnowflakeIcon } from '../ui/icons';
import { Text } from '../ui/Text';

/** What the undecided urges add up to. */
export function OnIce(): ReactElement | null {
  const formats = useFormats();
  const currency = useSetting('currency');
  const waiting = useRecords((state) => state.urgeIndex.waiting);
  const amounts = useMemo(() => {
    const sums: Amounts = {};
    for (const urge of waiting) sums[urge.currency] = (sums[urge.currency] ?? 0) + urge.priceMinor;
    return [amountIn(sums, currency), ...inOtherCurrencies(sums, currency)].filter(
      ({ minor }) => minor > 0
    );
  }, [waiting, currency]);
  if (amounts.length === 0) return null;
  return (
    <View className="max-w-full flex-row items-center gap-[6px]">
      <Icon glyph={SnowflakeIcon} size={14} />
      <Text variant="caption" tone="muted" tabular testID="on-ice" className="shrink">
        {t('home.onIce', { amount: amounts.map(formats.money).join(' + ') })}
      </Text>
    </View>
  );
}
