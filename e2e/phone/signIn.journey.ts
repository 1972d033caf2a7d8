import { anUrge } from '../../src/__fixtures__/records';
import { networkOf } from './runner/modules/networking';
import { finishSignIn, newEmail, test } from './support/backup';
import { expect, launchWith, NOW, SETTINGS } from './support/journey';

test('an urge reaches a second phone through the backup', async ({ phone, newPhone, server }) => {
  const email = newEmail();
  await launchWith(phone, { urges: [anUrge(NOW, { name: 'Żółta kurtka' })], isPro: true });
  await phone.tap(SETTINGS, 'Sign in');
  await finishSignIn(phone, email, 'create');
  expect(phone.textOf({ testID: 'sync-status' })).toMatch(/^Backed up/);
  await phone.look('Settings, signed in');
  await phone.tap('Delete account');
  await phone.look('Delete the account?');

  const second = newPhone();
  networkOf(second).server = server.app;
  await launchWith(second, { isPro: true });
  await second.tap(SETTINGS, 'Sign in');
  await finishSignIn(second, email, 'sign-in');
  await second.launch();
  await second.reach(/^Żółta kurtka/);
});
