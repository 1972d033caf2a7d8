import type { Currency } from '../../../shared/currencies';
import type { CategoryGroup } from '../categories/categories';
import { urgesOfEachCategory, type UrgeIndex } from '../history/urgeIndex';
import { amountIn, type Money } from '../money/amounts';

export interface KeptInCategory {
  /** Undefined for urges with no category, or with one that has been deleted. */
  category: CategoryGroup | undefined;
  kept: Money;
  /** Its part of the total, from 0 to 1. */
  share: number;
}

/** Largest first, without the categories in which nothing was kept. */
export function keptByCategory(
  urgeIndex: UrgeIndex,
  categories: readonly CategoryGroup[],
  currency: Currency
): KeptInCategory[] {
  const total = amountIn(urgeIndex.tally.kept, currency).minor;
  const named = categories.map((category) => ({
    category,
    minor: urgesOfEachCategory(urgeIndex, category.memberIds).reduce(
      (sum, { tally }) => sum + amountIn(tally.kept, currency).minor,
      0
    ),
  }));
  const rest = named.reduce((left, { minor }) => left - minor, total);
  return [...named, { category: undefined, minor: rest }]
    .filter(({ minor }) => minor > 0)
    .sort((left, right) => right.minor - left.minor)
    .map(({ category, minor }) => ({ category, kept: { minor, currency }, share: minor / total }));
}
