import { trackDevices } from '../__fixtures__/devices';
import { anUrge } from '../__fixtures__/records';
import { DAY, HOUR, START } from '../__fixtures__/testDevice';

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
  expect(await pending(device)).toEqual([
    { urgeId: urge.id, urgeName: 'Sneakers', at: START + 72 * HOUR },
  ]);
});

test('reminders follow an edit, a decision, an undo, the toggle and a deletion', async () => {
  const device = await launchWith({ isPro: true }, allowed);
  const { urges, changeSettings } = device.app;
  const edited = await urges.edit(await device.park(), { name: 'Boots', coolHours: 48 });
  const reminder = { urgeId: edited.id, urgeName: 'Boots', at: START + 48 * HOUR };
  expect(await pending(device)).toEqual([reminder]);

  const kept = await urges.decide(edited, 'kept');
  expect(await pending(device)).toEqual([]);
  const resumed = await urges.waitAgain(await urges.undo(kept));
  expect(await pending(device)).toEqual([reminder]);

  await changeSettings({ notificationsOn: false });
  expect(await pending(device)).toEqual([]);
  await changeSettings({ notificationsOn: true });
  expect(await pending(device)).toEqual([reminder]);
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
  const ids = async () => (await pending(device)).map(({ urgeId }) => urgeId);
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
  expect(await pending(device)).toEqual([expect.objectContaining({ urgeId: second.id })]);
  await device.app.deleteAllData();
  expect(await pending(device)).toEqual([]);
});
