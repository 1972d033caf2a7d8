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
    <View>
      <Text variant="small" tone="muted">
        {t('common.inOtherCurrencies')}
      </Text>
      {others.map((amount) => (
        <Text key={amount.currency} variant="label" tabular>
          {formats.money(amount)}
        </Text>
      ))}
    </View>
  );
}
