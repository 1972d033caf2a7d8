import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { CategoryGroup } from '../../domain/categories/categories';
import { amountIn } from '../../domain/money/amounts';
import { useFormats } from '../../hooks/data/useApp';
import { useSetting } from '../../hooks/data/useAppState';
import { useCategoryUrges } from '../../hooks/data/useCategoryUrges';
import { useStreak } from '../../hooks/data/useStreak';
import { t } from '../../i18n';
import { Button } from '../ui/Button';
import { OtherCurrencies } from '../progress/OtherCurrencies';
import { SectionTitle } from '../ui/SectionTitle';
import { StatTile } from '../ui/StatTile';
import { Calendar } from './Calendar';
import { EarlierRuns } from './EarlierRuns';
import { StreakCard } from './StreakCard';

interface Props {
  category: CategoryGroup;
  /** Whether to draw the calendar and what follows it. */
  hasPast: boolean;
}

export function CategoryOverview({ category, hasPast }: Props): ReactElement | null {
  const navigation = useNavigation();
  const formats = useFormats();
  const currency = useSetting('currency');
  const { tally, decided, purchaseTimes } = useCategoryUrges(category);
  const streak = useStreak(category);
  const { id } = category;
  if (!streak) return null;
  return (
    <View className="gap-sm pt-sm">
      <StreakCard emoji={category.emoji} streak={streak} />
      <View className="flex-row flex-wrap gap-sm">
        <Button
          className="grow"
          label={t('home.park')}
          onPress={() => navigation.navigate('Park', { categoryId: id })}
        />
        <Button
          className="grow"
          kind="secondary"
          label={t('category.bought')}
          onPress={() => navigation.navigate('Purchase', { id })}
        />
      </View>
      <View className="flex-row flex-wrap gap-sm">
        <StatTile
          label={t('category.bestStreak')}
          testID="best-run"
          value={t('time.days', { count: streak.bestDays })}
        />
        <StatTile label={t('category.kept')} value={formats.money(amountIn(tally.kept, currency))}>
          <OtherCurrencies amounts={tally.kept} />
        </StatTile>
      </View>
      {hasPast && (
        <>
          <Calendar category={category} decided={decided} />
          <EarlierRuns start={category} purchaseTimes={purchaseTimes} />
          {tally.urges > 0 && <SectionTitle title={t('category.urges')} count={tally.urges} />}
        </>
      )}
    </View>
  );
}
