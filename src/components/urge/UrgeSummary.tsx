import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Urge } from '../../../shared/records';
import { priceOf } from '../../domain/money/amounts';
import { useFormats } from '../../hooks/data/useApp';
import { useCategory } from '../../hooks/data/useAppState';
import { EmojiTile } from '../ui/EmojiTile';
import { Text } from '../ui/Text';
import { useUrgeOrigin } from './useUrgeOrigin';

const PRICE_LOOKS = {
  cooling: { variant: 'heading' },
  ready: { variant: 'heading' },
  kept: { variant: 'strong', tone: 'accent' },
  bought: { variant: 'strong', tone: 'muted' },
} as const;

/** A caption's letter is this much of the width of a name's. */
const CAPTION_SCALE = 0.8;

const longestWord = (text: string): number =>
  Math.max(...text.split(' ').map((word) => word.length));

/** The room that the words ask for, so that the price drops below them before one is split. */
function roomFor(name: string, caption = ''): string {
  const letters = Math.max(
    name.length / 2,
    longestWord(name),
    longestWord(caption) * CAPTION_SCALE
  );
  if (letters <= 8) return letters <= 6 ? 'basis-[4rem]' : 'basis-[5.5rem]';
  return letters <= 11 ? 'basis-[7rem]' : 'basis-[9rem]';
}

interface Props {
  urge: Urge;
  /** In place of the category and the shop. */
  caption?: string;
}

/** The top line of an urge's card. */
export function UrgeSummary({ urge, caption }: Props): ReactElement {
  const formats = useFormats();
  const category = useCategory(urge.categoryId);
  const origin = useUrgeOrigin(urge);
  const below = caption ?? origin;
  return (
    <View className="flex-row flex-wrap items-center gap-x-[12px] gap-y-xs">
      <EmojiTile emoji={category?.emoji} />
      <View className="max-w-full grow basis-[9rem] flex-row flex-wrap items-center gap-x-[12px]">
        <View className={`max-w-full grow ${roomFor(urge.name, below)}`}>
          <Text variant="strong" numberOfLines={2}>
            {urge.name}
          </Text>
          {Boolean(below) && (
            <Text variant="caption" tone="muted" numberOfLines={2}>
              {below}
            </Text>
          )}
        </View>
        <Text {...PRICE_LOOKS[urge.status]} tabular>
          {formats.money(priceOf(urge))}
        </Text>
      </View>
    </View>
  );
}
