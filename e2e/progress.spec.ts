import { THEME_IDS } from '../shared/records';
import { aHistory } from '../src/__fixtures__/records';
import { violations } from './support/accessibility';
import { expect, NOW, test } from './support/app';

const year = aHistory({ urges: 1_100, now: NOW, waiting: 0 });

for (const mode of ['Light', 'Dark']) {
  test(`axe finds nothing on Progress in any accent, with ${mode} chosen`, async ({
    app,
    page,
  }) => {
    test.slow();
    await page.emulateMedia({ colorScheme: mode === 'Dark' ? 'light' : 'dark' });
    await page.setViewportSize({ width: 390, height: 1_700 });
    await app.open({ ...year, isPro: true }, '/settings');
    await app.radio(mode).click();
    await expect(page.locator('body')).toHaveCSS('color-scheme', mode.toLowerCase());
    for (const themeId of THEME_IDS) {
      await app.tab('Settings');
      await page.getByRole('radio', { name: themeId }).click();
      await app.tab('Progress');
      await expect(app.id('month-bar').first()).toBeVisible();
      expect.soft(await violations(page, ['color-contrast']), themeId).toEqual([]);
    }
    await app.tap('Earlier year');
    expect(await violations(page)).toEqual([]);
    await app.tap(/^Coffee: /, 'Jump to a month');
    await expect(page.getByRole('dialog')).toBeVisible();
    expect(await violations(page)).toEqual([]);
  });
}

test('a column opens History on its month, which survives a reload', async ({ app, page }) => {
  await app.open(year, '/progress');
  await app.tap('Earlier year');
  await app.id('month-bar').nth(2).click();
  await expect(page).toHaveURL('/history?month=2026-03');
  await page.reload();
  await expect(page.getByRole('heading', { level: 2 }).first()).toHaveText('March 2026');
  await app.tap('Show latest');
  await expect(page.getByRole('heading', { level: 2 }).first()).toHaveText('January 2027');
});

test('History ignores a month or a category that does not exist', async ({ app, page }) => {
  await app.open(year, '/history?month=2026-13&category=gone');
  await expect(page.getByRole('heading', { level: 2 }).first()).toHaveText('January 2027');
});
