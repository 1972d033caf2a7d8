import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '../../hooks/data/useApp';
import { useRecords } from '../../hooks/data/useAppState';
import { useLeavePageWarning } from '../../hooks/platform/useLeavePageWarning';
import { t } from '../../i18n';
import { TroubleScreen } from './TroubleScreen';

/** Shows the app once it has its words and its records, so empty state is never mistaken for them. */
export function StorageGate({ children }: { children: ReactNode }): ReactElement {
  const app = useApp();
  const phase = useRecords((state) => state.status.phase);
  const wording = useStore(app.locale.store, (state) => state.phase);
  useLeavePageWarning(useRecords((state) => state.status.unsaved));

  const retry = (): void => void app.start();
  if (wording === 'failed') {
    return (
      <TroubleScreen title={t('crash.notLoaded')} help={t('crash.notLoadedHelp')} onRetry={retry} />
    );
  }
  if (wording === 'loading' || phase === 'opening') {
    // A web page has its frame behind the app.
    return <View className="flex-1 native:bg-page" />;
  }
  if (phase === 'open') return <View className="flex-1 bg-page">{children}</View>;
  return (
    <TroubleScreen title={t(`storage.${phase}`)} help={t(`storage.${phase}Help`)} onRetry={retry} />
  );
}
