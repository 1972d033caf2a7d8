import { open as openOnDisk, readFile } from 'node:fs/promises';

import { aCategory, aDecidedUrge, anUrge } from '../src/__fixtures__/records';
import { violations } from './support/accessibility';
import { DAY, EMPTY_HOME, expect, HOUR, newEmail, NOW, test, type AppPage } from './support/app';

const coffee = aCategory('Coffee', NOW - 225 * DAY - HOUR);
const HISTORY = {
  categories: [coffee],
  urges: [
    aDecidedUrge('kept', NOW - 40 * DAY, { name: 'Grinder', categoryId: coffee.id }),
    anUrge(NOW - HOUR, { name: '-50% coat' }),
  ],
};
const FROM_EMPTY_HOME = 'Open a saved copy or a wish list';

async function download(app: AppPage, button: string) {
  const downloading = app.page.waitForEvent('download');
  await app.tap(button);
  return readFile(await (await downloading).path(), 'utf8');
}

async function choose(
  app: AppPage,
  button: string,
  file: string | { name: string; buffer: Buffer }
) {
  const choosing = app.page.waitForEvent('filechooser');
  await app.tap(button);
  await (await choosing).setFiles(typeof file === 'string' ? file : { mimeType: '', ...file });
}

const aFile = (content: string | Buffer, name = 'list.csv') => ({
  name,
  buffer: Buffer.from(content),
});

test('a free user takes a streak to another browser in a copy', async ({ app, otherDevice }) => {
  await app.open(HISTORY, '/settings');
  const copy = await download(app, 'Save a copy');
  await expect(app.text(/^Last saved Jan 14, 2027/)).toBeVisible();

  await otherDevice.open();
  await choose(otherDevice, FROM_EMPTY_HOME, aFile(copy, 'copy.json'));
  await expect(otherDevice.id('import-summary')).toContainText('2 new urges');
  await otherDevice.tap('Import');
  await expect(otherDevice.id('kept-total')).toHaveText('$89.99');
  await otherDevice.tab('Categories');
  await expect(otherDevice.id('streak-days')).toHaveText('225');

  await otherDevice.tab('Settings');
  await choose(otherDevice, 'Open a file', aFile(copy, 'copy.json'));
  await expect(otherDevice.id('import-summary')).toContainText('Nothing new');
  await expect(otherDevice.button('Import')).toBeHidden();
});

test('a copy opened after Delete all data stays, here and in the backup', async ({
  app,
  otherDevice,
}) => {
  const email = newEmail();
  await app.open({ ...HISTORY, isPro: true });
  await app.startBackingUp(email, 'Create account');
  const copy = await download(app, 'Save a copy');
  await app.deleteAllData();
  await app.syncNow();

  await choose(app, 'Open a file', aFile(copy, 'copy.json'));
  await app.tap('Import');
  await expect(app.id('kept-total')).toHaveText('$89.99');
  await app.syncNow();
  await otherDevice.open({ isPro: true });
  await otherDevice.startBackingUp(email, 'Sign in');
  await app.syncNow();
  for (const device of [app, otherDevice]) {
    await device.tab('Home');
    await expect(device.id('kept-total')).toHaveText('$89.99');
    await expect(device.id('urge-row')).toHaveCount(1);
    await device.tab('Categories');
    await expect(device.id('streak-days')).toHaveText('225');
  }
});

test('our export opens again, also after a German spreadsheet saved it', async ({
  app,
  otherDevice,
}) => {
  await app.open({ ...HISTORY, isPro: true }, '/settings');
  const german = (await download(app, 'Export CSV'))
    .replaceAll(',', ';')
    .replaceAll('89.99', '89,99')
    .replace(/(\d{4})-(\d\d)-(\d\d)T(\d\d:\d\d):00\.000Z/g, '$3.$2.$1 $4');
  await choose(app, 'Open a file', aFile(german));
  await expect(app.id('import-summary')).toContainText('2 already here');

  await otherDevice.open();
  await choose(otherDevice, FROM_EMPTY_HOME, aFile(german));
  await otherDevice.tap('Import');
  await expect(otherDevice.id('kept-total')).toHaveText('$89.99');
  await expect(otherDevice.id('urge-row').getByText('-50% coat', { exact: true })).toBeVisible();
  await expect(otherDevice.id('countdown')).toHaveText(/^70:5/);
});

