import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Currency } from '../../../shared/currencies';
import { priceOf } from '../../domain/money/amounts';
import { useFormats } from '../../hooks/data/useApp';
import { useRecords } from '../../hooks/data/useAppState';
import { t } from '../../i18n';
import { StatTile } from '../ui/StatTile';
import { Text } from '../ui/Text';
import { useBestStreak } from './useBestStreak';

interface TileProps {
  label: string;
  value: string;
  /** The category or urge that holds the record. */
  holder: string;
  testID: string;
  onPress(): void;
}

function BestTile({ label, value, holder, testID, onPress }: TileProps): ReactElement {
  return (
    <StatTile
      label={label}
      value={value}
      testID={testID}
      action={{ label: t('progress.bestSpoken', { label, value, holder }), onPress }}>
      {/* A set width, so that a long name does not push the other tile off the row. */}
      <Text
        variant="caption"
        numberOfLines={2}
        className="w-[7rem] max-[359px]:w-[6rem] web:min-w-full">
        {holder}
      </Text>
    </StatTile>
  );
}

export function PersonalBests({ currency }: { currency: Currency }): ReactElement | null {
  const navigation = useNavigation();
  const formats = useFormats();
  const streak = useBestStreak();
  const biggest = useRecords((state) => state.urgeIndex.biggestKept[currency]);
  if (!streak && !biggest) return null;
  return (
    <View className="flex-row flex-wrap gap-sm">
      {streak && (
        <BestTile
          label={t('progress.bestStreak')}
          value={t('time.days', { count: streak.days })}
          holder={`${streak.category.emoji} ${streak.category.name}`}
          testID="best-run"
          onPress={() => navigation.navigate('Category', { id: streak.category.id })}
        />
      )}
      {biggest && (
        <BestTile
          label={t('progress.biggest')}
          value={formats.money(priceOf(biggest))}
          holder={biggest.name}
          testID="biggest-kept"
          onPress={() => navigation.navigate('Urge', { id: biggest.id })}
        />
      )}
    </View>
  );
}
