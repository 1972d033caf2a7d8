const ITEMS_PER_SLICE = 250;
/** Short enough that a tap is answered at once. Drawing more often would cost more than the work. */
const STEP_MS = 100;

const letTheScreenDraw = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

/** Does long work a slice at a time. `onProgress` gets whole percent, and may throw to stop it. */
export async function inSteps<Item, Result>(
  items: readonly Item[],
  work: (slice: readonly Item[], isFirst: boolean) => Result,
  onProgress: (percent: number) => void = () => undefined
): Promise<Result[]> {
  const results: Result[] = [];
  let stepBegan = performance.now();
  for (let first = 0; first < items.length; first += ITEMS_PER_SLICE) {
    if (performance.now() - stepBegan >= STEP_MS) {
      onProgress(Math.floor((100 * first) / items.length));
      await letTheScreenDraw();
      stepBegan = performance.now();
    }
    results.push(work(items.slice(first, first + ITEMS_PER_SLICE), first === 0));
  }
  return results;
}
