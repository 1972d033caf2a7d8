import { UNTOUCHED, type Category, type Settings, type Urge } from '../../../shared/records';
import { nameKey } from '../categories/categories';
import { isSameContent, revertTo } from '../revisions';
import { isAllowed } from '../tiers';
import type { Copy } from './copyFormat';
import { emptyPlan, withoutRepeats, type Held, type ImportPlan } from './importPlan';
import { finderById, matchUrges, soughtAs } from './matchUrges';

/** Undefined unless the copy is newer and says something else. */
function updateOf<Kept extends Urge | Category>(held: Kept, copied: Kept): Kept | undefined {
  if (copied.updatedAt <= held.updatedAt) return undefined;
  const renamed = { ...copied, id: held.id, originalId: held.originalId };
  return isSameContent(renamed, held)
    ? undefined
    : revertTo(renamed, held, Date.parse(copied.updatedAt));
}

/** On an unused device even untouched settings arrive, as the total is kept in their currency. */
function settingsFrom(
  copied: Settings | undefined,
  { settings, urges }: Held
): Settings | undefined {
  if (!copied || isSameContent(copied, settings)) return undefined;
  const isUnused = settings.updatedAt === UNTOUCHED && urges.length === 0;
  return isUnused || copied.updatedAt > settings.updatedAt ? copied : undefined;
}

export function planCopy(copy: Copy, held: Held): ImportPlan {
  const plan = { ...emptyPlan(), settings: settingsFrom(copy.settings, held), edits: copy.edits };

  const findCategory = finderById(held.categories);
  const names = new Set(held.categories.map(({ name }) => nameKey(name)));
  const idsHere = new Map<string | null, string>();
  const leftOut = new Set<string | null>();
  const hasRoomFor = (name: string): boolean =>
    held.categories.length === 0 ||
    names.has(nameKey(name)) ||
    isAllowed({ to: 'addCategory', categoryCount: names.size }, held.isPro);

  for (const category of withoutRepeats(copy.categories)) {
    const match = findCategory(category);
    if (match) {
      idsHere.set(category.id, match.id);
      const update = updateOf(match, category);
      if (update) plan.updated.categories.push(update);
    } else if (hasRoomFor(category.name)) {
      names.add(nameKey(category.name));
      plan.added.categories.push(category);
    } else {
      // Its urges keep its id, so they join it if the copy is opened again with Pro.
      leftOut.add(category.id);
    }
  }

  const urges = withoutRepeats(copy.urges);
  const matches = matchUrges(urges, soughtAs, held.urges);
  urges.forEach((copied, index) => {
    const categoryId = idsHere.get(copied.categoryId) ?? copied.categoryId;
    const urge = categoryId === copied.categoryId ? copied : { ...copied, categoryId };
    const match = matches[index];
    const update = match?.isSameRecord && updateOf(match.urge, urge);
    if (update) plan.updated.urges.push(update);
    else if (match) plan.alreadyHere += 1;
    else plan.added.urges.push(urge);
    if (!match && leftOut.has(categoryId)) plan.uncategorised += 1;
  });
  return plan;
}
