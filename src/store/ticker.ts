import { millisecondsInSecond } from 'date-fns/constants';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from '../services/device/clock';

/** The one clock behind every countdown and streak on screen. */
export interface Ticker {
  store: StoreApi<{ now: number }>;
  tick(): void;
  /** Returns a function that stops it. */
  start(): () => void;
}

export function createTicker(clock: Clock): Ticker {
  const store = createStore(() => ({ now: clock.now() }));
  const tick = (): void => store.setState({ now: clock.now() });
  return {
    store,
    tick,
    start() {
      const timer = setInterval(tick, millisecondsInSecond);
      return () => clearInterval(timer);
    },
  };
}
