import type { Page } from '@playwright/test';

import { anUrge } from '../src/__fixtures__/records';
import { addressOfTap } from '../src/services/reminders/webTap';
import { DAY, expect, HOUR, NOW, test, type AppPage } from './support/app';

// The browser starts in New York, at noon on 14 January 2027.

/** Under the app's own lock, since Chromium can forget a notification that is listed too early. */
const shown = (page: Page) =>
  page.evaluate(() =>
    navigator.locks.request('reminders/list', async () => {
      const listed = await (await navigator.serviceWorker.ready).getNotifications();
      return listed.map(({ tag, body, silent, actions }) => ({ tag, body, silent, actions }));
    })
  );

const shownIds = async (page: Page) => (await shown(page)).map(({ tag }) => tag).sort();
const idsOf = (urges) => urges.map(({ id }) => id).sort();

async function openWith(app: AppPage, urges) {
  await app.open({ urges });
  await app.page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await app.tab('Settings');
  await expect(app.page.getByRole('switch', { name: /^Weekly reminder/ })).toBeVisible();
}

async function waitUntilShown(page: Page, urge) {
  const now = await page.evaluate(() => Date.now());
  await page.clock.fastForward(Math.max(0, Date.parse(urge.endsAt) - now));
  await expect.poll(() => shownIds(page)).toContain(urge.id);
}

function press(page: Page, id: string, action: string) {
  return page.context().serviceWorkers()[0]
    .evaluate(`registration.getNotifications({ tag: '${id}' })
    .then(([notification]) => dispatchEvent(
      new NotificationEvent('notificationclick', { notification, action: '${action}' })))`);
}

test.describe('once allowed', () => {
  test.use({ permissions: ['notifications'] });

  test('six urges parked at 01:47 are all silent, and by day the first of two sounds', async ({
    app,
    page,
  }) => {
    const parkedAt = Date.parse('2027-01-14T01:47-05:00');
    const atNight = Array.from({ length: 6 }, (_, index) => anUrge(parkedAt + index * 8_000));
    const byDay = [anUrge(NOW - HOUR), anUrge(NOW - HOUR + 30_000)];
    await openWith(app, [...atNight, ...byDay]);
    for (const urge of [...atNight, ...byDay]) await waitUntilShown(page, urge);
    expect((await shown(page)).filter(({ silent }) => !silent)).toMatchObject([
      {
        tag: byDay[0].id,
        body: expect.stringContaining('Sneakers ($89.99)'),
        actions: [{ title: 'Let it go' }, { title: 'Wait again' }],
      },
    ]);
  });

  test.describe('on the move', () => {
    // Only whoever set a page's zone may change it, so the test sets its own.
    test.use({ timezoneId: '' });

    test('the night follows a clock change and a flight', async ({ app, page }) => {
      // Parked at 07:30, it ends at 08:30 once the clocks have gone forward.
      const morning = anUrge(Date.parse('2027-03-12T07:30-05:00'));
      // This one ends at 03:30 in New York, which is 08:30 in Berlin.
      const beforeFlight = anUrge(Date.parse(morning.parkedAt), { coolHours: 91 });
      const browser = await page.context().newCDPSession(page);
      await browser.send('Emulation.setTimezoneOverride', { timezoneId: 'America/New_York' });
      await page.clock.setSystemTime(Date.parse(morning.parkedAt));
      await openWith(app, [morning, beforeFlight]);
      await waitUntilShown(page, morning);

      await browser.send('Emulation.setTimezoneOverride', { timezoneId: 'Europe/Berlin' });
      await page.clock.runFor(2_000);
      await shown(page);
      await waitUntilShown(page, beforeFlight);
      expect((await shown(page)).map(({ silent }) => silent)).toEqual([false, false]);
    });
  });

  test('a shown reminder goes when its urge is decided, deleted or waits again', async ({
    app,
    page,
  }) => {
    const urges = ['Lamp', 'Boots', 'Coat', 'Desk'].map((name) => anUrge(NOW - DAY, { name }));
    await openWith(app, urges);
    await waitUntilShown(page, urges[0]);
    await expect.poll(() => shownIds(page)).toEqual(idsOf(urges));

    await press(page, urges[0].id, '');
    await app.tap('Delete');
    await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
    await app.tab('Home');
    await app.tap('Let it go, Boots', 'Wait again, Coat');
    await expect.poll(() => shownIds(page)).toEqual([urges[3].id]);
  });

  test('a button opens Home on its result, with Undo', async ({ app, page }) => {
    const urge = anUrge(NOW - DAY);
    await openWith(app, [urge]);
    await waitUntilShown(page, urge);
    await press(page, urge.id, 'letGo');
    await expect(app.id('kept-total')).toHaveText('$89.99');
    await app.tap('Undo');
    await expect(app.id('kept-total')).toHaveText('$0.00');
  });

  test('a button works with no page open, and only once', async ({ app, page }) => {
    const urge = anUrge(NOW - 4 * DAY);
    const address = addressOfTap({ id: urge.id, action: 'waitAgain', basis: urge.updatedAt });
    await app.open({ urges: [urge] }, address);
    await expect(app.id('undo-bar')).toContainText('Sneakers');
    await expect(app.id('countdown')).toHaveText(/^7[12]:/);
    await expect(page).toHaveURL('/');

    await app.open(undefined, address);
    await expect(page).toHaveURL(`/urge/${urge.id}`);
  });
});

test('an unanswered prompt is said in Settings, and allowing is noticed at once', async ({
  app,
  page,
  context,
}) => {
  // What a browser does when its prompt is closed.
  await page.addInitScript(`Notification.requestPermission = async () => {
    window.prompts = (window.prompts ?? 0) + 1;
    return 'default';
  }`);
  await app.open();
  await app.park('Sneakers', '89.99');
  await app.tab('Settings');
  await expect(app.text('No reminder can come until you do.')).toBeVisible();
  await app.tap('Allow notifications');
  await expect.poll(() => page.evaluate('window.prompts')).toBe(2);

  await context.grantPermissions(['notifications']);
  await expect(app.button('Allow notifications')).toBeHidden();
  await shown(page);
  await page.clock.fastForward(72 * HOUR);
  await expect.poll(() => shown(page)).toHaveLength(1);
});
