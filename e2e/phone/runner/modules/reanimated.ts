import type { StandIn } from '../engine/nativeModules';

/** Worklets takes an object that claims every key for a native one. */
const handle = (): object => new Proxy({}, { has: () => true });
const runsNothing = (answers: object = {}): object =>
  new Proxy(answers, { get: (known, name) => Reflect.get(known, name) ?? handle });

/**
 * Reanimated and its worklets, which the keyboard library loads. No worklet runs here, so a style
 * that one would animate keeps its first value. The app has none.
 */
export const standIn: StandIn = () => ({
  turbo: { WorkletsModule: {}, ReanimatedModule: { installTurboModule: () => true } },
  globals: {
    __workletsModuleProxy: runsNothing(),
    __reanimatedModuleProxy: runsNothing({ getSettledUpdates: () => [] }),
  },
});
