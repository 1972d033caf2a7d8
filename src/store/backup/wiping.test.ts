import { DAY, HOUR } from '../../__fixtures__/testDevice';
import { ANNA, BEN } from './__fixtures__/cloudDevice';
import { eachTestHasHousehold, settle, type Household } from './__fixtures__/household';

let home: Household;
eachTestHasHousehold((household) => (home = household));

async function twoDevicesWithData() {
  const [a, b] = [await home.signedInDevice(), await home.signedInDevice()];
  await a.app.categories.add({ name: 'Clothes', emoji: '👕' });
  await a.app.changeSettings({ currency: 'GBP' });
  const urge = await a.park();
  await home.sync(a, b);
  return { a, b, urge };
}

const cloudNames = () => home.annas.urges.map(({ name }) => name);

test('the device and the cloud copy end up with no records, and Pro stays', async () => {
  const { a } = await twoDevicesWithData();

  await a.app.deleteAllData();
  expect(a.state).toMatchObject({ categories: [], urges: new Map() });
  await jest.advanceTimersByTimeAsync(5_000);

  expect(home.annas.recordCount).toBe(0);
  expect(a.backup).toMatchObject({
    account: { email: ANNA },
    syncState: 'idle',
    queuedWipe: null,
    waitingChanges: 0,
    notices: [],
  });
  expect(a.state.settings.currency).toBe('USD');
});

test('another device loses its copy, and is told why', async () => {
  const { a, b } = await twoDevicesWithData();
  await a.app.deleteAllData();

  await home.sync(a, b, a);

  expect([a.urgeNames, b.urgeNames, cloudNames()]).toEqual([[], [], []]);
  expect(b.state).toMatchObject({ categories: [], settings: { currency: 'USD' } });
  expect(b.backup.notices).toMatchObject([{ kind: 'wipedElsewhere' }]);
  await b.app.backup.dismissNotice('wipedElsewhere');
  await home.sync(b);
  expect(b.backup.notices).toEqual([]);
});

test('a device that was signed out during the wipe brings nothing back', async () => {
  const { a, b } = await twoDevicesWithData();
  await b.app.backup.signOut();
  await a.app.deleteAllData();
  await home.sync(a);

  await b.signIn();

  expect(home.annas.recordCount).toBe(0);
  expect(b.urgeNames).toEqual([]);
});

test('an offline wipe outlives a restart, and spares what came after the tap', async () => {
  const { a, b } = await twoDevicesWithData();
  a.now -= 3 * DAY;
  await home.sync(a);
  await b.park({ name: 'Never seen by A' });
  await home.sync(b);
  a.goOffline();
  await a.app.deleteAllData();
  home.pass(HOUR);
  await b.park({ name: 'After the tap' });
  await b.app.changeSettings({ currency: 'SEK' });
  await home.sync(b);
  await a.launch();
  await a.park({ name: 'A new start' });
  expect(a.backup.queuedWipe).toBe('thisAccount');

  a.goOnline();
  await home.sync(a, b);

  for (const device of [a, b]) {
    expect(device.urgeNames).toEqual(['A new start', 'After the tap']);
    expect(device.state.settings.currency).toBe('SEK');
  }
  expect(a.backup.notices).toEqual([{ kind: 'sparedByWipe' }]);
});

test.each([
  ['set back while a wipe waits', 0, -DAY],
  ['set back before a wipe and again while it waits', -DAY, -DAY],
  ['set forward before a wipe and back while it waits', 2 * DAY, -DAY],
])('a clock %s does not make it erase newer records', async (_how, before, after) => {
  const { a, b } = await twoDevicesWithData();
  a.goOffline();
  a.now += before;
  await a.app.deleteAllData();
  await settle();
  home.pass(HOUR);
  await b.park({ name: 'After the tap' });
  await home.sync(b);
  a.now += after;

  a.goOnline();
  await home.sync(a);

  expect(cloudNames()).toEqual(['After the tap']);
  expect(a.backup.notices).toEqual([{ kind: 'sparedByWipe' }]);
});

