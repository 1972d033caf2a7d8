import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useApp } from '../../hooks/data/useApp';
import { useSetting } from '../../hooks/data/useAppState';
import { useRunAction } from '../../hooks/data/useRunAction';
import { t } from '../../i18n';
import { ChoiceGroup } from '../ui/ChoiceGroup';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';

const MODES = [null, 'light', 'dark'] as const;

export function ColorModeRow(): ReactElement {
  const { changeSettings } = useApp();
  const runAction = useRunAction();
  const chosen = useSetting('colorMode') ?? null;
  return (
    <View className="gap-sm p-md">
      <Text>{t('settings.colorMode')}</Text>
      <ChoiceGroup label={t('settings.colorMode')}>
        {MODES.map((colorMode) => (
          <Pill
            key={colorMode}
            label={t(`settings.colorModes.${colorMode ?? 'system'}`)}
            selected={colorMode === chosen}
            onPress={() => void runAction(changeSettings({ colorMode }))}
          />
        ))}
      </ChoiceGroup>
    </View>
  );
}
