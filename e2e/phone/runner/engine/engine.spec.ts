import { expect, test } from '@playwright/test';

import { box, button, launchTinyApp, screen, scroller } from '../__fixtures__/tinyApp';
import { storageOf } from '../modules/asyncStorage';

const FAULTY_CODE = {
  'nativeModuleProxy.Camera': 'Unknown native module or member: Camera.',
  'expo.modules.ExpoCamera': 'Unknown native module or member: ExpoCamera.',
  'expo.modules.ExpoHaptics.buzz': 'Unknown native module or member: ExpoHaptics.buzz.',
  'build(["RNMapView", {}])': 'Unknown native view: RNMapView.',
  'ui.dispatchCommand(build(["RCTView", {}]), "spin", [])': 'Unknown native command',
  'throw new Error("in a timer")': 'Exception: Error: in a timer',
  'RN$handleException(new Error("in React"))': 'Exception: Error: in React',
  'nativeModuleProxy.NativeMicrotasksCxx.queueMicrotask(() => null.x)': 'Exception: TypeError',
  'nativeLoggingHook("Each child needs a key", 2)': 'Warning: Each child needs a key',
  'nativeModuleProxy.Networking.sendRequest({ url: "https://other.test/" }, () => {})':
    'The app contacted https://other.test/',
  '[2, 1].toSorted()': 'toSorted is not a function',
  'new Intl.PluralRules()': 'Intl.PluralRules is not a constructor',
  'new Intl.NumberFormat().formatToParts(1)': 'formatToParts is not a function',
  'crypto.randomUUID()': 'crypto is not defined',
  'process.env': 'process is not defined',
};

for (const [code, message] of Object.entries(FAULTY_CODE)) {
  test(`faults ${code}`, async () => {
    const { faults } = await launchTinyApp(box({}), code);
    expect([...faults]).toEqual([expect.stringContaining(message)]);
  });
}

const touchesOn = (phone) => phone.app.global.events.filter(({ type }) => type === 'topTouchStart');

test('a touch goes to the view on top, and a double tap keeps its gap', async () => {
  const over = { position: 'absolute', top: 59, width: 100 };
  const phone = await launchTinyApp(screen(button('Under'), button('Over', over)));
  await phone.tapAt({ x: 50, y: 70 });
  await phone.doubleTap('Under', 80);
  const [first, second, third] = touchesOn(phone);
  expect([first.name, second.name, third.name]).toEqual(['Over', 'Under', 'Under']);
  expect(third.at - second.at).toBe(80);
});

test('a tap scrolls to its control, and refuses one that is covered', async () => {
  const phone = await launchTinyApp(
    screen(
      scroller({}, button('First'), box({ height: 2000 }), button('Last')),
      button('Lid', { position: 'absolute', top: 59, width: '100%' })
    )
  );
  await phone.tap('Last');
  expect(touchesOn(phone)).toMatchObject([{ name: 'Last' }]);
  await expect(phone.tap('First')).rejects.toThrow('is covered by "Lid"');
});

test('in an iOS sheet, a touch is measured from the sheet and from the window', async () => {
  const phone = await launchTinyApp(['RNSModalScreen', {}, button('Cancel')]);
  await phone.tap('Cancel');
  expect(touchesOn(phone)).toMatchObject([{ pageY: 24, screenY: 69 + 24 }]);
});

test('a killed app keeps what it had stored, and does nothing more', async () => {
  const store = (key: string) =>
    `nativeModuleProxy.RNCAsyncStorage.multiSet([["${key}", "1"]], () => {})`;
  const code = `${store('early')}; setTimeout(() => ${store('late')}, 5000)`;
  const phone = await launchTinyApp(box({}), code);
  phone.kill();
  await phone.advance(10_000);
  expect([...storageOf(phone).values.keys()]).toEqual(['early']);
});

test('the app has the phone’s time, zone and locale', async () => {
  const code = 'seen = [new Date().getHours(), new Intl.NumberFormat().format(0.5)]';
  const phone = await launchTinyApp(box({}), code);
  expect(Reflect.get(phone.app.global, 'seen')).toEqual([12, '0.5']);
  await phone.changeSettings({ timeZone: 'Europe/Warsaw', locale: 'pl-PL' });
  await phone.sleep(3_600_000);
  await phone.launch();
  expect(Reflect.get(phone.app.global, 'seen')).toEqual([19, '0,5']);
});