test('a retried wipe keeps its first cut-off, even if the clock is changed', async () => {
  const { a, b } = await twoDevicesWithData();
  Object.assign(a.api, { failure: 'answerLost', only: 'deleteAll' });
  await a.app.deleteAllData();
  await settle();
  await home.sync(b);
  home.pass(HOUR);
  await b.park({ name: 'After the tap' });
  await home.sync(b);
  a.now -= DAY;

  a.goOnline();
  await home.sync(a);

  expect(cloudNames()).toEqual(['After the tap']);
});

test('a wipe does not wait for a hung request, and drops its late answer', async () => {
  const { a, b } = await twoDevicesWithData();
  await b.park({ name: 'On its way' });
  await home.sync(b);
  Object.assign(a.api, { delayMs: 10_000, only: 'pull', ignoresAbort: true });
  void a.sync();
  await settle();

  await a.app.deleteAllData();
  a.api.only = null;
  a.goOffline();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(a.urgeNames).toEqual([]);
});

test('a push that lands after the tap is deleted by id', async () => {
  const { a } = await twoDevicesWithData();
  const late = await a.park();
  a.goOffline();
  await a.app.deleteAllData();
  home.pass(5_000);
  home.annas.push({ urges: [late], categories: [], settings: null });

  a.goOnline();
  await settle();

  expect(home.annas.recordCount).toBe(0);
});

test('a wipe in the middle of a long first backup leaves none of it', async () => {
  const device = await home.proDevice();
  await device.giveHistory(3_500);
  device.api.delayMs = 1_000;
  void device.signIn();
  await jest.advanceTimersByTimeAsync(4_500);
  expect(home.annas.urges.length).toBeGreaterThan(1_000);
  await device.app.deleteAllData();
  // A clock set forward now puts the wipe's cut-off before every one of them.
  device.now += HOUR;

  await jest.advanceTimersByTimeAsync(20_000);

  expect(home.annas.urges).toHaveLength(0);
});

test('signing out waits with its revocation until the wipe has arrived', async () => {
  const { a } = await twoDevicesWithData();
  a.goOffline();
  await a.app.deleteAllData();
  await a.app.backup.signOut();
  await a.launch();
  await settle();
  expect(a.backup).toMatchObject({ account: null, syncState: 'off', queuedWipe: 'earlierAccount' });
  a.api.calls = [];

  a.goOnline();
  await settle();

  expect(a.api.calls).toEqual(['serverNow', 'deleteAll', 'push', 'countRecords', 'revoke']);
  expect(home.annas.recordCount).toBe(0);
  expect(a.backup.queuedWipe).toBeNull();
});

test('a wipe refused with 401 waits for its own account, and never touches another', async () => {
  const { a, urge } = await twoDevicesWithData();
  const late = await a.park({ name: 'Landed late' });
  const bens = home.cloud.backupOf(BEN);
  bens.push({ urges: [urge], categories: [], settings: null });
  home.pass(HOUR);
  home.cloud.tokens.clear();
  await a.app.deleteAllData();
  await a.app.backup.signOut();
  home.pass(5_000);
  home.annas.push({ urges: [late], categories: [], settings: null });
  await settle();
  expect(a.backup).toMatchObject({ queuedWipe: 'earlierAccount' });

  await a.signIn(BEN);
  expect(bens.urges).toEqual([urge]);
  expect(cloudNames()).toHaveLength(2);

  await a.signIn(ANNA, 'delete');
  await settle();
  await a.app.backup.answerAboutWipe('erase');
  await settle();
  expect(home.annas.recordCount).toBe(0);
  expect(a.urgeNames).toEqual(['Sneakers']);
});

test('signed out, a wipe is local: it queues nothing and forgets the account', async () => {
  const { a } = await twoDevicesWithData();
  await a.app.backup.signOut();
  await settle();
  a.api.calls = [];

  await a.app.deleteAllData();
  await settle();

  expect(a.api.calls).toEqual([]);
  expect([...a.disk.values.values()].join()).not.toContain(ANNA);
  await a.signIn();
  expect(a.urgeNames).toEqual(['Sneakers']);
});

