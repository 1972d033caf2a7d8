import { aCategory, aHistory, anUrge } from '../src/__fixtures__/records';
import { DAY, expect, HOUR, NOW, readyUrge, test } from './support/app';
import { storedUrges } from './support/storage';

test('a countdown runs out on screen, and Undo gives back a 40-day streak', async ({
  app,
  page,
}) => {
  const coffee = aCategory('Coffee', NOW - 40 * DAY);
  await app.open({
    categories: [coffee],
    urges: [anUrge(NOW - 71 * HOUR, { categoryId: coffee.id })],
  });
  await page.clock.fastForward(HOUR);
  await expect(app.text('Restarts your 40-day Coffee streak')).toBeVisible();
  await app.tap('Buy it, Sneakers');
  await expect(app.id('undo-bar')).toBeVisible();
  await page.clock.fastForward(60_000);
  await app.tap('Undo');
  await expect(app.button('Buy it, Sneakers')).toBeVisible();
  await app.tab('Categories');
  await expect(app.id('streak-days')).toHaveText('40');
  await page.clock.fastForward(DAY);
  await expect(app.id('streak-days')).toHaveText('41');
});

test('deciding on a linked urge returns to a Home that has lost its card', async ({ app }) => {
  const [linked, other] = [readyUrge(), anUrge(NOW, { name: 'Lamp' })];
  await app.open({ urges: [linked, other] }, `/urge/${linked.id}`);
  await app.tap('Let it go');
  await expect(app.id('urge-row')).toContainText(['Lamp']);
  await app.tap('Undo');
  await expect(app.id('urge-row')).toContainText(['Sneakers', 'Lamp']);
});

test('Undo stays on the urge for 24 hours and no longer', async ({ app, page }) => {
  await app.open({ urges: [readyUrge()] });
  await app.tap('Let it go, Sneakers', 'History');
  await page.clock.fastForward(23 * HOUR);
  await expect(app.button('Undo, Sneakers')).toBeVisible();
  await page.clock.fastForward(HOUR + 1_000);
  await expect(page.getByRole('button', { name: 'Undo' })).toHaveCount(0);
});

test.describe('on a German device', () => {
  test.use({ locale: 'de-DE' });

  test('a price is shown as it was understood, and saving an edit untouched keeps it', async ({
    app,
    page,
  }) => {
    await app.open(undefined, '/park?lang=en');
    await app.field('Name').fill('Sofa');
    await app.field('Price').fill('1.234,567');
    await app.tap('Save');
    await expect(app.id('price-error')).toContainText('2 decimal places');
    await app.field('Price').fill('1.234,56 €');
    await expect(app.text('Read as 1.234,56 €')).toBeVisible();
    await app.tap('Save', /^Sofa/, 'Edit');
    await expect(app.field('Price')).toHaveValue('1234,56');
    await app.tap('Save');
    await expect(app.text('Cooling off')).toBeVisible();
    expect(await storedUrges(page)).toMatchObject([{ priceMinor: 123456, currency: 'EUR' }]);
  });
});

test('with 10,000 urges, lists mount only what is in view, also while covered', async ({
  app,
  page,
}) => {
  await app.open(aHistory({ urges: 10_000, waiting: 200, now: NOW }));
  const mounted = (testId: string) => page.getByTestId(testId).count();
  await expect(app.id('urge-row').first()).toBeVisible();
  await app.tap('Park an urge', 'Cancel', 'History');
  await expect(app.id('history-row').first()).toBeVisible();
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 700);
    await expect(app.text(/ · (Sep|Oct|Nov) \d+$/).first()).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [50] });
  expect(await mounted('history-row')).toBeLessThan(40);
  expect(await mounted('urge-row')).toBeLessThan(20);
});

test('an idle Home changes nothing but its visible countdowns', async ({ app, page }) => {
  await app.open({
    urges: Array.from({ length: 200 }, (_, index) => anUrge(NOW - 30 * 60_000 - index * 1_000)),
  });
  await expect(app.id('countdown').first()).toBeVisible();
  const changed = await page.evaluate(async () => {
    await new Promise((done) => setTimeout(done, 1_500));
    const targets = new Set<Element>();
    new MutationObserver((changes) => {
      for (const { target } of changes)
        targets.add(target instanceof Element ? target : target.parentElement);
    }).observe(document.body, {
      subtree: true,
      childList: true,
      characterData: true,
      attributes: true,
    });
    await new Promise((done) => setTimeout(done, 2_500));
    return [...targets].map((element) => element.getAttribute('data-testid'));
  });
  expect(new Set(changed)).toEqual(new Set(['countdown']));
  expect(changed.length).toBeLessThan(12);
});
