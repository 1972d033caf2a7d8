import { screen } from '@testing-library/react-native';

import { aCategory, aDecidedUrge } from '../__fixtures__/records';
import { byId, control, onFakeTimers, openAppWith, tap, type } from '../__fixtures__/screens';
import { DAY, START } from '../__fixtures__/testDevice';

onFakeTimers();

const coffee = aCategory('Coffee', START - 42 * DAY);
const books = aCategory('Books', START - 9 * DAY, { emoji: '📚' });
const decided = (status, day, name, priceMinor, changes = {}) =>
  aDecidedUrge(status, Date.parse(`${day}T12:00Z`), { name, priceMinor, ...changes });
const contents = {
  categories: [coffee, books],
  urges: [
    decided('kept', '2024-05-10', 'Grinder', 12000, { categoryId: coffee.id }),
    decided('kept', '2026-03-10', 'Latte', 500, { categoryId: coffee.id }),
    decided('kept', '2026-03-20', 'Atlas', 2500, { categoryId: books.id }),
    decided('bought', '2026-03-21', 'Novel', 99900, { categoryId: books.id }),
    decided('kept', '2026-11-10', 'Lamp', 5000),
    decided('kept', '2026-11-11', 'Scarf', 30000, { currency: 'EUR' }),
  ],
};

const listed = () =>
  contents.urges
    .map(({ name }) => name)
    .filter((name) => screen.queryByRole('button', { name: new RegExp(`^${name}`) }));
const monthTotals = () => screen.queryAllByTestId('month-total').map(({ props }) => props.children);

async function openProgress(withContents = contents) {
  await openAppWith(withContents);
  await tap('Progress', 'tab');
}

test('with nothing yet, Progress says what will appear', async () => {
  await openProgress({ categories: [], urges: [] });
  expect(byId('progress-total')).toHaveTextContent('$0.00');
  expect(screen.getByText('Your progress will show here')).toBeVisible();
  expect([byId('level'), byId('xp')].map(({ props }) => props.children)).toEqual(['1', '0']);
});

test('Progress gives the total, the share let go and the bests, and never what was spent', async () => {
  await openProgress();
  expect(byId('progress-total')).toHaveTextContent('$200.00');
  expect(byId('urges-beaten')).toHaveTextContent('5 of 6 urges let go');
  expect(screen.getByText('83%')).toBeVisible();
  expect(control('Best streak: 42 days, ☕ Coffee')).toBeVisible();
  expect(control('Biggest let go: $120.00, Grinder')).toBeVisible();
  expect(control('Coffee: $125.00 kept, 63% of the total')).toBeVisible();
  expect(screen.queryByText(/999/)).toBeNull();
});

test('the chart shows a year and a currency at a time, and skips an empty year', async () => {
  await openProgress();
  expect(byId('year-total')).toHaveTextContent('$80.00');
  expect(control('March 2026: $30.00 kept, 2 of 3 urges let go')).toBeVisible();
  expect(control('Later year')).toBeDisabled();

  await tap('EUR', 'radio');
  expect(screen.getByText('Most in November: €300.00')).toBeVisible();
  expect(control('Biggest let go: €300.00, Scarf')).toBeVisible();

  await tap('USD', 'radio');
  await tap('Earlier year');
  expect(byId('chart-year')).toHaveTextContent('Kept in 2024');
  expect(control('Earlier year')).toBeDisabled();
});

test('a month opens History there, from where a search and a jump reach every month', async () => {
  await openProgress();
  await tap(/^March 2026/);
  expect(listed()).toEqual(['Grinder', 'Latte', 'Atlas', 'Novel']);
  expect(monthTotals()).toEqual(['$30.00 kept', '$120.00 kept']);

  await type('Search', 'lamp');
  expect(listed()).toEqual(['Lamp']);
  expect(monthTotals()).toEqual([]);

  await tap('Jump to a month');
  await tap('Earlier year');
  await tap(/^May 2024/);
  expect(listed()).toEqual(['Grinder']);

  await tap('Show latest');
  expect(monthTotals()).toEqual(expect.arrayContaining(['$50.00 kept', '€300.00 kept']));
});

test.each([
  [/^Books: /, 'Books', ['Atlas', 'Novel'], ['$25.00 kept']],
  [/^No category: /, 'No category', ['Lamp', 'Scarf'], ['$50.00 kept', '€300.00 kept']],
])('%s opens History on its urges, with its own totals', async (row, name, urges, totals) => {
  await openProgress();
  await tap(row);
  expect(listed()).toEqual(urges);
  expect(monthTotals()).toEqual(totals);
  await tap(`Only ${name}. Show every category`);
  expect(listed()).toEqual(expect.arrayContaining(['Lamp', 'Novel']));
});