test('after a refund backup pauses, and deleting still reaches the cloud', async () => {
  const { a } = await twoDevicesWithData();
  await a.billing.refund();
  await a.app.pro.refresh();
  await a.park({ name: 'Unsent' });
  await home.sync(a);
  expect(a.backup).toMatchObject({ syncState: 'off', account: { email: ANNA } });
  expect(cloudNames()).toEqual(['Sneakers']);

  await a.app.deleteAllData();
  await settle();

  expect(home.annas.recordCount).toBe(0);
});

test('notices, and the unreadable downloads behind them, go with the rest', async () => {
  const { a, urge } = await twoDevicesWithData();
  home.annas.put('urge', urge.id, { ...urge, name: 'Secret', priceMinor: -1 });
  await home.sync(a);
  expect(a.backup.notices).toHaveLength(1);
  a.goOffline();

  await a.app.deleteAllData();

  expect(a.backup.notices).toEqual([]);
  expect([...a.disk.values.values()].join()).not.toMatch(/Secret|Sneakers|Clothes/);
});

test('stopped at any write, a wipe has either not begun or reaches the cloud', async () => {
  const outcomes = new Set<number>();
  for (let writesLeft = 0, wasStopped = true; wasStopped; writesLeft += 1) {
    const person = `${writesLeft}@example.com`;
    const device = await home.signedInDevice(person);
    await device.park();
    await home.sync(device);
    let countdown = writesLeft;
    device.disk.fault = (operation) => {
      if (operation !== 'read' && countdown-- === 0) device.kill();
    };
    void device.app.deleteAllData();
    await settle();
    wasStopped = countdown < 0;
    device.disk.fault = () => undefined;

    await device.launch();
    const keptOnDevice = device.urgeNames.length;
    await home.sync(device);

    expect(home.cloud.backupOf(person).urges).toHaveLength(keptOnDevice);
    outcomes.add(keptOnDevice);
  }
  expect(outcomes).toEqual(new Set([0, 1]));
});

test('a device that stays full still has its cloud copy wiped', async () => {
  const { a } = await twoDevicesWithData();
  a.disk.fault = (operation) => {
    if (operation === 'write') throw new Error('Disk full');
  };

  await a.app.deleteAllData();
  await settle();

  expect([a.urgeNames, a.state.categories, home.annas.recordCount]).toEqual([[], [], 0]);
});

describe('a device that hears of a wipe with unsent records', () => {
  async function askedDevice() {
    const { a, b, urge } = await twoDevicesWithData();
    await b.park({ name: 'Offline' });
    await b.app.urges.edit(b.urge(urge), { note: 'Unsent' });
    home.pass(HOUR);
    await a.app.deleteAllData();
    await home.sync(a);
    await b.park({ name: 'Newer' });
    await home.sync(b, a);
    return { a, b };
  }

  test('asks about them, and sends nothing until it has the answer', async () => {
    const { a, b } = await askedDevice();
    await b.launch();
    await home.sync(b, a);
    expect(b.backup.unsentAtWipe).toBe(3);
    expect([a.urgeNames, cloudNames()]).toEqual([[], []]);
  });

  test('asks although its clock has been set back since', async () => {
    const { a, b } = await twoDevicesWithData();
    await b.park({ name: 'Offline' });
    home.pass(HOUR);
    b.now -= DAY;
    await a.app.deleteAllData();
    await home.sync(a, b);
    expect([b.backup.unsentAtWipe, cloudNames()]).toEqual([1, []]);
  });

  test.each([
    ['erase', []],
    ['keep', ['Newer', 'Offline', 'Sneakers']],
  ] as const)('and is told to %s them', async (answer, names) => {
    const { a, b } = await askedDevice();
    await b.app.backup.answerAboutUnsent(answer);
    await home.sync(b, a);
    expect([a.urgeNames, b.urgeNames, b.backup.unsentAtWipe]).toEqual([names, names, 0]);
  });
});

