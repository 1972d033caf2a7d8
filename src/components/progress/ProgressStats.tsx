import type { ReactElement } from 'react';
import { View } from 'react-native';

import { levelProgress } from '../../domain/levels';
import { useFormats } from '../../hooks/useApp';
import { useLibrary } from '../../hooks/useAppState';
import { useBestStreak } from '../../hooks/useBestStreak';
import { t } from '../../i18n';
import { BigFigure } from '../common/BigFigure';
import { Card } from '../common/Card';
import { LevelMeter } from '../common/LevelMeter';
import { StatTile } from '../common/StatTile';
import { Text } from '../common/Text';

export function ProgressStats(): ReactElement {
  const formats = useFormats();
  const { xp, beaten } = useLibrary((state) => state.totals);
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
