import { Refusal } from '../domain/refusal';
import type { seededRandom } from './random';
import { DAY, HOUR, type TestDevice } from './testDevice';

type Random = ReturnType<typeof seededRandom>;

/** Does one thing a user might. A rule may refuse it, which must change nothing. */
export async function actAtRandom(device: TestDevice, random: Random) {
  const { urges, categories, changeSettings } = device.app;
  const { urgeIndex, categories: groups } = device.state;
  const waiting = random.pick(urgeIndex.waiting);
  const recent = random.pick(urgeIndex.decided.slice(-3));
  const anyUrge = random.pick([...device.state.urges.values()]);
  const category = random.pick(groups);
  const details = {
    name: `Thing ${random.below(1_000)}`,
    priceMinor: 1 + random.below(9_000),
    currency: random.pick(['USD', 'USD', 'EUR', 'HUF'] as const),
    categoryId: category ? random.pick(category.memberIds) : null,
  };
  const actions = [
    () => device.park(details),
    () => device.park(details),
    () => waiting && urges.decide(waiting, 'kept'),
    () => waiting && urges.decide(waiting, 'bought'),
    () =>
      waiting &&
      urges.edit(waiting, { priceMinor: details.priceMinor, categoryId: details.categoryId }),
    () => waiting && urges.waitAgain(waiting),
    () => waiting && urges.markBought(waiting, device.now),
    () => recent && urges.undo(recent),
    () => anyUrge && urges.remove(anyUrge),
    () => urges.recordPurchase(details, device.now - random.below(5) * DAY),
    () => categories.add({ name: `Kind ${random.below(6)}`, emoji: '🎧' }),
    () => category && categories.edit(category.id, { name: `Renamed ${random.below(1_000)}` }),
    () => category && random.next() < 0.3 && categories.remove(category.id),
    () => changeSettings({ currency: details.currency }),
  ];
  device.now += random.pick([0, 1, HOUR, HOUR, 2 * DAY]);
  try {
    await random.pick(actions)();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
}
