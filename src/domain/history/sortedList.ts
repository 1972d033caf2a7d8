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

function merge<Item>(
  list: readonly Item[],
  added: readonly Item[],
  order: Order<Item>
): readonly Item[] {
  if (list.length === 0) return added;
  const merged: Item[] = [];
  let copied = 0;
  for (const item of added) {
    const next = list[copied];
    if (next !== undefined && order(next, item) < 0) {
      const place = partitionPoint(list, (other) => order(other, item) < 0);
      while (copied < place) merged.push(list[copied++] as Item);
    }
    merged.push(item);
  }
  return merged.concat(list.slice(copied));
}

/** A new sorted list. Only the stretch that changes is walked; the engine copies the rest. */
export function updateSorted<Item>(
  list: readonly Item[],
  removed: readonly Item[],
  added: readonly Item[],
  order: Order<Item>
): readonly Item[] {
  const sortedAdded = [...added].sort(order);
  const extremes = [...removed, ...sortedAdded.slice(0, 1), ...sortedAdded.slice(-1)].sort(order);
  const [first, last] = [extremes[0], extremes.at(-1)];
  if (first === undefined || last === undefined) return list;

  const from = partitionPoint(list, (item) => order(item, first) < 0);
  const to = partitionPoint(list, (item) => order(item, last) <= 0);
  const gone = new Set(removed);
  const stretch = list.slice(from, to).filter((item) => !gone.has(item));
  return list.slice(0, from).concat(merge(stretch, sortedAdded, order), list.slice(to));
}
