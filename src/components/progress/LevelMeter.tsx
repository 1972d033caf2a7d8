import type { ReactElement } from 'react';
import { View } from 'react-native';

import { levelProgress } from '../../domain/progress/levels';
import { useFormats } from '../../hooks/data/useApp';
import { t } from '../../i18n';
import { Meter } from '../ui/Meter';
import { Text } from '../ui/Text';

export function LevelMeter({ xp }: { xp: number }): ReactElement {
  const formats = useFormats();
  const { level, xpToNext, fraction } = levelProgress(xp);
  return (
    <View className="gap-sm">
      <Meter percent={fraction * 100} />
      <Text variant="caption" tone="muted" tabular>
        {t('level.toNext', { xp: formats.number(xpToNext), level: level + 1 })}
      </Text>
    </View>
  );
}
