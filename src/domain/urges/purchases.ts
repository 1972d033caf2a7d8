import { isSameDay } from 'date-fns/isSameDay';

import { STANDARD_COOL_HOURS } from '../../../shared/limits';
import type { Tombstone, Urge } from '../../../shared/records';
import { toIso, toMillis } from '../../../shared/time';
import { ensure } from '../refusal';
import { revise, tombstoneOf } from '../revisions';
import { canUndo, isDecided, park, reopen, type NewUrge } from './urges';

export type OutsidePurchase = Omit<NewUrge, 'coolHours' | 'note'>;

/** A purchase recorded with "I bought something", which never waited. */
export function wasNeverParked(urge: Urge): boolean {
  return urge.status === 'bought' && urge.parkedAt === urge.decidedAt;
}

export function recordPurchase(purchase: OutsidePurchase, boughtAt: number, now: number): Urge {
  ensure(boughtAt <= now, 'boughtInFuture');
  return {
    ...park({ ...purchase, note: null, coolHours: STANDARD_COOL_HOURS }, boughtAt),
    status: 'bought',
    decidedAt: toIso(boughtAt),
    updatedAt: toIso(now),
  };
}

export function isBeforeParking({ parkedAt }: Urge, time: number): boolean {
  return time < toMillis(parkedAt) && !isSameDay(time, parkedAt);
}

export function markBought(urge: Urge, boughtAt: number, now: number): Urge {
  const parkedAt = toMillis(urge.parkedAt);
  ensure(!isDecided(urge), 'changed');
  ensure(boughtAt <= now, 'boughtInFuture');
  ensure(!isBeforeParking(urge, boughtAt), 'boughtBeforeParked');
  // Strictly after parking, or it would read as never parked and its undo would delete it.
  const decidedAt = toIso(Math.max(boughtAt, parkedAt + 1));
  return revise(urge, { status: 'bought', decidedAt }, now);
}

export function undo(urge: Urge, now: number): Urge | Tombstone {
  ensure(isDecided(urge), 'changed');
  ensure(canUndo(urge, now), 'undoExpired');
  return wasNeverParked(urge) ? tombstoneOf(urge, now) : reopen(urge, now);
}
