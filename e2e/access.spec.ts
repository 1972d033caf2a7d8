import type { Page } from '@playwright/test';

import { aCategory, aDecidedUrge, anUrge } from '../src/__fixtures__/records';
import { violations } from './support/accessibility';
import { DAY, expect, HOUR, NOW, readyUrge, test, type AppPage } from './support/app';

const clothes = aCategory('Clothes and other things', NOW - 40 * DAY);
const inClothes = { categoryId: clothes.id, note: 'I have two already' };
const longest = readyUrge({
  ...inClothes,
  name: 'Wunderschön'.repeat(8).slice(0, 80),
  priceMinor: 1e9,
});
const cooling = anUrge(NOW - HOUR, { ...inClothes, link: 'https://shop.example/sneakers' });
const kept = aDecidedUrge('kept', NOW - HOUR, { ...inClothes, name: 'Lamp', priceMinor: 1e9 });
const contents = {
  categories: [clothes, aCategory('Books', NOW - 20 * DAY)],
  urges: [
    longest,
    cooling,
    kept,
    aDecidedUrge('bought', NOW - 9 * DAY, { ...inClothes, name: 'Scarf' }),
    aDecidedUrge('kept', NOW - 30 * DAY, { ...inClothes, name: 'Hat', currency: 'EUR' }),
  ],
};

const SCREENS = {
  '/': 'Pause',
  '/categories': 'Categories',
  '/progress': 'Progress',
  '/settings': 'Settings',
  '/history': 'History',
  '/park': 'Park an urge',
  '/pro': 'Pro',
  '/import': 'Import',
  '/categories/new': 'New category',
  [`/urge/${longest.id}`]: 'Ready to decide',
  [`/urge/${cooling.id}`]: 'Cooling off',
  [`/urge/${kept.id}`]: 'Kept',
  [`/urge/${kept.id}/bought`]: 'I bought it after all',
  [`/urge/${kept.id}/edit`]: 'Edit urge',
  [`/urge/${cooling.id}/edit`]: 'Edit urge',
  '/urge/missing': 'Urge',
  [`/category/${clothes.id}`]: clothes.name,
  [`/category/${clothes.id}/edit`]: 'Edit category',
  [`/category/${clothes.id}/bought`]: 'I bought something',
};

const title = (page: Page) => page.getByRole('heading', { level: 1 });

