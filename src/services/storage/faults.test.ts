import { seededRandom } from '../../__fixtures__/random';
import { actAtRandom } from '../../__fixtures__/randomActions';
import { aCategory, aHistory, diskWith } from '../../__fixtures__/records';
import { START, TestDevice } from '../../__fixtures__/testDevice';
import { tallyOf } from '../../domain/progress/tally';
import { idOf, liveUrges } from './entries';
import { toRow } from './entryRows';

const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];
const ACTIONS_PER_SEED = 45;

const contentOf = ({ app }) =>
  app.records
    .all()
    .map((entry) => `${idOf(entry)} ${JSON.stringify(toRow(entry))}`)
    .sort()
    .join('\n');

/** Enough old urges for a summary, and same-named categories that lie in different buckets. */
function startingDisk(seed) {
  const { urges, categories } = aHistory({ urges: 330, now: START, seed, categories: 48 });
  const twins = categories.slice(0, 24).map(({ name }) => aCategory(name.toUpperCase(), START));
  return diskWith({ urges, categories: [...categories, ...twins], isPro: true });
}

/** The same action on a copy of the disk, with `onWrite` called before each write or removal. */
async function runStep(step, onWrite) {
  const random = seededRandom(step.seed);
  const device = new TestDevice({ newId: random.uuid });
  device.disk = step.disk.copy();
  device.now = step.now;
  await device.launch();
  let writes = 0;
  const stopped = new Promise((stop) => {
    device.disk.fault = (operation) => operation !== 'read' && onWrite(writes++, device, stop);
  });
  const action = step.wipes ? device.app.deleteAllData() : actAtRandom(device, random);
  // The summary is extended after the action has been answered.
  const finished = action.then(() => device.app.records.catchUp()).catch(() => undefined);
  await Promise.race([finished, stopped]);
  return { device, writes };
}

async function reopen(device) {
  device.disk.fault = () => undefined;
  device.kill();
  const app = (device.app = device.build());
  await app.start();
  const firstTotals = device.state.totals;
  await app.records.whenLoaded();
  expect(firstTotals).toEqual(tallyOf(liveUrges(app.records.all())));
  expect(app.records.status()).toMatchObject({ phase: 'open', damage: [] });
  const content = contentOf(device);
  device.kill();
  return content;
}

async function stopAt(step, failing, { before, after }) {
  let shown;
  const { device } = await runStep(step, (write, running, stop) => {
    if (write !== failing) return;
    shown = running.state;
    running.disk.cutPower();
    stop();
  });
  const content = await reopen(device);
  expect([before, after].indexOf(content)).not.toBe(-1);
  // Whatever the screens had been given by then was already saved.
  if (content !== after) {
    expect(shown.totals).toEqual(device.state.totals);
    expect(shown.categories).toEqual(device.state.categories);
    expect(shown.settings).toEqual(device.state.settings);
  }
}

async function failFrom(step, failing, { before, after }) {
  const { device } = await runStep(step, (write) => {
    if (write >= failing) throw new Error('database or disk is full');
  });
  const { unsaved } = device.state.status;
  const asItStands = new TestDevice();
  asItStands.disk = device.disk.copy();
  const stored = await reopen(asItStands);
  expect([before, after].indexOf(stored)).not.toBe(-1);
  if (step.wipes) return device.kill();

  expect(unsaved || stored === after).toBe(true);
  device.disk.fault = () => undefined;
  expect(await device.app.records.save()).toBe(true);
  expect((await reopen(device)) === after).toBe(true);
}

test('stopping or failing at any write leaves each action wholly there or wholly absent', async () => {
  let faults = 0;
  let mostWrites = 0;
  for (const seed of SEEDS) {
    let step = { disk: await startingDisk(seed), now: START, seed: 0, wipes: false };
    let before = await reopen(Object.assign(new TestDevice(), { disk: step.disk.copy() }));
    for (let index = 0; index < ACTIONS_PER_SEED; index += 1) {
      step = {
        ...step,
        seed: (seed * 1_000 + index) * 7_919,
        wipes: index === ACTIONS_PER_SEED - 1,
      };
      const clean = await runStep(step, () => undefined);
      const after = await reopen(clean.device);
      for (let failing = 0; failing < clean.writes; failing += 1) {
        await stopAt(step, failing, { before, after });
        await failFrom(step, failing, { before, after });
        faults += 2;
      }
      if (!step.wipes) mostWrites = Math.max(mostWrites, clean.writes);
      step = { ...step, disk: clean.device.disk, now: clean.device.now };
      before = after;
    }
  }
  expect(faults).toBeGreaterThanOrEqual(1_000);
  // The journal, two buckets and the journal's removal: so actions across buckets were among them.
  expect(mostWrites).toBeGreaterThanOrEqual(4);
}, 300_000);
