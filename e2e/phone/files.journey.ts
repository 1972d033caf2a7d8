import { aCategory, aDecidedUrge, anUrge } from '../../src/__fixtures__/records';
import { pickerOf } from './runner/modules/documentPicker';
import { filesOf } from './runner/modules/fileSystem';
import { sharingOf } from './runner/modules/sharing';
import type { Phone } from './runner/phone';
import { finishSignIn, newEmail, test } from './support/backup';
import { DAY, expect, launchWith, NOW } from './support/journey';

const coffee = aCategory('Coffee', NOW - 225 * DAY - 1);
const HISTORY = {
  isPro: true,
  categories: [coffee],
  urges: [
    aDecidedUrge('kept', NOW - 40 * DAY, { name: 'Żółta kurtka ☕', categoryId: coffee.id }),
    anUrge(NOW - DAY, { name: '-50% coat' }),
  ],
};
const FROM_EMPTY_HOME = 'Open a saved copy or a wish list';

async function choose(phone: Phone, button: string, content: string | Buffer, name = 'list.csv') {
  pickerOf(phone).next = { name, content: Buffer.from(content) };
  await phone.tap(button);
}

async function share(phone: Phone, button: string) {
  await phone.tap(button);
  return sharingOf(phone).sent.at(-1).text;
}

const summary = (phone: Phone) => phone.textOf({ testID: 'import-summary' });
const keptTotal = (phone: Phone) => phone.textOf({ testID: 'kept-total' });

test('a wish list, a pasted list and a refusal', async ({ phone }) => {
  const list = [
    'My wish list,,,,',
    'Item,Cost,URL,Status,Decided',
    'Wool coat,"1,299.00",https://shop.example/coat,,',
    ',,,,',
    'Lamp,£5 – £9,,,',
    'Mug,12,,Let go,03/02/2026',
    'Pen,2,,kept,2 marca 2026',
    'Rug,80,,maybe,',
    'Total,221.00,,,',
  ];
  await phone.launch();
  await choose(phone, FROM_EMPTY_HOME, Buffer.from('504b03049fe8', 'hex'), 'list.xlsx');
  await phone.look('A workbook is refused');
  await choose(phone, 'Choose another file', list.join('\r\n'));
  await phone.look('Import preview');
  await phone.tap('Feb 3, 2026', '£9.00');
  await phone.look('Import preview, answered');
  await phone.tap(/^Link, /);
  await phone.look('Match a column');
  await phone.tap('URL', 'Import');
  await phone.look('Imported');
  expect(phone.textOf({ testID: 'undo-bar' })).toContain('Imported 4 urges');
  expect(keptTotal(phone)).toBe('$14.00');
  expect([...filesOf(phone).keys()]).toEqual([]);
  await phone.tap('Undo');
  expect(keptTotal(phone)).toBe('$0.00');

  await phone.tap({ testID: 'tab-settings' }, 'Paste a list');
  await phone.paste('Your list', '- Wool coat $129\n- Lamp $20');
  await phone.look('Paste a list');
  await phone.tap('Preview');
  expect(summary(phone)).toBe('2 new urges');
});

test('a copy and an export open on another phone @behaviour', async ({ phone, newPhone }) => {
  await launchWith(phone, HISTORY);
  await phone.tap({ testID: 'tab-settings' });
  const copy = await share(phone, 'Save a copy');
  const german = (await share(phone, 'Export CSV'))
    .replaceAll(',', ';')
    .replaceAll('89.99', '89,99')
    .replace(/(\d{4})-(\d\d)-(\d\d)T(\d\d:\d\d):00\.000Z/g, '$3.$2.$1 $4');

  const other = await newPhone();
  await other.launch();
  await choose(other, FROM_EMPTY_HOME, german);
  await other.tap('Import');
  expect(keptTotal(other)).toBe('$89.99');
  expect(other.texts()).toContain('-50% coat');
  await other.tap('Undo');
  await choose(other, FROM_EMPTY_HOME, copy, 'copy.json');
  await other.tap('Import', { testID: 'tab-categories' });
  expect(other.textOf({ testID: 'streak-days' })).toBe('225');

  await choose(phone, 'Open a file', german);
  expect(summary(phone)).toContain('2 already here');
  for (const [content, name, cause] of [
    [Buffer.from('Item;Price\nCafé;3', 'latin1'), 'list.csv', 'not UTF-8'],
    [Buffer.from('ffd8ffe0', 'hex'), 'cat.jpg', 'photo'],
    [copy.slice(0, -60), 'copy.json', 'cut off'],
    [copy.replace('"version":1', '"version":2'), 'copy.json', 'newer version'],
  ] as const) {
    await choose(phone, 'Choose another file', content, name);
    expect(phone.texts().join()).toContain(cause);
  }
  pickerOf(phone).next = { name: 'large.csv', content: Buffer.alloc(200_000_000) };
  await phone.tap('Choose another file');
  expect(phone.texts().join()).toContain('over 100 MB');
});

test('a copy opened after Delete all data stays through a sync @behaviour', async ({ phone }) => {
  await launchWith(phone, HISTORY);
  await phone.tap({ testID: 'tab-settings' }, 'Sign in');
  await finishSignIn(phone, newEmail(), 'create');
  const copy = await share(phone, 'Save a copy');
  await phone.tap('Delete all data');
  await phone.type('Type DELETE to confirm', 'DELETE');
  await phone.tap('Delete everything');
  expect([...filesOf(phone).keys()]).toEqual([]);

  await choose(phone, FROM_EMPTY_HOME, copy, 'copy.json');
  await phone.tap('Import', { testID: 'tab-settings' }, 'Sync now');
  expect(phone.textOf({ testID: 'sync-status' })).toMatch(/^Backed up/);
  await phone.launch();
  expect(keptTotal(phone)).toBe('$89.99');
});
