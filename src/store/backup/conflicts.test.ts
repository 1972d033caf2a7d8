import { DAY, HOUR } from '../../__fixtures__/testDevice';
import { bringBack } from '../../services/sync/bringBack';
import { ANNA, BEN, type CloudDevice } from './__fixtures__/cloudDevice';
import { eachTestHasHousehold, type Household } from './__fixtures__/household';

let home: Household;
eachTestHasHousehold((household) => (home = household));

async function twoDevices() {
  const [a, b] = [await home.signedInDevice(), await home.signedInDevice()];
  const category = await a.app.categories.add({ name: 'Clothes', emoji: '👕' });
  const urge = await a.park({ priceMinor: 4_000, categoryId: category.id });
  await home.sync(a, b);
  return { a, b, urge, category };
}

const urgesOf = (device: CloudDevice) => [...device.state.urges.values()];
const lostOn = (...devices: CloudDevice[]) => devices.flatMap(({ backup }) => backup.lostChanges);
const undoLast = ({ app }: CloudDevice) => app.lastAction.store.getState().last!.undo!();

describe.each([
  ['A syncs first', (a: CloudDevice, b: CloudDevice) => home.sync(a, b, a)],
  ['B syncs first', (a: CloudDevice, b: CloudDevice) => home.sync(b, a, b)],
])('changes made apart, when %s', (_order, syncBoth) => {
  test('a corrected streak and a rename both hold', async () => {
    const { a, b, category } = await twoDevices();
    const cleanSince = home.now - 40 * DAY;
    await a.app.categories.edit(category.id, { cleanSince });
    home.pass(HOUR);
    await b.app.categories.edit(category.id, { name: 'Fashion' });

    await syncBoth(a, b);

    const merged = [{ name: 'Fashion', cleanSince: new Date(cleanSince).toISOString() }];
    expect([a.state.categories, b.state.categories]).toMatchObject([merged, merged]);
    expect(lostOn(a, b)).toEqual([]);
  });

  test('a corrected price holds when both let the urge go, and nobody is told', async () => {
    const { a, b, urge } = await twoDevices();
    await a.app.urges.decide(await a.app.urges.edit(urge, { priceMinor: 40_000 }), 'kept');
    home.pass(HOUR);
    await b.app.urges.decide(b.urge(urge), 'kept');

    await syncBoth(a, b);

    expect(a.urge(urge)).toMatchObject({ status: 'kept', priceMinor: 40_000 });
    expect(b.urge(urge)).toEqual(a.urge(urge));
    expect(lostOn(a, b)).toEqual([]);
  });

  test('nobody is told when both wait again', async () => {
    const { a, b, urge } = await twoDevices();
    home.pass(3 * DAY);
    await a.app.urges.waitAgain(urge);
    home.pass(HOUR);
    const { endsAt } = await b.app.urges.waitAgain(b.urge(urge));

    await syncBoth(a, b);

    expect([a.urge(urge).endsAt, lostOn(a, b)]).toEqual([endsAt, []]);
  });

  test('a price never takes the other device’s currency', async () => {
    const { a, b, urge } = await twoDevices();
    await a.app.urges.edit(urge, { currency: 'HUF' });
    home.pass(HOUR);
    await b.app.urges.edit(b.urge(urge), { priceMinor: 5_000 });

    await syncBoth(a, b);

    expect(a.urge(urge)).toMatchObject({ currency: 'USD', priceMinor: 5_000 });
    expect(lostOn(a)).toMatchObject([{ values: { currency: 'HUF', priceMinor: 4_000 } }]);
  });

  test('two settings both hold', async () => {
    const { a, b } = await twoDevices();
    await a.app.changeSettings({ currency: 'SEK' });
    await b.app.changeSettings({ themeId: 'rose' });
    await syncBoth(a, b);
    const both = { currency: 'SEK', themeId: 'rose' };
    expect([a.state.settings, b.state.settings]).toMatchObject([both, both]);
  });

  test('the newer of one field wins, and the other device can put its own back', async () => {
    const { a, b, urge } = await twoDevices();
    await a.app.urges.edit(urge, { note: 'Red' });
    home.pass(HOUR);
    await b.app.urges.edit(b.urge(urge), { note: 'Blue', name: 'Boots' });
    await syncBoth(a, b);
    await a.launch();
    expect(a.urge(urge).note).toBe('Blue');
    expect(lostOn(a)).toMatchObject([{ name: 'Boots', groups: ['note'], values: { note: 'Red' } }]);

    await a.app.backup.putBack(urge.id);
    await home.sync(a, b);

    expect(b.urge(urge)).toMatchObject({ note: 'Red', name: 'Boots' });
    expect(lostOn(a, b)).toEqual([]);
  });

  test('a decision that a deletion took unseen is told, and comes back as a new record', async () => {
    const { a, b, urge } = await twoDevices();
    await a.app.urges.decide(urge, 'kept');
    await b.app.urges.remove(b.urge(urge));
    await syncBoth(a, b);
    expect(lostOn(a)).toMatchObject([{ name: 'Sneakers', wasDeleted: true }]);

    await Promise.all([a.app.backup.putBack(urge.id), a.app.backup.putBack(urge.id)]);
    await home.sync(a, b);

    expect(urgesOf(b)).toMatchObject([{ status: 'kept', originalId: urge.id }]);
    expect(lostOn(a, b)).toEqual([]);
  });
});

