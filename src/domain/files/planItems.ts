import { millisecondsInHour } from 'date-fns/constants';

import type { Urge } from '../../../shared/records';
import { toIso } from '../../../shared/time';
import { cached } from '../cached';
import { createCategory, nameKey } from '../categories/categories';
import type { Money } from '../money/amounts';
import { isAllowed, settingsInEffect } from '../tiers';
import { decisionFields, hasTimeLeft, park, type NewUrge } from '../urges/urges';
import { emptyPlan, withoutRepeats, type Held, type ImportPlan } from './importPlan';
import type { Item, ItemHistory } from './item';
import { matchUrges, type Sought } from './matchUrges';

export interface ItemAnswers {
  /** By row, for those that came with none. */
  prices: ReadonlyMap<number, Money>;
  /** Rows with no status are then ready at once. */
  hasWaited: boolean;
}

interface Maker {
  now: number;
  newId(): string;
  emojiFor(categoryName: string): string;
}

function urgeWithHistory(details: NewUrge, history: ItemHistory, now: number): Urge {
  const { status } = history;
  if (status === 'kept' || status === 'bought') {
    const decidedAt = history.decidedAt ?? history.parkedAt ?? now;
    const parkedAt = history.parkedAt ?? decidedAt;
    const decision = decisionFields(status, decidedAt, decidedAt);
    return Object.assign(park(details, parkedAt), decision, {
      neverParked: status === 'bought' && parkedAt === decidedAt,
      // Not now, so that a backup's later copy of this urge still wins.
      updatedAt: decision.decidedAt,
    });
  }
  const waited = status === 'ready' ? details.coolHours * millisecondsInHour : 0;
  const urge = park(details, history.parkedAt ?? now - waited);
  return status === 'ready' && hasTimeLeft(urge, now) ? { ...urge, status } : urge;
}

function sought({ id, name, link, price, history }: Item): Sought {
  const time = history?.decidedAt;
  return { id, name, link, price, decidedAt: time === undefined ? null : toIso(time) };
}

/** A table or a list only adds. */
export function planItems(
  rows: readonly Item[],
  { prices, hasWaited }: ItemAnswers,
  held: Held,
  { now, newId, emojiFor }: Maker
): ImportPlan {
  const plan = emptyPlan();
  const { defaultCoolHours } = settingsInEffect(held.settings, held.isPro);
  const categoryIds = new Map(held.categories.map(({ name, id }) => [nameKey(name), id]));
  const keysByName = cached<string>();

  function categoryIdFor(name: string): string | null {
    const key = keysByName(name, () => nameKey(name));
    const known = categoryIds.get(key);
    if (known) return known;
    if (!isAllowed({ to: 'addCategory', categoryCount: categoryIds.size }, held.isPro)) {
      plan.uncategorised += 1;
      return null;
    }
    const category = createCategory(newId(), { name, emoji: emojiFor(name), cleanSince: now }, now);
    plan.added.categories.push(category);
    categoryIds.set(key, category.id);
    return category.id;
  }

  /** A wait that has begun keeps its length, as after a refund. */
  function lengthOf({ coolHours: hours, parkedAt }: Partial<ItemHistory> = {}): number {
    const isKept =
      hours && (parkedAt !== undefined || isAllowed({ to: 'coolFor', hours }, held.isPro));
    return isKept ? hours : defaultCoolHours;
  }

  const items = withoutRepeats(rows);
  const matches = matchUrges(items, sought, held.urges);
  const fresh = items.filter((_, index) => !matches[index]);
  plan.alreadyHere = items.length - fresh.length;
  plan.withoutPrice = fresh.filter(({ price }) => price === null);

  const noHistory: ItemHistory = { status: hasWaited ? 'ready' : 'cooling' };
  for (const item of fresh) {
    const { row, id, name, link, note, category, history } = item;
    const price = item.price ?? prices.get(row);
    if (!price) continue;
    const details: NewUrge = {
      id: id ?? newId(),
      name,
      priceMinor: price.minor,
      currency: price.currency,
      categoryId: category ? categoryIdFor(category) : null,
      note: note || null,
      link,
      coolHours: lengthOf(history),
    };
    plan.added.urges.push(urgeWithHistory(details, history ?? noHistory, now));
    if (!history) plan.withoutStatus += 1;
  }
  return plan;
}
