import { bottomOf, centreOf, rectInWindow, rightOf, type Point, type Size } from './geometry';
import type { ViewTree } from './tree';
import { nativeLineage, type View } from './view';

export function contentSizeOf(scroller: View): Size {
  const frames = scroller.children.map((child) => child.frame);
  return {
    width: Math.max(0, ...frames.map(rightOf)),
    height: Math.max(0, ...frames.map(bottomOf)),
  };
}

/** The scroll views that it lies in, from the nearest outwards. */
export const scrollersAround = (view: View): View[] =>
  nativeLineage(view)
    .slice(1)
    .filter((each) => each.kind.scrolls && each.props.scrollEnabled !== false);

/** The nearest offset that the content allows. */
export function allowedOffset(scroller: View, { x, y }: Point): Point {
  const content = contentSizeOf(scroller);
  const clamp = (value: number, most: number): number => Math.max(0, Math.min(value, most));
  return {
    x: clamp(x, content.width - scroller.frame.width),
    y: clamp(y, content.height - scroller.frame.height),
  };
}

/** The offset that brings the view to that place in the scroller. One too tall starts at the top. */
export function offsetShowing(view: View, scroller: View, place: 'middle' | 'top'): Point {
  const [inner, outer] = [rectInWindow(view), rectInWindow(scroller)];
  const spare = place === 'top' ? 0 : Math.max(0, outer.height - inner.height);
  return allowedOffset(scroller, {
    x: scroller.scroll.x + centreOf(inner).x - centreOf(outer).x,
    y: scroller.scroll.y + inner.y - outer.y - spare / 2,
  });
}

export function scrollEventOf(scroller: View): object {
  return {
    contentOffset: scroller.scroll,
    contentSize: contentSizeOf(scroller),
    contentInset: { top: 0, right: 0, bottom: 0, left: 0 },
    layoutMeasurement: scroller.frame,
    velocity: { x: 0, y: 0 },
    zoomScale: 1,
  };
}

/** Returns whether it moved. */
export function scrollTo(views: ViewTree, scroller: View, wanted: Point): boolean {
  const offset = allowedOffset(scroller, wanted);
  if (offset.x === scroller.scroll.x && offset.y === scroller.scroll.y) return false;
  scroller.scroll = offset;
  views.emitSoon(scroller, 'topScroll', scrollEventOf(scroller));
  return true;
}
