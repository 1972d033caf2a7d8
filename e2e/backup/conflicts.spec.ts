import { aCategory } from '../../src/__fixtures__/records';
import { DAY, expect, NOW, readyUrge } from '../support/app';
import { goOffline, notice, shareAccount, sync, test } from '../support/twoDevices';

test('changes made apart to different fields all hold, with no notice', async ({
  app: a,
  otherDevice: b,
}) => {
  await shareAccount(a, b, {
    urges: [readyUrge({ priceMinor: 4_000 })],
    categories: [aCategory('Clothes', NOW - 5 * DAY)],
  });
  await goOffline(a);
  await a.tap(/^Sneakers/, 'Edit');
  await a.field('Price').fill('400');
  await a.tap('Save', 'Let it go');
  await a.tab('Categories');
  await a.tap(/^Clothes/, 'Edit');
  await a.field('Days since you started').fill('40');
  await a.tap('Save', 'Back');

  await b.page.clock.fastForward(600_000);
  await b.tab('Home');
  await b.tap('Let it go, Sneakers');
  await b.tab('Categories');
  await b.tap(/^Clothes/, 'Edit');
  await b.field('Name').fill('Fashion');
  await b.tap('Save', 'Back');
  await sync(b, a, b);

  for (const device of [a, b]) {
    await expect(device.id('kept-total')).toHaveText('$400.00');
    await expect(device.id('backup-notice')).toHaveCount(0);
    await device.tab('Categories');
    await expect(device.id('category-row')).toContainText('Fashion');
    await expect(device.id('streak-days')).toHaveText('40');
  }
});

test('an undo raises no notice, and a deletion that takes a decision does', async ({
  app: a,
  otherDevice: b,
}) => {
  await shareAccount(a, b, { urges: [readyUrge()] });
  await a.tab('Home');
  await a.tap('Let it go, Sneakers');
  await sync(a, b);
  await a.tap('History', 'Undo, Sneakers', 'Back');
  await sync(a, b);
  await expect(b.button('Let it go, Sneakers')).toBeVisible();
  await expect(b.id('backup-notice')).toHaveCount(0);

  await goOffline(b);
  await a.tap('Let it go, Sneakers');
  await b.tap(/^Sneakers/, 'Delete');
  await b.page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await sync(a, b, a);
  for (const device of [a, b])
    await expect(
      notice(device, 'You let Sneakers go on one device, but it was deleted')
    ).toBeVisible();
  await a.tap('Put it back, Sneakers');
  await sync(a, b);
  await expect(b.id('kept-total')).toHaveText('$89.99');
  await expect(b.id('backup-notice')).toHaveCount(0);
});

test('a notice gives the streak that Put it back would set', async ({ app: a, otherDevice: b }) => {
  await shareAccount(a, b, { categories: [aCategory('Clothes', NOW - 5 * DAY)] });
  for (const [device, days] of [
    [a, '40'],
    [b, '10'],
  ] as const) {
    await goOffline(device);
    await device.tab('Categories');
    await device.tap(/^Clothes/, 'Edit');
    await device.field('Days since you started').fill(days);
    await device.tap('Save', 'Back');
    await b.page.clock.fastForward(600_000);
  }
  await sync(a, b);

  await expect(notice(b, 'You changed Clothes')).toContainText('Clean since Dec 5, 2026');
  await b.tap('Put it back, Clothes');
  await b.tab('Categories');
  await expect(b.id('streak-days')).toHaveText('40');
});
