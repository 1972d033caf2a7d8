import type { Locator, Page } from '@playwright/test';

import { anUrge } from '../src/__fixtures__/records';
import { DAY, expect, HOUR, NOW, test } from './support/app';
import { storedUrges } from './support/storage';
import { centreOf, holdTime } from './support/taps';

const NAMES = ['Sneakers', 'Lamp', 'Rug'];
const threeReady = () => NAMES.map((name, index) => anUrge(NOW - 5 * DAY + index, { name }));
const statuses = async (page: Page) => (await storedUrges(page)).map(({ status }) => status);

/** The second tap comes once `outcome` is on screen, and exactly `gap` after the first. */
async function doubleTap(control: Locator, gap: number, outcome: () => Promise<void>) {
  const page = control.page();
  const { x, y } = await centreOf(control);
  const release = await holdTime(page);
  await page.mouse.click(x, y);
  await page.clock.runFor(gap);
  await outcome();
  await page.mouse.click(x + 6, y - 6);
  await release();
}

for (const gap of [100, 450]) {
  test(`a double tap ${gap} ms apart decides one urge`, async ({ app, page }) => {
    await app.open({ urges: threeReady() });
    await doubleTap(app.button('Let it go, Sneakers'), gap, () =>
      expect(app.id('undo-bar')).toBeVisible()
    );
    await app.button('Let it go, Lamp').click({ trial: true });
    expect(await statuses(page)).toEqual(['kept', 'cooling', 'cooling']);
  });

  test(`a double tap ${gap} ms apart on Discard decides nothing behind it`, async ({
    app,
    page,
  }) => {
    await app.open({ urges: threeReady() });
    await app.tap('Park an urge');
    await app.field('Name').fill('Desk');
    await app.tap('Cancel');
    await doubleTap(app.button('Discard'), gap, () => expect(app.field('Name')).toBeHidden());
    await app.button('Let it go, Lamp').click({ trial: true });
    await expect(page).toHaveURL('/');
    expect(await statuses(page)).toEqual(['cooling', 'cooling', 'cooling']);
  });
}

test('a double tap on Park leaves the form open, with Name in focus', async ({ app }) => {
  await app.open();
  await doubleTap(app.button('Park an urge'), 200, () => expect(app.field('Name')).toBeFocused());
  await app.button('Save').click({ trial: true });
  await expect(app.field('Name')).toBeFocused();
  await expect(app.id('price-error')).toBeHidden();
});

test('a quick tap on Undo counts, and a double one undoes once', async ({ app, page }) => {
  await app.open({ urges: threeReady() });
  const letGo = await centreOf(app.button('Let it go, Sneakers'));
  const release = await holdTime(page);
  await page.mouse.click(letGo.x, letGo.y);
  await page.clock.runFor(300);
  const undo = await centreOf(app.button('Undo'));
  await page.mouse.click(undo.x, undo.y);
  await page.clock.runFor(200);
  await expect.poll(() => statuses(page)).toEqual(['ready', 'cooling', 'cooling']);
  await page.mouse.click(undo.x, undo.y);
  await release();
  await app.button('Let it go, Sneakers').click({ trial: true });
  await expect(page).toHaveURL('/');
  expect(await statuses(page)).toEqual(['ready', 'cooling', 'cooling']);
});

test('a switch and the keyboard act every time, however fast', async ({ app, page }) => {
  await app.open(undefined, '/settings');
  const toggle = page.getByRole('switch').first();
  const { x, y } = await centreOf(toggle);
  await holdTime(page);
  for (const checked of [false, true, false]) {
    await page.mouse.click(x, y);
    await expect(toggle).toBeChecked({ checked });
  }
  for (let round = 0; round < 2; round += 1) {
    await app.button(/^Currency/).press('Enter');
    await app.button('Cancel').press('Enter');
    await expect(page.getByRole('dialog')).toBeHidden();
  }
});

test('a place can be tapped again while the page’s clock stands still', async ({ app, page }) => {
  await app.open();
  await page.clock.pauseAt(NOW + HOUR);
  await app.tap('Park an urge');
  await app.tap('Save');
  await expect(app.id('price-error')).toBeVisible();
});
