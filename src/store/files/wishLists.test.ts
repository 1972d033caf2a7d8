import { trackDevices } from '../../__fixtures__/devices';
import { aCategory } from '../../__fixtures__/records';
import { HOUR, START } from '../../__fixtures__/testDevice';
import { statusAt } from '../../domain/urges/urges';
import { answer, confirm, importFile, open, paste, urgesOn } from './__fixtures__/importing';
import { openQuestionIn } from './importer';

const launchWith = trackDevices();

const things = ({ preview }) =>
  preview.plan.added.urges.map(({ name, priceMinor, currency, link }) => [
    name,
    priceMinor,
    currency,
    link,
  ]);

const LINK = 'https://shop.example/coat';
const LIST = [
  ['Wool coat', 12900, 'USD', LINK],
  ['Lamp, brass', 104999, 'USD', null],
  ['Café grinder', 3550, 'USD', null],
];
const CLEAN = `Item,Cost,URL\nWool coat,129.00,${LINK}\n"Lamp, brass",1049.99,\nCafé grinder,35.50,\n`;

test.each(
  Object.entries({
    clean: CLEAN,
    'a title, empty rows and a total': `My wish list 2027,,\n\n${CLEAN.replace('\nCafé', '\n,,\n  \nCafé')}\nTotal,1214.49,\n`,
    'details above the headings': `Name,My list\nExported,2026-12-01\n\n${CLEAN}`,
    'Windows line ends and a byte-order mark': `\uFEFF${CLEAN.replaceAll('\n', '\r\n')}`,
    'old Mac line ends': CLEAN.replaceAll('\n', '\r'),
    'accents as separate characters': CLEAN.normalize('NFD'),
    'a code fence': `\`\`\`csv\n${CLEAN}\`\`\`\n`,
    'other letter case and spaces': CLEAN.replace('Item,Cost,URL', 'ITEM , cost ,Url'),
    'longer headings': CLEAN.replace('Item,Cost,URL', 'Product name,Unit price,Product link'),
    'headings that we do not know': CLEAN.replace('Item,Cost,URL', 'Tuote,Hinta,Osoite'),
    'no headings, with tabs': `Wool coat\t129\t${LINK}\nLamp, brass\t1,049.99\t\nCafé grinder\t35.5\t`,
    'semicolons and decimal commas': `sep=;\nArtikel;Preis;Link\nWool coat;129;${LINK}\nLamp, brass;1.049,99;\nCafé grinder;35,5;\nSumme;1.214,49;`,
    'a space after each separator': `Item, Cost, URL\nWool coat, 129.00, ${LINK}\n"Lamp, brass", 1049.99, \nCafé grinder, 35.50, `,
    'a separator after each row': CLEAN.replace(/(?<!URL)\n/g, ',\n'),
    'signs, a count and tracking tags': `Qty|Link|What|Price\n1|${LINK}?utm_source=x|Wool coat|$129\n2||Lamp, brass|$1,049.99\n1||Café grinder|35.50 USD`,
  })
)('a wish list with %s gives the same urges', async (_how, text) => {
  const state = await open(await launchWith(), text);
  expect(things(state)).toEqual(LIST);
  expect(state.preview.contents.unreadable).toEqual([]);
  expect(state.preview.plan.withoutPrice).toEqual([]);
});

test.each([
  ['its heading', 'Item,Price (€)\nLamp,20'],
  ['a row of units', 'Item,Price\n,EUR\nLamp,20'],
  ['its own column', 'Item,Price,Currency\nLamp,20,eur'],
  ['its sign', 'Item,Price\nLamp,20 €'],
])('a price takes its currency from %s', async (_where, text) => {
  expect(things(await open(await launchWith(), text))).toEqual([['Lamp', 2000, 'EUR', null]]);
});

test('one decimal comma settles what the file means by 1.299', async () => {
  const state = await open(await launchWith(), 'Item;Price\nSofa;1.299\nMug;12,50');
  expect(things(state).map(([, price]) => price)).toEqual([129900, 1250]);
});

