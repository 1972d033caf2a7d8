import { trackDevices } from '../../__fixtures__/devices';
import { aCategory, aDecidedUrge } from '../../__fixtures__/records';
import { DAY, ready, START } from '../../__fixtures__/testDevice';
import { urgesInCategories } from '../../domain/history/urgeIndex';
import { standingOf, streakAt } from '../../domain/categories/streaks';

const launchWith = trackDevices();

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a stale screen cannot decide, edit, undo or delete what has moved on', async () => {
  const urge = ready();
  const device = await launchWith({ urges: [urge] });
  const { urges } = device.app;
  const kept = await urges.decide(urge, 'kept');
  await expect(urges.decide(urge, 'bought')).rejects.toThrow('changed');
  await expect(urges.edit(urge, { name: 'Boots' })).rejects.toThrow('changed');
  await expect(urges.remove(urge)).rejects.toThrow('changed');
  device.now += 1_000;
  await urges.decide(await urges.undo(kept), 'bought');
  await expect(urges.undo(kept)).rejects.toThrow('changed');
  expect(device.state.urges.get(urge.id).status).toBe('bought');
});

test('letting go celebrates with its XP and a level-up, and undo takes all of it back', async () => {
  const urge = ready();
  const device = await launchWith({ urges: [aDecidedUrge('kept', START - DAY), urge] });
  const last = () => device.app.lastAction.store.getState().last;
  const before = device.state.totals;
  await device.app.urges.decide(urge, 'kept');
  expect(last().outcome).toMatchObject({ kind: 'kept', levelReached: 2 });
  expect(device.haptics).toEqual(['celebrate']);
  await last().undo();
  expect(device.state.totals).toEqual(before);
  expect(last()).toMatchObject({ outcome: { kind: 'reopened' }, undo: undefined });
});

test.each(['undo', 'remove'])(
  '%s of a purchase gives back the 40-day streak and the best',
  async (takeBack) => {
    const coffee = aCategory('Coffee', START - 40 * DAY, { bestStreakDays: 3 });
    const urge = ready({ categoryId: coffee.id });
    const device = await launchWith({ urges: [urge], categories: [coffee] });
    const streak = () =>
      streakAt(
        standingOf(coffee, urgesInCategories(device.state.urgeIndex, [coffee.id]).purchaseTimes),
        device.now
      );
    const before = streak();
    const bought = await device.app.urges.decide(urge, 'bought');
    expect(streak()).toMatchObject({ days: 0, bestDays: 40 });
    device.now += 60_000;
    await device.app.urges[takeBack](bought);
    expect(streak()).toEqual(before);
    expect(before.days).toBe(40);
  }
);
