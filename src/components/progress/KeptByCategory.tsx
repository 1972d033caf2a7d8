import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Currency } from '../../../shared/currencies';
import { NO_CATEGORY } from '../../domain/history/categoryScope';
import { keptByCategory, type KeptInCategory } from '../../domain/progress/keptByCategory';
import { useFormats } from '../../hooks/data/useApp';
import { useRecords } from '../../hooks/data/useAppState';
import { usePages } from '../../hooks/data/usePages';
import { t } from '../../i18n';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmojiTile } from '../ui/EmojiTile';
import { Meter } from '../ui/Meter';
import { SectionTitle } from '../ui/SectionTitle';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** The five free categories, and the urges with none. */
const ROWS_PER_PAGE = 6;

function CategoryShare({ category, kept, share }: KeptInCategory): ReactElement {
  const navigation = useNavigation();
  const formats = useFormats();
  const name = category?.name ?? t('progress.noCategory');
  const [amount, percent] = [formats.money(kept), formats.percent(share)];
  return (
    <Touchable
      testID="category-share"
      aria-label={t('progress.categorySpoken', { name, amount, percent })}
      accessibilityHint={t('progress.opensHistory')}
      className="flex-row items-center gap-[12px] rounded-button"
      onPress={() => navigation.navigate('History', { category: category?.id ?? NO_CATEGORY })}>
      <EmojiTile emoji={category?.emoji} />
      <View className="flex-1 gap-xs">
        <View className="flex-row flex-wrap justify-between gap-x-sm">
          <Text>{name}</Text>
          <Text variant="strong" tabular>
            {amount}
          </Text>
        </View>
        <View className="flex-row items-center gap-sm">
          <View className="flex-1">
            <Meter percent={100 * share} />
          </View>
          <Text variant="small" tone="muted" tabular className="min-w-xl text-right">
            {percent}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

export function KeptByCategory({ currency }: { currency: Currency }): ReactElement | null {
  const urgeIndex = useRecords((state) => state.urgeIndex);
  const categories = useRecords((state) => state.categories);
  const [limit, showMore] = usePages(ROWS_PER_PAGE, currency);
  const shares = useMemo(
    () => keptByCategory(urgeIndex, categories, currency),
    [urgeIndex, categories, currency]
  );
  // With no categories in use, the one row would only repeat the total.
  if (!shares.some(({ category }) => category)) return null;
  return (
    <View>
      <SectionTitle title={t('progress.byCategory')} />
      <Card className="gap-md">
        <Text variant="label" tone="muted">
          {t('progress.allTime')}
        </Text>
        {shares.slice(0, limit).map((share) => (
          <CategoryShare key={share.category?.id ?? NO_CATEGORY} {...share} />
        ))}
        {shares.length > limit && (
          <Button kind="secondary" label={t('progress.moreCategories')} onPress={showMore} />
        )}
      </Card>
    </View>
  );
}
