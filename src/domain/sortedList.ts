export type Order<Item> = (left: Item, right: Item) => number;

export function compareText(left: string, right: string): number {
  return left < right ? -1 : left > right ? 1 : 0;
}

/** The first index whose item is not `before`, in a list where those that are come first. */
export function partitionPoint<Item>(
  list: readonly Item[],
  before: (item: Item) => boolean
): number {
  let low = 0;
  let high = list.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (before(list[middle] as Item)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** A new sorted list. Only the changed items are compared, so a long list costs just its copy. */
export function updateSorted<Item>(
  list: readonly Item[],
  removed: readonly Item[],
  added: readonly Item[],
  order: Order<Item>
): readonly Item[] {
  if (removed.length === 0 && added.length === 0) return list;
  const gone = new Set(removed);
  const rest = gone.size === 0 ? list : list.filter((item) => !gone.has(item));
  const merged: Item[] = [];
  let copied = 0;
  for (const item of [...added].sort(order)) {
    const next = rest[copied];
    if (next !== undefined && order(next, item) < 0) {
      const place = partitionPoint(rest, (other) => order(other, item) < 0);
      while (copied < place) merged.push(rest[copied++] as Item);
    }
    merged.push(item);
  }
  return merged.concat(rest.slice(copied));
}
