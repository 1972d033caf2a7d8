import type { ReactElement } from 'react';
import { View } from 'react-native';

import { amountIn, type Money } from '../../domain/money/amounts';
import { useFormats } from '../../hooks/data/useApp';
import { useRecords, useSetting } from '../../hooks/data/useAppState';
import { useIsShortScreen } from '../../hooks/platform/useIsShortScreen';
import { useCountUp } from './useCountUp';
import { t } from '../../i18n';
import { BigFigure } from '../ui/BigFigure';
import { Card } from '../ui/Card';
import { OtherCurrencies } from '../progress/OtherCurrencies';
import { Text } from '../ui/Text';
import { LevelLine } from './LevelLine';
import { OnIce } from './OnIce';

/** The true amount is always there for screen readers; the rising one is drawn over it. */
function RisingAmount({ minor, currency }: Money): ReactElement {
  const formats = useFormats();
  const rising = useCountUp(minor);
  const total = formats.money({ minor, currency });
  return (
    <View>
      <BigFigure testID="kept-total" tone="accent" className={rising === null ? '' : 'opacity-0'}>
        {total}
      </BigFigure>
      {rising !== null && (
        <BigFigure aria-hidden tone="accent" className="absolute" sizeFor={total}>
          {formats.money({ minor: rising, currency })}
        </BigFigure>
      )}
    </View>
  );
}

export function KeptTotal(): ReactElement {
  const isShort = useIsShortScreen();
  const kept = useRecords((state) => state.totals.kept);
  const currency = useSetting('currency');
  return (
    <Card flush>
      <View accessible className={isShort ? 'px-md pb-xs pt-[12px]' : 'px-md pb-[12px] pt-md'}>
        {/* It wraps upwards, so that the label stays next to its total. */}
        <View className="flex-row flex-wrap-reverse justify-between gap-x-sm">
          <Text variant="label" tone="muted">
            {t('home.kept')}
          </Text>
          {isShort && <OnIce />}
        </View>
        <RisingAmount key={currency} {...amountIn(kept, currency)} />
        <View className="gap-sm">
          <OtherCurrencies amounts={kept} />
          {!isShort && <OnIce />}
        </View>
      </View>
      <LevelLine />
    </Card>
  );
}
