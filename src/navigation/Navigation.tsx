import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { paletteFor } from '../../shared/palette';
import { ScreenFrame } from '../components/layout/ScreenFrame';
import { useApp } from '../hooks/data/useApp';
import { t } from '../i18n';
import { useColorMode } from '../theme/ThemeScope';
import { LazyScreen } from './LazyScreen';
import { linking } from './linking';
import type { StackRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

const PAGE_TITLES = {
  Urge: t('urge.title'),
  History: t('history.title'),
  Category: t('category.title'),
  Import: t('importing.title'),
};

const SHEET_TITLES = {
  Park: t('park.title'),
  EditUrge: t('park.editTitle'),
  BoughtUrge: t('decide.alreadyBought'),
  AddCategory: t('categoryForm.addTitle'),
  EditCategory: t('categoryForm.editTitle'),
  Purchase: t('purchase.title'),
  Pro: t('pro.title'),
};

type LazyRoute = Exclude<keyof StackRoutes, 'Tabs'>;

function lazyScreens(
  titles: Partial<Record<LazyRoute, string>>,
  onPhones?: 'modal'
): ReactElement[] {
  // On the web any other presentation collapses the screen below, and its list mounts every row.
  // On iOS an explicit `card` would open behind a sheet, so pages are left the default.
  const presentation = Platform.OS === 'web' ? 'transparentModal' : onPhones;
  return Object.entries(titles).map(([name, title]) => (
    <Stack.Screen
      key={name}
      name={name as LazyRoute}
      component={LazyScreen}
      options={{ title, presentation }}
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
        {lazyScreens(PAGE_TITLES)}
        {lazyScreens(SHEET_TITLES, 'modal')}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
