import type { Node as YogaNode } from 'yoga-layout/load';

import type { Insets } from '../devices';
import type { Point, Rect, Size } from './geometry';

/** A colour is a 32-bit ARGB number by the time it reaches the native side. */
export type Color = number;

export interface TextStyle {
  color?: Color;
  fontSize?: number;
  fontWeight?: string | number;
  fontVariant?: string[];
  lineHeight?: number;
  letterSpacing?: number;
  textTransform?: string;
  allowFontScaling?: boolean;
  maxFontSizeMultiplier?: number;
}

/** Props as the native side gets them, with the style spread among them. */
export interface Props extends TextStyle {
  [name: string]: unknown;
  accessibilityLabel?: string;
  accessibilityState?: { disabled?: boolean; checked?: boolean; selected?: boolean };
  backgroundColor?: Color;
  hitSlop?: number | Partial<Insets>;
  numberOfLines?: number;
  opacity?: number;
  placeholder?: string;
  testID?: string;
  text?: string;
  transform?: Record<string, number | string>[];
  zIndex?: number;
}

/** A mounted native view. It is the same object for as long as React keeps it. */
export interface View {
  readonly tag: number;
  readonly name: string;
  readonly kind: ViewKind;
  /** React's handle, which events are sent to. */
  readonly instance: unknown;
  props: Props;
  parent: View | null;
  children: View[];
  /** Within its parent, as Yoga placed it. */
  frame: Rect;
  /** How far its children are scrolled. */
  scroll: Point;
  /** Null until it is mounted, and for the parts of a text or a drawing. */
  yoga: YogaNode | null;
  /** Counts up as views are mounted. */
  mountOrder: number;
}

/** A view that the system shows apart from its parent: a sheet, a dialog or an overlay. */
export interface Presentation {
  /** In the window. */
  frame: Rect;
  /** Higher levels lie above lower ones, and within a level the last mounted is on top. */
  level: number;
  /** Whether touches that miss its children reach what is below. */
  passesTouches: boolean;
  hidesRestFromScreenReader: boolean;
}

/** How one class of native view differs from a plain one. */
export interface ViewKind {
  /** Style that the native side sets over React's. Asked again after each layout. */
  style?(view: View): Props;
  /** Its own size, given the most width that it may take. */
  measure?(view: View, maxWidth: number): Size;
  /** Its children are its content, and get no layout of their own. */
  isLeaf?: boolean;
  scrolls?: boolean;
  /** The role that the system gives it. */
  role?: string;
  presentation?(view: View): Presentation | null;
  /** The children on screen, where that is not all of them. */
  shownChildren?(view: View): View[];
  mounted?(view: View): void;
  updated?(view: View, before: Props): void;
  unmounted?(view: View): void;
  laidOut?(view: View): void;
  tapped?(view: View): void;
  commands?: Record<string, (view: View, ...args: never[]) => void>;
  /** Its content as SVG, with the origin at its own corner. */
  draw?(view: View): string;
}

export function ancestorsOf(view: View): View[] {
  const ancestors: View[] = [];
  for (let each = view.parent; each; each = each.parent) ancestors.push(each);
  return ancestors;
}

export const isWithin = (view: View, outer: View): boolean =>
  view === outer || ancestorsOf(view).includes(outer);

/** The view and those that it lies in, up to the root or to the sheet or dialog that holds it. */
export function nativeLineage(view: View): View[] {
  const lineage = [view];
  for (let each = view; each.parent && !each.kind.presentation?.(each); each = each.parent) {
    lineage.push(each.parent);
  }
  return lineage;
}

/** The first of these that is set. React Native has several names for most sides and corners. */
export function numberIn(props: Props, ...names: string[]): number {
  return Number(names.map((name) => props[name]).find((value) => typeof value === 'number') ?? 0);
}

const AXES = { Top: 'Vertical', Bottom: 'Vertical', Left: 'Horizontal', Right: 'Horizontal' };

export function spacingOf(
  props: Props,
  kind: 'padding' | 'margin',
  side: keyof typeof AXES
): number {
  return numberIn(props, kind + side, kind + AXES[side], kind);
}
