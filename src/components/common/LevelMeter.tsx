import type { ReactElement } from 'react';
import { View } from 'react-native';

import { levelProgress } from '../../domain/levels';
import { useFormats } from '../../hooks/useApp';
import { t } from '../../i18n';
import { Meter } from './Meter';
import { Text } from './Text';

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
