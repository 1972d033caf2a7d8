import { STANDARD_COOL_HOURS } from '../../../shared/limits';
import type { Tombstone, Urge } from '../../../shared/records';
import { toIso, toMillis } from '../../../shared/time';
import { dayOf, lastMomentOf, momentOf, type Day, type PickedDay } from '../days/days';
import { ensure } from '../refusal';
import { revise, tombstoneOf } from '../revisions';
import {
  canUndo,
  decisionFields,
  firstParkedAt,
  isDecided,
  park,
  reopen,
  type Decision,
  type NewUrge,
} from './urges';

export type OutsidePurchase = Omit<NewUrge, 'coolHours' | 'note'>;

/** A purchase recorded with "I bought something", which never waited. */
export function wasNeverParked(urge: Urge): boolean {
  // Version 1.0 of the app says so only by giving both the same time.
  return urge.status === 'bought' && (urge.neverParked ?? urge.parkedAt === urge.decidedAt);
}

export function recordPurchase(purchase: OutsidePurchase, boughtAt: number, now: number): Urge {
  ensure(boughtAt <= now, 'inFuture');
  return {
    ...park({ ...purchase, note: null, coolHours: STANDARD_COOL_HOURS }, boughtAt),
    ...decisionFields('bought', boughtAt, now),
    neverParked: true,
    updatedAt: toIso(now),
  };
}

/** The earliest day on which an urge can have been decided. One that never waited has none. */
export function firstDayFor(urge: Urge): Day | undefined {
  return wasNeverParked(urge) ? undefined : dayOf(firstParkedAt(urge));
}

/** Refuses a time that cannot be. An earlier hour of the day of parking becomes the moment of it. */
export function checkedDecisionTime(urge: Urge | undefined, time: number, now: number): number {
  if (urge?.decidedAt === toIso(time)) return time;
  ensure(time <= now, 'inFuture');
  const firstDay = urge && firstDayFor(urge);
  if (!urge || !firstDay) return time;
  ensure(dayOf(time) >= firstDay, 'boughtBeforeParked');
  return Math.max(time, toMillis(firstParkedAt(urge)));
}

/**
 * When a decision on the picked day is recorded. Every preview and every Save asks here. An earlier
 * day means its last moment, so that a streak is never overstated.
 */
export function decidedAtFor(
  urge: Urge | undefined,
  decision: Decision,
  picked: PickedDay,
  now: number
): number {
  const current =
    urge?.status === decision && urge.decidedAt ? toMillis(urge.decidedAt) : undefined;
  return checkedDecisionTime(urge, momentOf(picked, lastMomentOf, now, current), now);
}

export function markBought(urge: Urge, boughtAt: number, now: number): Urge {
  ensure(!isDecided(urge), 'changed');
  return revise(urge, decisionFields('bought', checkedDecisionTime(urge, boughtAt, now), now), now);
}

export function undo(urge: Urge, now: number): Urge | Tombstone {
  ensure(isDecided(urge), 'changed');
  ensure(canUndo(urge, now), 'undoExpired');
  return wasNeverParked(urge) ? tombstoneOf(urge, now) : reopen(urge, now);
}
