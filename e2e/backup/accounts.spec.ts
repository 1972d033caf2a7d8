import { aHistory } from '../../src/__fixtures__/records';
import { DAY, expect, newEmail, NOW, readyUrge } from '../support/app';
import { goOffline, notice, shareAccount, sync, test } from '../support/twoDevices';

test('a returning user restores a long history, and Home says so while it is unfinished', async ({
  app,
  otherDevice,
}) => {
  const email = newEmail();
  await app.open({
    ...aHistory({ urges: 2_500, now: NOW }),
    isPro: true,
    settings: { currency: 'EUR', updatedAt: '2027-01-01T00:00:00.000Z' },
  });
  const total = await app.id('kept-total').textContent();
  await app.startBackingUp(email, 'Create account');

  await otherDevice.open();
  await otherDevice.tap('Restore Pro and your backup', 'Buy');
  await otherDevice.page.route('**/sync?since=*', (route) => route.fulfill({ status: 503 }));
  await otherDevice.signIn(email, 'Sign in', 'Sign in to get your backup');
  await expect(notice(otherDevice, 'has not finished restoring')).toBeVisible();
  await otherDevice.page.unrouteAll();
  await otherDevice.tap('Try again');
  await expect(otherDevice.id('kept-total')).toHaveText(total);
  await expect(otherDevice.id('backup-notice')).toHaveCount(0);
  expect(total).toMatch(/^€[1-9]/);
});

test('a new device gives the date of a backup that is not from just now', async ({
  app,
  otherDevice,
}) => {
  const email = newEmail();
  await app.open({ urges: [readyUrge()], isPro: true });
  await app.startBackingUp(email, 'Create account');
  await otherDevice.open({ isPro: true });
  // The server's own clock cannot be moved from here.
  await otherDevice.page.route('**/sync?*', async (route) => {
    const page = await (await route.fetch()).json();
    await route.fulfill({
      json: { ...page, changedAt: page.changedAt && '2020-06-15T12:00:00.000Z' },
    });
  });

  await otherDevice.startBackingUp(email, 'Sign in');
  await otherDevice.tab('Home');

  await expect(notice(otherDevice, 'your backup dated from Jun 15, 2020')).toBeVisible();
});

test('changes that wait are on Home after a day, and in the question before signing out', async ({
  app,
}) => {
  await app.open({ isPro: true });
  await app.startBackingUp(newEmail(), 'Create account');
  await goOffline(app);
  await app.park('Lamp', '20');
  await app.page.clock.fastForward(DAY + 60_000);
  await expect(notice(app, '1 change has been waiting')).toBeVisible();
  await app.tab('Settings');
  await app.tap('Sign out');
  await expect(app.text(/^1 change is not in your backup yet/)).toBeVisible();
  await app.tap('Sign out anyway');
  await expect(app.id('sync-status')).toHaveText('Backup is off');
});

test('a different account asks first, and an old wipe there takes nothing that is added', async ({
  app: a,
  otherDevice: b,
}) => {
  const email = await shareAccount(a, b, { urges: [readyUrge()] });
  await b.tap('Sign out');
  await b.signIn(newEmail(), 'Create account');
  await expect(b.text(/1 on this device, 0 in the backup/)).toBeVisible();
  await expect(b.button(/^Replace/)).toHaveCount(0);
  await b.tap('Add it to this account');
  await a.deleteAllData();
  await a.park('Lamp', '20');
  await sync(a);

  await b.tap('Sign out');
  await b.signIn(email, 'Sign in');
  await expect(b.button(/^Replace/)).toBeVisible();
  await b.tap('Add it to this account');
  await sync(b, a);
  await expect(a.id('urge-row')).toContainText(['Sneakers', 'Lamp']);
});

test('a first backup at 128 kbit/s finishes', async ({ app, page }) => {
  await app.open({ ...aHistory({ urges: 900, now: NOW }), isPro: true }, '/settings');
  const network = await page.context().newCDPSession(page);
  const slow = { offline: false, latency: 0, downloadThroughput: -1, uploadThroughput: 16_000 };
  await network.send('Network.emulateNetworkConditions', slow);
  await app.signIn(newEmail(), 'Create account');
  // Sent in one request, these would take longer than its timeout.
  await expect(app.id('sync-status')).toHaveText(/^Backed up/, { timeout: 40_000 });
});

test('a free user gets the Pro screen for backup, but can delete an account', async ({
  app,
  otherDevice,
}) => {
  const email = newEmail();
  await app.open({ isPro: true, urges: [readyUrge()] });
  await app.startBackingUp(email, 'Create account');

  await otherDevice.open(undefined, '/settings');
  await otherDevice.tap('Sign in, locked', 'Close');
  await otherDevice.signIn(email, 'Sign in', 'Delete account');
  await otherDevice.tap('Delete');
  await expect(otherDevice.text('Your account and its cloud copy are gone.')).toBeVisible();

  await app.page.reload();
  await expect(notice(app, 'Your backup account has been deleted')).toBeVisible();
  await app.tab('Home');
  await expect(app.id('urge-row')).toHaveCount(1);
});
