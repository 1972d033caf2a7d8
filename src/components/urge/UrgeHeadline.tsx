import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Urge } from '../../../shared/records';
import { priceOf } from '../../domain/money/amounts';
import { useFormats } from '../../hooks/data/useApp';
import { useCategory } from '../../hooks/data/useAppState';
import { t } from '../../i18n';
import { BigFigure } from '../ui/BigFigure';
import { Card } from '../ui/Card';
import { EmojiTile } from '../ui/EmojiTile';
import { Text } from '../ui/Text';
import { useCategoryLabel } from './useCategoryLabel';

export function UrgeHeadline({ urge }: { urge: Urge }): ReactElement {
  const formats = useFormats();
  const category = useCategory(urge.categoryId);
  const label = useCategoryLabel(urge);
  return (
    <Card className="gap-[12px]">
      <View className="flex-row flex-wrap items-center gap-x-[12px] gap-y-sm">
        <EmojiTile emoji={category?.emoji} />
        <View className="shrink grow basis-[8rem]">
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
      <BigFigure>{formats.money(priceOf(urge))}</BigFigure>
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
