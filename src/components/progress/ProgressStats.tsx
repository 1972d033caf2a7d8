import type { ReactElement } from 'react';
import { View } from 'react-native';

import { levelProgress } from '../../domain/progress/levels';
import { useFormats } from '../../hooks/data/useApp';
import { useRecords } from '../../hooks/data/useAppState';
import { useBestStreak } from './useBestStreak';
import { t } from '../../i18n';
import { BigFigure } from '../ui/BigFigure';
import { Card } from '../ui/Card';
import { LevelMeter } from './LevelMeter';
import { StatTile } from '../ui/StatTile';
import { Text } from '../ui/Text';

export function ProgressStats(): ReactElement {
  const formats = useFormats();
  const { xp, beaten } = useRecords((state) => state.totals);
  const bestDays = useBestStreak();
  return (
    <View className="gap-sm">
      <Card className="gap-md">
        <View className="flex-row flex-wrap items-end justify-between gap-x-md">
          <View accessible>
            <Text variant="label" tone="muted">
              {t('progress.level')}
            </Text>
            <BigFigure tone="accent" testID="level">
              {String(levelProgress(xp).level)}
            </BigFigure>
          </View>
          <Text variant="heading" tone="muted">
            <Text variant="heading" tabular testID="xp">
              {formats.number(xp)}
            </Text>{' '}
            {t('progress.xp')}
          </Text>
        </View>
        <LevelMeter xp={xp} />
        <Text variant="small" tone="muted">
          {t('progress.xpRule')}
        </Text>
      </Card>
      <View className="flex-row flex-wrap gap-sm">
        <StatTile
          label={t('progress.beaten')}
          value={formats.number(beaten)}
          testID="urges-beaten"
        />
        <StatTile
          label={t('progress.bestStreak')}
          value={t('time.days', { count: bestDays })}
          testID="best-run"
        />
      </View>
    </View>
  );
}
