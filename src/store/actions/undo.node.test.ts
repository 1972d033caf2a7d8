import fc from 'fast-check';

import { trackDevices } from '../../__fixtures__/devices';
import { aDecidedUrge, aHistory, anUrge } from '../../__fixtures__/records';
import { DAY, HOUR, START } from '../../__fixtures__/testDevice';
import { streakAt } from '../../domain/categories/streaks';
import { standingsOf } from '../../domain/progress/bestStreak';
import { Refusal } from '../../domain/refusal';
import { wasNeverParked } from '../../domain/urges/purchases';
import { canUndo, firstParkedAt, statusAt } from '../../domain/urges/urges';
import { MemoryCloud } from '../../services/sync/__fixtures__/memoryCloud';
import { CloudDevice } from '../backup/__fixtures__/cloudDevice';

const launchWith = trackDevices();
const lastOn = (device) => device.app.lastAction.store.getState().last;

/** Everything that the screens show. `early` is an urge that a decision took out of its wait. */
function seenOn({ state, now }, early?) {
  const urges = [...state.urges.values()].map((urge) => {
    const { id, name, priceMinor, currency, note, parkedAt, coolHours, endsAt, decidedAt } = urge;
    const shown = {
      ...{ name, priceMinor, currency, note, parkedAt, coolHours, endsAt, decidedAt },
      category: state.categoryByMember.get(urge.categoryId)?.name,
      status: id === early?.id ? 'ready' : statusAt(urge, now),
      firstParkedAt: firstParkedAt(urge),
      neverParked: wasNeverParked(urge),
      canUndo: canUndo(urge, now),
    };
    return [id, shown];
  });
  const categories = standingsOf(state.urgeIndex, state.categories).map(
    ({ category, standing }) => ({
      ...category,
      streak: streakAt(standing, now),
    })
  );
  return { urges: Object.fromEntries(urges), categories, totals: state.totals };
}

const ACTIONS = {
  letGo: ({ urges }, { waiting }) => waiting && urges.decide(waiting, 'kept'),
  buy: ({ urges }, { waiting }) => waiting && urges.decide(waiting, 'bought'),
  alreadyBought: ({ urges }, { waiting, time }) => waiting && urges.markBought(waiting, time),
  waitAgain: ({ urges }, { waiting }) => waiting && urges.waitAgain(waiting),
  editWaiting: ({ urges }, { waiting, details }) =>
    waiting && urges.edit(waiting, { ...details, coolHours: 30 }),
  boughtAfterAll: ({ urges }, { decided, time }) => decided && urges.markBought(decided, time),
  notBought: ({ urges }, { decided }) => decided && urges.edit(decided, { status: 'kept' }),
  editDecided: ({ urges }, { decided, details, time }) =>
    decided && urges.edit(decided, { ...details, decidedAt: time }),
  recordPurchase: ({ urges }, { details, time }) => urges.recordPurchase(details, time),
  deleteWaiting: ({ urges }, { waiting }) => waiting && urges.remove(waiting),
  deleteDecided: ({ urges }, { decided }) => decided && urges.remove(decided),
  addCategory: ({ categories }, { details }) => categories.add({ name: details.name, emoji: '🎧' }),
  moveStart: ({ categories }, { category, time }) =>
    category && categories.edit(category.id, { cleanSince: time }),
  deleteCategory: ({ categories }, { category }) => category && categories.remove(category.id),
};
const DECISIONS = ['letGo', 'buy', 'alreadyBought'];

const step = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS)),
  choice: fc.nat(99),
  hoursAgo: fc.nat(200),
  hoursLater: fc.constantFrom(0, 1, 30),
  isUndone: fc.boolean(),
});

