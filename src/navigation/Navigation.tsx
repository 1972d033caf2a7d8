import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ParseKeys } from 'i18next';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { paletteFor } from '../../shared/palette';
import { ScreenFrame } from '../components/layout/ScreenFrame';
import { useApp } from '../hooks/data/useApp';
import { t } from '../i18n';
import { useColorMode } from '../theme/ThemeScope';
import { LazyScreen, type LazyRoute } from './LazyScreen';
import { linking } from './linking';
import type { StackRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

interface LazyEntry {
  name: LazyRoute;
  title: ParseKeys;
}

const PAGES: LazyEntry[] = [
  { name: 'Urge', title: 'urge.title' },
  { name: 'History', title: 'history.title' },
  { name: 'Category', title: 'category.title' },
  { name: 'Import', title: 'importing.title' },
];

const SHEETS: LazyEntry[] = [
  { name: 'Park', title: 'park.title' },
  { name: 'EditUrge', title: 'park.editTitle' },
  { name: 'BoughtUrge', title: 'decide.alreadyBought' },
  { name: 'AddCategory', title: 'categoryForm.addTitle' },
  { name: 'EditCategory', title: 'categoryForm.editTitle' },
  { name: 'Purchase', title: 'purchase.title' },
  { name: 'Pro', title: 'pro.title' },
];

function lazyScreens(entries: LazyEntry[], onPhones?: 'modal'): ReactElement[] {
  // On the web any other presentation collapses the screen below, and its list mounts every row.
  // On iOS an explicit `card` would open behind a sheet, so pages are left the default.
  const presentation = Platform.OS === 'web' ? 'transparentModal' : onPhones;
  return entries.map(({ name, title }) => (
    <Stack.Screen
      key={name}
      name={name}
      component={LazyScreen}
      options={{ title: t(title), presentation }}
    />
  ));
}

const frame = ({ children }: { children: ReactNode }): ReactElement => (
  <ScreenFrame isStacked>{children}</ScreenFrame>
);

const documentTitle = {
  formatter: (options?: { title?: string }): string =>
    options?.title ? t('pageTitle', { screen: options.title }) : t('appName'),
};

export function Navigation(): ReactElement {
  const { onReminderTap } = useApp();
  const navigation = useNavigationContainerRef<StackRoutes>();
  const [isReady, setIsReady] = useState(false);
  const mode = useColorMode();
  const theme = useMemo(() => {
    const base = mode === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: paletteFor('lime', mode).page } };
  }, [mode]);

  useEffect(() => {
    if (!isReady) return undefined;
    return onReminderTap((id) =>
      id === null
        ? navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })
        : navigation.navigate('Urge', { id })
    );
  }, [isReady, navigation, onReminderTap]);

  return (
    <NavigationContainer
      ref={navigation}
      linking={linking}
      theme={theme}
      documentTitle={documentTitle}
      onReady={() => setIsReady(true)}>
      <Stack.Navigator screenLayout={frame} screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {lazyScreens(PAGES)}
        {lazyScreens(SHEETS, 'modal')}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
