import { toIso, toMillis } from '../../../shared/time';
import { DAY, HOUR } from '../../__fixtures__/testDevice';
import { copyOf, csvOf, importFile, undo } from '../files/__fixtures__/importing';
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

describe('when the device that made a change never syncs again', () => {
  test('the one that replaces it unseen says so, and can put it back', async () => {
    const { a, b, urge } = await twoDevices();
    home.pass(3 * DAY);
    await a.app.urges.decide(a.urge(urge), 'kept');
    await home.sync(a);
    await b.app.urges.decide(b.urge(urge), 'bought');
    await home.sync(b);
    expect(b.backup.lostChanges).toMatchObject([{ values: { status: 'kept' } }]);

    await b.app.backup.putBack(urge.id);
    await home.sync(b);

    expect([home.annas.urges, b.backup.lostChanges]).toMatchObject([[{ status: 'kept' }], []]);
  });

  test.each([
    ['putBack', ['Sneakers']],
    ['dismissLostChange', []],
  ] as const)('the one that deletes it unseen says so, until %s', async (answer, names) => {
    const { a, b, urge } = await twoDevices();
    await a.app.urges.decide(a.urge(urge), 'kept');
    await home.sync(a);
    await b.app.urges.remove(b.urge(urge));
    await home.sync(b);
    expect(b.backup.lostChanges).toMatchObject([{ wasDeleted: true, values: { status: 'kept' } }]);

    await b.app.backup[answer](urge.id);
    await home.sync(b);

    expect([home.annas.urges.map(({ name }) => name), b.backup.lostChanges]).toEqual([names, []]);
    expect([...b.disk.values.values()].join().includes('Sneakers')).toBe(names.length > 0);
  });

  test('a device that joins gives the backup’s date, once', async () => {
    await twoDevices();
    const at = home.annas.pull(null).cursor;
    home.pass(DAY);

    const fresh = await home.signedInDevice();
    expect(fresh.backup.notices).toEqual([{ kind: 'joinedBackup', at }]);

    await fresh.app.backup.dismissNotice('joinedBackup');
    await fresh.park();
    await home.sync(fresh);
    await fresh.app.backup.signOut();
    home.pass(DAY);
    await fresh.signIn();
    expect(fresh.backup.notices).toEqual([]);
  });
});

test('a change that the deleting device has already put back needs no notice on the one that made it', async () => {
  const { a, b, urge } = await twoDevices();
  await a.app.urges.decide(a.urge(urge), 'kept');
  await b.app.urges.remove(b.urge(urge));
  await home.sync(a, b);
  await b.app.backup.putBack(urge.id);

  await home.sync(b, a);

  expect([[...a.state.urges.values()], a.backup.lostChanges]).toMatchObject([
    [{ status: 'kept' }],
    [],
  ]);
});

test('a decision that Undo brought back across a sign-in is told when it loses', async () => {
  const [a, b] = [await home.signedInDevice(), await home.proDevice()];
  const urge = await b.park();
  await importFile(a, await copyOf(b));
  home.pass(3 * DAY);
  await b.app.urges.remove(await b.app.urges.decide(urge, 'kept'));
  await b.signIn();
  await undo(b);
  await home.sync(b);

  await a.app.urges.decide(a.urge(urge), 'bought');
  await home.sync(a, b);

  expect(b.backup.lostChanges).toMatchObject([{ values: { status: 'kept' } }]);
});

test('a backup that is empty, or has just changed, needs no date', async () => {
  const first = await home.signedInDevice();
  await first.app.changeSettings({ currency: 'GBP' });
  await home.sync(first);
  home.pass(DAY);
  const second = await home.signedInDevice();
  await second.park();
  await home.sync(second);
  const third = await home.signedInDevice();

  expect([second.backup.notices, third.backup.notices]).toEqual([[], []]);
});

describe('two devices let the same urge go apart', () => {
  async function bothLetGo() {
    const { a, b, urge } = await twoDevices();
    await a.app.urges.decide(a.urge(urge), 'kept');
    home.pass(HOUR);
    await b.app.urges.decide(b.urge(urge), 'kept');
    await home.sync(b, a);
    return { a, b, urge };
  }

  test('an undo that knew of only one decision is told', async () => {
    const { a, b, urge } = await bothLetGo();
    await b.app.urges.undo(b.urge(urge));
    await home.sync(b, a);
    const told = [{ values: { status: 'kept' } }];
    expect([a.backup.lostChanges, b.backup.lostChanges]).toMatchObject([told, told]);
  });

  test('one that knew of both is not', async () => {
    const { a, b, urge } = await bothLetGo();
    await home.sync(b);
    await b.app.urges.undo(b.urge(urge));
    await home.sync(b, a);
    expect([a.urge(urge).status, a.backup.lostChanges, b.backup.lostChanges]).toEqual([
      'ready',
      [],
      [],
    ]);
  });
});

test('a CSV whose times a spreadsheet has moved raises no notice about its decisions', async () => {
  const { a, urge } = await twoDevices();
  const { decidedAt } = await a.app.urges.decide(a.urge(urge), 'kept');
  await home.sync(a);
  home.pass(DAY);
  const later = toIso(toMillis(decidedAt!) + HOUR);
  const fresh = await home.proDevice();
  await importFile(fresh, (await csvOf(a)).replaceAll(decidedAt!, later));
  expect(fresh.urge(urge).decidedAt).toBe(later);

  await fresh.signIn();
  await home.sync(a);

  expect([a.urgeNames, fresh.backup.lostChanges, a.backup.lostChanges]).toEqual([
    ['Sneakers'],
    [],
    [],
  ]);
});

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
