import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement, ReactNode } from 'react';

import { ScreenFrame } from '../components/layout/ScreenFrame';
import { useLanguage } from '../hooks/data/useApp';
import { t } from '../i18n';
import { HomeScreen } from '../screens/HomeScreen';
import { LazyTab } from './LazyScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

const tabBar = (props: BottomTabBarProps): ReactElement => <TabBar {...props} />;
const frame = ({ children }: { children: ReactNode }): ReactElement => (
  <ScreenFrame isStacked={false}>{children}</ScreenFrame>
);

export function Tabs(): ReactElement {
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
}
