import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { CategoryGroup } from '../../domain/categories/categories';
import { amountIn, inOtherCurrencies } from '../../domain/money/amounts';
import { useFormats } from '../../hooks/data/useApp';
import { useSetting } from '../../hooks/data/useAppState';
import { useCategoryUrges } from '../../hooks/data/useCategoryUrges';
import { useStreak } from '../../hooks/data/useStreak';
import { t } from '../../i18n';
import { Card } from '../ui/Card';
import { EmojiTile } from '../ui/EmojiTile';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export const CategoryCard = memo(function CategoryCard({
  category,
}: {
  category: CategoryGroup;
}): ReactElement | null {
  const navigation = useNavigation();
  const formats = useFormats();
  const currency = useSetting('currency');
  const { kept } = useCategoryUrges(category).tally;
  const streak = useStreak(category);
  if (!streak) return null;

  const keptText = t('categories.kept', { amount: formats.money(amountIn(kept, currency)) });
  const others = inOtherCurrencies(kept, currency).map(formats.money).join(', ');
  const othersText = others && t('categories.keptInOthers', { amounts: others });
  const spoken = [
    category.name,
    t('categories.spokenClean', { count: streak.days }),
    t('categories.spokenBest', { count: streak.bestDays }),
    keptText,
    othersText,
  ];
  const best = formats.number(streak.bestDays);
  const [beforeBest, afterBest] = t('categories.best', { count: streak.bestDays }).split(best);

  return (
    <Card flush testID="category-row" className="mb-sm">
      <Touchable
        aria-label={spoken.filter(Boolean).join(', ')}
        className="flex-row flex-wrap items-center gap-x-[12px] gap-y-xs rounded-card p-md"
        onPress={() => navigation.navigate('Category', { id: category.id })}>
        <EmojiTile emoji={category.emoji} />
        <View className="max-w-full grow basis-[6rem]">
          <Text variant="strong">{category.name}</Text>
          <Text variant="caption" tone="muted" tabular>
            {keptText}
          </Text>
          {othersText !== '' && (
            <Text variant="small" tone="muted" tabular>
              {othersText}
            </Text>
          )}
          <Text variant="caption" tone="muted">
            {beforeBest}
            <Text variant="caption" tone="muted" testID="best-streak">
              {best}
            </Text>
            {afterBest}
          </Text>
        </View>
        <View className="ml-auto items-end">
          <Text variant="display" tone="accent" tabular testID="streak-days">
            {streak.days}
          </Text>
          <Text variant="small" tone="muted">
            {t('categories.daysClean', { count: streak.days })}
          </Text>
        </View>
      </Touchable>
    </Card>
  );
});
