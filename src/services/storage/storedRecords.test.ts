import { trackDevices } from '../../__fixtures__/devices';
import { aHistory, anUrge } from '../../__fixtures__/records';
import { DAY, START } from '../../__fixtures__/testDevice';
import { tallyOf } from '../../domain/progress/tally';
import { damage, fill, keyOf, storedText } from './__fixtures__/disks';
import { ROOT_KEY } from './layout';

const launchWith = trackDevices();
const history = (urges, more = {}) => aHistory({ urges, now: START, ...more });
const written = ({ disk }) => disk.log.splice(0).reduce((sum, { bytes }) => sum + bytes, 0);
const inVersion99 = (text) => text.replaceAll('"version":2', '"version":99');

describe('cost', () => {
  test('at 10,000 urges a launch writes nothing, and a change at most 32 kB', async () => {
    const contents = history(10_000);
    const device = await launchWith(contents);
    const { urges, categories, records } = device.app;
    expect(device.disk.log).toEqual([]);

    const kept = await urges.decide(device.state.urgeIndex.waiting.at(-1), 'kept');
    expect(device.disk.log).toHaveLength(1);
    const changes = [
      () => urges.undo(kept),
      () => categories.edit(contents.categories[0].id, { name: 'Tea' }),
      ...contents.urges
        .slice(0, 500)
        .filter((_, index) => index % 50 === 0)
        .map((old) => () => urges.remove(old)),
      ...Array.from({ length: 120 }, () => () => device.park({ note: '語'.repeat(280) })),
      ...contents.urges
        .slice(600, 630)
        .map(
          (old) => () =>
            records.apply(() => [
              { kind: 'urge', record: { ...old, later: 'x'.repeat(4_000) }, queued: true },
            ])
        ),
    ];
    for (const change of changes) {
      written(device);
      await change();
      await records.catchUp();
      const bytes = written(device);
      expect(bytes).toBeGreaterThan(0);
      expect(bytes).toBeLessThanOrEqual(32_000);
    }
  });

  test('Home opens on the same few values at 500 urges and at 10,000', async () => {
    const readsBeforeHome = async (urges) => {
      const device = await launchWith(history(urges));
      device.kill();
      const app = (device.app = device.build());
      let reads = 0;
      device.disk.fault = () => app.records.status().phase === 'opening' && (reads += 1);
      await app.start();
      return reads;
    };
    expect(await readsBeforeHome(10_000)).toBeLessThanOrEqual((await readsBeforeHome(500)) + 1);
  });
});

