import { DAY, HOUR } from '../../__fixtures__/testDevice';
import { ANNA } from './__fixtures__/cloudDevice';
import { eachTestHasHousehold, settle, type Household } from './__fixtures__/household';

let home: Household;
eachTestHasHousehold((household) => (home = household));

async function twoDevicesWithAnUrge() {
  const [a, b] = [await home.signedInDevice(), await home.signedInDevice()];
  const urge = await a.park();
  await home.sync(a, b);
  return { a, b, urge };
}

test('an urge parked in airplane mode reaches a second device once the network is back', async () => {
  const [a, b] = [await home.signedInDevice(), await home.signedInDevice()];
  a.goOffline();
  await a.park({ name: 'Lamp' });
  await a.sync();
  expect(a.backup).toMatchObject({ syncState: 'error', waitingChanges: 1 });

  a.goOnline();
  await settle();
  await b.sync();

  expect(b.urgeNames).toEqual(['Lamp']);
  expect(a.backup).toMatchObject({ syncState: 'idle', waitingChanges: 0 });
});

describe('joining a backup', () => {
  test('the first sign-in adds what the device has, and syncs without being asked', async () => {
    const device = await home.proDevice();
    await device.park();

    expect(await device.app.backup.signIn('backUp')).toBe('signedIn');
    await settle();

    expect(home.annas.urges).toHaveLength(1);
    expect(device.backup).toMatchObject({
      account: { email: ANNA },
      lastSyncAt: new Date(device.now).toISOString(),
    });
  });

  test('Coffee and coffee become one category, with both urges and the longer streak', async () => {
    const old = await home.signedInDevice();
    const cleanSince = home.now - 40 * DAY;
    const first = await old.app.categories.add({ name: 'Coffee', emoji: '☕', cleanSince });
    await old.park({ name: 'Latte', categoryId: first.id });
    await home.sync(old);
    const fresh = await home.proDevice();
    const second = await fresh.app.categories.add({ name: 'coffee', emoji: '🫘' });
    await fresh.park({ name: 'Mocha', categoryId: second.id });

    await fresh.signIn();
    await home.sync(old);

    for (const device of [old, fresh]) {
      expect(device.state.categories).toEqual([
        expect.objectContaining({ cleanSince: first.cleanSince, memberIds: [first.id, second.id] }),
      ]);
      expect(device.urgeNames).toEqual(['Latte', 'Mocha']);
    }
  });

  test.each([
    ['as installed', {}],
    ['after picking a theme', { themeId: 'rose' as const }],
  ])('a fresh install in USD takes the backup’s EUR %s', async (_when, choices) => {
    const old = await home.proDevice({ regionCurrency: 'EUR' });
    await old.app.urges.decide(await old.park({ currency: 'EUR' }), 'kept');
    await old.signIn();
    home.pass(DAY);
    const fresh = await home.proDevice();
    if ('themeId' in choices) await fresh.app.changeSettings(choices);

    await fresh.signIn();

    expect(fresh.state.settings.currency).toBe('EUR');
    expect(home.annas.settings?.currency).toBe('EUR');
    expect(fresh.state.totals).toEqual(old.state.totals);
  });

  test('untouched settings go up with the first urge, and not before', async () => {
    const device = await home.signedInDevice();
    expect(home.annas.settings).toBeNull();
    expect(device.backup.waitingChanges).toBe(0);

    await device.park();
    await device.sync();

    expect(home.annas.settings?.currency).toBe('USD');
  });

  test('a year of data survives a first sign-in to an account that was once wiped', async () => {
    const phone = await home.proDevice();
    await phone.app.changeSettings({ currency: 'CHF' });
    await phone.park({ name: 'A year old' });
    home.pass(365 * DAY);
    const other = await home.signedInDevice();
    await other.app.deleteAllData();
    await home.sync(other);

    await phone.signIn();

    expect(phone.urgeNames).toEqual(['A year old']);
    expect(phone.state.settings.currency).toBe('CHF');
    expect(phone.backup.notices).toEqual([]);
  });
});

describe('changes on two devices', () => {
  test('an idle device past the end time does not undo an early decision', async () => {
    const { a, b, urge } = await twoDevicesWithAnUrge();
    await a.app.urges.decide(urge, 'kept');
    home.pass(5 * DAY);
    b.goOffline();
    await b.launch();
    b.goOnline();

    await home.sync(b, a, b);

    expect([a.urge(urge).status, b.urge(urge).status]).toEqual(['kept', 'kept']);
    expect([...a.backup.notices, ...b.backup.notices]).toEqual([]);
  });

  test('an urge parked before another device’s last sync still reaches it', async () => {
    const { a, b } = await twoDevicesWithAnUrge();
    await b.park({ name: 'At nine' });
    home.pass(HOUR);
    await a.park({ name: 'At ten' });
    await home.sync(a);
    home.pass(HOUR);

    await home.sync(b, a);

    expect(a.urgeNames).toContain('At nine');
  });

  test('an early decision on one device cancels the other’s reminder', async () => {
    const [a, b] = [await home.signedInDevice(), await home.signedInDevice()];
    b.notifier.current = 'granted';
    const urge = await a.park();
    await home.sync(a, b);
    await jest.advanceTimersByTimeAsync(1_000);
    expect([...b.notifier.pending.keys()]).toEqual([urge.id]);

    await a.app.urges.decide(urge, 'kept');
    await home.sync(a, b);
    await jest.advanceTimersByTimeAsync(1_000);

    expect(b.notifier.pending.size).toBe(0);
  });

  test('a deletion beats a later edit, and leaves only its id', async () => {
    const { a, b, urge } = await twoDevicesWithAnUrge();
    await a.app.urges.remove(urge);
    home.pass(HOUR);
    await b.app.urges.edit(b.urge(urge), { name: 'Boots' });

    await home.sync(a, b, a);

    expect([a.urgeNames, b.urgeNames, home.annas.urges]).toEqual([[], [], []]);
    expect([...a.disk.values.values()].join()).not.toMatch(/Sneakers|Boots/);
  });

  test('on a tie both devices end with the server’s copy', async () => {
    const { a, b, urge } = await twoDevicesWithAnUrge();
    await a.app.urges.edit(urge, { name: 'First to arrive' });
    await b.app.urges.edit(b.urge(urge), { name: 'Second' });
    expect(a.urge(urge).updatedAt).toBe(b.urge(urge).updatedAt);

    await home.sync(a, b, a);

    expect([a.urgeNames, b.urgeNames]).toEqual([['First to arrive'], ['First to arrive']]);
  });

  test('an edit on a device whose clock is days behind still wins over its source', async () => {
    const { a, b, urge } = await twoDevicesWithAnUrge();
    b.now -= 3 * DAY;
    await b.app.urges.edit(b.urge(urge), { name: 'Boots' });

    await home.sync(b, a);

    expect(a.urgeNames).toEqual(['Boots']);
  });

  test('an edit made while its urge is on the way up stays queued', async () => {
    const device = await home.signedInDevice();
    const urge = await device.park();
    Object.assign(device.api, { delayMs: 100, only: 'push' });
    const syncing = device.sync();
    await settle();

    await device.app.urges.edit(urge, { name: 'Boots' });
    await jest.advanceTimersByTimeAsync(100);
    await syncing;

    expect(device.backup.waitingChanges).toBe(1);
    await jest.advanceTimersByTimeAsync(2_000);
    expect(home.annas.urges).toMatchObject([{ name: 'Boots' }]);
  });
});
