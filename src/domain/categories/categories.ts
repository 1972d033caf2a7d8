import type { Category } from '../../../shared/records';
import { toIso } from '../../../shared/time';
import { ensure } from '../refusal';
import { revise } from '../revisions';
import { compareText, type Order } from '../history/sortedList';
import { earlierRuns, type StreakStart } from './streaks';

/**
 * A category as the user knows it. Two devices can each create "Coffee" before they sync, so it
 * may stand for several records.
 */
export interface CategoryGroup extends StreakStart, Pick<Category, 'id' | 'name' | 'emoji'> {
  memberIds: string[];
}

export interface CategoryDetails {
  name: string;
  emoji: string;
  cleanSince: number;
}

/** Equal for names that differ only in case, spacing or Unicode form. */
function nameKey(name: string): string {
  // Going through upper case also folds ß and the final sigma.
  return name.normalize('NFKC').toLowerCase().toUpperCase().normalize().replace(/\s+/g, ' ').trim();
}

const byCreation: Order<Category> = (left, right) =>
  compareText(left.createdAt, right.createdAt) || compareText(left.id, right.id);

export function groupCategories(categories: Iterable<Category>): CategoryGroup[] {
  const groups = new Map<string, CategoryGroup>();
  for (const { id, name, emoji, cleanSince, bestStreakDays } of [...categories].sort(byCreation)) {
    const key = nameKey(name);
    const group = groups.get(key) ?? { id, name, emoji, cleanSince, bestStreakDays, memberIds: [] };
    group.memberIds.push(id);
    if (cleanSince < group.cleanSince) group.cleanSince = cleanSince;
    group.bestStreakDays = Math.max(group.bestStreakDays, bestStreakDays);
    groups.set(key, group);
  }
  return [...groups.values()];
}

export function findByName(
  groups: readonly CategoryGroup[],
  name: string
): CategoryGroup | undefined {
  const key = nameKey(name);
  return groups.find((group) => nameKey(group.name) === key);
}

export function createCategory(id: string, details: CategoryDetails, now: number): Category {
  return {
    id,
    ...details,
    cleanSince: toIso(details.cleanSince),
    bestStreakDays: 0,
    createdAt: toIso(now),
    updatedAt: toIso(now),
    deleted: false,
  };
}

/** A corrected start must come before this, so that it never erases a later run. */
export function firstPurchaseOf(
  group: StreakStart,
  purchaseTimes: readonly number[]
): number | undefined {
  return earlierRuns(group, purchaseTimes)[0]?.to;
}

export function editCategory(
  members: readonly Category[],
  { cleanSince, ...changes }: Partial<CategoryDetails>,
  firstPurchase: number | undefined,
  now: number
): Category[] {
  ensure((cleanSince ?? -Infinity) < (firstPurchase ?? Infinity), 'startAfterPurchase');
  const start = cleanSince === undefined ? {} : { cleanSince: toIso(cleanSince) };
  return members.map((member) => revise(member, { ...changes, ...start }, now));
}