test('a price with an exponent is read as a spreadsheet means it', async () => {
  const prices = ['1.25E+06', '1,299E+03', '8.999e1', '5E-01', '1.299E+00', '1E+09'];
  const text = ['Item;Price', ...prices.map((price) => `Lamp;${price}`)].join('\n');
  const state = await open(await launchWith(), text);
  expect(things(state).map(([, price]) => price)).toEqual([125_000_000, 129_900, 8999, 50]);
  expect(state.preview.plan.withoutPrice.map(({ priceText }) => priceText)).toEqual(
    prices.slice(4)
  );
});

test('a wait starts at Import, however long the preview was open', async () => {
  const device = await launchWith();
  await open(device, 'Item,Price\nLamp,20');
  device.now += 20_000;
  await confirm(device);
  expect(Date.parse(urgesOn(device)[0].parkedAt)).toBe(device.now);
});

test('a column of times is not taken for the names', async () => {
  const state = await open(
    await launchWith(),
    'Price,Currency,endsAt\n20,EUR,2026-12-21T12:00:00Z'
  );
  expect(state.preview.contents.unreadable).toMatchObject([{ cause: 'noName' }]);
});

test('a count is not taken for the price', async () => {
  const { preview } = await open(await launchWith(), 'Item,Qty,Notes\nLamp,2,\nMug,4,');
  expect(preview.plan.withoutPrice.map(({ name }) => name)).toEqual(['Lamp', 'Mug']);
});

test.each([
  ['Lamp,12,50,,,', 'tooManyCells'],
  ['"Lamp,20,,,', 'quotes'],
  [',20,,,', 'noName'],
  ['Lamp,20,JPY,,', 'currency'],
  ['Lamp,20,,maybe,', 'status'],
  ['Lamp,20,,kept,31.02.2026', 'date'],
  ['Lamp,20,,bought,2031-01-01', 'futureDate'],
])('the row %j is named with its cause, and the others arrive', async (row, cause) => {
  const text = `Title\n\nItem,Price,Currency,Status,Decided\nMug,5,,,\nPen,2,,,\n${row}`;
  const state = await open(await launchWith(), text);
  expect(state.preview.contents.unreadable).toEqual([expect.objectContaining({ row: 6, cause })]);
  expect(things(state).map(([name]) => name)).toEqual(['Mug', 'Pen']);
});

test('a row with no price asks for one, and is left out without it', async () => {
  const device = await launchWith();
  const text = 'Item,Price,Currency\nLamp,n/a,\nMug,,\nRug,$20,EUR\nPen,2,';
  const { preview } = await open(device, text);
  expect(preview.plan.withoutPrice.map(({ row }) => row)).toEqual([2, 3, 4]);
  await answer(device, (importer) => importer.setPrice(3, { minor: 700, currency: 'USD' }));
  await confirm(device);
  expect(
    urgesOn(device)
      .map(({ name }) => name)
      .sort()
  ).toEqual(['Mug', 'Pen']);
  expect((await open(device, text)).preview.plan.alreadyHere).toBe(2);
});

test('the user can correct the match of a column', async () => {
  const device = await launchWith();
  await open(device, 'Item,Price,Sale\nLamp,20,15');
  const state = await answer(device, (importer) =>
    importer.correctTable({ columns: { name: 0, price: 2 } })
  );
  expect(things(state)).toEqual([['Lamp', 1500, 'USD', null]]);
});

test.each([
  '2026-03-02',
  '2026/3/2',
  '02.03.2026',
  '2.3.26 10:00',
  '2 Mar 2026',
  '"March 2, 2026 10:00 AM"',
  '2. März 2026',
  'mar. 2 mars 2026',
  '2 marca 2026',
  '46083',
])('the date %s is 2 March', async (date) => {
  const { preview } = await open(
    await launchWith(),
    `Item,Price,Status,Decided\nLamp,20,Let go,${date}`
  );
  expect(new Date(preview.plan.added.urges[0].decidedAt).toDateString()).toBe('Mon Mar 02 2026');
});

