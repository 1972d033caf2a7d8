import { aCategory, aHistory, diskWith } from '../src/__fixtures__/records';
import { damage, keyOf } from '../src/services/storage/__fixtures__/disks';
import { ROOT_KEY } from '../src/services/storage/layout';
import { AppPage, expect, NOW, readyUrge, test } from './support/app';
import { readValues, seed, storedUrges } from './support/storage';

test('two tabs see each other’s changes and overwrite none', async ({ app, page, context }) => {
  await app.open({ urges: [readyUrge()] });
  const second = new AppPage(await context.newPage());
  await second.open();
  await second.tap(/^Sneakers/);

  await app.tap('Let it go, Sneakers');
  await expect(second.text('Kept')).toBeVisible();
  await expect(second.button('Buy it')).toBeHidden();
  await second.tap('Back');

  await Promise.all([app.park('Lamp', '10'), second.park('Rug', '20')]);
  for (const tab of [app, second]) await expect(tab.id('urge-row')).toHaveCount(2);
  expect(await storedUrges(page)).toHaveLength(3);

  await second.deleteAllData();
  await expect(app.id('kept-total')).toHaveText('$0.00');
  await expect(app.id('urge-row')).toHaveCount(0);
  expect(await storedUrges(page)).toEqual([]);
});

test('a damaged record is set aside, the rest load, and the user is told until they dismiss it', async ({
  app,
  page,
}) => {
  const disk = await diskWith({ urges: [readyUrge(), readyUrge({ name: 'Lamp' })] });
  damage(disk, keyOf(disk, 'urge/0'), (text) => text.replace('"Lamp"', '"Lump'));
  await seed(page, disk);
  await app.open();
  await expect(app.id('urge-row')).toHaveCount(1);
  await expect(app.text(/Some stored data was damaged/)).toBeVisible();
  await expect(app.text(/Urges may be missing/)).toBeVisible();
  await app.tap('Dismiss');
  await expect(app.text(/damaged/)).toBeHidden();
  expect([...(await readValues(page)).values()].join()).toContain('Lump');
  await app.open();
  await expect(app.id('urge-row')).toHaveCount(1);
  await expect(app.text(/damaged/)).toBeHidden();
});

test('data from a newer version is left untouched, with a message', async ({ app, page }) => {
  const disk = await diskWith({ urges: [readyUrge()] });
  damage(disk, ROOT_KEY, (text) => text.replaceAll('"version":2', '"version":99'));
  await seed(page, disk);
  await app.open();
  await expect(app.text('Your data is from a newer version')).toBeVisible();
  expect(await readValues(page)).toEqual(disk.values);
});

test('a failed read shows Retry, and a launch writes nothing', async ({ app, page }) => {
  await seed(page, aHistory({ urges: 1_000, now: NOW }));
  const before = await readValues(page);
  await page.addInitScript(() => {
    const { get } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.get = () => {
      throw new DOMException('Internal error', 'UnknownError');
    };
    window.addEventListener('pointerdown', () => (IDBObjectStore.prototype.get = get));
  });
  await app.open();
  await expect(app.text('Your data could not be opened')).toBeVisible();
  await app.tap('Retry');
  await app.tab('Categories');
  await expect(app.id('category-row')).toHaveCount(5);
  expect(await readValues(page)).toEqual(before);
});

test('signed out, a tour of the app asks for nothing but its own files', async ({
  app,
  page,
  context,
  baseURL,
}) => {
  const coffee = aCategory('Coffee', NOW);
  await seed(page, { categories: [coffee], urges: [readyUrge({ categoryId: coffee.id })] });
  const requests: string[] = [];
  context.on('request', (request) =>
    requests.push(`${request.method()} ${request.url().replace(baseURL, '')}`)
  );
  await app.open();
  await app.park('Lamp', '10', 'Coffee');
  await app.tap(/^Sneakers/, 'Let it go', 'History', 'Back');
  await app.tab('Categories');
  await app.tap(/^Coffee/, 'I bought something', 'Cancel', 'Back');
  await app.tab('Progress');
  await app.tab('Settings');
  await app.tap('Get Pro', 'Buy', 'Export CSV');
  await context.setOffline(true);
  await context.setOffline(false);
  await page.clock.runFor(120_000);
  await app.deleteAllData();

  const ownFile =
    /^GET \/(|[\w./@-]+\.(js|css|html|png|svg|webmanifest))(\?(__WB_REVISION__=\w+|lang=en))?$/;
  expect(requests.length).toBeGreaterThan(2);
  expect(requests.filter((request) => !ownFile.test(request))).toEqual([]);
});
