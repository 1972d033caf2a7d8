import { screen } from '@testing-library/react-native';

import { aCategory, anUrge } from '../__fixtures__/records';
import { control, onFakeTimers, openAppWith, tap, type } from '../__fixtures__/screens';
import { START } from '../__fixtures__/testDevice';
import { MemoryCloud } from '../services/sync/__fixtures__/memoryCloud';
import { CloudDevice } from '../store/backup/__fixtures__/cloudDevice';

onFakeTimers();

const fiveCategories = () => ({ categories: [...'abcde'].map((name) => aCategory(name, START)) });

test('paying on the way to a sixth category opens its form', async () => {
  const device = await openAppWith(fiveCategories());
  await tap('Categories', 'tab');
  await tap('Add category');
  await tap('Buy');
  await type('Name', 'Plants');
  await tap('Save');
  expect(device.state.categories).toHaveLength(6);
});

test('paying on the way to a theme picks it', async () => {
  await openAppWith();
  await tap('Settings', 'tab');
  await tap('Sky, locked', 'radio');
  await tap('Buy');
  expect(control('Sky', 'radio')).toBeChecked();
});

test('paying on the way to an export makes the file', async () => {
  const device = await openAppWith({ urges: [anUrge(START)] });
  await tap('Settings', 'tab');
  await tap(/^Export CSV/);
  await tap('Buy');
  expect(device.files.shared.text).toContain(',Sneakers,89.99,');
});

test('paying on the way to backup signs in', async () => {
  await openAppWith(undefined, new CloudDevice(new MemoryCloud(() => START)));
  await tap('Settings', 'tab');
  await tap(/^Sign in/);
  await tap('Buy');
  expect(screen.getByTestId('sync-status')).toHaveTextContent(/^Backed up/);
});

test('what the user walked away from is not done when they pay later', async () => {
  await openAppWith();
  await tap('Settings', 'tab');
  await tap('Sky, locked', 'radio');
  await tap('Close');
  await tap(/^Get Pro/);
  await tap('Buy');
  expect(screen.getByText('Pro is on')).toBeOnTheScreen();
  expect(control('Lime', 'radio')).toBeChecked();
});
