import { Mutex } from 'async-mutex';

import type { KeyValueStore } from '../storage/keyValueStore';

/** `exclusive` for a store that only one running app can reach. */
export function createLocalLocks(): KeyValueStore['exclusive'] {
  const locks = new Map<string, Mutex>();
  return (name, work) => {
    const lock = locks.get(name) ?? new Mutex();
    locks.set(name, lock);
    return lock.runExclusive(work);
  };
}
