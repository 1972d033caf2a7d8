import { doubleTapEverything, LANDMARKS, type Control, type Hands } from '../support/everyControl';
import type { PhoneDriver } from './runner/driver';
import { storageOf } from './runner/modules/asyncStorage';
import { openedLinks } from './runner/modules/linking';
import { sharingOf } from './runner/modules/sharing';
import { touch } from './runner/touch';
import {
  controlsInFront,
  nameOf,
  roleOf,
  textOf,
  viewsInFront,
} from './runner/views/accessibility';
import { ancestorsOf, type View } from './runner/views/view';
import { expect, launchWith, NOW, test } from './support/journey';

/** Long enough for a tap's writes to be done. */
const ANSWER_MS = 8;

function asControl(view: View): Control {
  const role = roleOf(view) ?? 'button';
  const group = role === 'radio' && ancestorsOf(view).find((each) => roleOf(each) === 'radiogroup');
  return { name: nameOf(view), role, group: group ? nameOf(group) : undefined };
}

function handsOn(newPhone: () => PhoneDriver): Hands {
  let phone: PhoneDriver;
  const inFront = () => controlsInFront(phone.app.views.root);
  return {
    async start(contents) {
      phone?.kill();
      phone = newPhone();
      phone.settings.reduceMotion = true;
      await launchWith(phone, contents);
    },
    read: async () => ({
      title: textOf(viewsInFront(phone.app.views.root).find((view) => roleOf(view) === 'heading')!),
      controls: inFront()
        .filter(({ props }) => !props.accessibilityState?.disabled)
        .map(asControl),
    }),
    state: async () =>
      JSON.stringify([
        phone
          .texts()
          .filter((text) => !/^\d+:\d\d:\d\d$/.test(text))
          .sort(),
        inFront().map(({ props }) => props.accessibilityState),
        phone.focusedField,
        [...storageOf(phone).values],
        [openedLinks(phone).length, sharingOf(phone).sent.length],
      ]),
    reach: ({ name, role }) => phone.reach({ name, role }),
    async tapAt(point) {
      touch(phone.app, point)();
      await phone.advance(ANSWER_MS);
    },
    fill: ({ name, role }, text) => phone.paste({ name, role }, text),
    wait: (ms) => phone.advance(ms - ANSWER_MS),
  };
}

test('no control has a second effect when it is double-tapped @behaviour', async ({ newPhone }) => {
  test.setTimeout(600_000);
  const { tried, secondEffects } = await doubleTapEverything(handsOn(newPhone), NOW);
  expect(secondEffects).toEqual([]);
  expect(LANDMARKS.filter((landmark) => !tried.some((key) => landmark.test(key)))).toEqual([]);
});
