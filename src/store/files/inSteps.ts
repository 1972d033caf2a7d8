/** Few enough that a phone answers a tap, and draws the progress, between two steps. */
const ITEMS_PER_STEP = 1_000;

const letTheScreenDraw = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

/** Does long work a slice at a time. `onProgress` gets whole percent, and may throw to stop it. */
export async function inSteps<Item, Result>(
  items: readonly Item[],
  work: (slice: readonly Item[], isFirst: boolean) => Result,
  onProgress: (percent: number) => void = () => undefined
): Promise<Result[]> {
  const results: Result[] = [];
  for (let first = 0; first < items.length; first += ITEMS_PER_STEP) {
    if (first > 0) {
      onProgress(Math.floor((100 * first) / items.length));
      await letTheScreenDraw();
    }
    results.push(work(items.slice(first, first + ITEMS_PER_STEP), first === 0));
  }
  return results;
}