test('a wish list is previewed, asks what it must, and can be undone', async ({ app }) => {
  const list = [
    'My wish list,,,,',
    '',
    'Item,Cost,URL,Status,Decided',
    'Wool coat,129.00,https://shop.example/coat,,',
    ',,,,',
    'Lamp,,,,',
    'Mug,12,,Let go,03/02/2026',
    'Rug,80,,maybe,',
    'Total,221.00,,,',
  ];
  await app.open();
  await choose(app, FROM_EMPTY_HOME, aFile(list.join('\r\n')));
  await expect(app.text(/^Row 8: “maybe” is not a status/)).toBeVisible();
  await app.field('Price of Lamp').fill('20');
  await expect(app.id('import-summary')).toContainText('3 new urges');
  await app.tap('Import');
  await expect(app.text('First choose which day 03/02/2026 is.')).toBeVisible();
  await app.radio('Feb 3, 2026').click();
  await expect(app.text(/· Feb 3, 2026$/)).toBeVisible();
  expect(await violations(app.page)).toEqual([]);
  await app.tap('Import');

  await expect(app.id('urge-row')).toHaveText([/Wool coat|Lamp/, /Wool coat|Lamp/]);
  await expect(app.id('undo-bar')).toContainText('Imported 3 urges');
  await app.tap('Undo');
  await expect(app.text(EMPTY_HOME)).toBeVisible();
  await expect(app.id('kept-total')).toHaveText('$0.00');
});

test('a pasted list can be edited after its preview, and be ready at once', async ({ app }) => {
  await app.open({}, '/settings');
  await app.tap('Paste a list');
  await app.field('Your list').fill('- Wool coat $129');
  await app.tap('Preview', 'Edit the list');
  await expect(app.field('Your list')).toHaveValue('- Wool coat $129');
  await app.field('Your list').fill('- Wool coat $129\n- Lamp $20');
  await app.tap('Preview');
  await app.radio('Yes, they are ready').click();
  await app.tap('Import');
  await expect(app.button(/^Let it go, /)).toHaveCount(2);
});

test('a file that cannot be used is refused with its cause', async ({ app }, info) => {
  await app.open(HISTORY, '/settings');
  const copy = await download(app, 'Save a copy');
  const large = await openOnDisk(info.outputPath('large.csv'), 'w');
  await large.truncate(200_000_000).finally(() => large.close());

  let button = 'Open a file';
  for (const [file, cause] of [
    [aFile(Buffer.from('Item;Price\nCafé;3', 'latin1')), /not UTF-8/],
    [aFile(Buffer.from('504b0304140006009fe8', 'hex'), 'list.xlsx'), /workbook/],
    [aFile(Buffer.from('ffd8ffe000104a464946', 'hex'), 'cat.jpg'), /photo/],
    [aFile(copy.slice(0, -60), 'copy.json'), /cut off/],
    [aFile(copy.replace('"version":1', '"version":2'), 'copy.json'), /newer version/],
    [info.outputPath('large.csv'), /over 100 MB/],
  ] as const) {
    await choose(app, button, file);
    await expect(app.text(cause)).toBeVisible();
    button = 'Choose another file';
  }
  expect(await violations(app.page)).toEqual([]);
  await app.open();
  await expect(app.id('urge-row')).toHaveCount(1);
});

test('a browser that may erase the data says so once there is something to lose', async ({
  app,
}) => {
  await app.open();
  await expect(app.id('eviction-notice')).toBeHidden();
  await app.park('Lamp', '20');
  await expect(app.id('eviction-notice')).toBeVisible();
  expect(await violations(app.page)).toEqual([]);
  await app.tap('Install');
  await expect(app.text(/Add to Home Screen\.$/)).toBeVisible();
  await app.tap('Close');
  expect(await download(app, 'Save a copy')).toContain('"Lamp"');
  await expect(app.id('eviction-notice')).toBeHidden();
  await app.open();
  await expect(app.id('urge-row')).toBeVisible();
  await expect(app.id('eviction-notice')).toBeHidden();
});

test('a browser that has promised to keep the data raises no notice', async ({ app, page }) => {
  await page.addInitScript(() => (navigator.storage.persisted = async () => true));
  await app.open(HISTORY, '/settings');
  await expect(app.button('Save a copy')).toBeVisible();
  await expect(app.button('Install')).toBeHidden();
});
