import type { Phone } from '../phone';
import { controlsInFront, isText, roleOf, textOf, viewsInFront } from '../views/accessibility';
import {
  centreOf,
  isEmpty,
  overhangOf,
  overlapOf,
  rectInWindow,
  safeAreaOf,
} from '../views/geometry';
import { scrollersAround } from '../views/scrolling';
import { contentBoxOf, paragraphOf } from '../views/text';
import { nativeLineage, type View } from '../views/view';
import { TOLERANCE } from './controls';

/** An email, a web address or a run of over 20 characters has to break somewhere. */
const MAY_SPLIT = /@|\w\.[a-z]{2}|.{21}/u;

/** The least room that a title needs between itself and a button. */
const TITLE_GAP = 4;

/** How far a centred heading is from the middle, unless a button leaves it no room there. */
function distanceOffCentre(heading: View, phone: Phone): number {
  const rect = rectInWindow(heading);
  const middle = centreOf(safeAreaOf(phone.screen)).x;
  const distance = middle - centreOf(rect).x;
  // A heading's box may stretch far beyond its words.
  const width = paragraphOf(heading, phone).width + 2 * TITLE_GAP;
  const centred = { ...rect, x: middle - width / 2, width };
  const isBlocked = controlsInFront(phone.app.views.root).some(
    (control) =>
      scrollersAround(control)[0] === scrollersAround(heading)[0] &&
      !isEmpty(overlapOf(centred, rectInWindow(control)))
  );
  return isBlocked ? 0 : Math.round(Math.abs(distance));
}

/** Out of the nearest card, button or other box that is drawn around it. */
function sticksOut(text: View): boolean {
  const box = nativeLineage(text)
    .slice(1)
    .find(({ kind, props }) => kind.scrolls || props.backgroundColor || props.borderWidth);
  if (!box || box.kind.scrolls) return false;
  return Math.max(...Object.values(overhangOf(rectInWindow(text), rectInWindow(box)))) > 1;
}

export function* checkText(phone: Phone): Generator<string> {
  for (const view of viewsInFront(phone.app.views.root).filter(isText)) {
    const text = textOf(view);
    const paragraph = paragraphOf(view, phone);
    for (const word of paragraph.splitWords) {
      if (!MAY_SPLIT.test(word)) yield `"${word}" is split across lines.`;
    }
    if (paragraph.height > contentBoxOf(view).height + 1) yield `"${text}" is cut off.`;

    const scrollers = scrollersAround(view);
    const { top, right, bottom, left } = overhangOf(rectInWindow(view), safeAreaOf(phone.screen));
    const across = scrollers.some(({ props }) => props.horizontal) ? 0 : left + right;
    if (across + (scrollers.length > 0 ? 0 : top + bottom) > TOLERANCE) {
      yield `"${text}" is under a system bar or off the screen.`;
    }

    if (sticksOut(view)) yield `"${text}" sticks out of its box.`;

    if (roleOf(view) === 'heading' && view.props.textAlign === 'center') {
      const distance = distanceOffCentre(view, phone);
      if (distance > 1) yield `The title "${text}" is ${distance} off centre.`;
    }
  }
}
