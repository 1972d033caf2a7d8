import { expect, newEmail, readyUrge } from '../support/app';
import { readValues } from '../support/storage';
import { goOffline, goOnline, notice, shareAccount, sync, test } from '../support/twoDevices';

const withAnUrge = () => ({ urges: [readyUrge()] });

test('a device with an urge from before a wipe asks, and sends nothing until then', async ({
  app: a,
  otherDevice: b,
}) => {
  await shareAccount(a, b, withAnUrge());
  await goOffline(b);
  await b.park('Lamp', '20');
  await a.deleteAllData();
  await sync(a);
  await goOnline(b);
  await expect(notice(b, /1 urge or category here.*Erase it too\?/)).toBeVisible();
  await sync(a);
  await expect(a.id('urge-row')).toHaveCount(0);

  await b.tap('Keep it');
  await sync(b, a);
  await expect(a.id('urge-row')).toContainText(['Lamp']);
});

test('the owner of a lost phone is asked before its finder’s wipe is sent', async ({
  app: a,
  otherDevice: b,
}) => {
  const email = await shareAccount(a, b, withAnUrge());
  const headers = await Promise.all([b.page.waitForRequest('**/sync*'), b.syncNow()]).then(
    ([request]) => request.allHeaders()
  );
  await a.page.request.post('/auth/revoke', { headers: { authorization: headers.authorization! } });
  await b.deleteAllData();
  await expect(notice(b, 'Sign in again to finish')).toBeVisible();

  await b.signIn(email, 'Sign in');
  await expect(notice(b, '0 on this device, 1 in the backup')).toBeVisible();
  await b.tap('Keep the cloud copy');
  await expect(b.id('urge-row')).toHaveCount(1);
  await sync(a);
  await expect(a.id('urge-row')).toHaveCount(1);
});

test('deleting all data and the account empties the other device, and leaves no email', async ({
  app: a,
  otherDevice: b,
}) => {
  const email = await shareAccount(a, b, withAnUrge());
  await goOffline(b);
  await a.deleteAllData();
  await a.tab('Settings');
  await a.tap('Delete account', 'Delete');
  await expect(a.text('Your account and its cloud copy are gone.')).toBeVisible();

  await goOnline(b);
  await expect(notice(b, 'and then the account')).toBeVisible();
  await expect(b.id('urge-row')).toHaveCount(0);
  for (const { page } of [a, b])
    expect([...(await readValues(page)).values()].join()).not.toContain(email);
  await a.tab('Home');
  await a.park('Next owner’s', '5');
  await a.startBackingUp(newEmail(), 'Create account');
});

test('signed out, Delete all data says that the cloud copy stays, and can reach it', async ({
  app: a,
  otherDevice: b,
}) => {
  const email = await shareAccount(a, b, withAnUrge());
  await a.tap('Sign out', 'Delete all data');
  await expect(a.text(new RegExp(`the cloud copy in ${email}`))).toBeVisible();
  await a.signIn(email, 'Sign in', 'Sign in to delete the cloud copy too');
  await expect(a.text(new RegExp(`in the backup of ${email}`))).toBeVisible();
  await a.field('Type DELETE to confirm').fill('DELETE');
  const wiped = a.page.waitForResponse('**/account/data*');
  await a.tap('Delete everything');
  await wiped;

  await sync(b);
  await expect(b.id('urge-row')).toHaveCount(0);
  await expect(notice(b, 'is erased here too')).toBeVisible();
});

test('Delete account says what it knows when no answer comes, and a new one gets the data', async ({
  app: a,
  otherDevice: b,
}) => {
  const email = await shareAccount(a, b, withAnUrge());
  // A sync that got through would learn of the deletion before the second tap.
  await a.page.route('**/sync*', (route) => route.abort());
  await a.page.route('**/account', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await a.tap('Delete account', 'Delete');
  await expect(a.text(/it is not known whether the account was deleted/)).toBeVisible();
  await a.page.unroute('**/account');
  await a.tap('Delete');
  await expect(a.text('Your account and its cloud copy are gone.')).toBeVisible();
  await a.page.unrouteAll({ behavior: 'wait' });

  await a.startBackingUp(email, 'Create account');
  await b.page.reload();
  await expect(notice(b, 'Your backup account has been deleted')).toBeVisible();
  await b.startBackingUp(email, 'Sign in');
  await b.tab('Home');
  await expect(b.id('urge-row')).toHaveCount(1);
});

test('a server put back by hand is refilled, and what was wiped stays erased', async ({
  app: a,
  otherDevice: b,
  server,
}) => {
  const email = await shareAccount(a, b, withAnUrge());
  const putCopyBack = await server.takeCopy();
  await a.deleteAllData();
  await a.park('Lamp', '20');
  await sync(a);
  await putCopyBack();

  for (const device of [a, b]) {
    await device.tab('Settings');
    await device.tap('Sync now');
    await expect(notice(device, 'Sign in again')).toBeVisible();
    await device.signIn(email, 'Sign in');
    await sync(device);
    await expect(device.id('urge-row')).toContainText(['Lamp']);
    await expect(device.id('urge-row')).toHaveCount(1);
    await expect(notice(device, 'put back from an earlier copy')).toBeVisible();
  }
});
