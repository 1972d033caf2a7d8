import { millisecondsInDay } from 'date-fns/constants';
import { differenceInHours } from 'date-fns/differenceInHours';

import type { Category } from '../../../shared/records';
import { HOURS_IN_DAY, toMillis } from '../../../shared/time';

// A day is 24 elapsed hours. Calendar-day functions would follow clock changes and travel.

const EARLY_MILESTONES = [1, 3, 7, 14, 30, 60, 100, 180];
const DAYS_IN_YEAR = 365;

export type StreakStart = Pick<Category, 'cleanSince' | 'bestStreakDays'>;

/** Everything that a streak is worked out from. */
export interface StreakHistory {
  start: StreakStart;
  /** Oldest first. */
  purchaseTimes: readonly number[];
}

export interface Span {
  days: number;
  /** Hours on top of the whole days. */
  hours: number;
}

export interface Run {
  from: number;
  to: number;
}

export function spanBetween(from: number, to: number): Span {
  const hours = Math.max(0, differenceInHours(to, from));
  return { days: Math.floor(hours / HOURS_IN_DAY), hours: hours % HOURS_IN_DAY };
}

export function daysBefore(time: number, days: number): number {
  return time - days * millisecondsInDay;
}

/** The runs that purchases have closed, oldest first. A purchase before the start closes none. */
export function earlierRuns(start: StreakStart, purchaseTimes: readonly number[]): Run[] {
  const runs: Run[] = [];
  let from = toMillis(start.cleanSince);
  for (const to of purchaseTimes) {
    if (to < from) continue;
    runs.push({ from, to });
    from = to;
  }
  return runs;
}

/** The part of a streak that does not move with the clock. */
export interface Standing {
  since: number;
  bestDays: number;
}

export function standingOf(start: StreakStart, purchaseTimes: readonly number[]): Standing {
  const runs = earlierRuns(start, purchaseTimes);
  const longest = runs.reduce((length, { from, to }) => Math.max(length, to - from), 0);
  return {
    since: runs[runs.length - 1]?.to ?? toMillis(start.cleanSince),
    bestDays: Math.max(start.bestStreakDays, spanBetween(0, longest).days),
  };
}

export type Streak = Span & Standing;

export function streakAt({ since, bestDays }: Standing, now: number): Streak {
  const running = spanBetween(since, now);
  return { ...running, since, bestDays: Math.max(bestDays, running.days) };
}

export interface Milestones {
  /** 0 before the first. */
  latest: number;
  next: number;
}

export function milestonesAt(days: number): Milestones {
  const years = Math.floor(days / DAYS_IN_YEAR);
  const reached = EARLY_MILESTONES.filter((milestone) => milestone <= days);
  return {
    latest: years * DAYS_IN_YEAR || (reached.at(-1) ?? 0),
    next: EARLY_MILESTONES[reached.length] ?? (years + 1) * DAYS_IN_YEAR,
  };
}