describe('limits', () => {
  test('5,000 urges with full notes load under the Android entry limit', async () => {
    const urges = history(5_000).urges.map((urge) => ({ ...urge, note: '👍'.repeat(280) }));
    const device = await launchWith({ urges });
    expect(device.state.totals).toEqual(tallyOf(urges));
  });

  test('the 50,001st record is refused, and deleting one makes room', async () => {
    const contents = history(49_994);
    const device = await launchWith({ ...contents, isPro: true });
    await device.park();
    await expect(device.park()).rejects.toThrow('recordLimit');
    await expect(device.app.categories.add({ name: 'Tea', emoji: '🍵' })).rejects.toThrow(
      'recordLimit'
    );
    await device.app.urges.remove(contents.urges[0]);
    await device.park();
    // Android's own backup leaves out an app with more than 25 MB.
    expect(device.disk.usedBytes).toBeLessThan(25_000_000);
  });

  test('on a full device a change is shown as unsaved, and saved once there is room', async () => {
    const device = await launchWith(history(100));
    const { totalBytes } = device.disk.limits;
    device.disk.limits.totalBytes = device.disk.usedBytes;
    const urge = await device.park();
    expect(device.state.status.unsaved).toBe(true);
    expect(device.state.urges.get(urge.id)).toEqual(urge);

    device.disk.limits.totalBytes = totalBytes;
    device.resume();
    await device.app.records.catchUp();
    expect(device.state.status.unsaved).toBe(false);
    await device.launch();
    expect(device.state.urges.get(urge.id)).toEqual(urge);
  });

  test('a full device can still delete all data', async () => {
    const device = await launchWith(history(30));
    fill(device.disk);
    await device.app.deleteAllData();
    expect(device.state.status.unsaved).toBe(false);
    await device.launch();
    expect(device.state).toMatchObject({
      totals: { urges: 0 },
      categories: [],
      status: { damage: [] },
    });
  });

  test('one that stays full is emptied, and holds its documents in memory until there is room', async () => {
    const device = await launchWith(history(300));
    const { records } = device.app;
    device.disk.limits.totalBytes = 0;
    const { settings } = device.state;
    await records.erase({ leaves: 'nothing', settings, documents: { wipe: 'queued' } });
    expect(storedText(device.disk)).toBe('');
    expect(device.state).toMatchObject({
      totals: { urges: 0 },
      categories: [],
      status: { unsaved: true, damage: [] },
    });

    await records.updateDocument('wipe', (state) => `${state}, then sent`);
    fill(device.disk, 10_000);
    await records.save();
    await device.launch();
    expect(device.app.records.readDocument('wipe')).toBe('queued, then sent');
  });

  test('Pro that is bought on a full device is on, and stays on', async () => {
    const device = await launchWith(history(30), ({ disk }) => fill(disk));
    expect(await device.app.pro.buy()).toBe('purchased');
    expect(device.app.pro.store.getState().isPro).toBe(true);
    await device.launch();
    expect(device.app.pro.store.getState().isPro).toBe(true);
  });
});

describe('data that cannot be opened', () => {
  test.each(['*', ROOT_KEY, 'buckets/settings/0/', 'buckets/urge/2/'])(
    'a failed read of %s writes nothing, and Retry opens it all',
    async (failing) => {
      const device = await launchWith(history(500), ({ disk }) => {
        disk.fault = (_operation, key) => {
          if (key.startsWith(failing)) throw new Error('disk I/O error');
        };
      });
      expect(device.state.status.phase).toBe('unreadable');
      expect(device.disk.log).toEqual([]);

      device.disk.fault = () => undefined;
      await device.app.start();
      await device.app.records.whenLoaded();
      expect(device.state).toMatchObject({ isLoaded: true, totals: { urges: 500 } });
    }
  );

  test('data from a newer version is left untouched', async () => {
    const device = await launchWith(history(500), ({ disk }) =>
      damage(disk, ROOT_KEY, inVersion99)
    );
    expect(device.state.status.phase).toBe('newerFormat');
    await expect(device.park()).rejects.toThrow();
    await expect(device.app.deleteAllData()).rejects.toThrow();
    expect(device.disk.log).toEqual([]);
  });

  test('an open tab stops as soon as it meets a newer version', async () => {
    const device = await launchWith(history(30));
    damage(device.disk, ROOT_KEY, inVersion99);
    await expect(device.park()).rejects.toThrow();
    expect(device.state.status.phase).toBe('newerFormat');
    expect(device.disk.log).toEqual([]);
  });
});

test('fields that this build does not know survive its edits', async () => {
  const urge = { ...anUrge(START), shelf: { row: 3 } };
  const device = await launchWith({ urges: [urge] });
  await device.app.urges.edit(urge, { name: 'Boots' });
  await device.launch();
  expect(device.state.urges.get(urge.id)).toMatchObject({ name: 'Boots', shelf: { row: 3 } });
});

