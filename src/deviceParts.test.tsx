import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';

import { byId, onFakeTimers, parkThroughForm, pause, tap } from './__fixtures__/screens';
import { assembleForDevice } from './deviceParts';
import { Root } from './navigation/Root';
import { resetPhone } from './services/reminders/__fixtures__/phoneNotifications';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock('expo-notifications', () => ({
  PermissionStatus: jest.requireActual('expo').PermissionStatus,
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  ...jest.requireActual('./services/reminders/__fixtures__/phoneNotifications')
    .notificationFunctions,
}));
jest.mock('expo-crypto', () => ({
  getRandomBytes: (count) => new Uint8Array(jest.requireActual('node:crypto').randomBytes(count)),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'pl-PL', decimalSeparator: ',', regionCode: 'PL' }],
  getCalendars: () => [{ firstWeekday: 2 }],
}));

onFakeTimers();
beforeEach(() => resetPhone());

async function launch() {
  const parts = assembleForDevice();
  render(<Root {...parts} />);
  await pause(0);
  await pause();
  return parts;
}

test('built from a phone’s own parts, the app keeps an urge in AsyncStorage across a restart', async () => {
  await AsyncStorage.setItem('language', 'en');
  await launch();
  await parkThroughForm('Żółta kurtka', '249,99 zł');
  await screen.unmountAsync();

  const { app } = await launch();
  expect(app.locale.store.getState().formats.weekStartsOn).toBe(1);
  await tap(/^Żółta kurtka/);
  await tap('Let it go now');
  expect(byId('kept-total')).toHaveTextContent('249,99 zł');
  const key = (await AsyncStorage.getAllKeys()).find((stored) => stored.includes('/urge/'));
  expect(await AsyncStorage.getItem(key)).toMatch(/"[\da-f]{8}-[\da-f]{4}-4[\da-f-]{21}".*"kept"/);
});
