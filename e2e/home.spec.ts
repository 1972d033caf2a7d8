import { aCategory, anUrge } from '../src/__fixtures__/records';
import { DAY, expect, NOW, test } from './support/app';
import { readValues, storedUrges } from './support/storage';

const clothes = aCategory('Clothes', NOW - 9 * DAY);
const ready = (count: number) =>
  Array.from({ length: count }, (_, index) =>
    anUrge(NOW - 5 * DAY + index, { name: `Thing ${index}`, categoryId: clothes.id })
  );

for (const [width, height] of [
  [390, 844],
  [320, 568],
]) {
  test(`at ${width}x${height}, Park stays in place and nothing covers a card`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await app.open({ categories: [clothes], urges: ready(2) });
    await expect(app.button('Buy it, Thing 0')).toBeInViewport({ ratio: 1 });
    const park = await app.button('Park an urge').boundingBox();

    await app.tap('Let it go, Thing 0');
    await expect(app.id('undo-bar')).toBeVisible();
    expect(await app.button('Park an urge').boundingBox()).toEqual(park);
    const listBottom = await app.id('urge-row').evaluate((row) => {
      let list = row;
      while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
      return list.getBoundingClientRect().bottom;
    });
    expect((await app.id('undo-bar').boundingBox()).y).toBeGreaterThanOrEqual(listBottom);
    await app.tap('Buy it, Thing 1');
    await expect(app.id('undo-bar')).toContainText('Bought Thing 1');
  });
}

test('on the night after the clocks go forward, Yesterday is the day before', async ({
  app,
  page,
}) => {
  await page.clock.setSystemTime(Date.parse('2027-03-15T00:30-04:00'));
  const [urge] = ready(1);
  await app.open({ categories: [clothes], urges: [urge] }, `/urge/${urge.id}`);
  await app.tap('I already bought it');
  await app.radio('Yesterday').click();
  await app.tap('Save');
  await expect(app.text('Mar 14, 2027')).toBeVisible();
  expect(await storedUrges(page)).toMatchObject([{ decidedAt: '2027-03-15T03:59:59.999Z' }]);
});

test('a link past the free categories carries on after paying, and leaves otherwise', async ({
  app,
  page,
}) => {
  await app.open(
    { categories: [...'abcde'].map((name) => aCategory(name, NOW)) },
    '/categories/new'
  );
  await app.tap('Close');
  await expect(page).toHaveURL('/');
  await app.tab('Categories');
  await app.tap('Add category', 'Buy');
  await expect(page).toHaveURL('/categories/new');
  await app.field('Name').fill('Plants');
  await app.tap('Save');
  await expect(page).toHaveURL('/categories');
  await expect(app.id('category-row')).toHaveCount(6);
});

test('a milestone counts as seen only once it has been in view', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open({ categories: [clothes], urges: ready(1) });
  await expect(app.id('milestone')).not.toBeInViewport();
  await page.clock.runFor(2_000);
  await app.open();
  await app.tap('Let it go, Thing 0');
  await app.id('milestone').scrollIntoViewIfNeeded();
  await expect(app.id('milestone')).toHaveText('Clothes reached 7 days clean');
  await expect
    .poll(async () => [...(await readValues(page)).keys()].join())
    .toContain('milestones-seen');
  await app.open();
  await expect(app.button('Clothes: 9 days clean')).toBeVisible();
  await expect(app.id('milestone')).toHaveCount(0);
});
