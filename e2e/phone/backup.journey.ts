import { anUrge } from '../../src/__fixtures__/records';
import { networkOf } from './runner/modules/networking';
import {
  deleteAllData,
  finishSignIn,
  launchSignedIn,
  newEmail,
  setOnline,
  SYNC_MS,
  test,
} from './support/backup';
import { DAY, HOME, NOW, SETTINGS } from './support/journey';
import { locale, words } from './support/language';

test.use({ locale });
const { backup, common, decide, settings } = words;

test('a change that lost, and a wipe on another phone', async ({ phone, newPhone, server }) => {
  const [email, other] = [newEmail(), newPhone()];
  networkOf(other).server = server.app;
  await launchSignedIn(phone, { urges: [anUrge(NOW - 4 * DAY)] }, email, 'create');
  await launchSignedIn(other, {}, email, 'sign-in');

  await setOnline(phone, false);
  await phone.tap(HOME, decide.letGo);
  await other.sleep(2 * DAY);
  await other.tap(HOME, decide.buy);
  await other.advance(SYNC_MS);
  await phone.sleep(2 * DAY);
  await phone.reach(backup.attention.tryAgain);
  await phone.look('Home, changes overdue');
  await phone.tap(SETTINGS, backup.signOut);
  await phone.look('Sign out with changes waiting');
  await phone.tap(common.cancel, HOME);
  await setOnline(phone, true);
  await phone.reach(backup.lost.putBack);
  await phone.look('Home, a change that lost');

  await setOnline(phone, false);
  await phone.tap(backup.lost.putBack);
  await other.sleep(DAY);
  await phone.sleep(DAY);
  await deleteAllData(other);
  await setOnline(phone, true);
  await phone.reach(backup.unsentAtWipe.erase_one);
  await phone.look('Home, unsent at a wipe');
});

test('another account, and a wipe from an earlier sign-in', async ({ phone, server }) => {
  const email = newEmail();
  await launchSignedIn(phone, { urges: [anUrge(NOW)] }, email, 'create');
  await phone.tap(backup.signOut, settings.deleteAll);
  await phone.hideKeyboard();
  await phone.look('Delete all data, signed out');
  await phone.tap(common.cancel, backup.signIn);
  await finishSignIn(phone, newEmail(), 'create');
  await phone.tap(backup.question.add);
  await phone.advance(SYNC_MS);
  await phone.tap(backup.signOut, backup.signIn);
  await finishSignIn(phone, email, 'sign-in');
  await phone.lookAt(backup.question.replace, 'A different account');
  await phone.tap(backup.question.replace);
  await phone.advance(SYNC_MS);
  await phone.tap(settings.deleteAll);
  await phone.hideKeyboard();
  await phone.look('Delete all data, signed in');
  await phone.tap(common.cancel);

  await setOnline(phone, false);
  await deleteAllData(phone);
  await phone.look('Home, a wipe waiting');
  await server.db.deleteFrom('grants').execute();
  await setOnline(phone, true);
  await phone.tap(backup.signIn);
  await finishSignIn(phone, email, 'sign-in');
  await phone.reach(backup.queuedWipe.erase);
  await phone.look('Home, a wipe to confirm');
});

test('signed out by the server, and deleting the account', async ({ phone, server }) => {
  const email = newEmail();
  await launchSignedIn(phone, { urges: [anUrge(NOW)] }, email, 'create');
  await server.db.deleteFrom('grants').execute();
  await phone.tap(backup.syncNow);
  await phone.lookAt(backup.signInAgain, 'Settings, sign in again');

  await phone.tap(backup.signIn);
  await setOnline(phone, false);
  await finishSignIn(phone, email, 'sign-in');
  await phone.lookAt(backup.signInProblem.failed, 'Sign-in failed');
  await setOnline(phone, true);
  await phone.tap(common.dismiss, backup.signIn);
  await finishSignIn(phone, email, 'sign-in');

  await setOnline(phone, false);
  await phone.tap(backup.deleteAccount, common.delete);
  await phone.advance(SYNC_MS);
  await phone.lookAt(backup.deletion.unknown, 'Deleting the account failed');
  await setOnline(phone, true);
  await phone.tap(common.delete);
  await phone.lookAt(backup.deletion.deleted, 'The account is deleted');
});
