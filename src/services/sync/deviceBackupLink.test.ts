import { TestDevice } from '../../__fixtures__/testDevice';
import { readApiUrl } from '../../config/apiUrl';
import { createDeviceBackupLink } from './deviceBackupLink';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock('./account/authorizeInBrowser', () => ({ authorizeInBrowser: async () => null }));

afterEach(() => void delete process.env.EXPO_PUBLIC_API_URL);

test.each([
  ['', 'failed'],
  ['pause.example.com', 'failed'],
  ['https://pause.example.com', 'cancelled'],
])('with the address "%s", a sign-in that the user would close is %s', async (address, outcome) => {
  process.env.EXPO_PUBLIC_API_URL = address;
  const device = new TestDevice({ loadBackupLink: async () => createDeviceBackupLink() });
  const app = await device.launch();

  expect(await app.backup.signIn('delete')).toBe(outcome);
  device.kill();
});

test('the address loses its trailing slash', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://pause.example.com/';
  expect(readApiUrl()).toBe('https://pause.example.com');
});
