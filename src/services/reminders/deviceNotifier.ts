import { millisecondsInSecond } from 'date-fns/constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { ReminderStamp } from '../../domain/urges/reminders';
import { REMINDER_BUTTONS, type NotificationPermission, type Notifier } from './notifier';
import type { ReminderChannel, ReminderWords } from './reminderWords';

const { AndroidImportance } = Notifications;

/** Android fixes a channel's importance when it is made, so silence needs a channel of its own. */
const CHANNELS = {
  sounding: { id: 'reminders', importance: AndroidImportance.DEFAULT },
  silent: { id: 'silent-reminders', importance: AndroidImportance.LOW },
};
const WITH_BUTTONS = 'urge';

async function channelState(channel: ReminderChannel): Promise<'absent' | 'off' | 'on'> {
  if (Platform.OS !== 'android') return 'absent';
  const made = await Notifications.getNotificationChannelAsync(CHANNELS[channel].id);
  if (!made) return 'absent';
  return made.importance === AndroidImportance.NONE ? 'off' : 'on';
}

async function permission(): Promise<NotificationPermission> {
  const [{ status, canAskAgain }, sounding, silent] = await Promise.all([
    Notifications.getPermissionsAsync(),
    channelState('sounding'),
    channelState('silent'),
  ]);
  if (sounding === 'off') return 'denied';
  if (status === Notifications.PermissionStatus.GRANTED) {
    return silent === 'off' ? 'silentDenied' : 'granted';
  }
  // Android 13 answers "denied, can ask again" both before the first prompt and after one refusal.
  // The channel, made just before the prompt, tells the two apart.
  return canAskAgain && sounding === 'absent' ? 'undecided' : 'denied';
}

// iOS gives a date trigger back as an interval, so the time travels in the content.
function stampOf({ identifier, content }: Notifications.NotificationRequest): ReminderStamp {
  const { at, isSilent, basis } = content.data ?? {};
  return { id: identifier, at: Number(at), isSilent: isSilent === true, basis: String(basis) };
}

// iOS drops the milliseconds, which would announce an urge before it is ready.
const nextWholeSecond = (at: number): number =>
  Math.ceil(at / millisecondsInSecond) * millisecondsInSecond;

const onTap: Notifier['onTap'] = (listener) => {
  // A tap is both stored and announced. Reading only the stored one reports each tap once.
  function takeStoredTap(): void {
    const tap = Notifications.getLastNotificationResponse();
    if (!tap) return;
    Notifications.clearLastNotificationResponse();
    const { id, basis } = stampOf(tap.notification.request);
    listener({ id, basis, action: tap.actionIdentifier });
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(takeStoredTap);
  takeStoredTap();
  return () => subscription.remove();
};

async function makeChannels(words: ReminderWords): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const channel of ['sounding', 'silent'] as const) {
    const { id, importance } = CHANNELS[channel];
    await Notifications.setNotificationChannelAsync(id, {
      name: words.channel(channel),
      importance,
    });
  }
}

async function makeButtons(words: ReminderWords): Promise<void> {
  await Notifications.setNotificationCategoryAsync(
    WITH_BUTTONS,
    REMINDER_BUTTONS.map((button) => ({
      identifier: button,
      buttonTitle: words.button(button),
      // The documented default, but iOS acts on it only when it is given.
      options: { opensAppToForeground: true },
    }))
  );
}

export function createDeviceNotifier(words: ReminderWords): Notifier {
  // Without a handler, a reminder that falls due while the app is open is dropped.
  Notifications.setNotificationHandler({
    async handleNotification({ request }) {
      const { isSilent } = stampOf(request);
      return {
        shouldShowBanner: !isSilent,
        shouldShowList: true,
        shouldPlaySound: !isSilent,
        shouldSetBadge: false,
      };
    },
  });

  let isPrepared = false;

  async function prepare(): Promise<void> {
    if (!isPrepared) await Promise.all([makeChannels(words), makeButtons(words)]);
    isPrepared = true;
  }

  return {
    permission,
    async requestPermission() {
      // Android 13 shows no prompt until a channel exists.
      await prepare();
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      return permission();
    },
    // A phone's settings are another app, so a change there ends in a resume.
    onPermissionChange: () => () => undefined,
    async reword() {
      isPrepared = false;
      // A channel made before the prompt would read as a refusal.
      if ((await permission()) !== 'undecided') await prepare();
    },
    scheduled: async () => (await Notifications.getAllScheduledNotificationsAsync()).map(stampOf),
    async schedule({ id, at, isSilent, basis, subject }) {
      await prepare();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          ...words.message(subject),
          ...(subject.kind === 'urge' && { categoryIdentifier: WITH_BUTTONS }),
          sound: !isSilent,
          interruptionLevel: isSilent ? 'passive' : 'active',
          // Android 7 has no channels, and goes by this.
          priority: isSilent ? 'low' : 'default',
          data: { at, isSilent, basis },
        },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: nextWholeSecond(at),
          channelId: CHANNELS[isSilent ? 'silent' : 'sounding'].id,
        },
      });
    },
    cancel: Notifications.cancelScheduledNotificationAsync,
    // Android also lists the summary that it makes for a group. Dismissing that would take them all.
    shown: async () =>
      (await Notifications.getPresentedNotificationsAsync())
        .map(({ request }) => stampOf(request))
        .filter(({ at }) => Number.isFinite(at)),
    dismiss: Notifications.dismissNotificationAsync,
    onTap,
  };
}
