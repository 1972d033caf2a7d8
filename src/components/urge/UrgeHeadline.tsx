import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Urge, UrgeStatus } from '../../../shared/records';
import { priceOf } from '../../domain/money/amounts';
import { useFormats } from '../../hooks/data/useApp';
import { useCategory } from '../../hooks/data/useAppState';
import { t } from '../../i18n';
import { ShopButton } from '../park/ShopButton';
import { BigFigure } from '../ui/BigFigure';
import { Card } from '../ui/Card';
import { EmojiTile } from '../ui/EmojiTile';
import { Text } from '../ui/Text';
import { useUrgeOrigin } from './useUrgeOrigin';

export function UrgeHeadline({ urge, status }: { urge: Urge; status: UrgeStatus }): ReactElement {
  const formats = useFormats();
  const category = useCategory(urge.categoryId);
  const label = useUrgeOrigin(urge);
  return (
    <Card className="gap-[12px]">
      <View className="flex-row flex-wrap items-center gap-x-[12px] gap-y-sm">
        <EmojiTile emoji={category?.emoji} />
        <View className="max-w-full grow basis-[9rem]">
          <Text variant="heading" level={2}>
            {urge.name}
          </Text>
          {label && (
            <Text variant="caption" tone="muted">
              {label}
            </Text>
          )}
        </View>
      </View>
      <BigFigure tone={status === 'kept' ? 'accent' : 'ink'}>
        {formats.money(priceOf(urge))}
      </BigFigure>
      {/* While it cools, the point is to stay away from the shop. */}
      {urge.link && (status === 'ready' || status === 'bought') && (
        <ShopButton link={urge.link} className="-mx-sm self-start" />
      )}
      {urge.note !== null && (
        <View className="gap-xs border-t border-raised pt-[12px]">
          <Text variant="label" tone="muted">
            {t('urge.yourNote')}
          </Text>
          <Text selectable>{urge.note}</Text>
        </View>
      )}
    </Card>
  );
}
