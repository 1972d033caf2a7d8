import { minorPerMajor } from '../../../shared/currencies';
import type { Urge } from '../../../shared/records';

const XP_PER_URGE = 10;
const MAX_XP_FROM_PRICE = 50;

export function xpForKeeping({ priceMinor, currency }: Urge): number {
  const wholeUnits = Math.floor(priceMinor / minorPerMajor(currency));
  return XP_PER_URGE + Math.min(wholeUnits, MAX_XP_FROM_PRICE);
}

function xpRequiredFor(level: number): number {
  return (100 * level * (level - 1)) / 2;
}

export interface LevelProgress {
  level: number;
  xpToNext: number;
  /** How far through this level, from 0 to 1. */
  fraction: number;
}

export function levelProgress(xp: number): LevelProgress {
  let level = 1;
  while (xpRequiredFor(level + 1) <= xp) level += 1;
  const start = xpRequiredFor(level);
  const end = xpRequiredFor(level + 1);
  return { level, xpToNext: end - xp, fraction: (xp - start) / (end - start) };
}

/** The level that keeping this urge has just reached, if any. `xp` already counts it. */
export function levelReachedBy(kept: Urge, xp: number): number | null {
  const { level } = levelProgress(xp);
  return level > levelProgress(xp - xpForKeeping(kept)).level ? level : null;
}
