import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { anUrge } from '../src/__fixtures__/records';
import { languageFile } from '../src/i18n/languageFile';
import { EMPTY_HOME, expect, HOUR, NOW, test, type AppPage } from './support/app';
import {
  DEVICE_LANGUAGES,
  lookAtEach,
  manyScreens,
  parkAndLetGo,
  type User,
} from './support/languages';

/** Words that are broken across lines, off the side, or wider than what holds them. */
function badlySetWords(): string[] {
  const faults: string[] = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let text = texts.nextNode(); text; text = texts.nextNode()) {
    const element = text.parentElement!;
    if (!element.checkVisibility({ visibilityProperty: true })) continue;
    const holder = element.closest('button, [role=tab], [role=radio]') ?? document.body;
    const room = holder.getBoundingClientRect();
    for (const { 0: word, index } of text.textContent!.matchAll(/\p{L}+/gu)) {
      const range = new Range();
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const { left, right } = range.getBoundingClientRect();
      if (range.getClientRects().length > 1) faults.push(`${word} is split`);
      else if (right > 0 && (left < room.left - 1 || right > room.right + 1)) {
        faults.push(`${word} is cut off`);
      }
    }
  }
  return faults;
}

const startsWith = (name: string) =>
  new RegExp(`^${name.replace(/[.*+?()[\]]/g, '\\$&').replace(/\s/g, '\\s')}(,|$)`);

const userOf = (app: AppPage): User => ({
  tap: (name) => app.button(startsWith(name)).click(),
  type: (label, text) => app.field(label).fill(text),
  async look(name) {
    await expect(app.page.getByRole('heading').first()).toBeVisible();
    expect.soft(await app.page.evaluate(badlySetWords), name).toEqual([]);
  },
  async visit(path, steps) {
    await app.open(undefined, `/${path}`);
    await steps();
    // A form that was saved closes once its record is stored.
    if (path === 'categories/new') await expect(app.id('tab-home')).toBeVisible();
  },
  async wait(milliseconds) {
    await app.page.clock.fastForward(milliseconds);
    await expect(app.id('countdown')).toBeHidden();
  },
  expectText: (testID, pattern) => expect(app.id(testID)).toHaveText(pattern),
});

function languagesFetchedBy(page: Page): Set<string> {
  const fetched = new Set<string>();
  page.context().on('request', (request) => {
    const [, language] = /\/(\w\w)-\w{32}\.js/.exec(request.url()) ?? [];
    if (language) fetched.add(language);
  });
  return fetched;
}

const cachedLanguages = (page: Page) =>
  page.evaluate(async () => {
    const [name] = await caches.keys();
    const files = name ? await (await caches.open(name)).keys() : [];
    return files.flatMap(({ url }) => /\/(\w\w)-\w{32}\.js/.exec(url)?.[1] ?? []);
  });

for (const { language, locale } of DEVICE_LANGUAGES) {
  test.describe(`${locale} at 320 wide`, () => {
    test.use({ locale, viewport: { width: 320, height: 640 } });

    test('park and let go, with no other language fetched', async ({ app, page }) => {
      const fetched = languagesFetchedBy(page);
      await app.open();
      await expect(page.locator('html')).toHaveAttribute('lang', language);
      await parkAndLetGo(userOf(app), languageFile(language).app);
      expect([...fetched]).toEqual([language]);
    });

    test('many screens', async ({ app, page }) => {
      test.slow();
      const words = languageFile(language).app;
      const { contents, screens } = manyScreens(NOW, words);
      await app.open(contents);
      await lookAtEach(userOf(app), screens, words);
      for (const path of ['account', 'recover']) {
        await page.goto(`/auth/${path}`);
        await userOf(app).look(path);
      }
    });
  });
}

test('a word that is split or cut off is noticed', async ({ page }) => {
  await page.setContent(`<p style="width: 30px; overflow-wrap: anywhere">Einstellungen</p>
    <button style="width: 30px">Instellingen</button>`);
  expect(await page.evaluate(badlySetWords)).toEqual([
    'Einstellungen is split',
    'Instellingen is cut off',
  ]);
});

