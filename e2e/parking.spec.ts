import { readFileSync } from 'node:fs';

import { fiveCategories } from '../src/__fixtures__/records';
import { violations } from './support/accessibility';
import { DAY, expect, NOW, test } from './support/app';

const LINK = 'https://shop.example/p/wool-overshirt?size=m';

test('a share is parked in one tap, and its shop is never contacted', async ({
  app,
  page,
  context,
  request,
  baseURL,
}) => {
  const { share_target: target } = await (await request.get('/manifest.webmanifest')).json();
  const query = new URLSearchParams({
    [target.params.title]: 'Wool overshirt | Shop',
    [target.params.text]: '$79.00',
    [target.params.url]: `${LINK}&utm_source=app`,
  });
  const elsewhere: string[] = [];
  const referrers: string[] = [];
  await context.route(
    (url) => url.origin !== baseURL,
    async (route) => {
      elsewhere.push(route.request().url());
      await route.fulfill({ contentType: 'text/html', body: '<title>Shop</title>' });
    }
  );
  context.on('request', (sent) => referrers.push(sent.headers().referer ?? ''));

  await page.goto(`${target.action}?${query}`);
  await expect(app.field('Link')).toHaveValue(LINK);
  await expect(page).toHaveURL(/\/park$/);
  await app.tap('Save');
  await expect(app.id('urge-row')).toContainText(/Wool overshirt\s*shop\.example\s*\$79\.00/);

  await page.clock.fastForward(3 * DAY);
  await app.tap(/^Buy it/);
  const offer = app.id('undo-bar').getByRole('button', { name: 'Open at shop.example' });
  await expect(offer).toBeVisible();
  expect(elsewhere).toEqual([]);

  const [shop] = await Promise.all([context.waitForEvent('page'), offer.click()]);
  await expect(shop).toHaveTitle('Shop');
  expect([shop.url(), await shop.evaluate('opener')]).toEqual([LINK, null]);
  expect(referrers.filter((referrer) => referrer.includes('overshirt'))).toEqual([]);
});

test('a real paste is split, and the draft outlives the page', async ({ app, page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.open();
  await app.tap('Park an urge');
  await expect(app.field('Name')).toBeFocused();
  await page.evaluate(
    (text) => navigator.clipboard.writeText(text),
    `Sofa,\nwas 899,00 € now 649,00 €\n${LINK}`
  );
  await page.keyboard.press('ControlOrMeta+V');
  await expect(app.button('€649.00')).toBeVisible();
  expect(await violations(page)).toEqual([]);

  await page.goto('/');
  await app.tap('Park an urge', '€649.00');
  await expect(app.field('Name')).toHaveValue('Sofa');
  await expect(app.field('Link')).toHaveValue(LINK);
  await expect(app.id('price-reading')).toHaveText('Read as €649.00');
});

// What a keyboard leaves of an iPhone's sheet, and of a common Android screen.
for (const viewport of [
  { width: 390, height: 451 },
  { width: 360, height: 476 },
]) {
  test(`five categories, the ready time and Save fit in ${viewport.width}x${viewport.height}`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize(viewport);
    const categories = fiveCategories(NOW - DAY);
    await app.open({ categories }, '/park');
    // Android's font, as what fits in a row depends on it.
    const font = readFileSync(
      require.resolve('@expo-google-fonts/roboto/600SemiBold/Roboto_600SemiBold.ttf')
    );
    await page.evaluate(async (encoded) => {
      const bytes = Uint8Array.from(atob(encoded), (character) => character.charCodeAt(0));
      document.fonts.add(await new FontFace('Roboto', bytes, { weight: '600' }).load());
    }, font.toString('base64'));
    await app.field('Price').fill('1,299.50');
    const radios = categories.map(({ name }) => app.radio(name));
    for (const part of [
      app.field('Name'),
      app.field('Price'),
      ...radios,
      app.id('ready-time'),
      app.button('Save'),
    ]) {
      await expect(part).toBeInViewport({ ratio: 1 });
    }
  });
}
