import { millisecondsInSecond } from 'date-fns/constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Reminder } from '../../domain/urges/reminders';
import type { NotificationPermission, Notifier } from './notifier';
import type { ReminderWords } from './reminderWords';

const CHANNEL_ID = 'reminders';

async function permission(): Promise<NotificationPermission> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  const channel =
    Platform.OS === 'android' ? await Notifications.getNotificationChannelAsync(CHANNEL_ID) : null;
  if (channel?.importance === Notifications.AndroidImportance.NONE) return 'denied';
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  // Android 13 answers "denied, can ask again" both before the first prompt and after one refusal.
  // The channel, made just before the prompt, tells the two apart.
  return canAskAgain && !channel ? 'undecided' : 'denied';
}

// iOS gives a date trigger back as an interval, so the time travels in the content.
function reminderIn({ identifier, content }: Notifications.NotificationRequest): Reminder {
  return {
    urgeId: identifier,
    urgeName: String(content.data?.urgeName),
    at: Number(content.data?.at),
  };
}

// iOS drops the milliseconds, which would announce an urge before it is ready.
const nextWholeSecond = (at: number): number =>
  Math.ceil(at / millisecondsInSecond) * millisecondsInSecond;

function onTap(listener: (urgeId: string) => void): () => void {
  // A tap is both stored and announced. Reading only the stored one reports each tap once.
  function takeStoredTap(): void {
    const tap = Notifications.getLastNotificationResponse();
    if (!tap) return;
    Notifications.clearLastNotificationResponse();
    listener(tap.notification.request.identifier);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(takeStoredTap);
  takeStoredTap();
  return () => subscription.remove();
}

export function createDeviceNotifier(words: ReminderWords): Notifier {
  // Without a handler, a reminder that falls due while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  async function ensureChannel(): Promise<void> {
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: words.channelName,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }

  return {
    permission,
    async requestPermission() {
      // Android 13 shows no prompt until a channel exists.
      await ensureChannel();
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      return permission();
    },
    scheduled: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(reminderIn),
    async schedule({ urgeId, urgeName, at }) {
      await ensureChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: urgeId,
        content: {
          title: words.title,
          body: words.body(urgeName),
          sound: true,
          data: { urgeName, at },
        },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: nextWholeSecond(at),
          channelId: CHANNEL_ID,
        },
      });
    },
    cancel: Notifications.cancelScheduledNotificationAsync,
    dismissShown: Notifications.dismissAllNotificationsAsync,
    onTap,
  };
}