test('a change made after the tap, to a record that a late wipe removes, can be put back', async () => {
  const { a, b, urge } = await twoDevicesWithData();
  a.goOffline();
  await a.app.deleteAllData();
  home.pass(HOUR);
  await b.app.urges.decide(b.urge(urge), 'kept');
  await home.sync(b);
  a.goOnline();
  await home.sync(a, b);

  await b.app.backup.putBack(b.backup.lostChanges[0]!.id);
  await home.sync(b);

  expect(home.annas.urges).toMatchObject([{ name: 'Sneakers', status: 'kept' }]);
});

describe('a wipe by the finder of a phone that was signed out', () => {
  test.each([
    ['keep', ['Sneakers']],
    ['erase', []],
  ] as const)('waits for the owner, who says %s', async (answer, names) => {
    const { a, b } = await twoDevicesWithData();
    home.cloud.tokens.delete([...home.cloud.tokens.keys()][0]!);
    await a.app.deleteAllData();
    await home.sync(a);

    await a.signIn();
    await home.sync(a, b);
    expect(a.backup.wipeQuestion).toMatchObject({ onDevice: 0, inBackup: 2 });
    expect(b.urgeNames).toEqual(['Sneakers']);
    await a.app.backup.answerAboutWipe(answer);
    await home.sync(a, b);

    expect([a.urgeNames, b.urgeNames]).toEqual([names, names]);
    expect(a.backup).toMatchObject({ wipeQuestion: null, queuedWipe: null });
  });
});

test('a server put back from before a wipe and a deletion is told of both again', async () => {
  const { a, b } = await twoDevicesWithData();
  const restoreWiped = home.annas.takeCopy();
  await a.app.deleteAllData();
  await home.sync(a);
  const [, deleted] = [await a.park({ name: 'Since' }), await a.park({ name: 'Deleted' })];
  await home.sync(a, b);
  const restoreDeleted = home.annas.takeCopy();
  await a.app.urges.remove(deleted);
  await home.sync(a, b);

  for (const restore of [restoreDeleted, restoreWiped]) {
    restore();
    await b.signIn();
    expect([b.urgeNames, cloudNames(), home.annas.categories]).toEqual([['Since'], ['Since'], []]);
    expect(b.state.settings.currency).toBe('USD');
  }
});

test('an edit since the wipe does not take an older urge, unasked, to a server that forgot it', async () => {
  const [a, b] = [await home.signedInDevice(), await home.signedInDevice()];
  const restore = home.annas.takeCopy();
  const urge = await b.park({ name: 'Older' });
  await home.sync(b);
  restore();
  await a.signIn();
  await a.app.deleteAllData();
  await home.sync(a);
  home.pass(HOUR);
  await b.app.urges.decide(urge, 'kept');

  await b.signIn();
  await b.park({ name: 'Newer' });
  expect([b.backup.unsentAtWipe, cloudNames()]).toEqual([1, []]);

  await b.app.backup.answerAboutUnsent('erase');
  await home.sync(b, a);
  expect([a.urgeNames, b.urgeNames]).toEqual([['Newer'], ['Newer']]);
});

test.each(['sent', 'heard of'])(
  'a theme chosen after a wipe that the device %s does not pass for the one chosen before',
  async (role) => {
    const [a, b, c] = [
      await home.signedInDevice(),
      await home.signedInDevice(),
      await home.signedInDevice(),
    ];
    // Its clock takes the settings' time, and so the next edit's, a day ahead.
    c.now += DAY;
    await c.app.changeSettings({ currency: 'GBP' });
    await home.sync(c, a);
    await a.app.changeSettings({ themeId: 'teal' });
    await home.sync(a, b, c);
    const wiper = role === 'sent' ? a : c;
    await wiper.app.deleteAllData();
    await home.sync(wiper, a);
    await a.app.changeSettings({ themeId: 'rose' });
    await b.app.changeSettings({ themeId: 'sky' });

    await home.sync(b, a);

    expect(a.state.settings.themeId).toBe('sky');
    expect(a.backup.lostChanges).toMatchObject([{ values: { themeId: 'rose' } }]);
  }
);
