import { createStore, delMany, getMany, keys as allKeys, setMany } from 'idb-keyval';

import { withDatabaseLock } from '../device/databaseLock';
import { withWebLock } from '../device/webLocks';
import { createLocalLocks } from '../device/localLocks';
import type { KeyValueStore } from './keyValueStore';

const NAME = 'impulse-spending-pause';

/** IndexedDB, because AsyncStorage on the web is localStorage and fills at about 5 MB. */
export function createDeviceStorage(): KeyValueStore {
  const store = createStore(NAME, 'values');
  const tabs = new BroadcastChannel(NAME);
  const inTurn = createLocalLocks();
  const writeMany: KeyValueStore['writeMany'] = async (pairs) => {
    await setMany(pairs, store);
    tabs.postMessage(pairs.map(([key]) => key));
  };
  return {
    keys: () => allKeys<string>(store),
    async read(keys) {
      const values = await getMany<unknown>([...keys], store);
      return values.map((value) => (value === undefined ? null : String(value)));
    },
    write: (key, value) => writeMany([[key, value]]),
    writeMany,
    async remove(keys) {
      await delMany([...keys], store);
      tabs.postMessage(keys);
    },
    exclusive: (name, work) =>
      isSecureContext
        ? withWebLock(`${NAME}/${name}`, work)
        : inTurn(name, () => withDatabaseLock(`${NAME}/lock/${name}`, work)),
    onOutsideChange(listener) {
      const onMessage = ({ data }: MessageEvent<string[]>): void => listener(data);
      tabs.addEventListener('message', onMessage);
      return () => tabs.removeEventListener('message', onMessage);
    },
  };
}
