import { toIso } from '../../../shared/time';
import { DAY, HOUR } from '../../__fixtures__/testDevice';
import { copyOf, importFile } from '../files/__fixtures__/importing';
import { eachTestHasHousehold, settle, type Household } from './__fixtures__/household';

let home: Household;
eachTestHasHousehold((household) => (home = household));

async function twoDevices() {
  const [a, b] = [await home.signedInDevice(), await home.signedInDevice()];
  const urge = await b.park();
  await home.sync(b, a);
  return { a, b, urge };
}

test('a change after a wipe’s tap can be put back, though its clock says that it came first', async () => {
  const { a, b, urge } = await twoDevices();
  a.goOffline();
  await a.app.deleteAllData();
  home.pass(HOUR);
  await b.app.urges.edit(b.urge(urge), { note: 'Since' });
  await home.sync(b);
  b.now += DAY;

  a.goOnline();
  await home.sync(a, b);

  expect(b.backup.lostChanges).toMatchObject([{ values: { note: 'Since' } }]);
});

test('one that the backup had at the tap leaves no notice, though its clock says that it came later', async () => {
  const { a, b, urge } = await twoDevices();
  await b.app.urges.edit(b.urge(urge), { note: 'Before' });
  await b.app.changeSettings({ currency: 'GBP' });
  await home.sync(b);
  b.now -= DAY;

  await a.app.deleteAllData();
  await home.sync(a, b);

  expect([b.backup.lostChanges, b.state.settings.currency]).toEqual([[], 'USD']);
});

test('a clock set back before a device joins does not pass its urge off as newer than a wipe', async () => {
  const { a, b } = await twoDevices();
  await b.app.backup.signOut();
  await b.app.deleteAllData();
  await b.park({ name: 'Older' });
  b.now -= DAY;
  Object.assign(b.api, { failure: 'unreachable', only: 'push' });
  await b.signIn();
  await a.app.deleteAllData();
  await home.sync(a);

  b.api.failure = null;
  await home.sync(b);

  expect([b.backup.unsentAtWipe, home.annas.urges]).toEqual([1, []]);
});

test('a wipe resets the settings of a first pull that was only half saved', async () => {
  const [a, b] = [await home.signedInDevice(), await home.proDevice()];
  await a.app.changeSettings({ currency: 'GBP' });
  await home.sync(a);
  b.disk.fault = (operation) => {
    if (operation === 'write' && b.state.settings.currency === 'GBP') throw new Error('Disk full');
  };
  await b.signIn();
  b.disk.fault = () => undefined;

  await a.app.deleteAllData();
  await home.sync(a, b);

  expect([b.state.settings.currency, b.backup.notices]).toEqual([
    'USD',
    [{ kind: 'wipedElsewhere' }],
  ]);
});

test('an unsent setting that a wipe resets can be put back', async () => {
  const { a, b } = await twoDevices();
  await b.app.changeSettings({ currency: 'GBP' });
  home.pass(HOUR);
  await a.app.deleteAllData();
  await home.sync(a, b);
  expect(b.state.settings.currency).toBe('USD');

  await b.app.backup.putBack(b.backup.lostChanges[0]!.id);

  expect([b.backup.lostChanges, b.state.settings.currency]).toEqual([[], 'GBP']);
});

test('a device that has signed out is told that its wipe left something', async () => {
  const { a, b } = await twoDevices();
  a.goOffline();
  await a.app.deleteAllData();
  await a.app.backup.signOut();
  home.pass(HOUR);
  await b.park();
  await home.sync(b);

  a.goOnline();
  await settle();

  expect(a.backup.notices).toEqual([{ kind: 'sparedByWipe' }]);
});

test.each(['brings', 'updates'])(
  'a change on top of a copy that %s its urge is no conflict',
  async (effect) => {
    const [a, b] = [await home.signedInDevice(), await home.signedInDevice()];
    const urge = await a.park();
    if (effect === 'updates') await home.sync(a, b);
    await a.app.urges.edit(a.urge(urge), { note: 'First' });
    await importFile(b, await copyOf(a));
    await b.app.urges.edit(b.urge(urge), { note: 'Second' });

    await home.sync(b, a, b);

    expect([a.urge(urge).note, a.backup.lostChanges, b.backup.lostChanges]).toEqual([
      'Second',
      [],
      [],
    ]);
  }
);

test('the notice about an old app goes once the server no longer tells of it', async () => {
  const device = await home.signedInDevice();
  const plainPushAt = toIso(home.now);
  jest.spyOn(device.api, 'pull').mockResolvedValueOnce({ ...home.annas.pull(null), plainPushAt });
  await device.sync();
  expect(device.backup.notices).toHaveLength(1);
  await device.sync();
  expect(device.backup.notices).toEqual([]);
});

test.each([
  ['restoredAt', 'serverRestored'],
  ['plainPushAt', 'oldAppSeen'],
] as const)('each new %s raises one notice', async (field, kind) => {
  const device = await home.signedInDevice();
  const pull = device.api.pull.bind(device.api);
  for (const at of [toIso(home.now), toIso(home.now + DAY)]) {
    device.api.pull = async (...call) => ({ ...(await pull(...call)), [field]: at });
    await device.sync();
    expect(device.backup.notices).toEqual([{ kind, at }]);

    await device.app.backup.dismissNotice(kind);
    await device.sync();
    expect(device.backup.notices).toEqual([]);
  }
});
