import BigNumber from 'bignumber.js';
import fc from 'fast-check';

import { trackDevices } from '../../__fixtures__/devices';
import { seededRandom } from '../../__fixtures__/random';
import { actAtRandom } from '../../__fixtures__/randomActions';
import { aHistory } from '../../__fixtures__/records';
import { START } from '../../__fixtures__/testDevice';
import { urgesInCategories } from '../../domain/history/urgeIndex';
import { liveUrges } from '../../services/storage/entries';

const launchWith = trackDevices();

/** The formulas as the manual states them, over every record, in decimal arithmetic. */
function recount(urges) {
  const kept = {};
  let xp = 0;
  const beaten = urges.filter((urge) => urge.status === 'kept');
  for (const { currency, priceMinor } of beaten) {
    kept[currency] = new BigNumber(kept[currency] ?? 0).plus(priceMinor).toNumber();
    xp +=
      10 + Math.min(50, new BigNumber(priceMinor).idiv(currency === 'HUF' ? 1 : 100).toNumber());
  }
  return { urges: urges.length, beaten: beaten.length, xp, kept };
}

function expectRecount(device) {
  const urges = liveUrges(device.app.records.all());
  const { totals, urgeIndex, categories } = device.state;
  expect(totals).toEqual(recount(urges));
  expect(urgeIndex.decided.map((urge) => urge.decidedAt)).toEqual(
    urges.flatMap((urge) => urge.decidedAt ?? []).sort()
  );
  expect(urgeIndex.waiting.map((urge) => urge.endsAt)).toEqual(
    urges.flatMap((urge) => (urge.decidedAt ? [] : urge.endsAt)).sort()
  );
  for (const { memberIds } of categories) {
    const own = urges.filter((urge) => memberIds.includes(urge.categoryId));
    const bought = own.filter((urge) => urge.status === 'bought').map((urge) => urge.decidedAt);
    const sorted = urgesInCategories(urgeIndex, memberIds);
    expect(sorted.tally).toEqual(recount(own));
    expect(sorted.purchaseTimes).toEqual(bought.sort().map((time) => Date.parse(time)));
  }
}

test('after any sequence of actions, the total, XP and streak inputs equal a plain recount', async () => {
  const property = fc.asyncProperty(fc.nat(), fc.constantFrom(0, 400), async (seed, size) => {
    const device = await launchWith(
      size > 0 ? aHistory({ urges: size, now: START, seed }) : undefined
    );
    const random = seededRandom(seed);
    for (let step = 0; step < 30; step += 1) {
      await actAtRandom(device, random);
      expectRecount(device);
    }
    const { totals } = device.state;
    device.kill();

    // The first frame has the same totals, though it has not read the old urges yet.
    const app = device.build();
    const shown = [];
    app.recordsStore.subscribe((state) => shown.push(state.totals));
    await app.start();
    await app.records.whenLoaded();
    app.stop();
    expect([...new Set(shown)]).toEqual([totals]);
  });
  await fc.assert(property, { seed: 4, numRuns: 25 });
});

test('a change reads only the urge that changed, with 100 categories and 10,000 urges', async () => {
  const device = await launchWith(aHistory({ urges: 10_000, categories: 100, now: START }));
  const touched = new Set();
  for (const urge of device.state.urges.values()) {
    const { status } = urge;
    Object.defineProperty(urge, 'status', { get: () => (touched.add(urge.id), status) });
  }
  await device.app.urges.decide(device.state.urgeIndex.waiting[0], 'kept');
  for (const { memberIds } of device.state.categories)
    urgesInCategories(device.state.urgeIndex, memberIds);
  // The others are its neighbours in the buckets that storage looks at.
  expect(touched.size).toBeGreaterThan(0);
  expect(touched.size).toBeLessThan(200);
});
