import { randomUUID } from 'node:crypto';

import { expect, signInPopup, test } from './support/user';

test('start, park, decide, reload and sign in', async ({ user, realBrowser }) => {
  await user.sees('Nothing on ice');
  await user.park('Sneakers', '89.99');
  await user.sees(/^7[12]:\d\d:\d\d$/, 'countdown');
  await user.tap('Sneakers', 'Let it go now');
  await user.isAt('/');
  await user.sees('$89.99', 'kept-total');

  await user.tab.reload();
  await user.sees('$89.99', 'kept-total');

  await user.buyPro();
  await user.tap('Sign in');
  const popup = await signInPopup(realBrowser);
  await popup.type('Email', `${randomUUID()}@example.com`);
  await popup.type('Password', 'a long enough password');
  await popup.tap('Create account');
  await popup.sees('Save your recovery code');
  await popup.tap('Continue');
  // First, because WebKitGTK can crash if its driver runs a script while the popup is closing.
  await expect.poll(realBrowser.popups).toHaveLength(0);
  await user.sees(/^Backed up/, 'sync-status');
});
