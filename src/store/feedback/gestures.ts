import { createStore, type StoreApi } from 'zustand/vanilla';

/** Longer than a double tap, and shorter than it takes to read what has moved into place. */
const SETTLE_MS = 500;

/** For actions after which another button slides under the finger. */
export interface Gestures {
  /** While `settling`, those buttons take no taps. */
  store: StoreApi<{ settling: boolean }>;
  /** Does nothing if an earlier gesture is under way or settling. */
  once(action: () => Promise<unknown>): Promise<void>;
}

export function createGestures(): Gestures {
  const store = createStore(() => ({ settling: false }));
  let isUnderWay = false;
  return {
    store,
    async once(action) {
      if (isUnderWay || store.getState().settling) return;
      isUnderWay = true;
      try {
        await action();
        store.setState({ settling: true });
        setTimeout(() => store.setState({ settling: false }), SETTLE_MS);
      } finally {
        isUnderWay = false;
      }
    },
  };
}
