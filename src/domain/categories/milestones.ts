import { millisecondsInDay } from 'date-fns/constants';

import { toMillis } from '../../../shared/time';
import type { CategoryGroup } from './categories';
import { milestonesAt, type Streak } from './streaks';

export interface ReachedMilestone {
  days: number;
  at: number;
}

/** The running streak's latest milestone, unless it came before the category was even added. */
export function latestMilestone(
  { createdAt }: CategoryGroup,
  streak: Streak
): ReachedMilestone | null {
  const days = milestonesAt(streak.days).latest;
  const at = streak.since + days * millisecondsInDay;
  return days > 0 && at > toMillis(createdAt) ? { days, at } : null;
}
