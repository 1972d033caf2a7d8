import { anUrge, fiveCategories } from '../../src/__fixtures__/records';
import { obstacleTo } from './runner/checks/controls';
import { openedLinks } from './runner/modules/linking';
import { networkOf } from './runner/modules/networking';
import { pickShortcut } from './runner/modules/quickActions';
import { shareToApp, sharingOf } from './runner/modules/sharing';
import { DAY, expect, launchWith, NOW, test } from './support/journey';

const LINK = 'https://shop.example/p/wool-overshirt?size=m';
const SHARE = ['Look at this: Wool overshirt, dark green $79.00', `${LINK}&utm_source=app`];
const FIELDS = ['Name', 'Price', 'Link'];

test('a share fills the form from a cold start and a warm one @behaviour', async ({ phone }) => {
  const form = () => FIELDS.map((name) => phone.textInField(name));
  await shareToApp(phone, ...SHARE);
  expect(form()).toEqual(['Wool overshirt, dark green', '79.00', LINK]);
  expect([phone.focusedField, sharingOf(phone).received]).toEqual([null, []]);
  await phone.tap('Save');
  expect(phone.textOf({ testID: 'urge-row' })).toContain('Wool overshirt, dark green');

  await phone.leaveApp();
  await shareToApp(phone, 'https://www.shop.example/auth-callback/oak-side-table-p-48213.html');
  expect([...form().slice(0, 2), phone.focusedField]).toEqual(['Oak side table', '', 'Price']);

  await phone.leaveApp();
  await shareToApp(phone, 'Lamp & shade, 100% brass + glass $20');
  await phone.tap('Replace');
  expect(form()).toEqual(['Lamp & shade, 100% brass + glass', '20.00', '']);

  await phone.launch();
  await phone.tap('Park an urge');
  expect(form()).toEqual(['Lamp & shade, 100% brass + glass', '20.00', '']);
  expect(networkOf(phone).requests).toEqual([]);
});

test('the shortcut on the icon opens Park, running or not @behaviour', async ({ phone }) => {
  await phone.launch();
  await phone.leaveApp();
  await pickShortcut(phone, 'Park an urge');
  expect(phone.focusedField).toBe('Name');
  phone.kill();
  await pickShortcut(phone, 'Park an urge');
  expect(phone.focusedField).toBe('Name');
  await phone.launch();
  expect(phone.has({ testID: 'kept-total' })).toBe(true);
});

test('the form, with five categories and the keyboard up', async ({ phone }) => {
  const categories = fiveCategories(NOW - 9 * DAY);
  const earlier = anUrge(NOW - 40 * DAY, {
    name: 'Sofa cushion',
    status: 'kept',
    decidedAt: new Date(NOW - 9 * DAY).toISOString(),
  });
  await launchWith(phone, { categories, urges: [earlier] });
  await phone.tap('Park an urge');
  await phone.look('Park');
  const isRoomy = phone.screen.height >= 800 && phone.settings.fontScale === 1;
  const inView = isRoomy
    ? ['Name', 'Price', ...categories.map(({ name }) => name), 'Save']
    : ['Save'];
  expect(inView.filter((name) => obstacleTo(phone.find(name), phone))).toEqual([]);

  await phone.type('Name', 'So');
  await phone.look('An earlier urge');
  await phone.paste('Name', `Sofa, was 899,00 € now 649,00 € ${LINK}`);
  await phone.look('Two amounts');
  await phone.tap('€649.00', 'Clothes');
  await phone.tap(/^Currency/);
  await phone.look('Currencies');
  await phone.tap(/^SEK/);
  await phone.hideKeyboard();
  await phone.look('Filled');
  await shareToApp(phone, ...SHARE);
  await phone.look('Replace?');
});

test('a draft, starter categories and the lengths of Pro', async ({ phone }) => {
  await launchWith(phone, { isPro: true });
  await phone.tap('Park an urge');
  await phone.type('Name', 'Lamp');
  await phone.paste('Price', '$5 – $9');
  await phone.launch();
  await phone.tap('Park an urge', '$9.00', 'Gadgets', '7 days');
  await phone.look('A draft');
  expect(phone.textOf({ testID: 'ready-time' })).toContain('Jan 21');
});

test('a ready urge opens its shop, and a decided one is parked again', async ({ phone }) => {
  await launchWith(phone, { urges: [anUrge(NOW - 4 * DAY, { name: 'Coat', link: LINK })] });
  await phone.look('Ready, with a shop');
  await phone.tap('Open at shop.example', 'Coat', 'Buy it');
  expect(openedLinks(phone)).toEqual([LINK]);
  await phone.look('Bought, with a shop');
  await phone.tap('History', 'Coat');
  await phone.look('A bought urge');
  await phone.tap('Park again');
  expect(phone.textInField('Link')).toBe(LINK);
});
