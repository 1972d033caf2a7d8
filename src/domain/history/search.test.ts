import { aDecidedUrge } from '../../__fixtures__/records';
import { DAY, START } from '../../__fixtures__/testDevice';
import { findRepeats } from './repeats';
import { EMPTY_URGE_INDEX } from './urgeIndex';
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

describe('in other alphabets and by price', () => {
  const urges = [
    aDecidedUrge('kept', START, { name: 'Islak mendil', priceMinor: 450, currency: 'EUR' }),
    aDecidedUrge('kept', START, { name: 'ΦΩΣΦΟΡΟΣ', priceMinor: 123_456, currency: 'PLN' }),
    aDecidedUrge('kept', START, { name: 'İpek şal', priceMinor: 8999 }),
    aDecidedUrge('kept', START, { name: 'Sál', priceMinor: 8999, currency: 'HUF' }),
  ];
  test.each([
    ['ıslak', ['Islak mendil']],
    ['ISLAK', ['Islak mendil']],
    ['ipek', ['İpek şal']],
    ['ΦΩΣ', ['ΦΩΣΦΟΡΟΣ']],
    ['φώσφορος', ['ΦΩΣΦΟΡΟΣ']],
    ['89.99', ['İpek şal']],
    ['89,99', ['İpek şal']],
    ['$89.99', ['İpek şal']],
    ['89', ['Sál', 'İpek şal']],
    ['8 999 Ft', ['Sál']],
    ['4,5', ['Islak mendil']],
    ['4,50 €', ['Islak mendil']],
    ['1,234.56', ['ΦΩΣΦΟΡΟΣ']],
    ['1.234', ['ΦΩΣΦΟΡΟΣ']],
    ['1 234,56 zł', ['ΦΩΣΦΟΡΟΣ']],
    ['mendil 4.50', ['Islak mendil']],
    ['€89.99', []],
    ['99', []],
  ])('%j finds %j', (search, names) => {
    const found = findDecided(urges, { search, only: null, categoryName: () => '' }, 10);
    expect(found.map(({ name }) => name)).toEqual(names);
  });
});

test('earlier urges are found anywhere in a long history, the latest of each name first', () => {
  const names = { 0: 'Lamp', 3: 'Oil lamp', 499: 'Desk lamp', 500: 'Oil lamp', 1500: 'Lampshade' };
  const decided = Array.from({ length: 1_501 }, (_, index) =>
    aDecidedUrge('kept', Date.UTC(2026, 0, 1, index), { name: names[index] ?? 'Mug' })
  );
  const found = (typed) =>
    findRepeats({ ...EMPTY_URGE_INDEX, decided }, typed).map((urge) => decided.indexOf(urge));
  expect([found('lam'), found('lamp de'), found('amp')]).toEqual([[1500, 500, 499], [499], []]);
});
