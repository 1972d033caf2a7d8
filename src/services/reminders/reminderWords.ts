import type { Formats } from '../../domain/formats';
import type { ReminderSubject } from '../../domain/urges/reminders';
import { t } from '../../i18n';
import type { ReminderButton } from './notifier';

/** Android's settings list the two kinds apart. */
export type ReminderChannel = 'sounding' | 'silent';

export interface ReminderWords {
  message(subject: ReminderSubject): { title: string; body: string };
  button(button: ReminderButton): string;
  channel(channel: ReminderChannel): string;
}

export function reminderWords(formats: Pick<Formats, 'money'>): ReminderWords {
  return {
    message: (subject) =>
      subject.kind === 'urge'
        ? {
            title: t('reminder.title'),
            body: t('reminder.body', { name: subject.name, price: formats.money(subject.price) }),
          }
        : {
            title: t('reminder.weeklyTitle', { count: subject.readyCount }),
            body: t('reminder.weeklyBody'),
          },
    button: (button) => t(`reminder.buttons.${button}`),
    channel: (channel) => t(`reminder.channels.${channel}`),
  };
}