test('?lang= holds until Settings changes it, at once and in every tab', async ({ app, page }) => {
  const [{ app: polish }, { app: german }] = [languageFile('pl'), languageFile('de')];
  await app.open(undefined, '/settings?lang=pl');
  await expect(page).toHaveURL('/settings');
  const otherTab = await page.context().newPage();
  await otherTab.goto('/');
  await expect(otherTab.getByText(polish.home.empty)).toBeVisible();

  await page.bringToFront();
  await page.evaluate('window.isSamePage = true');
  await app.tap(`${polish.settings.language}, Polski`);
  await app.radio('Deutsch').click();
  await expect(page).toHaveTitle(`${german.tabs.Settings} · Impulse Spending Pause`);
  await expect(page.locator('html')).toHaveAttribute('lang', 'de');
  await expect(otherTab.getByText(german.home.empty)).toBeVisible();
  expect(await page.evaluate('window.isSamePage')).toBe(true);
  const manifest = await page.locator('link[rel=manifest]').getAttribute('href');
  expect(await (await page.request.get(manifest!)).json()).toMatchObject({
    lang: 'de',
    shortcuts: [{ name: german.park.title }],
  });

  await page.reload();
  await app.tap(`${german.settings.language}, Deutsch`);
  await app.radio(german.settings.deviceLanguage).click();
  await app.tab('Home');
  await expect(app.text(EMPTY_HOME)).toBeVisible();
});

test('the language in use is kept offline, and no other', async ({ app, page, context }) => {
  const { app: swedish } = languageFile('sv');
  await app.open(undefined, '/settings');
  await expect.poll(() => cachedLanguages(page)).toEqual(['en']);
  await app.tap(/^Language/);
  await app.radio('Svenska').click();
  await expect.poll(() => cachedLanguages(page)).toEqual(['sv']);

  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  await context.setOffline(true);
  await page.reload();
  await app.tap(`${swedish.settings.language}, Svenska`);
  await app.radio('Polski').click();
  await expect(app.text(swedish.crash.notLoadedHelp)).toBeVisible();
  await app.open(undefined, '/?lang=pl');
  await expect(app.text(swedish.home.empty)).toBeVisible();
});

test.describe('with no service worker', () => {
  test.use({ serviceWorkers: 'block' });

  test('the language is asked for without waiting for the app’s script', async ({ page }) => {
    await page.route('**/index*.js', (route) => route.abort());
    const fetched = languagesFetchedBy(page);
    await page.goto('/?lang=it');
    await expect.poll(() => [...fetched]).toEqual(['it']);
  });

  test('if no language arrives, the app says so and can try again', async ({ app, page }) => {
    await page.route(/\/\w\w-\w{32}\.js/, (route) => route.abort());
    await page.goto('/');
    await expect(app.text('This screen could not be loaded')).toBeVisible();
    await page.unrouteAll();
    await app.tap('Retry');
    await expect(app.text(EMPTY_HOME)).toBeVisible();
  });
});

test.describe('on a Czech device', () => {
  test.use({ locale: 'cs-CZ' });

  test('the words and months are English, and the numbers Czech', async ({ app }) => {
    const urge = anUrge(NOW - HOUR, { priceMinor: 129_950, currency: 'CZK' });
    await app.open({ urges: [urge] }, `/urge/${urge.id}`);
    await expect(app.text('1 299,50 Kč')).toBeVisible();
    await expect(app.text('17 Jan 2027, 11:00')).toBeVisible();
  });
});

test('sign-in is in the app’s language, and DELETE works in it too', async ({ app, page }) => {
  const { app: words, pages } = languageFile('fr');
  await app.open({ isPro: true }, '/settings?lang=fr');
  const opening = page.waitForEvent('popup');
  await app.tap(words.backup.signIn);
  const popup = await opening;
  await popup.getByLabel(pages.fields.email).fill(`${randomUUID()}@example.com`);
  await popup.getByLabel(pages.fields.password, { exact: true }).fill('a long enough password');
  await popup.getByRole('button', { name: pages.signIn.create }).click();
  await popup.getByRole('button', { name: pages.common.continue }).click();
  await expect(app.button(words.backup.syncNow)).toBeVisible();

  await app.tap(words.settings.deleteAll);
  await page.getByRole('textbox').fill('DELETE');
  await app.tap(words.deleteAll.confirm);
  await expect(app.text(words.home.empty)).toBeVisible();

  await page.goto('/auth/callback');
  await expect(page.getByRole('heading')).toHaveText(pages.web.returning.heading);
});
