import { millisecondsInMinute } from 'date-fns/constants';

import { isNight, type Reminder } from '../../domain/urges/reminders';
import { withWebLock } from '../device/webLocks';
import {
  REMINDER_BUTTONS,
  type NotificationPermission,
  type Notifier,
  type ReminderTap,
} from './notifier';
import type { ReminderWords } from './reminderWords';
import { takeTapFrom, type TapMessage } from './webTap';

/** Timers stand still while a computer sleeps, so the clock is read again at least this often. */
const LONGEST_WAIT_MS = millisecondsInMinute;
/** Longer than a browser delays a background tab's timers. */
const CLAIM_MS = 5 * millisecondsInMinute;
/** Chromium can forget a notification if any tab lists them while it is on its way. */
const LIST_LOCK = 'reminders/list';

const PERMISSIONS: Record<typeof Notification.permission, NotificationPermission> = {
  default: 'undecided',
  granted: 'granted',
  denied: 'denied',
};

const nothing = async (): Promise<void> => undefined;

/** For a page on plain HTTP, and for Safari on an iPhone outside the Home Screen. */
const cannotNotify: Notifier = {
  permission: async () => 'unavailable',
  requestPermission: async () => 'unavailable',
  onPermissionChange: () => nothing,
  reword: nothing,
  scheduled: async () => [],
  schedule: nothing,
  cancel: nothing,
  shown: async () => [],
  dismiss: nothing,
  onTap: () => nothing,
};

async function listShown(tag?: string): Promise<Notification[]> {
  const worker = await navigator.serviceWorker.getRegistration();
  return worker?.active ? withWebLock(LIST_LOCK, () => worker.getNotifications({ tag })) : [];
}

/** Every open tab keeps the same timers. The first to claim a reminder shows it. */
function showOnce({ subject, ...stamp }: Reminder, words: ReminderWords): Promise<void> {
  const { title, body } = words.message(subject);
  const buttons = subject.kind === 'urge' ? REMINDER_BUTTONS : [];
  const options = {
    body,
    tag: stamp.id,
    data: stamp,
    silent: stamp.isSilent,
    actions: buttons.map((action) => ({ action, title: words.button(action) })),
    icon: '/icons/icon-192.png',
    badge: '/icons/badge-96.png',
  };
  async function show(won: Lock | null): Promise<void> {
    if (!won) return;
    // On Android only a service worker may show a notification.
    const worker = await navigator.serviceWorker.ready;
    await withWebLock(LIST_LOCK, () => worker.showNotification(title, options));
    await new Promise((resolve) => setTimeout(resolve, CLAIM_MS));
  }
  return withWebLock(`reminder/${stamp.id}/${stamp.at}`, show, { ifAvailable: true });
}

async function watchPermission(listener: () => void, signal: AbortSignal): Promise<void> {
  const status = await navigator.permissions.query({ name: 'notifications' });
  status.addEventListener('change', listener, { signal });
}

/** Takes it out of the address, so that a reload does not count as another tap. */
function takeLaunchingTap(): ReminderTap | null {
  const address = new URL(location.href);
  const tap = takeTapFrom(address);
  if (tap) history.replaceState(history.state, '', address);
  return tap;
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
    const due = [...pending.values()].filter(({ at }) => at <= now);
    due.sort((left, right) => left.at - right.at);
    for (const [index, reminder] of due.entries()) {
      pending.delete(reminder.id);
      // After a sleep they come late and together, perhaps at night.
      const isSilent = reminder.isSilent || index > 0 || isNight(now);
      if (Notification.permission === 'granted') void showOnce({ ...reminder, isSilent }, words);
    }
    if (pending.size === 0) return;
    const waits = [...pending.values()].map(({ at }) => at - now);
    timer = setTimeout(showWhatIsDue, Math.min(LONGEST_WAIT_MS, ...waits));
  }

  return {
    permission: async () => PERMISSIONS[Notification.permission],
    requestPermission: async () => PERMISSIONS[await Notification.requestPermission()],
    onPermissionChange(listener) {
      const stopping = new AbortController();
      // Safari before 16 cannot say. There, the next resume finds the change.
      watchPermission(listener, stopping.signal).catch(nothing);
      return () => stopping.abort();
    },
    // A reminder is worded as it is shown.
    reword: nothing,
    scheduled: async () => [...pending.values()],
    async schedule(reminder) {
      pending.set(reminder.id, reminder);
      showWhatIsDue();
    },
    async cancel(id) {
      pending.delete(id);
    },
    shown: async () => (await listShown()).map(({ tag, data }) => ({ ...data, id: tag })),
    async dismiss(id) {
      for (const shown of await listShown(id)) shown.close();
    },
    onTap(listener) {
      const onMessage = ({ data }: MessageEvent<TapMessage>): void => listener(data.tap);
      navigator.serviceWorker.addEventListener('message', onMessage);
      if (launchingTap !== null) listener(launchingTap);
      launchingTap = null;
      return () => navigator.serviceWorker.removeEventListener('message', onMessage);
    },
  };
}
