import type { Phone } from '../phone';
import { controlsInFront, nameOf } from '../views/accessibility';
import { bottomOf, rectInWindow } from '../views/geometry';
import { keyboardOf } from '../views/keyboard';
import { scrollersAround } from '../views/scrolling';

/** A footer's own padding is 16. */
const WIDEST_GAP = 24;

/** A button that is pinned below the field being typed in should sit right on the keyboard. */
export function* checkKeyboard(phone: Phone): Generator<string> {
  const { field, height } = keyboardOf(phone.app);
  const scroller = field && scrollersAround(field)[0];
  if (!scroller) return;
  const pinned = controlsInFront(phone.app.views.root)
    .filter((control) => scrollersAround(control).length === 0)
    .map((control) => ({ name: nameOf(control), bottom: bottomOf(rectInWindow(control)) }))
    .filter(({ bottom }) => bottom > bottomOf(rectInWindow(scroller)));
  const lowest = pinned.sort((a, b) => b.bottom - a.bottom)[0];
  if (!lowest) return;
  const gap = Math.round(phone.screen.height - height - lowest.bottom);
  if (gap > WIDEST_GAP)
    yield `A dead strip of ${gap} lies between "${lowest.name}" and the keyboard.`;
}
