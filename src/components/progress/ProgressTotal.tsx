import type { ReactElement } from 'react';
import { View } from 'react-native';

import { amountIn } from '../../domain/money/amounts';
import { useFormats } from '../../hooks/data/useApp';
import { useRecords, useSetting } from '../../hooks/data/useAppState';
import { t } from '../../i18n';
import { BigFigure } from '../ui/BigFigure';
import { Card } from '../ui/Card';
import { Meter } from '../ui/Meter';
import { Text } from '../ui/Text';
import { OtherCurrencies } from './OtherCurrencies';

export function ProgressTotal(): ReactElement {
  const formats = useFormats();
  const currency = useSetting('currency');
  const { kept, beaten } = useRecords((state) => state.totals);
  const decided = useRecords((state) => state.urgeIndex.decided.length);
  return (
    <Card className="gap-md">
      <View accessible className="gap-xs">
        <Text variant="label" tone="muted">
          {t('progress.total')}
        </Text>
        <BigFigure tone="accent" testID="progress-total">
          {formats.money(amountIn(kept, currency))}
        </BigFigure>
        <OtherCurrencies amounts={kept} />
      </View>
      {decided > 0 && (
        // Ruled off, so that the bar does not read as progress towards a sum.
        <View accessible className="gap-sm border-t border-raised pt-md">
          <View className="flex-row flex-wrap justify-between gap-x-md">
            <Text tabular testID="urges-beaten">
              {t('progress.letGo', { count: decided, letGo: beaten })}
            </Text>
            <Text variant="strong" tabular>
              {formats.percent(beaten / decided)}
            </Text>
          </View>
          <Meter percent={(100 * beaten) / decided} />
        </View>
      )}
    </Card>
  );
}