describe('no notice comes of', () => {
  test('an undo that the other device had no part in', async () => {
    const { a, b, urge } = await twoDevices();
    const kept = await a.app.urges.decide(urge, 'kept');
    await home.sync(a, b);
    await a.app.urges.undo(kept);
    await home.sync(a, b);
    expect([b.urge(urge).status, lostOn(a, b)]).toEqual(['ready', []]);
  });

  test('a deletion made after seeing the change', async () => {
    const { a, b, urge } = await twoDevices();
    await a.app.urges.decide(urge, 'kept');
    await home.sync(a, b);
    await b.app.urges.remove(b.urge(urge));
    await home.sync(b, a);
    expect([a.urgeNames, lostOn(a, b)]).toEqual([[], []]);
  });

  test('a change back, made after seeing a push whose answer was lost', async () => {
    const { a, b, urge } = await twoDevices();
    await a.app.urges.edit(urge, { name: 'Boots' });
    Object.assign(a.api, { failure: 'answerLost', only: 'push' });
    await home.sync(a, b);
    await b.app.urges.edit(b.urge(urge), { name: 'Sneakers' });
    a.api.failure = null;
    await home.sync(b, a, b);
    expect([a.urgeNames, b.urgeNames, lostOn(a, b)]).toEqual([['Sneakers'], ['Sneakers'], []]);
  });
});

test.each(['a change', 'a deletion'])(
  'a notice about %s goes once the other device has put it back, and changed it again',
  async (winner) => {
    const { a, b, urge } = await twoDevices();
    await a.app.urges.edit(urge, { priceMinor: 5_000 });
    home.pass(HOUR);
    if (winner === 'a change') await b.app.urges.edit(b.urge(urge), { priceMinor: 1 });
    else await b.app.urges.remove(b.urge(urge));
    await home.sync(a, b, a);
    expect(lostOn(a, b)).toHaveLength(2);

    await b.app.backup.putBack(urge.id);
    await b.app.urges.edit(urgesOf(b)[0]!, { priceMinor: 6_000 });
    await home.sync(b, a);

    expect([urgesOf(a), lostOn(a, b)]).toMatchObject([[{ priceMinor: 6_000 }], []]);
  }
);

test('a dismissed notice takes the deleted urge’s text with it', async () => {
  const { a, b, urge } = await twoDevices();
  await a.app.urges.decide(urge, 'kept');
  await b.app.urges.remove(b.urge(urge));
  await home.sync(b, a);

  await a.app.backup.dismissLostChange(urge.id);

  expect(lostOn(a)).toEqual([]);
  expect([...a.disk.values.values()].join()).not.toContain('Sneakers');
});

test('a push that another device got ahead of is merged and sent again', async () => {
  const { a, b, urge } = await twoDevices();
  await a.app.urges.edit(urge, { note: 'Red' });
  await b.app.urges.edit(b.urge(urge), { name: 'Boots' });
  Object.assign(a.api, { delayMs: 100, only: 'pull' });
  void a.sync();
  await jest.advanceTimersByTimeAsync(50);
  await b.sync();
  await jest.advanceTimersByTimeAsync(500);
  expect(home.annas.urges).toMatchObject([{ note: 'Red', name: 'Boots' }]);
});

