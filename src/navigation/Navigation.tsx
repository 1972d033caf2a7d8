import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { paletteFor } from '../../shared/palette';
import { ScreenFrame } from '../components/root/ScreenFrame';
import { useApp } from '../hooks/useApp';
import { t } from '../i18n';
import { useColorMode } from '../theme/ThemeScope';
import { LaterScreen } from './LaterScreen';
import { linking } from './linking';
import type { StackRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

// On the web any other presentation collapses the screen below, and its list mounts every row.
// On iOS an explicit `card` would open behind a sheet, so phones are left their default.
const presentedAs = (native?: 'modal'): NativeStackNavigationOptions => ({
  presentation: Platform.OS === 'web' ? 'transparentModal' : native,
});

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

  useEffect(
    () => (isReady ? onReminderTap((id) => navigation.navigate('Urge', { id })) : undefined),
    [isReady, navigation, onReminderTap]
  );

  return (
    <NavigationContainer
      ref={navigation}
      linking={linking}
      theme={theme}
      documentTitle={documentTitle}
      onReady={() => setIsReady(true)}>
      <Stack.Navigator screenLayout={frame} screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Group screenOptions={presentedAs()}>
          <Stack.Screen name="Urge" component={LaterScreen} options={{ title: t('urge.title') }} />
          <Stack.Screen
            name="History"
            component={LaterScreen}
            options={{ title: t('history.title') }}
          />
          <Stack.Screen
            name="Category"
            component={LaterScreen}
            options={{ title: t('category.title') }}
          />
        </Stack.Group>
        <Stack.Group screenOptions={presentedAs('modal')}>
          <Stack.Screen name="Park" component={LaterScreen} options={{ title: t('park.title') }} />
          <Stack.Screen
            name="EditUrge"
            component={LaterScreen}
            options={{ title: t('park.editTitle') }}
          />
          <Stack.Screen
            name="AddCategory"
            component={LaterScreen}
            options={{ title: t('categoryForm.addTitle') }}
          />
          <Stack.Screen
            name="EditCategory"
            component={LaterScreen}
            options={{ title: t('categoryForm.editTitle') }}
          />
          <Stack.Screen
            name="Purchase"
            component={LaterScreen}
            options={{ title: t('purchase.title') }}
          />
          <Stack.Screen name="Pro" component={LaterScreen} options={{ title: t('pro.title') }} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
