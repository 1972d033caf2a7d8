import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { reminderChanges, remindersFor } from '../domain/urges/reminders';
import type { Clock } from '../services/device/clock';
import type { NotificationPermission, Notifier } from '../services/reminders/notifier';
import type { RecordsStore } from './records/recordsStore';
import type { Ticker } from './ticker';

export interface RemindersState {
  permission: NotificationPermission;
  /** The platform refused to schedule or cancel. The next change or resume tries again. */
  failed: boolean;
}

export interface Reminders {
  store: StoreApi<RemindersState>;
  /** Makes the scheduled reminders match the cooling urges, touching only what differs. */
  reconcile(): Promise<void>;
  /** Prompts only if reminders are on and the user has not answered before. */
  askPermission(): Promise<void>;
  /** Follows the records until the returned function is called. */
  start(): () => void;
}

export function createReminders(
  notifier: Notifier,
  recordsStore: RecordsStore,
  ticker: Ticker,
  clock: Clock
): Reminders {
  const store = createStore<RemindersState>(() => ({ permission: 'undecided', failed: false }));
  const oneAtATime = new Mutex();
  let nextDue = Infinity;

  async function matchUrges(): Promise<void> {
    const [permission, scheduled] = await Promise.all([
      notifier.permission(),
      notifier.scheduled(),
    ]);
    store.setState({ permission });
    const { urgeIndex, settings, status } = recordsStore.getState();
    // Records that could not be read are no reason to cancel their reminders.
    if (status.phase !== 'open') return;
    const waiting = permission === 'granted' && settings.notificationsOn ? urgeIndex.waiting : [];
    nextDue = remindersFor(waiting, clock.now())[0]?.at ?? Infinity;
    const { cancel, schedule } = reminderChanges(scheduled, waiting, clock.now());
    for (const urgeId of cancel) await notifier.cancel(urgeId);
    for (const reminder of schedule) await notifier.schedule(reminder);
  }

  const noteOutcome = (work: Promise<void>): Promise<void> =>
    work.then(
      () => store.setState({ failed: false }),
      () => store.setState({ failed: true })
    );

  const reconcile = (): Promise<void> => noteOutcome(oneAtATime.runExclusive(matchUrges));

  async function prompt(): Promise<void> {
    if (!recordsStore.getState().settings.notificationsOn) return;
    if ((await notifier.permission()) === 'undecided') await notifier.requestPermission();
    await oneAtATime.runExclusive(matchUrges);
  }

  return {
    store,
    reconcile,
    askPermission: () => noteOutcome(prompt()),
    start() {
      void reconcile();
      // One that falls due makes room for the next beyond the platform's limit.
      const stopTicks = ticker.store.subscribe(({ now }) => now >= nextDue && void reconcile());
      const stopChanges = recordsStore.subscribe((state, previous) => {
        const changed =
          state.urgeIndex.waiting !== previous.urgeIndex.waiting ||
          state.settings !== previous.settings ||
          state.status.phase !== previous.status.phase;
        if (changed) void reconcile();
      });
      return () => {
        stopTicks();
        stopChanges();
      };
    },
  };
}
