import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { useApp } from '../../hooks/data/useApp';
import { useSetting } from '../../hooks/data/useAppState';
import { useRunAction } from '../../hooks/data/useRunAction';
import { t } from '../../i18n';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** The whole row is the switch, since a platform switch alone is too small a target. */
export function NotificationsRow(): ReactElement {
  const { changeSettings, reminders } = useApp();
  const runAction = useRunAction();
  const isOn = useSetting('notificationsOn');
  const help = t(
    Platform.OS === 'web' ? 'settings.notificationsHelpWeb' : 'settings.notificationsHelp'
  );
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      className="flex-row flex-wrap items-center gap-xs rounded-card px-md py-[12px]"
      onPress={() =>
        void runAction(changeSettings({ notificationsOn: !isOn }).then(reminders.askPermission))
      }>
      <Text className="grow">{t('settings.notifications')}</Text>
      <View
        className={`h-xl w-[52px] justify-center rounded-pill px-xs ${isOn ? 'items-end bg-accent' : 'items-start bg-outline'}`}>
        <View className="h-lg w-lg rounded-pill bg-onAccent" />
      </View>
      <Text variant="caption" tone="muted" className="w-full">
        {help}
      </Text>
    </Touchable>
  );
}
