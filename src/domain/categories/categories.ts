import type { Category } from '../../../shared/records';
import { toIso, toMillis } from '../../../shared/time';
import { ensure } from '../refusal';
import { revise } from '../revisions';
import { compareText, type Order } from '../history/sortedList';
import { standingOf, streakAt, type StreakHistory, type StreakStart } from './streaks';

/**
 * A category as the user knows it. Two devices can each create "Coffee" before they sync, so it
 * may stand for several records.
 */
export interface CategoryGroup
  extends StreakStart, Pick<Category, 'id' | 'name' | 'emoji' | 'createdAt'> {
  memberIds: string[];
}

export interface CategoryDetails {
  name: string;
  emoji: string;
  cleanSince: number;
  bestStreakDays?: number;
}

/** Equal for names that differ only in case, spacing, invisible marks or Unicode form. */
export function nameKey(name: string): string {
  // Going through upper case also folds ß and the final sigma.
  return name
    .replace(/[\u00ad\u200b\u2060]/g, '')
    .normalize('NFKC')
    .toLowerCase()
    .toUpperCase()
    .normalize()
    .replace(/\s+/g, ' ')
    .trim();
}

const byCreation: Order<Category> = (left, right) =>
  compareText(left.createdAt, right.createdAt) || compareText(left.id, right.id);

export function groupCategories(categories: Iterable<Category>): CategoryGroup[] {
  const groups = new Map<string, CategoryGroup>();
  for (const { id, name, emoji, createdAt, cleanSince, bestStreakDays } of [...categories].sort(
    byCreation
  )) {
    const key = nameKey(name);
    const group = groups.get(key) ?? {
      id,
      name,
      emoji,
      createdAt,
      cleanSince,
      bestStreakDays,
      memberIds: [],
    };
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
  ensure(details.cleanSince <= now, 'inFuture');
  return {
    id,
    ...details,
    cleanSince: toIso(details.cleanSince),
    bestStreakDays: details.bestStreakDays ?? 0,
    createdAt: toIso(now),
    updatedAt: toIso(now),
    deleted: false,
  };
}

export function movesPastPurchase(
  { start, purchaseTimes }: StreakHistory,
  cleanSince: number
): boolean {
  const from = toMillis(start.cleanSince);
  return purchaseTimes.some((time) => from <= time && time < cleanSince);
}

/** The start and best after an edit. A move past a purchase would lose runs, so their best is stored. */
export function editedStart(
  history: StreakHistory,
  { cleanSince, bestStreakDays }: Partial<CategoryDetails>,
  now: number
): StreakStart {
  const { start, purchaseTimes } = history;
  const bestToKeep =
    cleanSince !== undefined && movesPastPurchase(history, cleanSince)
      ? streakAt(standingOf(start, purchaseTimes), now).bestDays
      : start.bestStreakDays;
  return {
    cleanSince: cleanSince === undefined ? start.cleanSince : toIso(cleanSince),
    bestStreakDays: bestStreakDays ?? bestToKeep,
  };
}

/** `member` is one of the records that make up the category whose `history` this is. */
export function editCategory(
  member: Category,
  changes: Partial<CategoryDetails>,
  history: StreakHistory,
  now: number
): Category {
  ensure((changes.cleanSince ?? now) <= now, 'inFuture');
  return revise(member, { ...changes, ...editedStart(history, changes, now) }, now);
}
