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
  let pause: Promise<void> | undefined;
  for (let first = 0; first < items.length; first += ITEMS_PER_STEP) {
    if (first > 0) {
      onProgress(Math.floor((100 * first) / items.length));
      await pause;
    }
    // Asked for first, so that a timer's shortest delay passes during the work.
    if (first + ITEMS_PER_STEP < items.length) pause = letTheScreenDraw();
    results.push(work(items.slice(first, first + ITEMS_PER_STEP), first === 0));
  }
  return results;
}
