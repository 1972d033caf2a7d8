import { isSameDay } from 'date-fns/isSameDay';

import { STANDARD_COOL_HOURS } from '../../../shared/limits';
import type { Tombstone, Urge } from '../../../shared/records';
import { toIso, toMillis } from '../../../shared/time';
import { ensure } from '../refusal';
import { revise, tombstoneOf } from '../revisions';
import { canUndo, decisionFields, isDecided, park, reopen, type NewUrge } from './urges';

export type OutsidePurchase = Omit<NewUrge, 'coolHours' | 'note'>;

/** A purchase recorded with "I bought something", which never waited. */
export function wasNeverParked(urge: Urge): boolean {
  // Version 1.0 of the app says so only by giving both the same time.
  return urge.status === 'bought' && (urge.neverParked ?? urge.parkedAt === urge.decidedAt);
}

export function recordPurchase(purchase: OutsidePurchase, boughtAt: number, now: number): Urge {
  ensure(boughtAt <= now, 'boughtInFuture');
  return {
    ...park({ ...purchase, note: null, coolHours: STANDARD_COOL_HOURS }, boughtAt),
    ...decisionFields('bought', boughtAt, now),
    neverParked: true,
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
  return revise(urge, decisionFields('bought', Math.max(boughtAt, parkedAt), now), now);
}

export function undo(urge: Urge, now: number): Urge | Tombstone {
  ensure(isDecided(urge), 'changed');
  ensure(canUndo(urge, now), 'undoExpired');
  return wasNeverParked(urge) ? tombstoneOf(urge, now) : reopen(urge, now);
}
