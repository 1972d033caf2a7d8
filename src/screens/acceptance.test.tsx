import { act, screen } from '@testing-library/react-native';

import { MemoryDisk } from '../__fixtures__/memoryStorage';
import { aCategory, anUrge } from '../__fixtures__/records';
import {
  byId,
  control,
  onFakeTimers,
  openApp,
  openAppWith,
  parkThroughForm,
  pause,
  pickLength,
  reopenApp,
  tap,
  type,
} from '../__fixtures__/screens';
import { DAY, HOUR, ready, START, TestDevice } from '../__fixtures__/testDevice';
import { MemoryCloud } from '../services/sync/__fixtures__/memoryCloud';
import { CloudDevice } from '../store/backup/__fixtures__/cloudDevice';

onFakeTimers();

const onlyUrge = (device) => {
  expect(device.state.urges.size).toBe(1);
  return [...device.state.urges.values()][0];
};
const waitOf = ({ parkedAt, endsAt }) => (Date.parse(endsAt) - Date.parse(parkedAt)) / HOUR;

/** The app on screen and a second device, both signed in to one account. */
async function twoDevices(contents = {}) {
  const cloud = new MemoryCloud(() => START);
  const phone = await openAppWith({ ...contents, isPro: true }, new CloudDevice(cloud));
  await tap('Settings', 'tab');
  await tap('Sign in');
  const other = new CloudDevice(cloud);
  await (await other.launch()).pro.buy();
  await other.signIn();
  return { phone, other, cloud };
}

test('1. Empty start', async () => {
  await openApp(new TestDevice({ regionCurrency: 'EUR' }));
  expect(screen.getByText('Nothing on ice. Park your next urge.')).toBeOnTheScreen();
  expect(byId('kept-total')).toHaveTextContent('€0.00');
  await tap('Settings', 'tab');
  expect(control('Lime', 'radio')).toBeChecked();
});

test('2. Park an urge', async () => {
  const clothes = aCategory('Clothes', START);
  const device = await openAppWith({ categories: [clothes] });
  await parkThroughForm('Sneakers', '89.99', 'Clothes');
  await reopenApp(device);
  expect(control('Sneakers, $89.99, Clothes, 3 days left')).toBeOnTheScreen();
  expect(byId('countdown')).toHaveTextContent('72:00:00');
  expect(onlyUrge(device)).toMatchObject({ priceMinor: 8999, categoryId: clothes.id });
  expect(waitOf(onlyUrge(device))).toBe(72);
});

test('3. Timer ends', async () => {
  const device = await openAppWith({ urges: [anUrge(START)] });
  expect(screen.queryByText('Ready to decide')).toBeNull();
  device.now += 72 * HOUR;
  await reopenApp(device);
  expect(screen.getByText('Ready to decide')).toBeOnTheScreen();
  expect(control('Let it go, Sneakers')).toBeOnTheScreen();
});

test('4. Let it go', async () => {
  const device = await openAppWith({ urges: [ready()] });
  await tap('Let it go, Sneakers');
  expect(byId('kept-total')).toHaveTextContent('$89.99');
  expect(onlyUrge(device).status).toBe('kept');
  await tap('Progress', 'tab');
  expect(byId('xp')).toHaveTextContent('60');
});

test('5. Buy it', async () => {
  const coffee = aCategory('Coffee', START - 5 * DAY, { bestStreakDays: 3 });
  await openAppWith({ categories: [coffee], urges: [ready({ categoryId: coffee.id })] });
  expect(screen.getByText('Restarts your 5-day Coffee streak')).toBeOnTheScreen();
  await tap('Buy it, Sneakers');
  expect(byId('kept-total')).toHaveTextContent('$0.00');
  await tap('Categories', 'tab');
  expect(byId('streak-days')).toHaveTextContent('0');
  expect(byId('best-streak')).toHaveTextContent('5');
});

test('6. Free category limit', async () => {
  const device = await openAppWith({
    categories: [...'abcde'].map((name) => aCategory(name, START)),
  });
  await tap('Categories', 'tab');
  await tap('Add category');
  expect(screen.getByText('Unlimited categories')).toBeOnTheScreen();
  expect(device.state.categories).toHaveLength(5);
});

test('7. Pro cooling length', async () => {
  const device = await openAppWith({ isPro: true });
  await tap('Park an urge');
  await type('Name', 'Sofa');
  await type('Price', '900');
  await pickLength(0, 20);
  await tap('Save');
  expect(screen.getByText('Choose a length from 24 hours to 14 days.')).toBeOnTheScreen();
  expect(device.state.urges.size).toBe(0);
  await pickLength(14, 0);
  await tap('Save');
  expect(waitOf(onlyUrge(device))).toBe(336);
});

test('8. Pro unlock', async () => {
  const device = await openAppWith();
  await tap('Settings', 'tab');
  await tap('Violet, locked', 'radio');
  await tap('Buy');
  expect(control('Violet', 'radio')).toBeChecked();

  await screen.unmountAsync();
  device.disk = new MemoryDisk();
  await openApp(device);
  await tap('Restore Pro and your backup');
  await tap('Restore');
  await tap('Settings', 'tab');
  expect(screen.getByText('Pro is on')).toBeOnTheScreen();
});

test('9. CSV export', async () => {
  const device = await openAppWith({
    isPro: true,
    urges: [ready(), ready(), ready({ name: 'Lamp, brass' })],
  });
  await tap('Settings', 'tab');
  await tap('Export CSV');
  expect(device.files.shared.text.split('\r\n')).toHaveLength(4);
  expect(device.files.shared.text).toContain(',"Lamp, brass",89.99,');
});

test('10. Sync while offline', async () => {
  const { phone, other } = await twoDevices();
  phone.goOffline();
  await tap('Home', 'tab');
  await parkThroughForm('Sneakers', '89.99');
  await tap('Settings', 'tab');
  await tap('Sync now');
  expect(byId('sync-status')).toHaveTextContent('Backup paused. Will retry');

  act(() => phone.goOnline());
  await pause();
  await other.sync();
  other.kill();
  expect(other.urgeNames).toEqual(['Sneakers']);
});

test('11. Delete all data', async () => {
  const { other, cloud } = await twoDevices({
    urges: [ready()],
    categories: [aCategory('Coffee', START)],
  });
  other.kill();
  expect(other.urgeNames).toEqual(['Sneakers']);
  await tap('Delete all data');
  await tap('Delete everything');
  expect(screen.getByText('Type DELETE in capital letters.')).toBeOnTheScreen();
  await type('Type DELETE to confirm', 'DELETE');
  await tap('Delete everything');
  expect(screen.getByText('Nothing on ice. Park your next urge.')).toBeOnTheScreen();

  const fresh = new CloudDevice(cloud);
  await (await fresh.launch()).pro.buy();
  await fresh.signIn();
  fresh.kill();
  expect(fresh.backup.lastSyncAt).not.toBeNull();
  expect(fresh.state).toMatchObject({ totals: { urges: 0 }, categories: [] });
});

test('12. Notification denied', async () => {
  const device = await openAppWith();
  device.notifier.answer = 'denied';
  await parkThroughForm('Sneakers', '89.99');
  expect(onlyUrge(device).name).toBe('Sneakers');
  await tap('Settings', 'tab');
  expect(screen.getByText(/Notifications are blocked/)).toBeOnTheScreen();
  expect(control('Open system settings')).toBeOnTheScreen();
});
