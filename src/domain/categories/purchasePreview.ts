import type { Urge } from '../../../shared/records';
import { toMillis } from '../../../shared/time';
import { isDecided } from '../urges/urges';
import { standingOf, streakAt, type Streak, type StreakHistory } from './streaks';

export interface PurchasePreview {
  effect: 'movesRun' | 'inEarlierRun' | 'beforeStart';
  before: Streak;
  after: Streak;
}

/**
 * What a purchase at `boughtAt` does to a streak. `moved` is the same purchase as it is counted in
 * this streak now, if it is.
 */
export function previewPurchase(
  { start, purchaseTimes }: StreakHistory,
  boughtAt: number,
  now: number,
  moved?: Urge
): PurchasePreview {
  const wasAt = moved && isDecided(moved) && moved.status === 'bought' && toMillis(moved.decidedAt);
  const place = wasAt ? purchaseTimes.indexOf(wasAt) : -1;
  const times = [...purchaseTimes.filter((_, index) => index !== place), boughtAt];
  const before = streakAt(standingOf(start, purchaseTimes), now);
  const after = streakAt(
    standingOf(
      start,
      times.sort((left, right) => left - right)
    ),
    now
  );
  if (after.since !== before.since || after.since === boughtAt)
    return { effect: 'movesRun', before, after };
  return {
    effect: boughtAt < toMillis(start.cleanSince) ? 'beforeStart' : 'inEarlierRun',
    before,
    after,
  };
}
