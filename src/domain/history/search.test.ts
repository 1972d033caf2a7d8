import { aDecidedUrge } from '../../__fixtures__/records';
import { DAY, START } from '../../__fixtures__/testDevice';
import { findDecided } from './search';

const decided = [
  aDecidedUrge('kept', START, { name: 'Żółta kurtka', categoryId: 'clothes' }),
  aDecidedUrge('bought', START + DAY, { name: 'Lamp (brass)', note: 'For Ann’s desk' }),
  aDecidedUrge('kept', START + 2 * DAY, { name: 'Desk mat' }),
];
const categoryName = (id) => (id === 'clothes' ? 'Clothes' : 'Uncategorised');
const find = (search, only = null, limit = 10) =>
  findDecided(decided, { search, only, categoryName }, limit).map(({ name }) => name);

test.each([
  ['zolta', ['Żółta kurtka']],
  [' KURTKA  żółta ', ['Żółta kurtka']],
  ['cloth', ['Żółta kurtka']],
  ['clothes kurtka', ['Żółta kurtka']],
  ['clothes mat', []],
  ['uncategorised', ['Desk mat', 'Lamp (brass)']],
  ['desk', ['Desk mat', 'Lamp (brass)']],
  ["ann's", ['Lamp (brass)']],
  ['(brass', ['Lamp (brass)']],
  ['brass)for', []],
  ['.*', []],
])('%j finds %j', (search, names) => {
  expect(find(search)).toEqual(names);
});

test('the filter and the limit keep the newest', () => {
  expect(find('desk', 'bought')).toEqual(['Lamp (brass)']);
  expect(find('', 'kept', 1)).toEqual(['Desk mat']);
});
