import { HOUR } from '../../__fixtures__/testDevice';
import { ANNA, BEN, type CloudDevice } from './__fixtures__/cloudDevice';
import { eachTestHasHousehold, type Household } from './__fixtures__/household';

let home: Household;
eachTestHasHousehold((household) => (home = household));

async function twoDevices() {
  const [a, b] = [await home.signedInDevice(), await home.signedInDevice()];
  await a.park();
  await home.sync(a, b);
  return { a, b };
}

test('every device is signed out and keeps its data, and the others say why', async () => {
  const { a, b } = await twoDevices();

  expect(await a.app.backup.deleteAccount()).toBe('deleted');
  await home.sync(a, b, b);

  for (const device of [a, b]) {
    expect(device.backup).toMatchObject({ account: null, owner: null, needsSignIn: false });
    expect(device.urgeNames).toEqual(['Sneakers']);
    expect([...device.secrets.values.keys()]).toEqual(['pro-receipt']);
  }
  expect([a.backup.notices, b.backup.notices]).toEqual([[], [{ kind: 'accountDeleted' }]]);
});

test('a wipe just before it empties the other device, which asks about what it never sent', async () => {
  const { a, b } = await twoDevices();
  await b.park({ name: 'Unsent' });
  home.pass(HOUR);
  a.goOffline();
  await a.app.deleteAllData();
  await a.sync();
  a.api.failure = null;
  await a.app.backup.deleteAccount();

  await home.sync(b);
  expect(b.urgeNames).toEqual(['Unsent']);
  expect(b.backup).toMatchObject({
    account: null,
    unsentAtWipe: 1,
    notices: [{ kind: 'accountWipedAndDeleted' }],
  });
  await b.app.backup.answerAboutUnsent('erase');

  expect(b.urgeNames).toEqual([]);
  for (const { disk } of [a, b]) expect([...disk.values.values()].join()).not.toContain(ANNA);
});

async function syncSavingOnlyUrges(device: CloudDevice) {
  let hasSavedUrge = false;
  device.disk.fault = (operation, key) => {
    if (operation !== 'write') return;
    if (hasSavedUrge && key.includes('backup')) throw new Error('Disk full');
    hasSavedUrge ||= key.includes('/urge/');
  };
  await home.sync(device);
  device.disk.fault = () => undefined;
}

test('an earlier wipe does not erase a newer urge that came in a pull which was cut short', async () => {
  const { a, b } = await twoDevices();
  await a.app.deleteAllData();
  await home.sync(a);
  await a.park({ name: 'Newer' });
  await home.sync(a);
  await syncSavingOnlyUrges(b);
  expect([b.backup.syncState, b.urgeNames]).toEqual(['error', ['Newer']]);

  await a.app.backup.deleteAccount();
  await home.sync(b);

  expect([b.backup.account, b.urgeNames]).toEqual([null, ['Newer']]);
});

test('nor does one that reaches the server only after that pull', async () => {
  const { a, b } = await twoDevices();
  const c = await home.signedInDevice();
  a.goOffline();
  await a.app.deleteAllData();
  await home.sync(a);
  home.pass(HOUR);
  await c.park({ name: 'Newer' });
  await home.sync(c);
  await syncSavingOnlyUrges(b);

  a.api.failure = null;
  await a.app.backup.deleteAccount();
  await home.sync(b);

  expect([b.backup.account, b.urgeNames]).toEqual([null, ['Newer', 'Sneakers']]);
  expect(b.backup.unsentAtWipe).toBe(2);
});

test.each(['is deleted', 'is changed'])(
  'a change that lost to a deletion can still be put back when the account %s',
  async (event) => {
    const { a, b } = await twoDevices();
    const [urge] = a.state.urges.values();
    await a.app.urges.edit(urge!, { note: 'Mine' });
    await b.app.urges.remove(b.urge(urge!));
    await home.sync(b, a);

    if (event === 'is deleted') await a.app.backup.deleteAccount();
    await a.signIn(BEN);
    await a.launch();
    expect(a.backup.lostChanges).toMatchObject([{ name: 'Sneakers', wasDeleted: true }]);
    expect(home.cloud.backupOf(BEN).rows.has(urge!.id)).toBe(false);

    await a.app.backup.putBack(urge!.id);
    await home.sync(a);
    expect([a.backup.lostChanges, home.cloud.backupOf(BEN).urges]).toMatchObject([
      [],
      [{ note: 'Mine' }],
    ]);
  }
);

test('a wipe for an account that is gone leaves nothing waiting', async () => {
  const { a, b } = await twoDevices();
  await a.app.backup.deleteAccount();
  await b.app.deleteAllData();
  await home.sync(b);
  expect(b.backup).toMatchObject({ account: null, queuedWipe: null, needsSignIn: false });
});

test.each([ANNA, BEN])('the next account, %s, gets the data with no question', async (person) => {
  const { a } = await twoDevices();
  await a.app.backup.deleteAccount();
  expect(await a.signIn(person)).toBe('signedIn');
  expect(home.cloud.backupOf(person).urges).toHaveLength(1);
});

test('so does one with the same email on a device that was signed out', async () => {
  const { a, b } = await twoDevices();
  await b.app.backup.signOut();
  await a.app.backup.deleteAccount();
  expect(await b.signIn()).toBe('signedIn');
  expect(home.annas.urges).toHaveLength(1);
});

test.each([
  ['answerLost', 'deleteAccount', 'deleted', undefined],
  ['unreachable', 'deleteAccount', 'stillThere', ANNA],
  ['unreachable', null, 'unknown', ANNA],
  [401, null, 'needsSignIn', ANNA],
] as const)('with %s for %s, the outcome is %s', async (failure, only, outcome, email) => {
  const { a } = await twoDevices();
  Object.assign(a.api, { failure, only });
  expect(await a.app.backup.deleteAccount()).toBe(outcome);
  expect([a.backup.account?.email, a.urgeNames]).toEqual([email, ['Sneakers']]);
});
