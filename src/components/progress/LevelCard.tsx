import type { ReactElement } from 'react';
import { View } from 'react-native';

import { levelProgress } from '../../domain/progress/levels';
import { useFormats } from '../../hooks/data/useApp';
import { useRecords } from '../../hooks/data/useAppState';
import { t } from '../../i18n';
import { Card } from '../ui/Card';
import { SectionTitle } from '../ui/SectionTitle';
import { Text } from '../ui/Text';
import { LevelMeter } from './LevelMeter';

const FIGURES = ['level', 'xp'] as const;

export function LevelCard(): ReactElement {
  const formats = useFormats();
  const xp = useRecords((state) => state.totals.xp);
  const figures = { level: levelProgress(xp).level, xp };
  return (
    <View>
      <SectionTitle title={t('progress.levelTitle')} />
      <Card className="gap-md">
        <View className="flex-row flex-wrap gap-x-xl">
          {FIGURES.map((name) => (
            <View key={name} accessible className="gap-xs">
              <Text variant="caption" tone="muted">
                {t(`progress.${name}`)}
              </Text>
              <Text variant="title" tabular testID={name}>
                {formats.number(figures[name])}
              </Text>
            </View>
          ))}
        </View>
        <LevelMeter xp={xp} />
        <Text variant="small" tone="muted">
          {t('progress.xpRule')}
        </Text>
      </Card>
    </View>
  );
}