test('a change made while the history is still being read keeps the totals right', async () => {
  const contents = history(2_000);
  const device = await launchWith(contents);
  device.kill();
  const app = (device.app = device.build());
  await app.start();
  const waiting = contents.urges.slice(-20);
  await app.records.apply(() => waiting.map(({ id }) => ({ removedId: id })));
  expect(device.state).toMatchObject({
    isLoaded: false,
    totals: tallyOf(contents.urges.slice(0, -20)),
  });
  device.disk.log = [];
  await app.records.whenLoaded();
  expect(device.state.totals).toEqual(tallyOf(contents.urges.slice(0, -20)));
  expect(device.disk.log).toEqual([]);
});

test('the first launch stores the region’s currency, so moving hides nothing', async () => {
  const device = await launchWith(
    undefined,
    (unlaunched) => (unlaunched.overrides = { regionCurrency: 'EUR' })
  );
  device.overrides = { regionCurrency: 'GBP' };
  await device.launch();
  expect(device.state.settings.currency).toBe('EUR');
});

describe('two tabs', () => {
  async function twoTabs(contents) {
    const device = await launchWith(contents);
    const other = device.build();
    await other.start();
    await other.records.whenLoaded();
    const inStep = async () => {
      for (const { records } of [device.app, other]) await records.catchUp();
      const seen = other.recordsStore.getState().totals;
      other.stop();
      expect(device.state.totals).toEqual(seen);
      await device.launch();
      expect(device.state.totals).toEqual(seen);
    };
    return { device, other, inStep };
  }

  test('parking in both at once keeps every urge', async () => {
    const { device, other, inStep } = await twoTabs(history(500));
    const details = { ...anUrge(START), name: 'Other tab' };
    await Promise.all(
      Array.from({ length: 60 }, () => [device.park(), other.urges.park(details)]).flat()
    );
    await inStep();
    expect(device.state.totals.urges).toBe(620);
  });

  test('deleting old urges in both at once keeps the summary right', async () => {
    const contents = history(1_000);
    const { device, other, inStep } = await twoTabs(contents);
    const doomed = contents.urges.filter((_, index) => index % 30 === 0);
    await Promise.all(
      doomed.map((urge, index) => (index % 2 ? other : device.app).urges.remove(urge))
    );
    await inStep();
    expect(device.state.totals).toEqual(
      tallyOf(contents.urges.filter((urge) => !doomed.includes(urge)))
    );
    expect(keyOf(device.disk, 'urge/0')).toMatch(/s$/);
  });

  test('a later edit in one does not undo a decision that it has not heard of yet', async () => {
    const urge = anUrge(START - 4 * DAY);
    const { device, other, inStep } = await twoTabs({ urges: [urge] });
    other.records.close();
    await device.app.urges.decide(urge, 'kept');
    device.now += 1_000;
    await expect(other.urges.edit(urge, { note: 'Hmm' })).rejects.toThrow('changed');
    await inStep();
    expect(device.state.urges.get(urge.id).status).toBe('kept');
  });

  test('an action on several records is made again, whole, if the other tab changed one', async () => {
    const contents = history(100);
    const [first, last] = [contents.urges[0], contents.urges[99]];
    const { device, other, inStep } = await twoTabs(contents);
    other.records.close();
    await device.app.urges.edit(last, { priceMinor: 500 });
    await other.records.apply(() =>
      [first, last].map(({ id }) => {
        const entry = other.records.get(id);
        return { ...entry, record: { ...entry.record, priceMinor: entry.record.priceMinor + 1 } };
      })
    );
    await inStep();
    const prices = [first, last].map(({ id }) => device.state.urges.get(id).priceMinor);
    expect(prices).toEqual([first.priceMinor + 1, 501]);
  });

  test('edits to different fields in each both survive', async () => {
    const urge = anUrge(START);
    const { device, other, inStep } = await twoTabs({ urges: [urge] });
    other.records.close();
    await device.app.urges.edit(urge, { name: 'Boots' });
    await other.urges.edit(urge, { note: 'Hmm' });
    await inStep();
    expect(device.state.urges.get(urge.id)).toMatchObject({ name: 'Boots', note: 'Hmm' });
  });
});
