import AsyncStorage from '@react-native-async-storage/async-storage';

import { createLocalLocks } from '../device/localLocks';
import type { KeyValueStore } from './keyValueStore';

export function createDeviceStorage(): KeyValueStore {
  return {
    keys: () => AsyncStorage.getAllKeys(),
    async read(keys) {
      if (keys.length === 0) return [];
      const values = new Map(await AsyncStorage.multiGet(keys));
      return keys.map((key) => values.get(key) ?? null);
    },
    write: (key, value) => AsyncStorage.setItem(key, value),
    writeMany: (pairs) => AsyncStorage.multiSet(pairs),
    async remove(keys) {
      if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    },
    exclusive: createLocalLocks(),
    onOutsideChange: () => () => undefined,
  };
}
