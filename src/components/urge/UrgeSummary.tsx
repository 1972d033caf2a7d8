import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Urge } from '../../../shared/records';
import { priceOf } from '../../domain/money/amounts';
import { useFormats } from '../../hooks/data/useApp';
import { useCategory } from '../../hooks/data/useAppState';
import { EmojiTile } from '../ui/EmojiTile';
import { Text } from '../ui/Text';
import { useUrgeOrigin } from './useUrgeOrigin';

/** The top line of a waiting urge's card. With large text the price drops below the name. */
export function UrgeSummary({ urge }: { urge: Urge }): ReactElement {
  const formats = useFormats();
  const category = useCategory(urge.categoryId);
  const label = useUrgeOrigin(urge);
  return (
    <View className="flex-row flex-wrap items-center gap-x-[12px] gap-y-xs">
      <EmojiTile emoji={category?.emoji} />
      <View className="shrink grow basis-[5rem]">
        <Text variant="strong" numberOfLines={2}>
          {urge.name}
        </Text>
        {label && (
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {label}
          </Text>
        )}
      </View>
      <Text variant="heading" tabular className="ml-auto">
        {formats.money(priceOf(urge))}
      </Text>
    </View>
  );
}
