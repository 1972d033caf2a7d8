import { trackDevices } from '../../__fixtures__/devices';
import { aHistory, anUrge } from '../../__fixtures__/records';
import { DAY, START } from '../../__fixtures__/testDevice';
import { tallyOf } from '../../domain/progress/tally';

const launchWith = trackDevices();
const history = (urges, more = {}) => aHistory({ urges, now: START, ...more });
const written = ({ disk }) => disk.log.splice(0).reduce((sum, { bytes }) => sum + bytes, 0);
const rewrite =
  (key, change) =>
  ({ disk }) =>
    disk.values.set(key, change(disk.values.get(key)));
const inVersion99 = (text) => text.replace('"version":1', '"version":99');

describe('cost', () => {
  test('at 10,000 urges a launch writes nothing, and a change at most 32 kB', async () => {
    const contents = history(10_000);
    const device = await launchWith(contents);
    const { urges, categories, records } = device.app;
    expect(device.disk.log).toEqual([]);

    const kept = await urges.decide(device.state.urgeIndex.waiting[0], 'kept');
    expect(device.disk.log).toHaveLength(1);
    const changes = [
      () => urges.undo(kept),
      () => categories.edit(contents.categories[0].id, { name: 'Tea' }),
      ...contents.urges
        .slice(0, 500)
        .filter((_, index) => index % 50 === 0)
        .map((old) => () => urges.remove(old)),
      ...Array.from({ length: 120 }, () => () => device.park({ note: '語'.repeat(280) })),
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
    device.disk.limits.totalBytes = device.disk.usedBytes;
    await device.app.deleteAllData();
    await device.launch();
    expect(device.state.totals.urges).toBe(0);
  });
});

describe('damage', () => {
  const damages = {
    'a garbled record': [(text) => text.replace('"urge"', '"ur\u0000'), 1],
    'a record with a wrong value': [(text) => text.replace('"USD"', '"XXX"'), 1],
    'a cut-off bucket': [(text) => text.split('\n').slice(0, -3).join('\n'), 3],
    'a garbled header': [(text) => `#${text}`, 0],
    'a bucket of noise': [() => '\u0001noise', 48],
    'an empty bucket': [() => '', 48],
  };

  test.each(Object.keys(damages))(
    '%s costs only itself, is kept, and is reported once',
    async (kind) => {
      const [damage, lost] = damages[kind];
      let bytes;
      const device = await launchWith(
        history(500),
        rewrite('records/urge/2', (text) => (bytes = damage(text)))
      );
      expect(device.state.totals.urges).toBe(500 - lost);
      expect(device.state.status.damage.map((key) => device.disk.values.get(key))).toEqual([bytes]);

      device.disk.log = [];
      await device.launch();
      expect(device.state.totals.urges).toBe(500 - lost);
      expect(device.state.status.damage).toHaveLength(1);
      expect(device.disk.log).toEqual([]);
    }
  );

  test('damaged bytes are not overwritten while there is no room to set them aside', async () => {
    const device = await launchWith(history(30), (unlaunched) => {
      rewrite('records/urge/0', (text) => text.replace('"USD"', '"XXX"'))(unlaunched);
      unlaunched.disk.limits.totalBytes = unlaunched.disk.usedBytes;
    });
    await device.app.urges.remove(device.state.urgeIndex.waiting[0]);
    expect(device.disk.values.get('records/urge/0')).toContain('"XXX"');
    expect(device.state.status.unsaved).toBe(true);
  });

  test.each([
    'noise',
    '{"version":1,"rows":1}\n{"below":9,"except":[],"tally":{"urges":1,"beaten":1,"xp":1,"kept":{}}}',
  ])('a bad summary (%#) loses nothing and is not used again', async (text) => {
    const contents = history(500);
    const device = await launchWith(
      contents,
      rewrite('summary', () => text)
    );
    expect(device.state.totals).toEqual(tallyOf(contents.urges));
    await device.park();
    await device.app.records.catchUp();
    expect(device.disk.values.get('summary')).toContain('"urges":480');
  });

  test('deleting all data removes the set-aside copies and every word, but not Pro', async () => {
    const device = await launchWith(
      { ...history(500), isPro: true },
      rewrite('records/urge/2', (text) => `#${text}`)
    );
    await device.app.deleteAllData();
    await device.launch();
    expect(device.state).toMatchObject({
      totals: { urges: 0 },
      categories: [],
      status: { damage: [] },
    });
    expect([...device.disk.values.values()].join()).not.toMatch(/Sneakers|Coffee/);
    expect(device.app.pro.store.getState().isPro).toBe(true);
  });
});

describe('data that cannot be opened', () => {
  test.each(['*', 'records/settings', 'records/urge/2'])(
    'a failed read of %s writes nothing, and Retry opens it all',
    async (failing) => {
      const device = await launchWith(history(500), ({ disk }) => {
        disk.fault = (_operation, key) => {
          if (key === failing) throw new Error('disk I/O error');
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

  test.each(['records/settings', 'records/urge/2'])(
    '%s from a newer version is left untouched',
    async (key) => {
      const device = await launchWith(history(500), rewrite(key, inVersion99));
      expect(device.state.status.phase).toBe('newerFormat');
      await device.park();
      await expect(device.app.deleteAllData()).rejects.toThrow();
      expect(device.disk.log).toEqual([]);
    }
  );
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
    expect(device.disk.values.has('summary')).toBe(true);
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