test('dates that could be read two ways are asked about once, unless another row settles it', async () => {
  const device = await launchWith();
  const text = 'Item,Price,Status,Decided\nLamp,20,kept,03/02/2026\nMug,5,kept,04/02/2026';
  const months = ({ preview }) =>
    preview.plan.added.urges.map(({ decidedAt }) => new Date(decidedAt).getMonth() + 1);

  expect(openQuestionIn((await open(device, text)).preview)).toBe('03/02/2026');
  const answered = await answer(device, (importer) =>
    importer.correctTable({ dateOrder: 'monthFirst' })
  );
  expect([openQuestionIn(answered.preview), months(answered)]).toEqual([undefined, [3, 4]]);

  const settled = await open(device, `${text}\nPen,2,kept,13/02/2026`);
  expect([openQuestionIn(settled.preview), months(settled)]).toEqual([undefined, [2, 2, 2]]);
});

test('rows with no status start cooling now, or are ready if the user has waited', async () => {
  const device = await launchWith({ settings: { defaultCoolHours: 24 } });
  await importFile(device, 'Item,Price\nLamp,20');
  await open(device, 'Item,Price\nMug,5');
  await answer(device, (importer) => importer.setHasWaited(true));
  await confirm(device);
  const byName = Object.fromEntries(urgesOn(device).map((urge) => [urge.name, urge]));
  expect(Date.parse(byName.Lamp.endsAt)).toBe(START + 72 * HOUR);
  expect(statusAt(byName.Mug, START)).toBe('ready');
});

test('a thing that is listed twice arrives twice, and opening the list again adds nothing', async () => {
  const device = await launchWith();
  const text = 'Item,Price\nMug,5\nMug,5\nMug,6';
  await importFile(device, text);
  await device.app.urges.decide(urgesOn(device)[0], 'kept');
  expect((await importFile(device, text)).plan.alreadyHere).toBe(3);
  expect(urgesOn(device)).toHaveLength(3);
});

test('a free user gets five categories, and the preview counts the urges past them', async () => {
  const device = await launchWith({ categories: [aCategory('Coffee', START)] });
  const rows = ['COFFEE', 'A', 'B', 'C', 'D', 'E', 'E', 'a'].map(
    (name, at) => `Thing,${at + 1},${name}`
  );
  const { plan } = await importFile(device, ['Item,Price,Category', ...rows].join('\n'));
  expect(plan.uncategorised).toBe(2);
  expect(device.state.categories.map(({ name }) => name).sort()).toEqual([
    'A',
    'B',
    'C',
    'Coffee',
    'D',
  ]);
  expect(urgesOn(device).filter(({ categoryId }) => categoryId === null)).toHaveLength(2);
});

test.each([
  `Wish list:\n- Wool coat $129 ${LINK}\n- Lamp, brass $1,049.99\n\n- Café grinder: $35.50\nTotal $1,214.49`,
  `1. Wool coat, $129.00 ${LINK}\r\n2. Lamp, brass – $1049.99\r\n3. Café grinder 35.50 USD`,
  `[ ] Wool coat $129 ${LINK}\n[ ] Lamp, brass $1,049.99\n[x] Café grinder $35.50`,
])('a pasted list is split as Park splits a share: %j', async (text) => {
  const state = await paste(await launchWith(), text);
  expect(things(state)).toEqual(LIST);
  expect(state.preview.plan.withoutPrice).toEqual([]);
});

test.each([
  'Lamp - 20\nOak table - 1,299.50',
  '• Lamp: 20\n• Oak table: 1299.50',
  'Lamp, 20\nOak table, 1299.50',
])('plain numbers are prices when every line ends in one: %j', async (text) => {
  expect(things(await paste(await launchWith(), text))).toEqual([
    ['Lamp', 2000, 'USD', null],
    ['Oak table', 129950, 'USD', null],
  ]);
});

test('numbers in names are not taken for prices', async () => {
  const { preview } = await paste(await launchWith(), 'Sofa 1,299\nMonitor 27,144');
  expect(preview.plan.added.urges).toEqual([]);
});
