import { findChromium } from '../scripts/chromium';
import { aHistory } from '../src/__fixtures__/records';
import { AppPage, expect, NOW, test } from './support/app';
import { storedUrges } from './support/storage';

// The test server, under a name that the browser does not trust as it does localhost.
const HOST = 'pause.test';
test.use({
  baseURL: `http://${HOST}:${process.env.E2E_PORT ?? '4173'}`,
  launchOptions: {
    executablePath: findChromium(),
    args: [`--host-resolver-rules=MAP ${HOST} 127.0.0.1`, '--no-proxy-server'],
  },
});

test('two tabs share their data and overwrite none of it', async ({ app, page, context }) => {
  await app.open(aHistory({ urges: 200, now: NOW, waiting: 0 }));
  expect(await page.evaluate(() => [isSecureContext, 'locks' in navigator])).toEqual([
    false,
    false,
  ]);
  const second = new AppPage(await context.newPage());
  await second.open();

  await Promise.all([app.park('Lamp', '10'), second.park('Rug', '20')]);
  for (const tab of [app, second]) await expect(tab.id('urge-row')).toHaveCount(2);
  await app.open();
  await expect(app.id('urge-row')).toHaveCount(2);
  expect(await storedUrges(page)).toHaveLength(202);

  await second.deleteAllData();
  await expect(app.id('kept-total')).toHaveText('$0.00');
  expect(await storedUrges(page)).toEqual([]);
});

test('a save waits for the tab that holds the lock, and goes on when that tab is closed', async ({
  app,
  page,
  context,
}) => {
  await app.open({});
  await app.park('Lamp', '10');
  const holder = await context.newPage();
  await holder.goto('/health');
  await holder.evaluate(`new Promise((resolve) => {
    const opening = indexedDB.open('impulse-spending-pause/lock/records');
    opening.onsuccess = () => {
      window.held = opening.result;
      window.isAwaited = new Promise((asked) => (held.onversionchange = () => asked()));
      resolve();
    };
  })`);
  const parking = app.park('Rug', '20');
  await holder.evaluate('isAwaited');
  expect(await storedUrges(holder)).toHaveLength(1);
  await holder.close();
  await parking;
  expect(await storedUrges(page)).toHaveLength(2);
});

test('sign-in and offline use say that they need HTTPS', async ({ app }) => {
  await app.open({ isPro: true });
  await app.tab('Settings');
  await expect(app.text(/cannot open offline.*needs HTTPS/)).toBeVisible();
  await app.tap('Sign in');
  await expect(app.text(/^Sign-in needs HTTPS/)).toBeVisible();
});
