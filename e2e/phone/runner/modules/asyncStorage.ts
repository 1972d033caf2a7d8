import type { StandIn } from '../engine/nativeModules';
import type { Phone } from '../phone';
import { stateOf } from '../stateOf';

type Answer = (errors: object | null, result?: unknown) => void;

/** Android reads a row through a window of this size. */
const ANDROID_ROW_BYTES = 2 * 1024 * 1024;

/** AsyncStorage. While `isFull`, no value may grow. While `isBroken`, every call fails. */
export const storageOf = stateOf((_phone: Phone) => ({
  values: new Map<string, string>(),
  isFull: false,
  isBroken: false,
}));

export const standIn: StandIn = (app) => {
  const storage = storageOf(app.phone);

  function read(key: string): [string, string | null] {
    const value = storage.values.get(key) ?? null;
    if (app.phone.os === 'android' && Buffer.byteLength(value ?? '') > ANDROID_ROW_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return [key, value];
  }

  function write([key, value]: [string, string]): void {
    if (storage.isFull && value.length > (storage.values.get(key)?.length ?? 0)) {
      throw new Error('database or disk is full');
    }
    storage.values.set(key, value);
  }

  function fail(): never {
    throw new Error('disk I/O error');
  }

  const run = (answer: Answer, work: () => unknown): void =>
    void app.later(storage.isBroken ? fail : work).then(
      (result) => answer(null, result),
      ({ message }: Error) => answer([{ message }])
    );

  return {
    turbo: {
      RNCAsyncStorage: {
        getAllKeys: (answer: Answer) => run(answer, () => [...storage.values.keys()]),
        multiGet: (keys: string[], answer: Answer) => run(answer, () => keys.map(read)),
        multiSet: (pairs: [string, string][], answer: Answer) =>
          run(answer, () => pairs.forEach(write)),
        multiRemove: (keys: string[], answer: Answer) =>
          run(answer, () => keys.forEach((key) => storage.values.delete(key))),
      },
      // Other platforms' names for it, which the library tries first.
      PlatformLocalStorage: null,
      RNC_AsyncSQLiteDBStorage: null,
    },
  };
};
