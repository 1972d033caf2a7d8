import * as SecureStore from 'expo-secure-store';

import type { Secrets } from './secrets';

// "This device only" keeps the iOS keychain entry out of backups and transfers to a new phone.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceSecrets: Secrets = {
  read: (name) => SecureStore.getItemAsync(name, options),
  write: (name, value) => SecureStore.setItemAsync(name, value, options),
  remove: (name) => SecureStore.deleteItemAsync(name, options),
};
