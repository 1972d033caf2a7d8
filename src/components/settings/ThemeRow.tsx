import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { paletteFor } from '../../../shared/palette';
import { THEME_IDS, type ThemeId } from '../../../shared/records';
import { useApp } from '../../hooks/data/useApp';
import { useAllows, useSetting } from '../../hooks/data/useAppState';
import { useRunAction } from '../../hooks/data/useRunAction';
import { useWithPro } from '../../hooks/data/useWithPro';
import { t } from '../../i18n';
import { useColorMode } from '../../theme/ThemeScope';
import { Icon } from '../ui/Icon';
import { CheckIcon, LockIcon } from '../ui/icons';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface SwatchProps {
  themeId: ThemeId;
  selected: boolean;
}

const Swatch = memo(function Swatch({ themeId, selected }: SwatchProps): ReactElement {
  const { changeSettings } = useApp();
  const runAction = useRunAction();
  const withPro = useWithPro();
  const feature = { to: 'useTheme', themeId } as const;
  const isLocked = !useAllows(feature);
  const { accentFill } = paletteFor(themeId, useColorMode());
  const name = t(`themes.${themeId}`);
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={isLocked ? `${name}, ${t('settings.locked')}` : name}
      className="w-1/5 items-center justify-center rounded-button"
      onPress={() => withPro(feature, () => void runAction(changeSettings({ themeId })))}>
      <View
        className="h-[40px] w-[40px] items-center justify-center rounded-pill"
        style={{ backgroundColor: accentFill }}>
        {(selected || isLocked) && (
          <Icon glyph={selected ? CheckIcon : LockIcon} tone="onAccent" size={selected ? 24 : 16} />
        )}
      </View>
    </Touchable>
  );
});

export function ThemeRow(): ReactElement {
  const chosen = useSetting('themeId');
  return (
    <View className="gap-sm p-md">
      <View className="flex-row flex-wrap justify-between gap-x-md">
        <Text>{t('settings.theme')}</Text>
        <Text tone="muted">{t(`themes.${chosen}`)}</Text>
      </View>
      <View
        role="radiogroup"
        aria-label={t('settings.theme')}
        className="flex-row flex-wrap gap-y-xs">
        {THEME_IDS.map((themeId) => (
          <Swatch key={themeId} themeId={themeId} selected={themeId === chosen} />
        ))}
      </View>
    </View>
  );
}
