import type { Urge } from '../../../shared/records';
import { isWeekly } from '../../domain/urges/reminders';
import {
  REMINDER_BUTTONS,
  type Notifier,
  type ReminderButton,
  type ReminderTap,
} from '../../services/reminders/notifier';
import type { UrgeActions } from '../actions/urgeActions';
import type { RecordsStore } from '../records/recordsStore';

/** `show` gets the urge to open, or null for Home. Returns a function that stops it. */
export type OnReminderTap = (show: (urgeId: string | null) => void) => () => void;

/** Carries out a reminder's button, and says which screen shows the result. */
export function followReminderTaps(
  notifier: Notifier,
  recordsStore: RecordsStore,
  urges: UrgeActions
): OnReminderTap {
  const buttons: Record<ReminderButton, (urge: Urge) => Promise<unknown>> = {
    letGo: (urge) => urges.decide(urge, 'kept'),
    waitAgain: (urge) => urges.waitAgain(urge),
  };

  async function answer({ id, action, basis }: ReminderTap): Promise<string | null> {
    if (isWeekly(id)) return null;
    const button = REMINDER_BUTTONS.find((name) => name === action);
    const urge = recordsStore.getState().urges.get(id);
    // An urge that has changed since, or that refuses, is opened as it now stands.
    if (!button || urge?.updatedAt !== basis) return id;
    return buttons[button](urge).then(
      () => null,
      () => id
    );
  }

  return (show) => notifier.onTap((tap) => void answer(tap).then(show));
}
