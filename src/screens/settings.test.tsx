import { screen } from '@testing-library/react-native';
import { Appearance } from 'react-native';

import { control, onFakeTimers, openAppWith, reopenApp, tap } from '../__fixtures__/screens';

onFakeTimers();

const headings = () => screen.getAllByRole('heading').map(({ props }) => props.children);

test('backup and the user’s data come before the themes', async () => {
  await openAppWith();
  await tap('Settings', 'tab');
  expect(headings().slice(-4)).toEqual(['Backup', 'Your data', 'Appearance', 'Pro']);
});

test('dark mode is free, survives a restart, and can be handed back to the system', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  const device = await openAppWith();
  await tap('Settings', 'tab');
  expect(control('System', 'radio')).toBeChecked();
  await tap('Dark', 'radio');

  setColorScheme.mockClear();
  await reopenApp(device);
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
  await tap('Settings', 'tab');
  await tap('System', 'radio');
  expect(setColorScheme).toHaveBeenLastCalledWith('unspecified');
});

test.each([
  [/^Violet/, 'radio', 'All ten themes', /^Lime is free/],
  [/^Export CSV/, 'button', 'CSV export', /ready for a spreadsheet/],
  [/^Default cooling length/, 'button', 'Waits from 24 hours to 14 days', /^The free wait/],
])('from %s, the Pro screen leads with that', async (way, role, unlock, reason) => {
  await openAppWith();
  await tap('Settings', 'tab');
  await tap(way, role);
  expect(screen.getByText(reason)).toBeOnTheScreen();
  expect(screen.getAllByText(unlock)).toHaveLength(1);
  expect(screen.getByText('Unlimited categories')).toBeOnTheScreen();
});
