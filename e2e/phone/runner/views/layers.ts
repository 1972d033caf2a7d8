import type { Insets } from '../devices';
import {
  clipsChildren,
  contains,
  offsetOf,
  shrink,
  windowOf,
  type Point,
  type Rect,
} from './geometry';
import type { Presentation, View } from './view';

/** The children that are on screen, from back to front. */
export function shownChildren(view: View): View[] {
  if (view.kind.isLeaf) return [];
  return (view.kind.shownChildren?.(view) ?? view.children)
    .filter((child) => child.props.display !== 'none')
    .sort((a, b) => (a.props.zIndex ?? 0) - (b.props.zIndex ?? 0));
}

export const presentationOf = (view: View): Presentation | null =>
  view.kind.presentation?.(view) ?? null;

/** The children that are drawn inside the view, and not presented apart from it. */
export const innerChildren = (view: View): View[] =>
  shownChildren(view).filter((child) => !presentationOf(child));

const isShown = (view: View): boolean =>
  !view.parent || (shownChildren(view.parent).includes(view) && isShown(view.parent));

/** Those on screen that pass the test. Every hit test starts here, so it copies no lists. */
export function shownViews(root: View, isWanted: (view: View) => unknown): View[] {
  const found: View[] = [];
  (function visit(view: View): void {
    if (isWanted(view) && isShown(view)) found.push(view);
    view.children.forEach(visit);
  })(root);
  return found;
}

/** The root, then each sheet, dialog and overlay, from back to front. */
export function layersOf(root: View): View[] {
  const levelOf = (view: View): number => presentationOf(view)!.level;
  const presented = shownViews(root, presentationOf);
  return [
    root,
    ...presented.sort((a, b) => levelOf(a) - levelOf(b) || a.mountOrder - b.mountOrder),
  ];
}

/** Its frame and its `hitSlop`, with the origin at its own corner. */
export function touchArea(view: View): Rect {
  const slop = view.props.hitSlop;
  if (!slop) return windowOf(view.frame);
  const outward = (side: keyof Insets): number =>
    -(typeof slop === 'number' ? slop : (slop[side] ?? 0));
  return shrink(windowOf(view.frame), {
    top: outward('top'),
    right: outward('right'),
    bottom: outward('bottom'),
    left: outward('left'),
  });
}

const NEEDS_A_NATIVE_VIEW =
  /^(backgroundColor|border\w*Width|accessible|testID|nativeID|opacity|transform|on(?!Layout)[A-Z]\w+)$/;

/** React Native makes no native view for one that only arranges others, so it stops no touch. */
function isFlattened({ name, props }: View): boolean {
  const isPlain = name === 'RCTView' && props.collapsable !== false;
  return isPlain && !Object.keys(props).some((prop) => NEEDS_A_NATIVE_VIEW.test(prop));
}

/** A point of the parent's content, as seen from the view's own corner. */
function pointIn(view: View, { x, y }: Point): Point {
  const offset = offsetOf(view);
  return { x: x - offset.x, y: y - offset.y };
}

function hitChildren(view: View, { x, y }: Point): View | null {
  const inContent = { x: x + view.scroll.x, y: y + view.scroll.y };
  for (const child of innerChildren(view).reverse()) {
    const found = hit(child, pointIn(child, inContent));
    if (found) return found;
  }
  return null;
}

function hit(view: View, point: Point): View | null {
  const { pointerEvents } = view.props;
  const isInside = contains(touchArea(view), point);
  if (pointerEvents === 'none' || (!isInside && clipsChildren(view))) return null;
  const child = pointerEvents === 'box-only' ? null : hitChildren(view, point);
  return child ?? (isInside && pointerEvents !== 'box-none' && !isFlattened(view) ? view : null);
}

/** The view that a finger at this point of the window would touch. */
export function viewAt(layers: View[], point: Point): View | null {
  for (const layer of layers.toReversed()) {
    const found = hitChildren(layer, pointIn(layer, point));
    if (found || !presentationOf(layer)?.passesTouches) return found;
  }
  return null;
}
