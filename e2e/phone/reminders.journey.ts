import { anUrge } from '../../src/__fixtures__/records';
import { notificationsOf } from './runner/notificationCentre';
import { DAY, expect, HOUR, launchWith, NOW, test } from './support/journey';

// The phone starts in New York, at noon on Thursday 14 January 2027.
const shownOn = (phone) => [...notificationsOf(phone).shown.values()];
const sleepUntil = (phone, time) => phone.sleep(new Date(time).getTime() - phone.now);

function launchAllowed(phone, urges) {
  notificationsOf(phone).isGranted = true;
  return launchWith(phone, { urges });
}

test('six urges parked at 01:47 are all silent @behaviour', async ({ phone }) => {
  await sleepUntil(phone, '2027-01-15T01:47-05:00');
  const atNight = Array.from({ length: 6 }, (_, index) => anUrge(phone.now - index * 8_000));
  const byDay = [0, 20_000].map((later) => anUrge(NOW + later));
  await launchAllowed(phone, [...atNight, ...byDay]);
  phone.kill();
  await phone.sleep(3 * DAY);
  const alerted = shownOn(phone).filter(({ sounded, litScreen }) => sounded || litScreen);
  expect(shownOn(phone)).toHaveLength(8);
  expect(alerted.map(({ identifier }) => identifier)).toEqual([byDay[0].id]);

  await phone.launch();
  expect(shownOn(phone)).toHaveLength(8);
});

test('the night follows a clock change and a flight @behaviour', async ({ phone }) => {
  // Parked at 21:30, it ends at 22:30 once the clocks have gone forward.
  await sleepUntil(phone, '2027-03-12T21:30-05:00');
  const evening = anUrge(phone.now);
  // This one ends at 18:30 in New York, which is 23:30 in Berlin.
  const beforeFlight = anUrge(phone.now, { coolHours: 92 });
  await launchAllowed(phone, [evening, beforeFlight]);
  await phone.leaveApp();
  await sleepUntil(phone, evening.endsAt);

  await phone.changeSettings({ timeZone: 'Europe/Berlin' });
  await phone.returnToApp();
  phone.kill();
  await sleepUntil(phone, beforeFlight.endsAt);
  await phone.sleep(HOUR);
  expect(shownOn(phone)).toMatchObject([
    { identifier: evening.id, sounded: false, litScreen: false },
    { identifier: beforeFlight.id, sounded: false, litScreen: false },
  ]);
});

test('the buttons act from a cold start and from any screen @behaviour', async ({ phone }) => {
  const [lamp, boots, coat] = ['Lamp', 'Boots', 'Coat'].map((name) => anUrge(NOW, { name }));
  const centre = notificationsOf(phone);
  await launchAllowed(phone, [lamp, boots, coat]);
  phone.kill();
  await phone.sleep(3 * DAY);
  expect(centre.shown.get(lamp.id).content.body).toContain('Lamp ($89.99)');

  await centre.tap(lamp.id, 'Let it go');
  await phone.advance(1_000);
  expect(phone.textOf({ testID: 'kept-total' })).toBe('$89.99');
  await phone.tap('Undo');
  expect(phone.textOf({ testID: 'kept-total' })).toBe('$0.00');

  await phone.tap('History');
  await phone.leaveApp();
  await centre.tap(boots.id, 'Wait again');
  expect(phone.has('Park an urge') && phone.has('Undo')).toBe(true);
  expect([...centre.pending.keys()]).toEqual([boots.id]);
  expect([...centre.shown.keys()]).toEqual([coat.id]);

  await phone.tap('Let it go, Coat');
  expect(centre.shown.size).toBe(0);
});

test('a launch sets the reminders again after a force stop @behaviour', async ({ phone }) => {
  await launchAllowed(phone, [anUrge(NOW)]);
  notificationsOf(phone).forceStop();
  await phone.launch();
  phone.kill();
  await phone.sleep(3 * DAY);
  expect(shownOn(phone)).toHaveLength(1);
});

test('Settings asks for permission, and turns the weekly reminder on', async ({ phone }) => {
  const centre = notificationsOf(phone);
  await launchWith(phone, { urges: [1, 2, 3].map((days) => anUrge(NOW - (3 + days) * DAY)) });
  await phone.tap({ testID: 'tab-settings' });
  await phone.look('Settings, not yet allowed');

  centre.allows = false;
  await phone.tap('Allow notifications');
  await phone.reach('Open system settings');
  await phone.look('Settings, blocked');

  await phone.leaveApp();
  centre.isGranted = true;
  await phone.returnToApp();
  expect([phone.has('Open system settings'), centre.pending.size]).toEqual([false, 0]);

  await phone.tap(/^Weekly reminder/);
  await phone.look('Settings, with the weekly reminder');
  phone.kill();
  await sleepUntil(phone, '2027-01-17T18:00-05:00');
  expect(shownOn(phone)).toMatchObject([{ content: { title: '3 urges are ready' } }]);
});
