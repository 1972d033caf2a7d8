import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';

import { NIGHT, WEEKLY } from '../../domain/urges/reminders';
import { useApp, useFormats } from '../../hooks/data/useApp';
import { useSetting } from '../../hooks/data/useAppState';
import { useRunAction } from '../../hooks/data/useRunAction';
import { t } from '../../i18n';
import { Row } from './Row';
import { Section } from './Section';
import { SwitchRow } from './SwitchRow';

export function RemindersSection(): ReactElement {
  const { changeSettings, reminders } = useApp();
  const formats = useFormats();
  const runAction = useRunAction();
  const isOn = useSetting('notificationsOn');
  const hasWeekly = useSetting('weeklyReminderOn') === true;
  const isUndecided = useStore(reminders.store, (state) => state.permission === 'undecided');
  const clockAt = (hour: number): string =>
    formats.time(new Date(2001, 0, 1, hour).getTime(), 'clock');
  const change = (changes: Parameters<typeof changeSettings>[0]): void =>
    void runAction(changeSettings(changes).then(reminders.askPermission));
  return (
    <Section title={t('settings.reminders')}>
      <SwitchRow
        label={t('settings.notifications')}
        help={t(
          Platform.OS === 'web' ? 'settings.notificationsHelpWeb' : 'settings.notificationsHelp',
          { from: clockAt(NIGHT.from), until: clockAt(NIGHT.until) }
        )}
        isOn={isOn}
        onChange={(notificationsOn) => change({ notificationsOn })}
      />
      {isOn && isUndecided && (
        <Row
          tone="accent"
          label={t('settings.allowNotifications')}
          help={t('settings.allowNotificationsHelp')}
          onPress={() => void reminders.askPermission()}
        />
      )}
      {isOn && (
        <SwitchRow
          label={t('settings.weekly')}
          help={t('settings.weeklyHelp', { time: clockAt(WEEKLY.hour) })}
          isOn={hasWeekly}
          onChange={(weeklyReminderOn) => change({ weeklyReminderOn })}
        />
      )}
    </Section>
  );
}
