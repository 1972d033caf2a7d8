import type { ReactElement } from 'react';
import { View } from 'react-native';

import { inOtherCurrencies, type Amounts } from '../../domain/money/amounts';
import { useFormats } from '../../hooks/data/useApp';
import { useSetting } from '../../hooks/data/useAppState';
import { t } from '../../i18n';
import { Text } from '../ui/Text';

export function OtherCurrencies({ amounts }: { amounts: Amounts }): ReactElement | null {
  const formats = useFormats();
  const others = inOtherCurrencies(amounts, useSetting('currency'));
  if (others.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-x-sm">
      {others.map((amount) => (
        <Text key={amount.currency} variant="label" tabular>
          {formats.money(amount)}
        </Text>
      ))}
      {/* After the amounts, or it would read as part of the total above. */}
      <Text variant="caption" tone="muted">
        {t('common.inOtherCurrencies')}
      </Text>
    </View>
  );
}
