import { millisecondsInMinute } from 'date-fns/constants';

import type { Reminder } from '../../domain/urges/reminders';
import { withWebLock } from '../device/webLocks';
import type { NotificationPermission, Notifier } from './notifier';
import type { ReminderWords } from './reminderWords';
import { TAP_PARAMETER, type TapMessage } from './webTap';

/** Timers stand still while a computer sleeps, so the clock is read again at least this often. */
const LONGEST_WAIT_MS = millisecondsInMinute;
/** Longer than a browser delays a background tab's timers. */
const CLAIM_MS = 5 * millisecondsInMinute;

const PERMISSIONS: Record<typeof Notification.permission, NotificationPermission> = {
  default: 'undecided',
  granted: 'granted',
  denied: 'denied',
};

/** For browsers without notifications, such as Safari on an iPhone outside the Home Screen. */
const cannotNotify: Notifier = {
  permission: async () => 'denied',
  requestPermission: async () => 'denied',
  scheduled: async () => [],
  schedule: async () => undefined,
  cancel: async () => undefined,
  dismissShown: async () => undefined,
  onTap: () => () => undefined,
};

/** Every open tab keeps the same timers. The first to claim a reminder shows it. */
function showOnce({ urgeId, urgeName, at }: Reminder, words: ReminderWords): Promise<void> {
  async function show(won: Lock | null): Promise<void> {
    if (!won) return;
    // On Android only a service worker may show a notification.
    const worker = await navigator.serviceWorker.ready;
    await worker.showNotification(words.title, {
      body: words.body(urgeName),
      tag: urgeId,
      icon: '/icons/icon-192.png',
      badge: '/icons/badge-96.png',
    });
    await new Promise((resolve) => setTimeout(resolve, CLAIM_MS));
  }
  return withWebLock(`reminder/${urgeId}/${at}`, show, { ifAvailable: true });
}

/** Takes it out of the address, so that a reload does not count as another tap. */
function takeLaunchingTap(): string | null {
  const address = new URL(location.href);
  const urgeId = address.searchParams.get(TAP_PARAMETER);
  if (urgeId === null) return null;
  address.searchParams.delete(TAP_PARAMETER);
  history.replaceState(history.state, '', address);
  return urgeId;
}

/** Reminds only while a page is open: a browser cannot wake a closed one without a push server. */
export function createDeviceNotifier(words: ReminderWords): Notifier {
  if (!('Notification' in globalThis && 'serviceWorker' in navigator)) return cannotNotify;

  const pending = new Map<string, Reminder>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let launchingTap = takeLaunchingTap();

  function showWhatIsDue(): void {
    clearTimeout(timer);
    const now = Date.now();
    for (const reminder of pending.values()) {
      if (reminder.at > now) continue;
      pending.delete(reminder.urgeId);
      if (Notification.permission === 'granted') void showOnce(reminder, words);
    }
    if (pending.size === 0) return;
    const waits = [...pending.values()].map(({ at }) => at - now);
    timer = setTimeout(showWhatIsDue, Math.min(LONGEST_WAIT_MS, ...waits));
  }

  return {
    permission: async () => PERMISSIONS[Notification.permission],
    requestPermission: async () => PERMISSIONS[await Notification.requestPermission()],
    scheduled: async () => [...pending.values()],
    async schedule(reminder) {
      pending.set(reminder.urgeId, reminder);
      showWhatIsDue();
    },
    async cancel(urgeId) {
      pending.delete(urgeId);
    },
    async dismissShown() {
      const worker = await navigator.serviceWorker.getRegistration();
      for (const shown of (await worker?.getNotifications()) ?? []) shown.close();
    },
    onTap(listener) {
      const onMessage = ({ data }: MessageEvent<TapMessage>): void => listener(data.tappedUrgeId);
      navigator.serviceWorker.addEventListener('message', onMessage);
      if (launchingTap !== null) listener(launchingTap);
      launchingTap = null;
      return () => navigator.serviceWorker.removeEventListener('message', onMessage);
    },
  };
}
