import { millisecondsInDay } from 'date-fns/constants';

import { toMillis } from '../../../shared/time';
import type { CategoryStanding } from '../progress/bestStreak';
import { milestonesAt, streakAt } from './streaks';

export interface ReachedMilestone {
  category: string;
  days: number;
  at: number;
}

/**
 * Each running streak's latest milestone, the longest first. It leaves out those up to `seenUntil`,
 * and those from before their category was added.
 */
export function unseenMilestones(
  standings: readonly CategoryStanding[],
  seenUntil: number,
  now: number
): ReachedMilestone[] {
  return standings
    .flatMap(({ category, standing }) => {
      const days = milestonesAt(streakAt(standing, now).days).latest;
      const at = standing.since + days * millisecondsInDay;
      const isNews = days > 0 && at > Math.max(seenUntil, toMillis(category.createdAt));
      return isNews ? [{ category: category.name, days, at }] : [];
    })
    .sort((one, other) => other.days - one.days);
}
