import { expect, test } from '@playwright/test';

import { box, button, faultsIn, screen, scroller, text } from '../__fixtures__/tinyApp';

const atFoot = { position: 'absolute', left: 0, right: 0, bottom: 34 };
const card = { borderWidth: 1, flexDirection: 'row' };
const title = (words = 'Pro') => text(words, { role: 'heading', textAlign: 'center' });
const besideCancel = (width: number) =>
  screen(box({ flexDirection: 'row' }, button('Cancel', { width }), box({ flex: 1 }, title())));
const field = (props = {}) =>
  ['RCTSinglelineTextInputView', { accessibilityLabel: 'Name', height: 48, ...props }] as never;
const form = (belowSave: number) =>
  box(
    { flex: 1, paddingTop: 59, paddingBottom: belowSave },
    scroller({}, field({ autoFocus: true })),
    button('Save')
  );
const week = (width: number) =>
  screen(box({ width, flexDirection: 'row' }, ...Array(7).fill(button('Day', { flex: 1 }))));
const KEYBOARD = 346;
const longList = (props = {}) =>
  scroller({}, box(props, box({ height: 2000 }), button('Last row')));

/** For each check: a screen that it must fault, the message, and the same screen put right. */
const CASES = {
  'a split word': [
    screen(text('Cancel', { width: 40 })),
    '"Cancel" is split across lines.',
    screen(text('Can cel', { width: 40 }), text('someone@example.com', { width: 40 })),
  ],
  'text taller than its box': [
    screen(text('one two', { width: 40, height: 20 })),
    '"one two" is cut off.',
    screen(text('one two', { width: 40, height: 20, numberOfLines: 1 })),
  ],
  'text that sticks out of its card': [
    screen(box({ ...card, width: 60 }, text('Best:'), text('40 days'))),
    '"40 days" sticks out of its box.',
    screen(box({ ...card, width: 60, flexWrap: 'wrap' }, text('Best:'), text('40 days'))),
  ],
  'text under the status bar': [
    box({}, text('Home')),
    '"Home" is under a system bar or off the screen.',
    screen(text('Home')),
  ],
  'a title off centre': [
    screen(box({ paddingLeft: 72 }, title())),
    'The title "Pro" is 36 off centre.',
    screen(box({ paddingHorizontal: 72 }, title())),
  ],
  'a title that fills the room beside a button': [
    besideCancel(72),
    'The title "Pro" is 36 off centre.',
    besideCancel(220),
  ],
  'a small control': [
    screen(button('Bin', { width: 40 })),
    '"Bin" is too small: 40 by 48.',
    screen(button('Bin', { width: 40, hitSlop: 2 })),
  ],
  'a calendar that is too narrow': [week(210), '"Day" is too small: 30 by 48.', week(273)],
  'a control with no name': [screen(button('')), 'A button has no name.', screen(button('Bin'))],
  'a control on the home bar': [
    screen(button('Save', { ...atFoot, bottom: 16 })),
    '"Save" is under a system bar or off the screen.',
    screen(button('Save', atFoot)),
  ],
  'a control that its parent cuts off': [
    screen(box({ height: 20, overflow: 'hidden' }, button('Buy'))),
    '"Buy" is cut off.',
    screen(box({ height: 48, overflow: 'hidden' }, button('Buy'))),
  ],
  'a row that cannot be scrolled clear of a floating button': [
    screen(longList(), button('Park', atFoot)),
    '"Last row" is covered by "Park".',
    screen(longList({ paddingBottom: 48 }), button('Park', atFoot)),
  ],
  'a control under an unseen view': [
    screen(button('Buy'), box({ position: 'absolute', inset: 0, testID: 'veil' })),
    '"Buy" is covered by "veil".',
    screen(button('Buy'), box({ position: 'absolute', inset: 0, pointerEvents: 'none' })),
  ],
  'Save under the keyboard': [form(34), '"Save" is under the keyboard.', form(KEYBOARD)],
  'a dead strip over the keyboard': [
    form(KEYBOARD + 50),
    'A dead strip of 50 lies between "Save" and the keyboard.',
    form(KEYBOARD + 16),
  ],
} as const;

for (const [name, [wrong, message, right]] of Object.entries(CASES)) {
  test(`finds ${name}`, async () => {
    expect(await faultsIn(wrong)).toEqual([message]);
    expect(await faultsIn(right)).toEqual([]);
  });
}

test('text grows with the phone’s setting, as far as it allows', async () => {
  const cancel = (props = {}) => screen(text('Cancel', { width: 72, ...props }));
  expect(await faultsIn(cancel(), 'ios-large')).toEqual([]);
  expect(await faultsIn(cancel(), 'ios-large-200')).toEqual(['"Cancel" is split across lines.']);
  expect(await faultsIn(cancel({ maxFontSizeMultiplier: 1.2 }), 'ios-large-200')).toEqual([]);
});

test('an iOS sheet needs a safe area provider of its own', async () => {
  const edges = { top: 'additive', right: 'additive', bottom: 'additive', left: 'additive' };
  const fill = { flex: 1 };
  const content = ['RNCSafeAreaView', { ...fill, edges }, box(fill), button('Save')];
  const inSheet = (child) => ['RNCSafeAreaProvider', fill, ['RNSModalScreen', {}, child]] as never;
  expect(await faultsIn(inSheet(content))).toEqual([
    '"Save" is under a system bar or off the screen.',
  ]);
  expect(await faultsIn(inSheet(['RNCSafeAreaProvider', fill, content]))).toEqual([]);
});
