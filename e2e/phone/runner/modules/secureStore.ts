import type { StandIn } from '../engine/nativeModules';
import type { Phone } from '../phone';
import { stateOf } from '../stateOf';

export const keychainOf = stateOf((_phone: Phone) => new Map<string, string>());

const ACCESS_LEVELS = [
  'AFTER_FIRST_UNLOCK',
  'AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY',
  'ALWAYS',
  'WHEN_PASSCODE_SET_THIS_DEVICE_ONLY',
  'ALWAYS_THIS_DEVICE_ONLY',
  'WHEN_UNLOCKED',
  'WHEN_UNLOCKED_THIS_DEVICE_ONLY',
];

export const standIn: StandIn = (app) => {
  const keychain = keychainOf(app.phone);
  return {
    expo: {
      ExpoSecureStore: {
        ...Object.fromEntries(ACCESS_LEVELS.map((name, index) => [name, index])),
        getValueWithKeyAsync: (key: string) => app.later(() => keychain.get(key) ?? null),
        setValueWithKeyAsync: (value: string, key: string) =>
          app.later(() => void keychain.set(key, value)),
        deleteValueWithKeyAsync: (key: string) => app.later(() => void keychain.delete(key)),
      },
    },
  };
};
