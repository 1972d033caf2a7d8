import { trackDevices } from '../../__fixtures__/devices';
import { anUrge } from '../../__fixtures__/records';
import { DAY, HOUR, START } from '../../__fixtures__/testDevice';

const launchWith = trackDevices();
const allowed = (device) => (device.notifier.current = 'granted');

/** Waits for whatever the app started by itself, without asking it to look again. */
async function pending(device) {
  await new Promise((resolve) => setTimeout(resolve));
  return [...device.notifier.pending.values()];
}

test('permission is asked at the first park, not at launch, and only once', async () => {
  const device = await launchWith();
  expect(device.notifier.prompts).toBe(0);
  const urge = await device.park();
  await device.app.reminders.askPermission();
  await device.app.reminders.askPermission();
  expect(device.notifier.prompts).toBe(1);
  expect(await pending(device)).toMatchObject([{ id: urge.id, at: START + 72 * HOUR }]);
});

test('reminders follow an edit, a decision, an undo, the toggle and a deletion', async () => {
  const device = await launchWith({ isPro: true }, allowed);
  const { urges, changeSettings } = device.app;
  const edited = await urges.edit(await device.park(), { name: 'Boots', coolHours: 48 });
  const reminder = { id: edited.id, subject: { name: 'Boots' }, at: START + 48 * HOUR };
  expect(await pending(device)).toMatchObject([reminder]);

  const kept = await urges.decide(edited, 'kept');
  expect(await pending(device)).toEqual([]);
  const resumed = await urges.waitAgain(await urges.undo(kept));
  expect(await pending(device)).toMatchObject([reminder]);

  await changeSettings({ notificationsOn: false });
  expect(await pending(device)).toEqual([]);
  await changeSettings({ notificationsOn: true });
  expect(await pending(device)).toMatchObject([reminder]);
  await urges.remove(resumed);
  expect(await pending(device)).toEqual([]);
});

test('allowing notifications in system settings schedules the waiting urge on return', async () => {
  const device = await launchWith(undefined, ({ notifier }) => (notifier.current = 'denied'));
  await device.park();
  expect(await pending(device)).toEqual([]);
  allowed(device);
  device.resume();
  expect(await pending(device)).toHaveLength(1);
});

test('with 100 cooling urges the soonest 60 are scheduled, and the rest as those pass', async () => {
  const urges = Array.from({ length: 100 }, (_, index) => anUrge(START - 2 * DAY + index * 60_000));
  const device = await launchWith({ urges }, allowed);
  const ids = async () => (await pending(device)).map(({ id }) => id);
  expect(await ids()).toEqual(urges.slice(0, 60).map(({ id }) => id));

  device.notifier.calls = 0;
  device.resume();
  await ids();
  expect(device.notifier.calls).toBe(0);

  device.now = Date.parse(urges[49].endsAt);
  for (const { id } of urges.slice(0, 50)) device.notifier.pending.delete(id);
  device.app.ticker.tick();
  expect(await ids()).toEqual(urges.slice(50).map(({ id }) => id));
});

test('a reminder that Android has not delivered yet is left to arrive', async () => {
  const device = await launchWith({ urges: [anUrge(START)] }, allowed);
  await pending(device);
  device.now += 72 * HOUR + 60_000;
  device.resume();
  expect(await pending(device)).toHaveLength(1);
});

test('a decision that arrives from elsewhere cancels the reminder, and so does deleting all data', async () => {
  const [first, second] = [anUrge(START), anUrge(START)];
  const device = await launchWith({ urges: [first, second] }, allowed);
  const record = { ...first, status: 'kept', decidedAt: first.parkedAt };
  await device.app.records.write([{ kind: 'urge', record, queued: false }]);
  expect(await pending(device)).toEqual([expect.objectContaining({ id: second.id })]);
  await device.app.deleteAllData();
  expect(await pending(device)).toEqual([]);
});

describe('a reminder that is showing', () => {
  const [urge, other] = [anUrge(START), anUrge(START)];

  async function shownAfter(change) {
    const device = await launchWith({ urges: [urge, other] }, allowed);
    await pending(device);
    device.now += 72 * HOUR;
    device.notifier.showing = new Map(device.notifier.pending);
    device.notifier.pending.clear();
    await change(device.app, device);
    await pending(device);
    return [...device.notifier.showing.keys()].sort();
  }

  test.each([
    ['is let go', ({ urges }) => urges.decide(urge, 'kept')],
    ['is bought', ({ urges }) => urges.decide(urge, 'bought')],
    ['is deleted', ({ urges }) => urges.remove(urge)],
    ['waits again', ({ urges }) => urges.waitAgain(urge)],
  ])('goes when its urge %s', async (_, change) => {
    expect(await shownAfter(change)).toEqual([other.id]);
  });

  test('goes with all data, and stays through a restart', async () => {
    expect(await shownAfter((app) => app.deleteAllData())).toEqual([]);
    expect(await shownAfter((_, device) => device.launch())).toEqual([urge.id, other.id].sort());
  });
});

test('a permission that is given without leaving the app is noticed', async () => {
  const device = await launchWith({ urges: [anUrge(START)] });
  expect(await pending(device)).toEqual([]);
  allowed(device);
  device.notifier.permissionListeners.forEach((listener) => listener());
  expect(await pending(device)).toHaveLength(1);
});

test('the weekly reminder is off until it is asked for', async () => {
  const device = await launchWith({ urges: [anUrge(START - 4 * DAY)] }, allowed);
  expect(await pending(device)).toEqual([]);
  await device.app.changeSettings({ weeklyReminderOn: true });
  expect(await pending(device)).toMatchObject(Array(4).fill({ subject: { readyCount: 1 } }));
  await device.app.changeSettings({ notificationsOn: false });
  expect(await pending(device)).toEqual([]);
});
