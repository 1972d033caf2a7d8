import { DeviceEventEmitter } from 'react-native';

import { onReconnect } from './onReconnect';

// The library is real. Only its native half is replaced.
jest.mock('@react-native-community/netinfo/lib/commonjs/internal/nativeModule', () => ({
  __esModule: true,
  default: {
    configure: () => undefined,
    getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
    addListener: () => undefined,
    removeListeners: () => undefined,
  },
}));

async function setConnected(isConnected: boolean) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'wifi', isConnected });
  await jest.advanceTimersByTimeAsync(120_000);
}

test('reports the network’s return, and never probes a host to find out', async () => {
  jest.useFakeTimers();
  const probe = jest.fn(() => new Promise<never>(() => undefined));
  globalThis.fetch = probe;
  const listener = jest.fn();
  const stop = onReconnect(listener);

  await setConnected(true);
  await setConnected(false);
  expect(listener).not.toHaveBeenCalled();
  await setConnected(true);
  await setConnected(true);
  stop();
  await setConnected(false);
  await setConnected(true);

  expect(listener).toHaveBeenCalledTimes(1);
  expect(probe).not.toHaveBeenCalled();
});
