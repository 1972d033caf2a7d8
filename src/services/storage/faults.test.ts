import { MemoryDisk } from '../../__fixtures__/memoryStorage';
import { seededRandom } from '../../__fixtures__/random';
import { actAtRandom } from '../../__fixtures__/randomActions';
import { aCategory, aHistory, diskWith } from '../../__fixtures__/records';
import { START, TestDevice } from '../../__fixtures__/testDevice';
import { tallyOf } from '../../domain/progress/tally';
import { contentOf, damage, fill, keyOf, VERSION_1_SAMPLES } from './__fixtures__/disks';
import { liveUrges } from './entries';
import { ROOT_KEY } from './layout';

const faults = { actions: 0, large: 0, migration: 0, damage: 0 };

/** Launches on a copy of the step's disk and acts, calling `onWrite` before each write or removal. */
async function run({ disk, now = START, seed = 1, room, act }, onWrite = () => undefined) {
  const random = seededRandom(seed);
  const device = Object.assign(new TestDevice({ newId: random.uuid }), { disk: disk.copy(), now });
  if (room !== undefined) fill(device.disk, room);
  const writes = [];
  const stopped = new Promise((stop) => {
    device.disk.fault = (operation, key) =>
      operation !== 'read' && onWrite(writes.push(key) - 1, device, stop);
  });
  const finished = device.launch().then(() => act?.(device, random));
  await Promise.race([finished.catch(() => undefined), stopped]);
  return { device, writes };
}

/** What a launch on a healthy copy of the disk finds. */
async function reopen(disk) {
  const device = Object.assign(new TestDevice(), { disk: disk.copy() });
  const { records, start } = (device.app = device.build());
  await start();
  const firstTotals = device.state.totals;
  await records.whenLoaded();
  device.kill();
  const { damage: found } = records.status();
  if (found.length === 0) expect(firstTotals).toEqual(tallyOf(liveUrges(records.all())));
  const buckets = [...device.disk.values.keys()].map((key) => key.replace(/\/\d+s?$/, ''));
  expect(buckets).toHaveLength(new Set(buckets).size);
  return { content: `${contentOf(records)}\n${found}`, totals: device.state.totals };
}

/** Stops the app at each chosen write, and also has storage fail from that write on. */
async function injectFaults(kind, step, choose = (writes) => [...writes.keys()]) {
  const before = await reopen(step.disk);
  const clean = await run(step);
  clean.device.kill();
  const after = await reopen(clean.device.disk);
  const expectWhole = async ({ disk }) => {
    const found = await reopen(disk);
    expect([before.content, after.content].includes(found.content)).toBe(true);
    return found;
  };

  for (const failing of choose(clean.writes)) {
    let shown;
    const stopped = await run(step, (write, device, stop) => {
      if (write !== failing) return;
      shown = device.state;
      device.kill();
      stop();
    });
    const found = await expectWhole(stopped.device);
    // Whatever the screens had been given by then was already saved.
    if (found.content !== after.content) expect(shown.totals).toEqual(found.totals);

    const { device } = await run(step, (write) => {
      if (write >= failing) throw new Error('database or disk is full');
    });
    const stored = await expectWhole(device);
    if (!step.mayBeRefused) {
      expect(device.state.status.unsaved || stored.content === after.content).toBe(true);
      device.disk.fault = () => undefined;
      expect(await device.app.records.save()).toBe(true);
      expect((await reopen(device.disk)).content === after.content).toBe(true);
    }
    device.kill();
    faults[kind] += 2;
  }
  return clean;
}

/** With less room than the step needs, the same is shown, and nothing that was stored is lost. */
async function runOutOfRoom(kind, step, rooms) {
  const before = await reopen(step.disk);
  const clean = await run(step);
  clean.device.kill();
  const after = await reopen(clean.device.disk);
  for (const room of rooms) {
    const { device } = await run({ ...step, room });
    const { unsaved, damage: found } = device.state.status;
    expect(`${contentOf(device.app.records)}\n${found}` === after.content).toBe(true);
    device.kill();
    expect((await reopen(device.disk)).content === (unsaved ? before : after).content).toBe(true);
    faults[kind] += 1;
  }
}

const upTo = (most, count) => Array.from({ length: count }, (_, index) => (most * index) / count);

test('every action is wholly there or wholly absent, wherever it stops or fails', async () => {
  let mostBuckets = 0;
  for (const seed of [1, 2, 3, 4, 5, 6, 7, 8]) {
    // Same-named categories lie in different buckets, so a change to them spans both.
    const { urges, categories } = aHistory({ urges: 90, now: START, seed, categories: 48 });
    const twins = categories.slice(0, 24).map(({ name }) => aCategory(name.toUpperCase(), START));
    let disk = await diskWith({ urges, categories: [...categories, ...twins], isPro: true });
    let now = START;
    for (let index = 0; index < 40; index += 1) {
      const step = { disk, now, seed: (seed * 1_000 + index) * 7_919, act: actAtRandom };
      const { device, writes } = await injectFaults('actions', step);
      mostBuckets = Math.max(mostBuckets, writes.indexOf(ROOT_KEY));
      ({ disk, now } = device);
    }
    const act = ({ app }) => app.deleteAllData();
    await injectFaults('actions', { disk, now, act, mayBeRefused: true });
  }
  expect(mostBuckets).toBeGreaterThanOrEqual(2);
}, 300_000);

test('so is a first launch', () => injectFaults('actions', { disk: new MemoryDisk() }));

test('so is one action of 12,000 records, and its Undo', async () => {
  const { urges } = aHistory({ urges: 12_000, now: START, seed: 7 });
  const add = ({ app }) =>
    app.records.apply(() => urges.map((record) => ({ kind: 'urge', record, queued: true })));
  const undo = ({ app }) => app.records.apply(() => urges.map(({ id }) => ({ removedId: id })));
  const aroundRoot = (writes) => [200, writes.indexOf(ROOT_KEY), writes.indexOf(ROOT_KEY) + 1];

  const disk = await diskWith(aHistory({ urges: 30, now: START }));
  const { device } = await injectFaults('large', { disk, act: add }, aroundRoot);
  expect(device.state.totals.urges).toBe(12_030);
  await injectFaults('large', { disk: device.disk, act: undo }, aroundRoot);
}, 300_000);

test.each(Object.keys(VERSION_1_SAMPLES))('so is the migration of %s', async (name) => {
  const disk = new MemoryDisk();
  disk.values = new Map(Object.entries(VERSION_1_SAMPLES[name].values));
  await injectFaults('migration', { disk });
  await runOutOfRoom('migration', { disk, act: (device) => device.park() }, upTo(160_000, 16));
});

test.each(['urge/0', 'urge/3', 'category/0', 'settings/0', 'root'])(
  'so is the repair of %s, and the damage is announced however full the device is',
  async (name) => {
    for (const change of [(text) => text.replace(/20\d\d-|"urge"/, '????'), () => null]) {
      const disk = await diskWith(aHistory({ urges: 90, now: START }));
      damage(disk, name === 'root' ? ROOT_KEY : keyOf(disk, name), (text) =>
        change(text.replace('1970', '2000'))
      );
      const { device } = await injectFaults('damage', { disk });
      expect(device.state.status.damage).toHaveLength(1);
      await runOutOfRoom('damage', { disk, act: (full) => full.park() }, upTo(24_000, 8));
    }
  }
);

test('at least 1,000 faults were injected', () => {
  expect(Object.values(faults).reduce((sum, count) => sum + count)).toBeGreaterThanOrEqual(1_000);
});
