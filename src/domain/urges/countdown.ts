import { minutesInHour, secondsInHour, secondsInMinute } from 'date-fns/constants';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';

import type { Urge } from '../../../shared/records';
import { toMillis } from '../../../shared/time';

export function secondsLeft(urge: Urge, now: number): number {
  return Math.max(0, differenceInSeconds(toMillis(urge.endsAt), now, { roundingMethod: 'ceil' }));
}

/** `71:59:58`, with the hours unbounded. */
export function countdownText(seconds: number): string {
  return [
    seconds / secondsInHour,
    (seconds / secondsInMinute) % minutesInHour,
    seconds % secondsInMinute,
  ]
    .map((part) => String(Math.floor(part)).padStart(2, '0'))
    .join(':');
}

/** How much of the wait has passed, in whole percent. */
export function percentWaited(urge: Urge, now: number): number {
  const left = secondsLeft(urge, now) / (urge.coolHours * secondsInHour);
  return Math.max(0, Math.floor(100 * (1 - left)));
}
