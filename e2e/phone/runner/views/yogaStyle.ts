import {
  Align,
  Display,
  Edge,
  FlexDirection,
  Gutter,
  Justify,
  Overflow,
  PositionType,
  Wrap,
  type Node,
} from 'yoga-layout/load';

import type { Props } from './view';

/** Given `undefined`, it restores React Native's default. */
type Setter = (node: Node, value: never) => void;

/** Yoga names `space-between` SpaceBetween, and `nowrap` NoWrap. */
function keyword(values: object, fallback: string, value: string = fallback): never {
  const name = value.replaceAll('-', '');
  const found = Object.entries(values).find(([key]) => key.toLowerCase() === name);
  if (!found) throw new Error(`Yoga has no style value "${value}".`);
  return found[1] as never;
}

const SETTERS: Record<string, Setter> = {
  alignContent: (node, value) => node.setAlignContent(keyword(Align, 'flex-start', value)),
  alignItems: (node, value) => node.setAlignItems(keyword(Align, 'stretch', value)),
  alignSelf: (node, value) => node.setAlignSelf(keyword(Align, 'auto', value)),
  aspectRatio: (node, value) => node.setAspectRatio(value),
  display: (node, value) => node.setDisplay(keyword(Display, 'flex', value)),
  flex: (node, value) => node.setFlex(value),
  flexBasis: (node, value) => node.setFlexBasis(value ?? 'auto'),
  flexDirection: (node, value) => node.setFlexDirection(keyword(FlexDirection, 'column', value)),
  flexGrow: (node, value) => node.setFlexGrow(value),
  flexShrink: (node, value) => node.setFlexShrink(value),
  flexWrap: (node, value) => node.setFlexWrap(keyword(Wrap, 'nowrap', value)),
  justifyContent: (node, value) => node.setJustifyContent(keyword(Justify, 'flex-start', value)),
  overflow: (node, value) => node.setOverflow(keyword(Overflow, 'visible', value)),
  position: (node, value) => node.setPositionType(keyword(PositionType, 'relative', value)),
  width: (node, value) => node.setWidth(value ?? 'auto'),
  height: (node, value) => node.setHeight(value ?? 'auto'),
  minWidth: (node, value) => node.setMinWidth(value),
  minHeight: (node, value) => node.setMinHeight(value),
  maxWidth: (node, value) => node.setMaxWidth(value),
  maxHeight: (node, value) => node.setMaxHeight(value),
  gap: (node, value) => node.setGap(Gutter.All, value),
  rowGap: (node, value) => node.setGap(Gutter.Row, value),
  columnGap: (node, value) => node.setGap(Gutter.Column, value),
  inset: (node, value) => node.setPosition(Edge.All, value),
};

const EDGES = {
  '': Edge.All,
  Top: Edge.Top,
  Right: Edge.Right,
  Bottom: Edge.Bottom,
  Left: Edge.Left,
  Start: Edge.Start,
  End: Edge.End,
  Horizontal: Edge.Horizontal,
  Vertical: Edge.Vertical,
  Inline: Edge.Horizontal,
  InlineStart: Edge.Start,
  InlineEnd: Edge.End,
  Block: Edge.Vertical,
};
for (const [side, edge] of Object.entries(EDGES)) {
  SETTERS[`margin${side}`] = (node, value) => node.setMargin(edge, value);
  SETTERS[`padding${side}`] = (node, value) => node.setPadding(edge, value);
  SETTERS[`border${side}Width`] = (node, value) => node.setBorder(edge, value);
}
for (const side of ['Top', 'Right', 'Bottom', 'Left', 'Start', 'End'] as const) {
  SETTERS[side.toLowerCase()] = (node, value) => node.setPosition(EDGES[side], value);
}

/** Gives the node what differs between two styles. Yoga notices by itself if that moves anything. */
export function restyle(node: Node, before: Props, after: Props): void {
  for (const name of Object.keys({ ...before, ...after })) {
    if (before[name] !== after[name]) SETTERS[name]?.(node, after[name] as never);
  }
}
