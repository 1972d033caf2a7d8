import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '../../hooks/data/useApp';
import { useRunAction } from '../../hooks/data/useRunAction';
import { t } from '../../i18n';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

export function NotificationBanner(): ReactElement | null {
  const runAction = useRunAction();
  const { store } = useApp().reminders;
  const isDenied = useStore(store, (state) => state.permission === 'denied');
  const failed = useStore(store, (state) => state.failed);
  if (!isDenied) return failed ? <Banner text={t('settings.remindersFailed')} /> : null;
  return (
    <Banner text={t('settings.notificationsDenied')}>
      {Platform.OS === 'web' ? (
        <Text variant="caption" tone="muted">
          {t('settings.notificationsDeniedWeb')}
        </Text>
      ) : (
        <Button
          kind="secondary"
          label={t('settings.openSystemSettings')}
          onPress={() => void runAction(Linking.openSettings())}
        />
      )}
    </Banner>
  );
}
