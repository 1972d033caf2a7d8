import { readFile } from 'node:fs/promises';

import { aCategory, anUrge } from '../src/__fixtures__/records';
import { DAY, EMPTY_HOME, expect, HOUR, newEmail, NOW, readyUrge, test } from './support/app';
import { readValues, storedUrges } from './support/storage';

const waitOf = ({ parkedAt, endsAt }) => (Date.parse(endsAt) - Date.parse(parkedAt)) / HOUR;
const LIME = 'rgb(163, 230, 53)';

for (const [locale, total] of [
  ['en-US', '$0.00'],
  ['de-DE', '0,00 €'],
  ['ja-JP', '$0.00'],
]) {
  test.describe(locale, () => {
    test.use({ locale, colorScheme: 'dark' });

    test('1. Empty start', async ({ app }) => {
      await app.open(undefined, '/?lang=en');
      await expect(app.text(EMPTY_HOME)).toBeVisible();
      await expect(app.id('kept-total')).toHaveText(total);
      await expect(app.button('Park an urge')).toHaveCSS('background-color', LIME);
    });
  });
}

test('2. Park an urge', async ({ app, page }) => {
  await app.open({ categories: [aCategory('Clothes', NOW)] });
  await app.park('Sneakers', '89.99', 'Clothes');
  await page.reload();
  await expect(app.id('urge-row')).toContainText(/Sneakers.*Clothes.*\$89\.99/);
  await expect(app.id('countdown')).toHaveText(/^(72:00:00|71:59:\d\d)$/);
  expect((await storedUrges(page)).map(waitOf)).toEqual([72]);
});

test('3. Timer ends', async ({ app, page }) => {
  await app.open({ urges: [anUrge(NOW)] });
  await expect(app.text('Cooling off')).toBeVisible();
  await page.clock.setSystemTime(NOW + 72 * HOUR);
  await page.reload();
  await expect(app.text('Ready to decide')).toBeVisible();
  await expect(app.button('Let it go, Sneakers')).toBeVisible();
});

test('4. Let it go', async ({ app, page }) => {
  await app.open({ urges: [readyUrge()] });
  await app.tap('Let it go, Sneakers');
  await expect(app.id('kept-total')).toHaveText('$89.99');
  expect(await storedUrges(page)).toMatchObject([{ status: 'kept' }]);
  await app.tab('Progress');
  await expect(app.id('xp')).toHaveText('60');
});

test('5. Buy it', async ({ app }) => {
  const coffee = aCategory('Coffee', NOW - 5 * DAY, { bestStreakDays: 3 });
  await app.open({ categories: [coffee], urges: [readyUrge({ categoryId: coffee.id })] });
  await app.tap('Buy it, Sneakers');
  await expect(app.id('undo-bar')).toContainText('A new Coffee run has begun.');
  await expect(app.id('kept-total')).toHaveText('$0.00');
  await app.tab('Categories');
  await expect(app.id('streak-days')).toHaveText('0');
  await expect(app.id('best-streak')).toHaveText('5');
});

test('6. Free category limit', async ({ app }) => {
  await app.open({ categories: [...'abcde'].map((name) => aCategory(name, NOW)) }, '/categories');
  await app.tap('Add category');
  await expect(app.text('Unlimited categories')).toBeVisible();
  await app.tap('Close');
  await expect(app.id('category-row')).toHaveCount(5);
});

test('7. Pro cooling length', async ({ app, page }) => {
  await app.open({ isPro: true }, '/park');
  await app.field('Name').fill('Sofa');
  await app.field('Price').fill('900');
  await page.getByLabel('Days', { exact: true }).selectOption('0 days');
  await page.getByLabel('Hours').selectOption('20 hours');
  await app.tap('Save');
  await expect(app.text('Choose a length from 24 hours to 14 days.')).toBeVisible();
  expect(await storedUrges(page)).toEqual([]);

  await page.getByLabel('Days', { exact: true }).selectOption('14 days');
  await page.getByLabel('Hours').selectOption('0 hours');
  await app.tap('Save');
  await expect(app.id('countdown')).toHaveText(/^(336:00:00|335:59:\d\d)$/);
  expect((await storedUrges(page)).map(waitOf)).toEqual([336]);
});

