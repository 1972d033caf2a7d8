import { aCategory } from '../src/__fixtures__/records';
import { DAY, expect, NOW, test } from './support/app';

const categories = ['Books', 'Clothes', 'Coffee'].map((name, index) =>
  aCategory(name, NOW - DAY + index)
);

test('a group of pills is one Tab stop, and arrows choose within it', async ({ app, page }) => {
  await app.open({ categories }, '/park');
  const group = page.getByRole('radiogroup', { name: 'Category' });
  const stop = group.locator('[role=radio][tabindex="0"]');
  await expect(stop).toHaveCount(1);
  await app.radio('Books').click();
  await page.keyboard.press('ArrowRight');
  await expect(app.radio('Clothes')).toBeChecked();
  await expect(app.radio('Clothes')).toHaveCSS('outline-style', 'solid');
  await page.keyboard.press('Tab');
  await expect(group.locator('[role=radio]:focus')).toHaveCount(0);
  await page.keyboard.press('Shift+Tab');
  await expect(app.radio('Clothes')).toBeFocused();
  await page.keyboard.press('ArrowUp');
  await expect(app.radio('Books')).toBeChecked();
});

test('arrows pass over choices that act at once, and Space picks', async ({ app, page }) => {
  await app.open(undefined, '/settings');
  await app.tap(/^Currency/);
  await app.radio('EUR, Euro').press('ArrowDown');
  await expect(page.getByRole('radio', { name: /^GBP/ })).toBeFocused();
  await expect(page.getByRole('radio', { name: /^USD/ })).toBeChecked();
  await page.keyboard.press('Space');
  await expect(app.button(/^Currency, GBP/)).toBeVisible();
});

test('a tap outside a dialog closes it, and one inside does not', async ({ app, page }) => {
  await app.open(undefined, '/settings');
  await app.tap(/^Currency/);
  await page.getByRole('dialog').getByRole('heading').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.mouse.click(4, 400);
  await expect(page.getByRole('dialog')).toBeHidden();
});
