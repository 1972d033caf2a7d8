import type { CategoryGroup } from '../categories/categories';
import { standingOf, streakAt, type Standing } from '../categories/streaks';
import { mergeTimes, urgesOfEachCategory, type UrgeIndex } from '../history/urgeIndex';

export interface CategoryStanding {
  category: CategoryGroup;
  standing: Standing;
}

export function standingsOf(
  urgeIndex: UrgeIndex,
  categories: readonly CategoryGroup[]
): CategoryStanding[] {
  return categories.map((category) => {
    const members = urgesOfEachCategory(urgeIndex, category.memberIds);
    const purchaseTimes = mergeTimes(members.map((member) => member.purchaseTimes));
    return { category, standing: standingOf(category, purchaseTimes) };
  });
}

export interface BestStreak {
  category: CategoryGroup;
  days: number;
}

/** The longest run in any category, the running ones included. Of equals, the older category's. */
export function bestStreakAt(
  standings: readonly CategoryStanding[],
  now: number
): BestStreak | undefined {
  let best: BestStreak | undefined;
  for (const { category, standing } of standings) {
    const days = streakAt(standing, now).bestDays;
    if (days > (best?.days ?? 0)) best = { category, days };
  }
  return best;
}
