import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { reminderChanges } from '../../domain/urges/reminders';
import type { Clock } from '../../services/device/clock';
import type { NotificationPermission, Notifier } from '../../services/reminders/notifier';
import type { RecordsStore } from '../records/recordsStore';
import type { Ticker } from '../ticker';

export interface RemindersState {
  /** Null until the system has answered. */
  permission: NotificationPermission | null;
  /** The platform refused to schedule or cancel. The next change or resume tries again. */
  failed: boolean;
}

export interface Reminders {
  store: StoreApi<RemindersState>;
  /** Makes the scheduled and the shown reminders match the urges, touching only what differs. */
  reconcile(): Promise<void>;
  /** Sets them all again, for a new language or format of prices. */
  reword(): Promise<void>;
  /** Prompts only if reminders are on and the user has not answered before. */
  askPermission(): Promise<void>;
  /** Follows the records until the returned function is called. */
  start(): () => void;
}

const zoneOffsetAt = (time: number): number => new Date(time).getTimezoneOffset();

export function createReminders(
  notifier: Notifier,
  recordsStore: RecordsStore,
  ticker: Ticker,
  clock: Clock
): Reminders {
  const store = createStore<RemindersState>(() => ({ permission: null, failed: false }));
  const oneAtATime = new Mutex();
  let nextAt = Infinity;
  // Android's "Force stop" drops the alarms but leaves them listed, so a launch sets them all again.
  let areTrusted = false;

  async function matchUrges(): Promise<void> {
    const permission = await notifier.permission();
    store.setState({ permission });
    const [scheduled, shown] = await Promise.all([notifier.scheduled(), notifier.shown()]);
    const { urgeIndex, settings, status } = recordsStore.getState();
    // Records that could not be read are no reason to cancel their reminders.
    if (status.phase !== 'open') return;
    const isOn =
      settings.notificationsOn && (permission === 'granted' || permission === 'silentDenied');
    const changes = reminderChanges(
      { scheduled, shown, areTrusted },
      {
        waiting: isOn ? urgeIndex.waiting : [],
        hasWeekly: settings.weeklyReminderOn === true,
        now: clock.now(),
      }
    );
    nextAt = changes.nextAt;
    for (const id of changes.dismiss) await notifier.dismiss(id);
    // Before any is added, so that iOS never holds more than it keeps.
    for (const id of changes.cancel) await notifier.cancel(id);
    for (const reminder of changes.schedule) await notifier.schedule(reminder);
    areTrusted = true;
  }

  const noteOutcome = (work: Promise<void>): Promise<void> =>
    work.then(
      () => store.setState({ failed: false }),
      () => store.setState({ failed: true })
    );

  const reconcile = (): Promise<void> => noteOutcome(oneAtATime.runExclusive(matchUrges));

  async function setAllAgain(): Promise<void> {
    areTrusted = false;
    await notifier.reword();
    await matchUrges();
  }

  async function prompt(): Promise<void> {
    if (!recordsStore.getState().settings.notificationsOn) return;
    if ((await notifier.permission()) === 'undecided') await notifier.requestPermission();
    await oneAtATime.runExclusive(matchUrges);
  }

  return {
    store,
    reconcile,
    reword: () => noteOutcome(oneAtATime.runExclusive(setAllAgain)),
    askPermission: () => noteOutcome(prompt()),
    start() {
      void reconcile();
      let zoneOffset = zoneOffsetAt(clock.now());
      const stops = [
        notifier.onPermissionChange(() => void reconcile()),
        // One that falls due makes room for the next, and another zone has other nights.
        ticker.store.subscribe(({ now }) => {
          if (now >= nextAt || zoneOffsetAt(now) !== zoneOffset) void reconcile();
          zoneOffset = zoneOffsetAt(now);
        }),
        recordsStore.subscribe((state, previous) => {
          const changed =
            state.urgeIndex.waiting !== previous.urgeIndex.waiting ||
            state.settings !== previous.settings ||
            state.status.phase !== previous.status.phase;
          if (changed) void reconcile();
        }),
      ];
      return () => stops.forEach((stop) => stop());
    },
  };
}
