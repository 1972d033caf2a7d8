import { notificationsOf } from './runner/notificationCentre';
import { DAY, expect, test } from './support/journey';

test('park, wait, let go', async ({ phone }) => {
  await phone.launch();
  await phone.look('Home, empty');

  await phone.tap('Park an urge');
  expect(phone.focusedField).toBe('Name');
  await phone.look('Park, with the keyboard');
  await phone.paste('Name', 'Żółta kurtka 👨‍👩‍👧 with quite a long name');
  await phone.type('Price', '1,299.50');
  await phone.hideKeyboard();
  await phone.look('Park');
  await phone.tap('Cancel');
  await phone.look('Discard?');
  await phone.tap('Keep editing', 'Save');
  await phone.look('Home, cooling');
  expect(notificationsOf(phone).pending.size).toBe(1);

  phone.kill();
  await phone.sleep(3 * DAY);
  const [reminder] = notificationsOf(phone).shown.values();
  expect(reminder.content.body).toContain('Żółta kurtka');
  await notificationsOf(phone).tap(reminder.identifier);
  await phone.look('Urge, from its reminder');
  await phone.tap('Let it go');
  await phone.look('Let go');

  await phone.launch();
  expect(phone.textOf({ testID: 'kept-total' })).toBe('$1,299.50');
});
