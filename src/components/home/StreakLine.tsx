import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { Text as PlainText, View } from 'react-native';

import type { CategoryGroup } from '../../domain/categories/categories';
import { useFormats } from '../../hooks/data/useApp';
import { useRecords } from '../../hooks/data/useAppState';
import { useStreak } from '../../hooks/data/useStreak';
import { t } from '../../i18n';
import { Card } from '../ui/Card';
import { SectionTitle } from '../ui/SectionTitle';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { MilestoneNote } from './MilestoneNote';

const PLACES = 5;
/** Up to this many, each has room for its figure beside its emoji. */
const WIDE_PLACES = 2;
const PLACE = 'grow items-center justify-center rounded-card py-[12px]';

function RunningStreak({
  category,
  isWide,
}: {
  category: CategoryGroup;
  isWide: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const formats = useFormats();
  const days = useStreak(category)?.days;
  const { id, name, emoji } = category;
  return (
    <Touchable
      testID="home-streak"
      aria-label={days === undefined ? name : t('home.streakSpoken', { name, count: days })}
      className={`${PLACE} ${isWide ? 'basis-[7rem] flex-row gap-[12px] px-md' : 'basis-[3rem] px-[2px]'}`}
      onPress={() => navigation.navigate('Category', { id })}>
      <PlainText allowFontScaling={false} className="text-[20px] leading-[28px] text-ink">
        {emoji}
      </PlainText>
      <View className={isWide ? 'flex-1' : 'max-w-full items-center'}>
        {/* The space holds the line's height until old purchases have been read. */}
        <Text variant="heading" tabular>
          {days === undefined ? ' ' : formats.number(days)}
        </Text>
        <Text variant="small" tone="muted" numberOfLines={1}>
          {name}
        </Text>
      </View>
    </Touchable>
  );
}

/** The running streaks on one line, under any milestone that has not been seen. */
export const StreakLine = memo(function StreakLine(): ReactElement {
  const navigation = useNavigation();
  const categories = useRecords((state) => state.categories);
  const shown = categories.length > PLACES ? categories.slice(0, PLACES - 1) : categories;
  const more = categories.length - shown.length;
  return (
    <View className="pb-sm">
      <SectionTitle title={t('home.streaks')} />
      <MilestoneNote />
      <Card flush className="flex-row flex-wrap">
        {shown.map((category) => (
          <RunningStreak
            key={category.id}
            category={category}
            isWide={shown.length <= WIDE_PLACES}
          />
        ))}
        {more > 0 && (
          <Touchable
            aria-label={t('home.moreStreaksSpoken', { count: more })}
            className={`${PLACE} basis-[3rem]`}
            onPress={() => navigation.navigate('Tabs', { screen: 'Categories' })}>
            <Text variant="strong" tone="accent">
              {t('home.moreStreaks', { count: more })}
            </Text>
          </Touchable>
        )}
      </Card>
    </View>
  );
});