/** Calls `inspect` on every screen, and then on every dialog and state that a tap brings up. */
async function tour(app: AppPage, inspect: (place: string) => Promise<void>) {
  await app.open();
  await inspect('empty Home');
  await app.tab('Categories');
  await expect(app.button('Add Coffee')).toBeVisible();
  await inspect('empty Categories');
  await app.open(contents);
  for (const [path, heading] of Object.entries(SCREENS)) {
    await app.open(undefined, path);
    await expect(title(app.page)).toHaveText(heading);
    await inspect(path);
  }
  const states: [path: string, taps: (string | RegExp)[], shown: string | RegExp][] = [
    ['/park', ['Save'], 'Enter a price.'],
    [`/park?text=Save+$20&url=${cooling.link}`, [], /^Already on ice/],
    ['/park', ['Cancel'], 'It has not been saved.'],
    ['/history', ['Jump to a month'], 'Cancel'],
    [`/urge/${longest.id}`, ['Delete'], /^Its timer and reminder go/],
    [`/urge/${longest.id}`, ['Let it go'], 'Undo'],
    [`/category/${clothes.id}/edit`, ['Delete category'], /^Its streak goes/],
    [`/category/${clothes.id}/edit`, ['Pick a date', 'Add a time'], 'Start date'],
    ['/pro', ['Restore'], 'Nothing to restore'],
    ['/settings', [/^Currency/], 'Swiss franc'],
    ['/settings', [/^Language/], 'Polski'],
    ['/settings', ['Delete all data', 'Delete everything'], /in capital letters/],
    ['/settings', ['Get Pro', 'Buy', /^Default cooling length/], /^For urges you park/],
    ['/park', [], /^Ready to decide/],
  ];
  for (const [path, taps, shown] of states) {
    await app.open(undefined, path);
    await app.tap(...taps);
    await expect(app.text(shown)).toBeVisible();
    await app.page.clock.runFor(1_000);
    await inspect(`${path} after ${taps.join(', ')}`);
  }
  await app.open(undefined, `/category/${clothes.id}`);
  await app.radio('Jan 5, 1 purchase').click();
  await expect(app.button('Record a purchase')).toBeVisible();
  await app.page.clock.runFor(1_000);
  await inspect('a day on the calendar');
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds nothing on any screen or dialog in ${colorScheme} mode`, async ({
    app,
    page,
  }) => {
    test.slow();
    await page.emulateMedia({ colorScheme });
    await tour(app, async (place) => {
      expect.soft(await violations(page), place).toEqual([]);
    });
  });
}

async function useLargeTextOnSmallPhone(page: Page) {
  await page.setViewportSize({ width: 320, height: 640 });
  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
}

test('at 320 wide with 200% text, nothing runs off the side', async ({ app, page }) => {
  test.slow();
  await useLargeTextOnSmallPhone(page);
  await tour(app, async (place) => {
    const outside = await page.evaluate(() =>
      [...document.querySelectorAll('[dir], button, input, select, textarea')]
        .filter((element) => element.checkVisibility({ visibilityProperty: true }))
        .filter(
          (element) =>
            element.getBoundingClientRect().right > 320.5 ||
            element.getBoundingClientRect().left < -0.5
        )
        .map((element) => element.textContent)
    );
    expect.soft(outside, place).toEqual([]);
  });
});

test('at 320 wide with 200% text, the largest amount and both buttons are reachable', async ({
  app,
  page,
}) => {
  await useLargeTextOnSmallPhone(page);
  await app.open({ categories: [clothes], urges: [longest] });
  await expect(app.text('Money kept')).toHaveCSS('font-size', '28px');
  for (const target of [
    app.text('$10,000,000.00'),
    app.button(/^Let it go/),
    app.button(/^Buy it/),
  ]) {
    await target.evaluate((element) => {
      // Scrolling rounds to whole pixels, which could hide half of one.
      element.style.scrollMarginTop = '1px';
      element.scrollIntoView({ block: 'start' });
    });
    await expect(target).toBeInViewport({ ratio: 0.99 });
    await target.click({ trial: true });
  }
});

test('a wide window shows one centred column', async ({ app, page }) => {
  await page.setViewportSize({ width: 1440, height: 900 });
  await app.open(contents);
  expect(await page.getByRole('main').boundingBox()).toMatchObject({ x: 400, width: 640 });
});

test('every screen survives a reload, and Back returns to the one before', async ({
  app,
  page,
}) => {
  await app.open(contents);
  await app.tab('Categories');
  await app.tap(/^Clothes/, 'I bought something');
  await expect(page).toHaveURL(`/category/${clothes.id}/bought`);
  await page.reload();
  for (const heading of ['I bought something', clothes.name, 'Categories']) {
    await expect(title(page)).toHaveText(heading);
    await page.goBack();
  }
  await expect(title(page)).toHaveText('Pause');
});

test('the browser’s Back asks before typed text is lost', async ({ app, page }) => {
  await app.open();
  await app.tap('Park an urge');
  await app.field('Name').fill('Lamp');
  await page.goBack();
  await app.tap('Keep editing');
  await expect(app.field('Name')).toHaveValue('Lamp');
  await expect(page).toHaveURL('/park');
  await page.goBack();
  await app.tap('Discard');
  await expect(title(page)).toHaveText('Pause');
  await expect(page).toHaveURL('/');
});

test('parking, deciding and undoing work by keyboard alone', async ({ app, page }) => {
  const { keyboard } = page;
  async function tabTo(target, key = 'Tab') {
    for (let presses = 0; presses < 15; presses += 1) {
      if (await target.evaluate((element) => element === document.activeElement)) break;
      await keyboard.press(key);
    }
    await expect(target).toBeFocused();
  }

  await app.open({ categories: [clothes] });
  await tabTo(app.button('Park an urge'));
  await keyboard.press('Enter');
  await expect(app.field('Name')).toBeFocused();
  await keyboard.type('Lamp\n');
  await expect(app.field('Price')).toBeFocused();
  await keyboard.type('12.50');
  await tabTo(app.radio(clothes.name));
  await keyboard.press('Space');
  await expect(app.radio(clothes.name)).toBeChecked();
  await tabTo(app.button('Save'));
  await keyboard.press('Enter');
  await expect(app.button('Park an urge')).toBeFocused();

  await page.clock.fastForward(72 * HOUR);
  await expect(app.button('Buy it, Lamp')).toBeVisible();
  await tabTo(app.button('Let it go, Lamp'), 'Shift+Tab');
  await keyboard.press('Enter');
  await expect(app.id('undo-bar').getByRole('status')).toBeFocused();
  await expect(app.id('kept-total')).toHaveText('$12.50');
  await expect(app.button('Undo')).toBeEnabled();
  await tabTo(app.button('Undo'));
  await keyboard.press('Enter');
  await expect(app.id('kept-total')).toHaveText('$0.00');
  await expect(app.button(/^Lamp, /)).toBeFocused();
});

test('the bar takes focus once, and hands it to the screen when it goes', async ({ app, page }) => {
  const message = page.getByRole('status');
  const focusedScreen = page.locator(':focus').getByRole('heading', { level: 1 });
  await app.open(contents, '/history');
  await app.button('Undo, Lamp').press('Enter');
  await expect(message).toBeFocused();
  await page.clock.fastForward(10_000);
  await expect(focusedScreen).toHaveText('History');

  await app.open();
  await app.button('Let it go, Lamp').press('Enter');
  await expect(message).toBeFocused();
  await page.clock.fastForward(10_000);
  await app.button('History').press('Enter');
  await expect(title(page)).toHaveText('History');
  await expect(message).toBeVisible();
  await page.clock.runFor(1_000);
  await expect(focusedScreen).toHaveText('History');
});

test('Tab goes down a long list in order and back up, though its rows are reused', async ({
  app,
  page,
}) => {
  const names = Array.from({ length: 30 }, (_, index) => `Thing ${index}`);
  await app.open({
    urges: names.map((name, index) => anUrge(NOW - DAY + index * 60_000, { name })),
  });
  await app.button('History').focus();
  for (const [key, expected] of [
    ['Tab', names],
    ['Shift+Tab', names.slice(0, -1).reverse()],
  ] as const) {
    for (const name of expected) {
      const row = app.button(new RegExp(`^${name},`));
      await expect(row).toBeAttached();
      await page.keyboard.press(key);
      await expect(row).toBeFocused();
    }
  }
});

test('a screen reader hears a row as name, price and time left, not each second', async ({
  app,
}) => {
  await app.open({ urges: [anUrge(NOW - 1_000)] });
  await expect(app.button('Sneakers, $89.99, 2 days 23 hours left')).toBeVisible();
  await expect(app.id('countdown')).toHaveAttribute('aria-hidden', 'true');
});
