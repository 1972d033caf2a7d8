import { trackDevices } from '../../__fixtures__/devices';
import { anUrge } from '../../__fixtures__/records';
import { HOUR, START } from '../../__fixtures__/testDevice';

const launchWith = trackDevices();
const urge = anUrge(START - 73 * HOUR);
const stored = (device) => device.state.urges.get(urge.id);

/** Resolves to the urge that is opened, or to null for Home. */
function tapReminder(device, action, id = urge.id) {
  return new Promise((resolve) => {
    const stop = device.app.onReminderTap(resolve);
    device.notifier.tapListeners.forEach((listen) => listen({ id, action, basis: urge.updatedAt }));
    stop();
  });
}

test.each([
  ['letGo', { status: 'kept' }],
  ['waitAgain', { status: 'cooling', endsAt: new Date(START + 72 * HOUR).toISOString() }],
])('%s acts once, opens Home and can be undone', async (action, result) => {
  const device = await launchWith({ urges: [urge] });
  expect(await tapReminder(device, action)).toBeNull();
  const done = stored(device);
  expect(done).toMatchObject(result);

  expect(await tapReminder(device, action)).toBe(urge.id);
  expect(stored(device)).toBe(done);

  await device.app.lastAction.store.getState().last.undo();
  expect(stored(device)).toMatchObject({ decidedAt: null, endsAt: urge.endsAt });
});

test.each([
  ['bought', (urges) => urges.decide(urge, 'bought')],
  ['waiting again', (urges) => urges.waitAgain(urge)],
  ['given another price', (urges) => urges.edit(urge, { priceMinor: 100 })],
  ['deleted', (urges) => urges.remove(urge)],
])('a button does nothing to an urge that is %s since', async (_, change) => {
  const device = await launchWith({ urges: [urge] });
  await change(device.app.urges);
  const changed = stored(device);
  for (const action of ['letGo', 'waitAgain']) {
    expect(await tapReminder(device, action)).toBe(urge.id);
  }
  expect(stored(device)).toBe(changed);
});

test('a tap on the reminder itself opens its urge, and on the weekly one, Home', async () => {
  const device = await launchWith({ urges: [urge] });
  expect(await tapReminder(device, '')).toBe(urge.id);
  expect(await tapReminder(device, '', `weekly/${START}`)).toBeNull();
  expect(stored(device)).toEqual(urge);
});
