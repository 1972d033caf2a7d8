import type { Urge } from '../../../shared/records';
import { toMillis } from '../../../shared/time';
import { statusAt } from './urges';

/** iOS keeps only 64 pending notifications. The rest are scheduled as these fall due. */
const MAX_SCHEDULED = 60;

export interface Reminder {
  urgeId: string;
  urgeName: string;
  at: number;
}

/** `waiting` is soonest first. */
export function remindersFor(waiting: readonly Urge[], now: number): Reminder[] {
  return waiting
    .filter((urge) => statusAt(urge, now) === 'cooling')
    .slice(0, MAX_SCHEDULED)
    .map(({ id, name, endsAt }) => ({ urgeId: id, urgeName: name, at: toMillis(endsAt) }));
}

export interface ReminderChanges {
  cancel: string[];
  schedule: Reminder[];
}

const isSame = (left: Reminder, right: Reminder): boolean =>
  left.urgeId === right.urgeId && left.at === right.at && left.urgeName === right.urgeName;

export function reminderChanges(
  scheduled: readonly Reminder[],
  waiting: readonly Urge[],
  now: number
): ReminderChanges {
  const wanted = remindersFor(waiting, now);
  // Android may deliver a few minutes late, so one that has just fallen due is left to arrive.
  const isDue = ({ urgeId, at }: Reminder): boolean =>
    at <= now && waiting.some((urge) => urge.id === urgeId && toMillis(urge.endsAt) === at);
  return {
    cancel: scheduled
      .filter((held) => !wanted.some(({ urgeId }) => urgeId === held.urgeId) && !isDue(held))
      .map(({ urgeId }) => urgeId),
    schedule: wanted.filter((reminder) => !scheduled.some((held) => isSame(held, reminder))),
  };
}
