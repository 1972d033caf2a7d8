import type {
  NotificationChannelInput,
  NotificationHandler,
  NotificationRequestInput,
} from 'expo-notifications';
import { Platform } from 'react-native';

const isAndroid = Platform.OS === 'android';

type Tap = { notification: { request: { identifier: string } } };

const newPhone = () => ({
  /** What the user does with the prompt. */
  allows: true,
  granted: false,
  prompts: 0,
  channels: new Map<string, NotificationChannelInput>(),
  pending: new Map<string, { content: object; firesAt: number }>(),
  shown: [] as string[],
  handler: null as NotificationHandler | null,
  lastTap: null as Tap | null,
  tapListeners: new Set<(tap: Tap) => void>(),
});

export const phone = newPhone();
export const resetPhone = () => void Object.assign(phone, newPhone());

/** The phone stores a tap at once. The returned function is the event, which comes later. */
export function tapReminder(identifier: string) {
  const tap = { notification: { request: { identifier } } };
  phone.lastTap = tap;
  return () => phone.tapListeners.forEach((listener) => listener(tap));
}

function permissions() {
  if (phone.granted) return { status: 'granted', canAskAgain: true };
  if (isAndroid) return { status: 'denied', canAskAgain: phone.prompts < 2 };
  return phone.prompts === 0
    ? { status: 'undetermined', canAskAgain: true }
    : { status: 'denied', canAskAgain: false };
}

function onlyOnAndroid() {
  if (!isAndroid) throw new Error('Channels exist only on Android.');
}

/**
 * expo-notifications on iOS or Android 13, as its native source behaves. It has no push functions,
 * so calling one fails.
 */
export const notificationFunctions = {
  getPermissionsAsync: async () => permissions(),
  async requestPermissionsAsync() {
    const canPrompt = permissions().canAskAgain && (!isAndroid || phone.channels.size > 0);
    if (canPrompt && !phone.granted) {
      phone.prompts += 1;
      phone.granted = phone.allows;
    }
    return permissions();
  },
  async getNotificationChannelAsync(id: string) {
    onlyOnAndroid();
    return phone.channels.get(id) ?? null;
  },
  async setNotificationChannelAsync(id: string, channel: NotificationChannelInput) {
    onlyOnAndroid();
    // Once a channel exists, its importance belongs to the user.
    phone.channels.set(id, { ...channel, ...phone.channels.get(id), name: channel.name });
  },
  async scheduleNotificationAsync({ identifier, content, trigger }: NotificationRequestInput) {
    if (!identifier || !trigger || !('date' in trigger)) throw new Error('Not a dated reminder.');
    const { date, channelId } = trigger;
    const firesAt = isAndroid ? Number(date) : Math.floor(Number(date) / 1000) * 1000;
    if (!isAndroid && firesAt <= Date.now()) throw new Error('The interval must be above 0.');
    if (isAndroid && !phone.channels.has(String(channelId))) throw new Error('No such channel.');
    phone.pending.set(identifier, { content: JSON.parse(JSON.stringify(content)), firesAt });
  },
  getAllScheduledNotificationsAsync: async () =>
    [...phone.pending].map(([identifier, { content, firesAt }]) => ({
      identifier,
      content,
      trigger: isAndroid
        ? { type: 'date', value: firesAt }
        : { type: 'timeInterval', seconds: (firesAt - Date.now()) / 1000 },
    })),
  cancelScheduledNotificationAsync: async (id: string) => void phone.pending.delete(id),
  dismissAllNotificationsAsync: async () => void (phone.shown = []),
  setNotificationHandler: (handler: NotificationHandler) => void (phone.handler = handler),
  getLastNotificationResponse: () => phone.lastTap,
  clearLastNotificationResponse: () => void (phone.lastTap = null),
  addNotificationResponseReceivedListener(listener: (tap: Tap) => void) {
    phone.tapListeners.add(listener);
    return { remove: () => phone.tapListeners.delete(listener) };
  },
};