test('a field that this build does not know outlives its edits and merges', async () => {
  const { a, b, urge } = await twoDevices();
  const later = { ...urge, mood: { calm: true }, updatedAt: new Date(home.now).toISOString() };
  await a.app.urges.edit(urge, { note: 'Red' });
  home.annas.push({ urges: [later], categories: [], settings: null });
  await home.sync(a, b);
  expect(b.urge(urge)).toMatchObject({ note: 'Red', mood: { calm: true } });
});

test('a change that an older app overwrites whole is told', async () => {
  const { a, urge } = await twoDevices();
  await a.app.urges.decide(urge, 'kept');
  await home.sync(a);
  const stale = { ...urge, note: 'Old app', updatedAt: new Date(home.now + HOUR).toISOString() };
  home.annas.push({ urges: [stale], categories: [], settings: null });
  await home.sync(a);

  await a.app.backup.putBack(urge.id);

  expect(a.urge(urge)).toMatchObject({ status: 'kept', note: 'Old app' });
});

test('a theme that gives way to the backup’s at the first sign-in can be put back', async () => {
  await twoDevices();
  const fresh = await home.proDevice();
  await fresh.app.changeSettings({ themeId: 'rose' });
  await fresh.signIn();
  expect(fresh.state.settings.themeId).toBe('lime');

  await fresh.app.backup.putBack('settings');

  expect(fresh.state.settings.themeId).toBe('rose');
});

test.each(['never had', 'had already left'])(
  'a theme that the backup shared at the first sign-in is announced when it loses to a device that %s it',
  async (history) => {
    const { a, b } = await twoDevices();
    await a.app.changeSettings({ themeId: 'rose' });
    await home.sync(a);
    const other = history === 'never had' ? b : a;
    await other.app.changeSettings({ themeId: 'teal' });
    const fresh = await home.proDevice();
    await fresh.app.changeSettings({ themeId: 'rose' });
    await fresh.signIn();
    expect(lostOn(fresh)).toEqual([]);

    await home.sync(other, fresh);

    expect(lostOn(fresh)).toMatchObject([{ id: 'settings', values: { themeId: 'rose' } }]);
  }
);

describe('records that are brought back stay', () => {
  const isFiled = (device: CloudDevice) =>
    urgesOf(device).map(({ categoryId }) => device.state.categoryByMember.get(categoryId!)?.name);

  test('by the Undo of a category’s deletion that has synced, with its urges', async () => {
    const { a, b, category } = await twoDevices();
    await a.app.categories.remove(category.id);
    await home.sync(a, b);
    await undoLast(a);
    await home.sync(a, b, a);
    expect([isFiled(a), isFiled(b), lostOn(a, b)]).toEqual([['Clothes'], ['Clothes'], []]);
  });

  test.each(['before', 'after'])(
    'by a copy opened %s the wipe has synced, once only',
    async (when) => {
      const { a, b, urge, category } = await twoDevices();
      const copy = [
        { kind: 'category', record: category },
        { kind: 'urge', record: urge },
      ] as const;
      const open = ({ app }: CloudDevice) =>
        app.records.apply(() => bringBack(app.records, copy, home.now));
      if (when === 'before') a.goOffline();
      await a.app.deleteAllData();
      await home.sync(a);

      await open(a);
      a.goOnline();
      await home.sync(a, b);
      await open(b);
      await home.sync(b, a);

      expect([isFiled(a), isFiled(b)]).toEqual([['Clothes'], ['Clothes']]);
    }
  );

  test('by adding them to an account that once wiped their ids', async () => {
    const { a, b } = await twoDevices();
    for (const person of [BEN, ANNA]) {
      await b.signIn(person);
      await b.app.backup.answerAccountQuestion('add');
      await home.sync(b);
      if (person === BEN) await a.app.deleteAllData();
      await home.sync(a);
    }
    expect([isFiled(a), isFiled(b)]).toEqual([['Clothes'], ['Clothes']]);
  });
});
