import { liveUrges, type StoredEntry } from './entries';

/**
 * `JSON.parse` makes a new string for every value. Pointing equal ones at one string, in entries
 * that have just been parsed, changes no value and saves about a twelfth of a long history's memory.
 */
export function shareRepeatedText(
  entries: readonly StoredEntry[],
  categoryIds: Map<string, string>
): void {
  for (const urge of liveUrges(entries)) {
    const { categoryId, updatedAt } = urge;
    if (urge.decidedAt === updatedAt) urge.decidedAt = updatedAt;
    if (urge.decisionEnteredAt === updatedAt) urge.decisionEnteredAt = updatedAt;
    if (!categoryId) continue;
    const known = categoryIds.get(categoryId);
    if (known) urge.categoryId = known;
    else categoryIds.set(categoryId, categoryId);
  }
}
