import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { keptByMonth } from '../../domain/history/months';
import { amountIn } from '../../domain/money/amounts';
import { useFormats } from '../../hooks/data/useApp';
import { useRecords, useSetting } from '../../hooks/data/useAppState';
import { usePages } from '../../hooks/data/usePages';
import { t } from '../../i18n';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Meter } from '../ui/Meter';
import { OtherCurrencies } from './OtherCurrencies';
import { Text } from '../ui/Text';

const MONTHS_PER_PAGE = 6;

export function KeptByMonth(): ReactElement {
  const formats = useFormats();
  const currency = useSetting('currency');
  const decided = useRecords((state) => state.urgeIndex.decided);
  const [limit, showMore] = usePages(MONTHS_PER_PAGE);
  // One more than is shown, to know whether there are earlier ones.
  const months = useMemo(() => keptByMonth(decided, limit + 1), [decided, limit]);
  const shown = months.slice(0, limit);
  const tallest = Math.max(1, ...shown.map(({ kept }) => amountIn(kept, currency).minor));

  return (
    <Card className="gap-md">
      {shown.length === 0 && <Text tone="muted">{t('progress.empty')}</Text>}
      {shown.map(({ month, kept }) => (
        <View key={month} accessible testID="month-row" className="gap-xs">
          <View className="flex-row flex-wrap justify-between gap-x-md">
            <Text tone="muted">{formats.time(month, 'month')}</Text>
            <Text variant="strong" tabular>
              {formats.money(amountIn(kept, currency))}
            </Text>
          </View>
          <Meter percent={(100 * amountIn(kept, currency).minor) / tallest} />
          <OtherCurrencies amounts={kept} />
        </View>
      ))}
      {months.length > limit && (
        <Button kind="secondary" label={t('common.showEarlier')} onPress={showMore} />
      )}
    </Card>
  );
}
