import { aCategory, aHistory } from '../src/__fixtures__/records';
import { DAY, expect, newEmail, NOW, readyUrge, test } from './support/app';

test('a returning user restores a long history from the empty Home', async ({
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
  await otherDevice.signIn(email, 'Sign in', 'Sign in to get your backup');
  await expect(otherDevice.id('kept-total')).toHaveText(total);
  expect(total).toMatch(/^€[1-9]/);
});

test('a decision replaced by another device can be put back in one tap', async ({
  app,
  otherDevice,
}) => {
  const email = newEmail();
  await app.open({
    isPro: true,
    urges: [readyUrge()],
    categories: [aCategory('Coffee', NOW - 9 * DAY)],
  });
  await app.startBackingUp(email, 'Create account');
  await otherDevice.open({ isPro: true, categories: [aCategory('coffee', NOW)] });
  await otherDevice.startBackingUp(email, 'Sign in');
  await otherDevice.tab('Categories');
  await expect(otherDevice.id('streak-days')).toHaveText(['9']);

  await otherDevice.page.context().setOffline(true);
  await app.tab('Home');
  await app.tap('Let it go, Sneakers');
  await app.syncNow();
  await otherDevice.page.clock.fastForward(600_000);
  await otherDevice.tab('Home');
  await otherDevice.tap(/^Sneakers/, 'Edit');
  await otherDevice.field('Note').fill('Still unsure');
  await otherDevice.tap('Save', 'Back');
  await otherDevice.page.context().setOffline(false);
  await otherDevice.syncNow();

  await app.syncNow();
  await app.tab('Home');
  await expect(app.id('kept-total')).toHaveText('$0.00');
  await app.tap('Put my decision back, Sneakers');
  await expect(app.id('kept-total')).toHaveText('$89.99');
});

test('signing in to a different account asks first', async ({ app }) => {
  await app.open({ isPro: true, urges: [readyUrge()] });
  await app.startBackingUp(newEmail(), 'Create account');
  await app.tap('Sign out');
  await app.signIn(newEmail(), 'Create account');
  await expect(app.text('This is a different account')).toBeVisible();
  await app.tap('Replace it with this account’s backup');
  await expect(app.id('sync-status')).toHaveText(/^Backed up/);
  await app.tab('Home');
  await expect(app.id('urge-row')).toHaveCount(0);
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

  await app.tap('Sync now');
  await expect(app.text(/^Sign in again/)).toBeVisible();
  await app.tab('Home');
  await expect(app.id('urge-row')).toHaveCount(1);
});
