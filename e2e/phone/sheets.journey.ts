import { LINK_SCHEME } from '../../shared/api/oauth';
import { anUrge } from '../../src/__fixtures__/records';
import { SETTLE_MS } from './runner/phone';
import { bottomOf, rectInWindow } from './runner/views/geometry';
import { layersOf } from './runner/views/layers';
import { scrollersAround } from './runner/views/scrolling';
import { expect, HOUR, launchWith, NOW, test } from './support/journey';

const linkTo = (path: string) => `${LINK_SCHEME}://${path}`;

test('a form and a dialog with the keyboard up, upright and sideways', async ({ phone }) => {
  await phone.launch();
  for (const orientation of ['portrait', 'landscape'] as const) {
    await phone.changeSettings({ orientation });
    await phone.openLink(linkTo('park'));
    await phone.paste('Name', 'Lamp');
    await phone.look(`Park, ${orientation}`);
    const name = phone.find('Name');
    expect(rectInWindow(scrollersAround(name)[0]).height).toBeGreaterThanOrEqual(name.frame.height);
    const keyboardTop = phone.screen.height - phone.screen.keyboardHeight;
    expect(bottomOf(rectInWindow(phone.find('Save')))).toBeLessThanOrEqual(keyboardTop);
    await phone.hideKeyboard();
    await phone.tap('Cancel');
    await phone.look(`Discard?, ${orientation}`);
    await phone.tap('Discard');

    await phone.openLink(linkTo('settings'));
    await phone.tap('Delete all data');
    await phone.look(`Delete all data?, ${orientation}`);
    await phone.tap('Cancel');
  }
});

test('a dialog over a form takes the keyboard away, and gives the form back @behaviour', async ({
  phone,
}) => {
  await phone.launch({ link: linkTo('park') });
  await phone.paste('Name', 'Lamp');
  await phone.tap('Cancel');
  if (phone.os === 'ios') {
    // UIKit presents a Modal as it does a sheet, and loses one of two changes that overlap.
    const layers = layersOf(phone.app.views.root).map(({ name }) => name);
    expect(layers).not.toContain('RCTModalHostView');
    expect(phone.focusedField).toBeNull();
  }
  await phone.tapAt({ x: 4, y: 120 });
  await phone.advance(SETTLE_MS);
  expect(phone.textInField('Name')).toBe('Lamp');
});

test('a one-line field on iOS has no line height to sit low in @behaviour', async ({ phone }) => {
  await phone.launch({ link: linkTo('park') });
  const withLineHeight = ['Name', 'Price'].filter((name) => phone.find(name).props.lineHeight);
  expect(withLineHeight).toEqual(phone.os === 'ios' ? [] : ['Name', 'Price']);
});

test('times follow a new zone and the 24-hour setting @behaviour', async ({ phone }) => {
  const urge = anUrge(NOW - HOUR);
  await launchWith(phone, { urges: [urge] }, linkTo(`urge/${urge.id}`));
  expect(phone.texts().join()).toMatch(/Jan 17,[ \d,]* 11:00\sAM/);
  await phone.leaveApp();
  await phone.changeSettings({ timeZone: 'Asia/Tokyo', uses24HourClock: true });
  await phone.returnToApp();
  expect(phone.texts().join()).toMatch(/Jan 18,[ \d,]* 01:00(?!\sAM)/);
});
