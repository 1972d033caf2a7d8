import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import { Icon, type Glyph } from '../components/ui/Icon';
import { ChartIcon, HomeIcon, SettingsIcon, TagsIcon } from '../components/ui/icons';
import { Touchable } from '../components/ui/Touchable';
import { t } from '../i18n';
import type { TabRoutes } from './routes';

const GLYPHS: Record<keyof TabRoutes, Glyph> = {
  Home: HomeIcon,
  Categories: TagsIcon,
  Progress: ChartIcon,
  Settings: SettingsIcon,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View
      role="navigation"
      className="border-t border-raised bg-card"
      style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="w-full max-w-column flex-row self-center">
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const isSelected = index === state.index;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              testID={`tab-${name.toLowerCase()}`}
              className="flex-1 items-center gap-[2px] py-sm web:min-w-min web:-outline-offset-2"
              onPress={() => navigation.navigate(name)}>
              <View className={`rounded-pill px-md py-xs ${isSelected ? 'bg-wash' : ''}`}>
                <Icon glyph={GLYPHS[name]} tone={isSelected ? 'accent' : 'muted'} size={22} />
              </View>
              {/* As in the system's own tab bars, four labels leave no room to grow. */}
              <Text
                allowFontScaling={false}
                className={`text-[12px] ${isSelected ? 'font-semibold text-accent' : 'text-muted'}`}>
                {t(`tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
