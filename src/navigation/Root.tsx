import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { StorageGate } from '../components/layout/StorageGate';
import { TroubleScreen } from '../components/layout/TroubleScreen';
import { GuardedTaps } from '../components/ui/taps/GuardedTaps';
import { AppContext, type AppHandle } from '../hooks/data/useApp';
import { useSetting } from '../hooks/data/useAppState';
import { KeyboardProvider } from '../hooks/platform/keyboard';
import { t } from '../i18n';
import { showMode } from '../theme/showMode';
import { ChosenModeContext, ThemeScope } from '../theme/ThemeScope';
import { LazyScreensProvider, type LazyScreens } from './LazyScreen';
import { Navigation } from './Navigation';

function ChosenTheme({ children }: { children: ReactNode }): ReactElement {
  const themeId = useSetting('themeId');
  const mode = useSetting('colorMode') ?? null;
  useLayoutEffect(() => showMode(mode), [mode]);
  return (
    <ChosenModeContext value={mode}>
      <ThemeScope themeId={themeId}>{children}</ThemeScope>
    </ChosenModeContext>
  );
}

function AppCrash({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <TroubleScreen title={t('crash.title')} help={t('crash.help')} onRetry={resetErrorBoundary} />
  );
}

export interface RootProps extends Pick<AppHandle, 'app'> {
  loadScreens(): Promise<LazyScreens>;
}

export function Root({ app, loadScreens }: RootProps): ReactElement {
  const formats = useStore(app.locale.store, (state) => state.formats);
  const handle = useMemo(() => ({ app, formats }), [app, formats]);
  useLayoutEffect(() => {
    void app.start();
    return app.stop;
  }, [app]);
  return (
    <AppContext value={handle}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ChosenTheme>
          <StatusBar style="auto" />
          <GuardedTaps>
            <ErrorBoundary FallbackComponent={AppCrash}>
              <StorageGate>
                <LazyScreensProvider load={loadScreens}>
                  <KeyboardProvider>
                    <Navigation />
                  </KeyboardProvider>
                </LazyScreensProvider>
              </StorageGate>
            </ErrorBoundary>
          </GuardedTaps>
        </ChosenTheme>
      </SafeAreaProvider>
    </AppContext>
  );
}
