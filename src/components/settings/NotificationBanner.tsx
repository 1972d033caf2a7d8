import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '../../hooks/data/useApp';
import { useSetting } from '../../hooks/data/useAppState';
import { useRunAction } from '../../hooks/data/useRunAction';
import { t } from '../../i18n';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

function WayToUnblock(): ReactElement {
  const runAction = useRunAction();
  return Platform.OS === 'web' ? (
    <Text variant="caption" tone="muted">
      {t('settings.notificationsDeniedWeb')}
    </Text>
  ) : (
    <Button
      kind="secondary"
      label={t('settings.openSystemSettings')}
      onPress={() => void runAction(Linking.openSettings())}
    />
  );
}

/** Why reminders that are switched on cannot come, and what to do about it. */
export function NotificationBanner(): ReactElement | null {
  const { reminders } = useApp();
  const { permission, failed } = useStore(reminders.store);
  if (!useSetting('notificationsOn')) return null;
  if (permission === 'unavailable') return <Banner text={t('settings.permission.unavailable')} />;
  if (permission === 'denied' || permission === 'silentDenied') {
    return (
      <Banner text={t(`settings.permission.${permission}`)}>
        <WayToUnblock />
      </Banner>
    );
  }
  if (!failed) return null;
  return (
    <Banner text={t('settings.remindersFailed')}>
      <Button
        kind="secondary"
        label={t('common.retry')}
        onPress={() => void reminders.reconcile()}
      />
    </Banner>
  );
}
