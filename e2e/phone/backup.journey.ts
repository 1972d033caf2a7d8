import { anUrge } from '../../src/__fixtures__/records';
import type { PhoneDriver } from './runner/driver';
import { networkOf } from './runner/modules/networking';
import { finishSignIn, newEmail, test } from './support/backup';
import { DAY, launchWith, NOW } from './support/journey';

const HOME = { role: 'tab', name: 'Home' };
const SETTINGS = { role: 'tab', name: 'Settings' };
const SYNC_MS = 3_000;

async function setOnline(phone: PhoneDriver, isOnline: boolean) {
  await phone.changeSettings({ isOnline });
  await phone.advance(SYNC_MS);
}

async function deleteAllData(phone: PhoneDriver) {
  await phone.tap(SETTINGS, 'Delete all data');
  await phone.type('Type DELETE to confirm', 'DELETE');
  await phone.tap('Delete everything');
  await phone.advance(SYNC_MS);
}

test('a change that lost, and a wipe on another phone', async ({ phone, newPhone, server }) => {
  const [email, other] = [newEmail(), newPhone()];
  networkOf(other).server = server.app;
  await launchWith(phone, { urges: [anUrge(NOW - 4 * DAY)], isPro: true });
  await phone.tap(SETTINGS, 'Sign in');
  await finishSignIn(phone, email, 'create');
  await launchWith(other, { isPro: true });
  await other.tap(SETTINGS, 'Sign in');
  await finishSignIn(other, email, 'sign-in');

  await setOnline(phone, false);
  await phone.tap(HOME, 'Let it go, Sneakers');
  await other.sleep(2 * DAY);
  await other.tap(HOME, 'Buy it, Sneakers');
  await other.advance(SYNC_MS);
  await phone.sleep(2 * DAY);
  await phone.reach('Try again');
  await phone.look('Home, changes overdue');
  await phone.tap(SETTINGS, 'Sign out');
  await phone.look('Sign out with changes waiting');
  await phone.tap('Cancel', HOME);
  await setOnline(phone, true);
  await phone.reach('Put it back, Sneakers');
  await phone.look('Home, a change that lost');

  await setOnline(phone, false);
  await phone.tap('Put it back, Sneakers');
  await other.sleep(DAY);
  await phone.sleep(DAY);
  await deleteAllData(other);
  await setOnline(phone, true);
  await phone.reach('Erase it too');
  await phone.look('Home, unsent at a wipe');
});

test('another account, and a wipe from an earlier sign-in', async ({ phone, server }) => {
  const email = newEmail();
  await launchWith(phone, { urges: [anUrge(NOW)], isPro: true });
  await phone.tap(SETTINGS, 'Sign in');
  await finishSignIn(phone, email, 'create');
  await phone.tap('Sign out', 'Delete all data');
  await phone.hideKeyboard();
  await phone.look('Delete all data, signed out');
  await phone.tap('Cancel', 'Sign in');
  await finishSignIn(phone, newEmail(), 'create');
  await phone.look('A different account');
  await phone.tap('Cancel', 'Sign in');
  await finishSignIn(phone, email, 'sign-in');

  await setOnline(phone, false);
  await deleteAllData(phone);
  await phone.look('Home, a wipe waiting');
  await server.db.deleteFrom('grants').execute();
  await setOnline(phone, true);
  await phone.tap('Sign in');
  await finishSignIn(phone, email, 'sign-in');
  await phone.reach('Erase the backup too');
  await phone.look('Home, a wipe to confirm');
});
