import type { Currency } from '../../../shared/currencies';
import type { Urge } from '../../../shared/records';
import { xpForKeeping } from './levels';
import type { Amounts } from '../money/amounts';

/** What a set of urges adds up to. Tallies add and subtract, so a change never needs a recount. */
export interface Tally {
  urges: number;
  beaten: number;
  xp: number;
  kept: Amounts;
}

export const EMPTY_TALLY: Tally = { urges: 0, beaten: 0, xp: 0, kept: {} };

export function tallyOf(urges: readonly Urge[]): Tally {
  const tally: Tally = { urges: urges.length, beaten: 0, xp: 0, kept: {} };
  for (const urge of urges) {
    if (urge.status !== 'kept') continue;
    tally.beaten += 1;
    tally.xp += xpForKeeping(urge);
    tally.kept[urge.currency] = (tally.kept[urge.currency] ?? 0) + urge.priceMinor;
  }
  return tally;
}

function combine(left: Tally, right: Tally, sign: 1 | -1): Tally {
  const kept = { ...left.kept };
  for (const currency of Object.keys(right.kept) as Currency[]) {
    const amount = (kept[currency] ?? 0) + sign * (right.kept[currency] ?? 0);
    if (amount === 0) delete kept[currency];
    else kept[currency] = amount;
  }
  return {
    urges: left.urges + sign * right.urges,
    beaten: left.beaten + sign * right.beaten,
    xp: left.xp + sign * right.xp,
    kept,
  };
}

export const addTally = (left: Tally, right: Tally): Tally => combine(left, right, 1);
export const subtractTally = (left: Tally, right: Tally): Tally => combine(left, right, -1);

export function isSameTally(left: Tally, right: Tally): boolean {
  const { urges, beaten, xp, kept } = subtractTally(left, right);
  return urges === 0 && beaten === 0 && xp === 0 && Object.keys(kept).length === 0;
}
