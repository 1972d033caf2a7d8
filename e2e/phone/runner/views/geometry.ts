import type { Insets, Screen } from '../devices';
import { nativeLineage, type View } from './view';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Point, Size {}

export const rightOf = (rect: Rect): number => rect.x + rect.width;
export const bottomOf = (rect: Rect): number => rect.y + rect.height;
export const isEmpty = (rect: Rect): boolean => rect.width <= 0 || rect.height <= 0;

export const centreOf = (rect: Rect): Point => ({
  x: rect.x + rect.width / 2,
  y: rect.y + rect.height / 2,
});

export const contains = (rect: Rect, { x, y }: Point): boolean =>
  x >= rect.x && x < rightOf(rect) && y >= rect.y && y < bottomOf(rect);

export function overlapOf(a: Rect, b: Rect): Rect {
  const x = Math.max(a.x, b.x);
  const y = Math.max(a.y, b.y);
  return {
    x,
    y,
    width: Math.max(0, Math.min(rightOf(a), rightOf(b)) - x),
    height: Math.max(0, Math.min(bottomOf(a), bottomOf(b)) - y),
  };
}

export function shrink(rect: Rect, { top, right, bottom, left }: Insets): Rect {
  return {
    x: rect.x + left,
    y: rect.y + top,
    width: rect.width - left - right,
    height: rect.height - top - bottom,
  };
}

export const windowOf = ({ width, height }: Size): Rect => ({ x: 0, y: 0, width, height });
export const safeAreaOf = (screen: Screen): Rect => shrink(windowOf(screen), screen.insets);

/** How far each side of `rect` reaches out of `area`. */
export function overhangOf(rect: Rect, area: Rect): Insets {
  return {
    top: Math.max(0, area.y - rect.y),
    right: Math.max(0, rightOf(rect) - rightOf(area)),
    bottom: Math.max(0, bottomOf(rect) - bottomOf(area)),
    left: Math.max(0, area.x - rect.x),
  };
}

/** Where it is in its parent's content. Of its transforms, only those that move it count. */
export function offsetOf(view: View): Point {
  const presented = view.kind.presentation?.(view);
  if (presented) return presented.frame;
  let { x, y } = view.frame;
  for (const { translateX, translateY } of view.props.transform ?? []) {
    if (typeof translateX === 'number') x += translateX;
    if (typeof translateY === 'number') y += translateY;
  }
  return { x, y };
}

export function rectInWindow(view: View): Rect {
  const rect = { x: 0, y: 0, width: view.frame.width, height: view.frame.height };
  for (const each of nativeLineage(view)) {
    const { x, y } = offsetOf(each);
    rect.x += x - (each === view ? 0 : each.scroll.x);
    rect.y += y - (each === view ? 0 : each.scroll.y);
  }
  return rect;
}

/** React Native measures from the sheet or dialog that a view is in, and not from the window. */
export const pageOriginOf = (view: View): Point => rectInWindow(nativeLineage(view).at(-1)!);

export const clipsChildren = (view: View): boolean =>
  view.kind.scrolls === true || view.props.overflow === 'hidden';

/** The part of the view that its ancestors do not cut off. */
export function unclippedRect(view: View): Rect {
  const clips = nativeLineage(view).slice(1).filter(clipsChildren);
  return clips.map(rectInWindow).reduce(overlapOf, rectInWindow(view));
}
