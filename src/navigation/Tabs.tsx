import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { memo, useState, type ReactElement, type ReactNode } from 'react';

import { ScreenFrame } from '../components/layout/ScreenFrame';
import { useLanguage } from '../hooks/data/useApp';
import { t } from '../i18n';
import { HomeScreen } from '../screens/HomeScreen';
import { LazyTab, useHaveScreensArrived } from './LazyScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

const tabBar = (props: BottomTabBarProps): ReactElement => <TabBar {...props} />;
const frame = ({ children }: { children: ReactNode }): ReactElement => (
  <ScreenFrame isStacked={false}>{children}</ScreenFrame>
);

const TabScreens = memo(function TabScreens(): ReactElement {
  useLanguage();
  return (
    <Tab.Navigator
      tabBar={tabBar}
      screenLayout={frame}
      screenOptions={({ route }) => ({ headerShown: false, title: t(`tabs.${route.name}`) })}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Categories" component={LazyTab} />
      <Tab.Screen name="Progress" component={LazyTab} />
      <Tab.Screen name="Settings" component={LazyTab} />
    </Tab.Navigator>
  );
});

/** When a link opens the app, its screen is drawn before the tabs that lie under it. */
export function Tabs(): ReactElement | null {
  const isInFront = useIsFocused();
  const [beganInFront] = useState(isInFront);
  return useHaveScreensArrived() || beganInFront || isInFront ? <TabScreens /> : null;
}