test('8. Pro unlock', async ({ app, page }) => {
  await app.open(undefined, '/settings');
  await expect(app.radio('Violet, locked')).toBeVisible();
  await app.tap('Get Pro', 'Buy');
  await app.radio('Violet').click();
  await app.tab('Home');
  await expect(app.button('Park an urge')).toHaveCSS('background-color', 'rgb(196, 181, 253)');

  await page.goto('/health');
  await page.evaluate(
    () =>
      new Promise((done) => (indexedDB.deleteDatabase('impulse-spending-pause').onsuccess = done))
  );
  await app.open();
  await app.tap('Restore Pro and your backup', 'Restore');
  await app.tab('Settings');
  await expect(app.radio('Violet')).toBeVisible();
});

test('9. CSV export', async ({ app, page }) => {
  await app.open(
    { isPro: true, urges: [readyUrge(), readyUrge(), readyUrge({ name: 'Lamp, brass' })] },
    '/settings'
  );
  const downloading = page.waitForEvent('download');
  await app.tap('Export CSV');
  const download = await downloading;
  const csv = await readFile(await download.path(), 'utf8');
  expect(download.suggestedFilename()).toBe('urges.csv');
  expect(csv.split('\r\n')).toHaveLength(4);
  expect(csv).toMatch(/^\uFEFFid,name,/);
  expect(csv).toContain(',"Lamp, brass",89.99,');
});

test('10. Sync while offline', async ({ app, otherDevice, context }) => {
  const email = newEmail();
  await app.open({ isPro: true });
  await app.startBackingUp(email, 'Create account');
  await otherDevice.open({ isPro: true });
  await otherDevice.startBackingUp(email, 'Sign in');

  await context.setOffline(true);
  await app.tab('Home');
  await app.park('Sneakers', '89.99');
  await app.tab('Settings');
  await expect(app.id('sync-status')).toHaveText('Backup paused. Will retry');
  await context.setOffline(false);
  await expect(app.id('sync-status')).toHaveText(/^Backed up/);

  await otherDevice.syncNow();
  await otherDevice.tab('Home');
  await expect(otherDevice.id('urge-row')).toContainText('Sneakers');
});

test('11. Delete all data', async ({ app, otherDevice, page, request }) => {
  const email = newEmail();
  await app.open({ isPro: true, urges: [readyUrge()], categories: [aCategory('Coffee', NOW)] });
  const pushing = page.waitForRequest(
    (sent) => sent.url().endsWith('/sync') && sent.method() === 'POST'
  );
  await app.startBackingUp(email, 'Create account');
  const headers = { authorization: (await pushing).headers().authorization };
  const cloudCopy = async () => (await request.get('/sync', { headers })).json();
  await otherDevice.open({ isPro: true });
  await otherDevice.startBackingUp(email, 'Sign in');
  expect((await cloudCopy()).urges).toHaveLength(1);

  await app.deleteAllData();
  expect([...(await readValues(page)).values()].join()).not.toMatch(/Sneakers|Coffee/);
  await expect.poll(cloudCopy).toMatchObject({ urges: [], categories: [], settings: null });

  await otherDevice.syncNow();
  await otherDevice.tab('Home');
  await expect(otherDevice.text(EMPTY_HOME)).toBeVisible();
  await expect(otherDevice.text(/was used on your account/)).toBeVisible();
});

test('12. Notification denied', async ({ app, page, context }) => {
  // Granting a list denies whatever is not on it.
  await context.grantPermissions([]);
  await app.open();
  await app.park('Sneakers', '89.99');
  expect(await storedUrges(page)).toHaveLength(1);
  await app.tab('Settings');
  await expect(app.text(/Notifications are blocked/)).toBeVisible();
});