test('any action followed by Undo leaves everything as the user saw it', async () => {
  const undone = new Set();
  const property = fc.asyncProperty(
    fc.nat(),
    fc.array(step, { minLength: 8, maxLength: 14 }),
    async (seed, steps) => {
      const history = aHistory({ urges: 14, waiting: 8, categories: 2, now: START, seed });
      const device = await launchWith({ ...history, isPro: true });
      for (const { action, choice, hoursAgo, hoursLater, isUndone } of steps) {
        device.now += hoursLater * HOUR;
        const pick = (list) => list[choice % list.length];
        const category = pick(device.state.categories);
        const subjects = {
          category,
          waiting: pick(device.state.urgeIndex.waiting),
          decided: pick(device.state.urgeIndex.decided),
          time: device.now - hoursAgo * HOUR,
          details: {
            name: `Thing ${choice}`,
            priceMinor: choice + 1,
            currency: 'EUR',
            categoryId: category?.id ?? null,
          },
        };
        const expected = seenOn(device, DECISIONS.includes(action) ? subjects.waiting : undefined);
        const earlier = lastOn(device);
        try {
          await ACTIONS[action](device.app, subjects);
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
        }
        if (!isUndone || lastOn(device) === earlier) continue;
        await lastOn(device).undo();
        expect(seenOn(device)).toEqual(expected);
        expect(lastOn(device).undo).toBeUndefined();
        undone.add(action);
      }
      const beforeRestart = seenOn(device);
      await device.launch();
      expect(seenOn(device)).toEqual(beforeRestart);
      device.kill();
    }
  );
  await fc.assert(property, { seed: 14, numRuns: 60 });
  expect(undone).toEqual(new Set(Object.keys(ACTIONS)));
});

test('no correction reopens the 24 hours of Undo', async () => {
  const urge = aDecidedUrge('kept', START - 2 * DAY);
  const { app, now } = await launchWith({ urges: [urge] });
  const bought = await app.urges.markBought(urge, START);
  const moved = await app.urges.edit(bought, { decidedAt: START - HOUR });
  expect([bought, moved].map((each) => canUndo(each, now))).toEqual([false, false]);
});

test('Undo is withdrawn once the record changes elsewhere, or all data is deleted', async () => {
  const [first, second] = [anUrge(START - 4 * DAY), anUrge(START)];
  const device = await launchWith({ urges: [first, second] });
  const waiting = await device.app.urges.waitAgain(first);
  const { undo } = lastOn(device);
  await device.app.records.write([
    { kind: 'urge', record: { ...waiting, name: 'Boots' }, queued: false },
  ]);
  expect(lastOn(device)).toBeNull();
  await expect(undo()).rejects.toThrow('changed');

  await device.app.urges.remove(second);
  await device.app.deleteAllData();
  expect(lastOn(device)).toBeNull();
});

describe('with a backup that has already heard of the action', () => {
  const devices = [];
  afterEach(() => devices.splice(0).forEach((device) => device.kill()));

  async function twoDevices() {
    const cloud = new MemoryCloud(() => START);
    devices.push(new CloudDevice(cloud), new CloudDevice(cloud));
    for (const device of devices) {
      await (await device.launch()).pro.buy();
      await device.signIn();
    }
    const { id } = await devices[0].app.categories.add({ name: 'Coffee', emoji: '☕' });
    const urge = await devices[0].park({ categoryId: id });
    devices.forEach((device) => (device.now += 4 * DAY));
    return { urge, category: { id } };
  }

  test.each([
    ['deleting an urge', (app, { urge }) => app.urges.remove(urge)],
    ['deleting a category', (app, { category }) => app.categories.remove(category.id)],
    ['waiting again', (app, { urge }) => app.urges.waitAgain(urge)],
  ])('Undo of %s holds on both devices', async (_name, act) => {
    const subjects = await twoDevices();
    const syncAll = async () => {
      for (const device of [...devices, ...devices]) await device.sync();
    };
    const summaryOf = (device) => {
      const { urges, categories } = seenOn(device);
      return [Object.values(urges), categories.map(({ name, streak }) => ({ name, streak }))];
    };
    await syncAll();
    const expected = summaryOf(devices[0]);
    await act(devices[0].app, subjects);
    await syncAll();
    expect(summaryOf(devices[1])).not.toEqual(expected);
    await lastOn(devices[0]).undo();
    await syncAll();
    expect(devices.map(summaryOf)).toEqual([expected, expected]);
  });
});
