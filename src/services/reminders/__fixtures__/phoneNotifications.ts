import { Platform } from 'react-native';

import { NotificationSystem } from './notificationSystem';

function newPhone() {
  const system = new NotificationSystem({
    os: Platform.OS,
    now: () => Date.now(),
    setAlarm(wait, ring) {
      const timer = setTimeout(ring, wait);
      return () => clearTimeout(timer);
    },
    askApp(notification, id) {
      if (!phone.isInFront) return false;
      void phone.handler?.handleNotification(notification).then((how) => system.handle(id, how));
      return true;
    },
  });
  return { system, isInFront: false, handler: null, tapListeners: new Set<() => void>() };
}

export const phone = newPhone();
export const resetPhone = () => void Object.assign(phone, newPhone());

/** The phone stores a tap at once. The returned function is the event, which comes later. */
export function tapReminder(id: string, button?: string) {
  expect(phone.system.press(id, button)).toBe(true);
  return () => phone.tapListeners.forEach((listener) => listener());
}

/** expo-notifications, for `jest.mock`. It has no push functions, so calling one fails. */
export const notificationFunctions = {
  getPermissionsAsync: async () => phone.system.permissions(),
  requestPermissionsAsync: async () => phone.system.ask(),
  getNotificationChannelAsync: async (id) => phone.system.channel(id),
  setNotificationChannelAsync: async (id, channel) => phone.system.setChannel(id, channel),
  setNotificationCategoryAsync: async (id, buttons) => phone.system.categories.set(id, buttons),
  scheduleNotificationAsync: async ({ trigger: { date, ...trigger }, ...request }) =>
    phone.system.schedule({ ...request, trigger: { ...trigger, timestamp: date } }),
  getAllScheduledNotificationsAsync: async () => phone.system.listPending(),
  cancelScheduledNotificationAsync: async (id) => phone.system.cancel(id),
  getPresentedNotificationsAsync: async () => phone.system.listShown(),
  dismissNotificationAsync: async (id) => phone.system.dismiss(id),
  setNotificationHandler: (handler) => void (phone.handler = handler),
  getLastNotificationResponse: () => phone.system.lastResponse,
  clearLastNotificationResponse: () => void (phone.system.lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    phone.tapListeners.add(listener);
    return { remove: () => phone.tapListeners.delete(listener) };
  },
};
