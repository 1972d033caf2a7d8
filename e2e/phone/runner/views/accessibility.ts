import { isEmpty } from './geometry';
import { innerChildren, layersOf, presentationOf } from './layers';
import type { View } from './view';

const CONTROL_ROLES = new Set(
  'button link radio checkbox switch tab menuitem textbox searchbox combobox'.split(' ')
);

export function roleOf({ kind, props }: View): string | undefined {
  const role = (props.role ?? props.accessibilityRole ?? kind.role) as string | undefined;
  return role === 'header' ? 'heading' : role;
}

export const isText = (view: View): boolean => view.kind.role === 'text';
export const isField = (view: View): boolean => view.kind.role === 'textbox';

export function isControl(view: View): boolean {
  const isPressable = view.props.accessible === true && view.props.focusable === true;
  return isPressable || CONTROL_ROLES.has(roleOf(view) ?? '') || isField(view);
}

export function textOf(view: View): string {
  if (view.name === 'RCTRawText') return view.props.text ?? '';
  const parts = view.children.map(textOf).filter(Boolean);
  return parts.join(isText(view) ? '' : ' ');
}

/** What a screen reader calls it. */
export const nameOf = (view: View): string => view.props.accessibilityLabel ?? textOf(view);

const isHiddenFromScreenReader = ({ props }: View): boolean =>
  props.accessibilityElementsHidden === true ||
  props.importantForAccessibility === 'no-hide-descendants';

function viewsIn(view: View, skips: (view: View) => boolean, found: View[] = []): View[] {
  if (skips(view)) return found;
  found.push(view);
  const children = innerChildren(view);
  const modal = children.findLast((child) => child.props.accessibilityViewIsModal === true);
  for (const child of modal ? [modal] : children) viewsIn(child, skips, found);
  return found;
}

function frontLayers(root: View): View[] {
  const layers = layersOf(root);
  const front = layers.findLastIndex((layer) => presentationOf(layer)?.hidesRestFromScreenReader);
  return layers.slice(Math.max(0, front));
}

/** The views of the screen or dialog in front, in reading order, scrolled out of sight or not. */
export function viewsInFront(root: View): View[] {
  // A screen that is hidden from screen readers lies under a dialog; an ornament does not.
  const isCovered = (view: View): boolean =>
    isHiddenFromScreenReader(view) && viewsIn(view, () => false).some(isControl);
  return frontLayers(root).flatMap((layer) =>
    viewsIn(layer, (view) => view.props.opacity === 0 || isCovered(view))
  );
}

export const controlsInFront = (root: View): View[] =>
  viewsInFront(root).filter((view) => isControl(view) && !isEmpty(view.frame));
