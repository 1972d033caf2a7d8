import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useApp } from '../../hooks/data/useApp';
import { useRecords } from '../../hooks/data/useAppState';
import { useLeavePageWarning } from '../../hooks/platform/useLeavePageWarning';
import { t } from '../../i18n';
import { TroubleScreen } from './TroubleScreen';

/** Shows the app only once its records are open, so empty state is never mistaken for them. */
export function StorageGate({ children }: { children: ReactNode }): ReactElement {
  const app = useApp();
  const phase = useRecords((state) => state.status.phase);
  useLeavePageWarning(useRecords((state) => state.status.unsaved));

  useEffect(() => {
    void app.start();
    return app.stop;
  }, [app]);

  if (phase === 'open' || phase === 'opening') {
    return <View className="flex-1 bg-page">{phase === 'open' && children}</View>;
  }
  return (
    <TroubleScreen
      title={t(`storage.${phase}`)}
      help={t(`storage.${phase}Help`)}
      onRetry={() => void app.start()}
    />
  );
}
