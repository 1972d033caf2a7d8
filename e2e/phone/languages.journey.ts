import { aCategory, anUrge } from '../../src/__fixtures__/records';
import { languageFile } from '../../src/i18n/languageFile';
import {
  DEVICE_LANGUAGES,
  lookAtEach,
  manyScreens,
  parkAndLetGo,
  type User,
} from '../support/languages';
import type { PhoneDriver } from './runner/driver';
import { pickShortcut } from './runner/modules/quickActions';
import { notificationsOf } from './runner/notificationCentre';
import { DAY, expect, HOME, HOUR, launchWith, linkTo, NOW, test } from './support/journey';

/** German and Polish have the longest words. */
const WITH_LARGE_TEXT = ['de', 'pl', process.env.PHONE_LANGUAGE];

async function closeAll(phone: PhoneDriver) {
  for (let layer = 0; layer < 4 && !phone.has(HOME); layer++) await phone.goBack();
  expect(phone.has(HOME)).toBe(true);
}

const userOf = (phone: PhoneDriver): User => ({
  tap: (name) => phone.tap(name),
  type: (label, text) => phone.paste(label, text),
  async look(name) {
    await phone.hideKeyboard();
    await phone.look(name);
  },
  async visit(path, steps) {
    await phone.openLink(linkTo(path));
    await steps();
    await closeAll(phone);
  },
  async wait(milliseconds) {
    await phone.sleep(milliseconds);
    await phone.launch();
  },
  async expectText(testID, pattern) {
    await phone.reach({ testID });
    expect(phone.textOf({ testID })).toMatch(pattern);
  },
});

for (const { language, locale } of DEVICE_LANGUAGES) {
  const largeText = WITH_LARGE_TEXT.includes(language) ? ' @largeText' : '';

  test(`${locale}: park and let go @small${largeText}`, async ({ phone }) => {
    await phone.changeSettings({ locale, uses24HourClock: language !== 'en' });
    await phone.launch();
    await parkAndLetGo(userOf(phone), languageFile(language).app);
  });

  test(`${locale}: many screens @narrowest${largeText}`, async ({ phone }) => {
    const words = languageFile(language).app;
    const { contents, screens } = manyScreens(NOW, words);
    await phone.changeSettings({ locale, uses24HourClock: language !== 'en' });
    await launchWith(phone, contents);
    await lookAtEach(userOf(phone), screens, words);
  });
}

test('Polish counts 1, 2, 5, 22 and 25 rightly @behaviour', async ({ phone }) => {
  const left = { 1: '1 godzina', 2: '2 godziny', 5: '5 godzin', 22: '22 godziny', 25: '25 minut' };
  const urges = Object.keys(left).map((count) => {
    const time = count === '25' ? 25.5 * 60_000 : (Number(count) + 0.5) * HOUR;
    return anUrge(NOW - 72 * HOUR + time, { name: `Nr ${count}` });
  });
  await phone.changeSettings({ locale: 'pl-PL' });
  await launchWith(phone, { urges });
  for (const [count, words] of Object.entries(left)) {
    const card = new RegExp(`^Nr ${count},.* ${words}(?!\\p{L})`, 'u');
    await phone.reach(card);
  }

  const categories = [1, 2, 5, 22, 25].map((days) => aCategory(`K${days}`, NOW - days * DAY));
  await launchWith(phone, { categories }, linkTo('categories'));
  for (const clean of ['K1, 1 dzień', 'K2, 2 dni', 'K5, 5 dni', 'K22, 22 dni', 'K25, 25 dni']) {
    await phone.reach(new RegExp(`^${clean} `));
  }
});

test('a language that the app lacks is English, with its own numbers @behaviour', async ({
  phone,
}) => {
  const urge = anUrge(NOW - HOUR, { priceMinor: 129_950, currency: 'CZK' });
  await phone.changeSettings({ locale: 'cs-CZ', uses24HourClock: true });
  await launchWith(phone, { urges: [urge] }, linkTo(`urge/${urge.id}`));
  const shown = phone.texts().join('|');
  expect(shown).toMatch(/1\s299,50\sKč/);
  expect(shown).toMatch(/Wait ends.*17 Jan 2027, 11:00/);
});

test('a change of language redraws every open screen @behaviour', async ({ phone }) => {
  const { contents, screens } = manyScreens(NOW, languageFile('en').app);
  const read = () => [...phone.texts(), ...phone.controls()].join('\n').replace(/\d/g, '0');
  const deviceIn = async (locale: string) => {
    await phone.leaveApp();
    await phone.changeSettings({ locale });
    await phone.returnToApp();
    await phone.hideKeyboard();
  };
  const paths = [...new Set(screens.map(([, path]) => path)), 'park'];

  async function inPolish(openedIn: string) {
    const shown = {};
    await phone.changeSettings({ locale: openedIn });
    await launchWith(phone, contents);
    for (const path of paths) {
      await deviceIn(openedIn);
      await userOf(phone).visit(path, async () => {
        await deviceIn('pl-US');
        shown[path] = read();
      });
    }
    phone.kill();
    return shown;
  }

  const fromTheStart = await inPolish('pl-US');
  expect(fromTheStart['settings']).toContain(languageFile('pl').app.settings.language);
  expect(await inPolish('en-US')).toEqual(fromTheStart);
});

test('Settings changes reminders and the shortcut too, and a link changes it back @behaviour', async ({
  phone,
}) => {
  const { app: german } = languageFile('de');
  const urge = anUrge(NOW);
  const notifications = notificationsOf(phone);
  notifications.isGranted = true;
  await launchWith(phone, { urges: [urge] }, linkTo('settings'));
  await phone.tap('Language', 'Deutsch');
  expect(phone.controls()).toContain(`${german.settings.language}, Deutsch`);
  expect([...notifications.channels.values()].map(({ name }) => name)).toEqual(
    phone.os === 'android' ? Object.values(german.reminder.channels) : []
  );

  phone.kill();
  await phone.sleep(3 * DAY + HOUR);
  expect(notifications.shown.get(urge.id)!.content.title).toBe(german.reminder.title);
  await notifications.tap(urge.id, german.reminder.buttons.letGo);
  expect(phone.has(german.decide.undo)).toBe(true);

  phone.kill();
  await pickShortcut(phone, german.park.title);
  await phone.type(german.park.price, '12');
  await phone.openLink(linkTo('park?lang=en'));
  expect(phone.textInField('Price')).toBe('12');
});
