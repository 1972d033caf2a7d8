import type { Phone } from '../phone';
import { controlsInFront, isControl, nameOf, roleOf } from '../views/accessibility';
import {
  bottomOf,
  centreOf,
  isEmpty,
  overhangOf,
  rectInWindow,
  safeAreaOf,
  unclippedRect,
  type Point,
  type Rect,
} from '../views/geometry';
import { keyboardOf } from '../views/keyboard';
import { layersOf, touchArea, viewAt } from '../views/layers';
import { offsetShowing, scrollersAround } from '../views/scrolling';
import { ancestorsOf, isWithin, type View } from '../views/view';

const SMALLEST_TARGET = 44;
/** Seven days of 44 do not fit across a small phone. */
const NARROWEST_DAY = 32;
/** Frames are rounded to the pixel. */
export const TOLERANCE = 0.5;

/** Its middle, and near each corner. */
function pointsIn(rect: Rect): Point[] {
  const at = (across: number, down: number): Point => ({
    x: rect.x + rect.width * across,
    y: rect.y + rect.height * down,
  });
  return [centreOf(rect), at(0.1, 0.15), at(0.9, 0.15), at(0.1, 0.85), at(0.9, 0.85)];
}

function describe(view: View | null): string {
  const control = view && [view, ...ancestorsOf(view)].find(isControl);
  const name = view && (nameOf(control ?? view).slice(0, 40) || view.props.testID);
  return name ? `"${name}"` : 'another view';
}

/** Why a finger could not reach all of the control where it is now. */
export function obstacleTo(control: View, phone: Phone, { keyboard = true } = {}): string | null {
  const whole = rectInWindow(control);
  const shown = unclippedRect(control);
  const needed = Math.min(whole.height, SMALLEST_TARGET);
  if (isEmpty(shown) || shown.height < needed - TOLERANCE || shown.width < whole.width - 1) {
    return 'is cut off';
  }
  if (Math.max(...Object.values(overhangOf(shown, safeAreaOf(phone.screen)))) > TOLERANCE) {
    return 'is under a system bar or off the screen';
  }
  const keyboardTop = phone.screen.height - keyboardOf(phone.app).height;
  if (keyboard && bottomOf(shown) > keyboardTop + TOLERANCE) return 'is under the keyboard';
  const layers = layersOf(phone.app.views.root);
  for (const point of pointsIn(shown)) {
    const touched = viewAt(layers, point);
    if (!touched || !isWithin(touched, control)) return `is covered by ${describe(touched)}`;
  }
  return null;
}

/** The same, when it has been scrolled to its best place. The app is told of no scrolling. */
function lastingObstacleTo(control: View, phone: Phone): string | null {
  const scrollers = scrollersAround(control);
  // The keyboard may lie over tabs, and over a list that sends it away when dragged.
  const keyboard =
    roleOf(control) !== 'tab' &&
    !scrollers.some(({ props }) => (props.keyboardDismissMode ?? 'none') !== 'none');
  if (!obstacleTo(control, phone, { keyboard })) return null;

  const offsets = scrollers.map(({ scroll }) => scroll);
  const obstacles = (['middle', 'top'] as const).map((place) => {
    for (const scroller of scrollers) scroller.scroll = offsetShowing(control, scroller, place);
    return obstacleTo(control, phone, { keyboard });
  });
  scrollers.forEach((scroller, index) => (scroller.scroll = offsets[index]!));
  return obstacles.includes(null) ? null : obstacles[0]!;
}

function isBigEnough(control: View): boolean {
  const { width, height } = touchArea(control);
  const isDayOfWeek = ancestorsOf(control)
    .slice(0, 2)
    .some((row) => row.children.length === 7 && Math.abs(row.frame.width / 7 - width) < 1);
  const leastWidth = isDayOfWeek ? NARROWEST_DAY : SMALLEST_TARGET;
  return width >= leastWidth - TOLERANCE && height >= SMALLEST_TARGET - TOLERANCE;
}

export function* checkControls(phone: Phone): Generator<string> {
  for (const control of controlsInFront(phone.app.views.root)) {
    const name = nameOf(control);
    const { width, height } = touchArea(control);
    if (name.trim() === '') yield `A ${roleOf(control) ?? 'control'} has no name.`;
    if (!isBigEnough(control)) {
      yield `"${name}" is too small: ${Math.round(width)} by ${Math.round(height)}.`;
    }
    const isOff = control.props.accessibilityState?.disabled === true;
    const obstacle = !isOff && lastingObstacleTo(control, phone);
    if (obstacle) yield `"${name}" ${obstacle}.`;
  }
}
