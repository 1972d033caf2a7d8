import type { Phone } from '../phone';
import { clipsChildren, offsetOf, windowOf, type Rect } from '../views/geometry';
import { keyboardOf } from '../views/keyboard';
import { innerChildren, layersOf, presentationOf } from '../views/layers';
import { numberIn, type Color, type View } from '../views/view';
import { cssColor, element } from './svg';

const SYSTEM_GREY = '#808890';

/** The view's outline with its rounded corners, as a path that lies `inset` inside its frame. */
function outlineOf({ frame: { width, height }, props }: View, inset: number): string {
  const [a, b, c, d] = ['TopLeft', 'TopRight', 'BottomRight', 'BottomLeft'].map((corner) => {
    const radius = numberIn(props, `border${corner}Radius`, 'borderRadius');
    return Math.max(0, Math.min(radius, width / 2, height / 2) - inset);
  }) as [number, number, number, number];
  const [right, bottom] = [width - inset, height - inset];
  const arc = (radius: number, x: number, y: number): string =>
    `A${radius} ${radius} 0 0 1 ${x} ${y}`;
  return [
    `M${inset} ${inset + a} ${arc(a, inset + a, inset)}`,
    `H${right - b} ${arc(b, right, inset + b)}`,
    `V${bottom - c} ${arc(c, right - c, bottom)}`,
    `H${inset + d} ${arc(d, inset, bottom - d)} Z`,
  ].join(' ');
}

function drawBox(view: View): string {
  const { props } = view;
  const { width, height } = view.frame;
  const fill = props.backgroundColor && cssColor(props.backgroundColor);
  const ground = fill ? element('path', { d: outlineOf(view, 0), fill }) : '';

  const sides = ['Top', 'Right', 'Bottom', 'Left'].map((side) => ({
    size: numberIn(props, `border${side}Width`, 'borderWidth'),
    color: cssColor((props[`border${side}Color`] ?? props.borderColor) as Color | undefined),
  }));
  const { size, color } = sides[0]!;
  if (sides.every((side) => side.size === size)) {
    const stroke = { fill: 'none', stroke: color, 'stroke-width': size };
    return ground + (size ? element('path', { d: outlineOf(view, size / 2), ...stroke }) : '');
  }
  const strips = sides.map((side, index) => {
    const strip = index % 2 ? { width: side.size, height } : { width, height: side.size };
    const x = index === 1 ? width - side.size : 0;
    const y = index === 2 ? height - side.size : 0;
    return element('rect', { x, y, ...strip, fill: side.color });
  });
  return ground + strips.join('');
}

function drawView(view: View): string {
  const { x, y } = offsetOf(view);
  const { width, height } = view.frame;
  const inside = view.kind.draw?.(view) ?? innerChildren(view).map(drawView).join('');
  const viewBox = `${view.scroll.x} ${view.scroll.y} ${width} ${height}`;
  const isClipped = clipsChildren(view) || view.kind.isLeaf;
  const rounding = { style: `clip-path: path("${outlineOf(view, 0)}") view-box` };
  const content = isClipped
    ? element('g', rounding, element('svg', { width, height, viewBox }, inside))
    : inside;
  const place = { transform: `translate(${x} ${y})`, opacity: view.props.opacity };
  return element('g', place, drawBox(view) + content);
}

/** The system bars are tinted, so that anything under them shows. */
function drawSystem(phone: Phone): string {
  const { width, height, insets } = phone.screen;
  const keyboard = keyboardOf(phone.app).height;
  const strip = (rect: Rect, opacity: number): string =>
    element('rect', { ...rect, fill: SYSTEM_GREY, opacity });
  const foot = (size: number): Rect => ({ x: 0, y: height - size, width, height: size });
  const bars = [
    { x: 0, y: 0, width, height: insets.top },
    { x: 0, y: 0, width: insets.left, height },
    { x: width - insets.right, y: 0, width: insets.right, height },
    foot(insets.bottom),
  ];
  return bars.map((bar) => strip(bar, 0.3)).join('') + strip(foot(keyboard), 0.92);
}

/** What the phone shows, as SVG. */
export function drawScreen(phone: Phone): string {
  const window = windowOf(phone.screen);
  const dimming = element('rect', { ...window, opacity: 0.5 });
  const layers = layersOf(phone.app.views.root).map((layer) => {
    const isSheet = (presentationOf(layer)?.frame.y ?? 0) > 0;
    return (isSheet ? dimming : '') + drawView(layer);
  });
  const { width, height } = window;
  return element('svg', { width, height }, layers.join('') + drawSystem(phone));
}
