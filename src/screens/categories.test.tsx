import { screen } from '@testing-library/react-native';

import { aCategory, aDecidedUrge, anUrge } from '../__fixtures__/records';
import {
  byId,
  control,
  onFakeTimers,
  openAppWith,
  pause,
  tap,
  type,
} from '../__fixtures__/screens';
import { DAY, HOUR, START } from '../__fixtures__/testDevice';

onFakeTimers();

async function openCategories(contents?) {
  const device = await openAppWith(contents);
  await tap('Categories', 'tab');
  return device;
}

test('a suggestion is added in one tap, and its streak rolls over on screen', async () => {
  const device = await openCategories();
  expect(
    screen.getByText("Add things you're stepping back from, like coffee or clothes.")
  ).toBeOnTheScreen();
  await tap('Add Coffee');
  expect(byId('streak-days')).toHaveTextContent('0');
  device.now += DAY;
  await pause();
  expect(byId('streak-days')).toHaveTextContent('1');
});

test('a category can start 115 days ago, and shows the date that means', async () => {
  const device = await openCategories({ categories: [aCategory('Coffee', START)] });
  await tap('Add category');
  await type('Name', ' COFFEE ');
  await type('Days already clean', '115');
  expect(screen.getByText('Clean since Sep 8, 2026')).toBeOnTheScreen();
  await tap('Save');
  expect(screen.getByText('You already have a category with this name.')).toBeOnTheScreen();

  await type('Name', `${'a'.repeat(29)}👨‍👩‍👧‍👦`);
  await type('Or use any emoji', '🇨🇦');
  await tap('Save');
  expect(control(/👨‍👩‍👧‍👦, 115 days clean, best streak 115 days/)).toBeOnTheScreen();
  expect(device.state.urges.size).toBe(0);
});

test('a purchase three days back leaves 3 days and a best of 10, and Undo removes it', async () => {
  const device = await openCategories({ categories: [aCategory('Clothes', START - 13 * DAY)] });
  await tap(/^Clothes/);
  await tap('I bought something');
  await type('Price', '20');
  await tap('Earlier', 'radio');
  await tap('Dec 2, 2026', 'radio');
  expect(screen.getByText(/before Clothes started, so its streak carries on/)).toBeOnTheScreen();
  await tap('Dec 29, 2026', 'radio');
  await tap('Add a time');
  await type('Time', '12:00');
  expect(screen.getByText(/at 3 days clean. Your best goes from 13 to 10 days./)).toBeOnTheScreen();
  await tap('Save');
  expect([byId('running-days'), byId('best-run')].map(({ props }) => props.children)).toEqual([
    '3',
    '10 days',
  ]);
  expect(screen.getByText('Dec 19, 2026 – Dec 29, 2026')).toBeOnTheScreen();

  await tap('Undo');
  expect(byId('running-days')).toHaveTextContent('13');
  expect(device.state.urges.size).toBe(0);
});

test('something still cooling can be marked bought, and Undo lets its timer resume', async () => {
  const clothes = aCategory('Clothes', START - 13 * DAY);
  const urge = anUrge(START - HOUR, { categoryId: clothes.id });
  const device = await openCategories({ categories: [clothes], urges: [urge] });
  await tap(/^Clothes/);
  await tap('I bought something');
  await tap('Sneakers · $89.99', 'radio');
  await tap('Yesterday', 'radio');
  await tap('Save');
  expect(
    screen.getByText('You parked it on Jan 1, 2027. Choose that day or a later one.')
  ).toBeOnTheScreen();
  await tap('Today', 'radio');
  await tap('Save');
  expect(byId('running-days')).toHaveTextContent('0');

  await tap('Undo');
  await tap(/^Sneakers/);
  await tap('Wait again');
  expect(device.state.urges.get(urge.id)).toMatchObject({ status: 'cooling', endsAt: urge.endsAt });
});

test('a day refused for one urge is no longer an error once something else is chosen', async () => {
  const clothes = aCategory('Clothes', START - 13 * DAY);
  const urges = [anUrge(START - HOUR, { categoryId: clothes.id })];
  await openCategories({ categories: [clothes], urges });
  await tap(/^Clothes/);
  await tap('I bought something');
  await tap('Sneakers · $89.99', 'radio');
  await tap('Yesterday', 'radio');
  await tap('Save');
  expect(screen.getByText(/you parked it/i)).toBeOnTheScreen();
  await tap('Something else', 'radio');
  expect(screen.queryByText(/you parked it/i)).toBeNull();
});

test('the category screen gives milestones and each day’s facts in words', async () => {
  const coffee = aCategory('Coffee', START - 20 * DAY);
  const on = (status, daysAgo) =>
    aDecidedUrge(status, START - daysAgo * DAY - 5 * HOUR, { categoryId: coffee.id });
  await openCategories({ categories: [coffee], urges: [on('bought', 8), on('kept', 2)] });
  await tap(/^Coffee/);
  expect(screen.getByText('days clean')).toBeOnTheScreen();
  expect(screen.getByText('Next milestone: 14 days')).toBeOnTheScreen();
  await tap('Previous month');
  expect(screen.getByLabelText('Dec 24, 1 purchase')).toBeOnTheScreen();
  expect(screen.getByLabelText('Dec 30, clean, 1 urge let go')).toBeOnTheScreen();
  await tap('Park an urge');
  expect(control('Coffee', 'radio')).toBeChecked();
});

test('renaming keeps the start, and deleting asks and leaves the urges uncategorised', async () => {
  const coffee = aCategory('Coffee', START - 5 * DAY - HOUR);
  const device = await openCategories({
    categories: [coffee],
    urges: [anUrge(START, { categoryId: coffee.id })],
  });
  await tap(/^Coffee/);
  await tap('Edit');
  await type('Name', 'Tea');
  await tap('Save');
  expect(device.state.categories).toMatchObject([{ name: 'Tea', cleanSince: coffee.cleanSince }]);

  await tap('Edit');
  await tap('Delete category');
  await tap('Delete');
  await tap('Home', 'tab');
  expect(control('Sneakers, $89.99, Uncategorised, 3 days left')).toBeOnTheScreen();
});

test('the Pro screen is neutral about a cancelled purchase and an empty restore', async () => {
  const device = await openAppWith();
  await tap('Restore Pro and your backup');
  await tap('Restore');
  expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  device.billing.simulateNext('cancelled');
  await tap('Buy');
  expect(screen.getByText('No purchase was made.')).toBeOnTheScreen();
});
