import type { StandIn } from '../engine/nativeModules';
import { cssColor, element } from '../pictures/svg';
import type { Color, View, ViewKind } from '../views/view';

const TAGS: Record<string, string> = {
  RNSVGGroup: 'g',
  RNSVGPath: 'path',
  RNSVGCircle: 'circle',
  RNSVGEllipse: 'ellipse',
  RNSVGRect: 'rect',
  RNSVGLine: 'line',
};
const GEOMETRY = 'd cx cy r rx ry x y x1 y1 x2 y2 width height'.split(' ');

const paintOf = (brush: unknown): string =>
  brush ? cssColor((brush as { payload: Color }).payload) : 'none';

function drawShape({ name, props, children }: View): string {
  const attributes = {
    ...Object.fromEntries(GEOMETRY.map((key) => [key, props[key]])),
    fill: paintOf(props.fill),
    stroke: paintOf(props.stroke),
    'stroke-width': props.strokeWidth,
    'stroke-linecap': 'round',
    'stroke-linejoin': 'round',
  };
  return element(TAGS[name] ?? 'g', attributes, children.map(drawShape).join(''));
}

const drawing: ViewKind = {
  isLeaf: true,
  draw({ frame: { width, height }, props, children }) {
    const viewBox = [props.minX, props.minY, props.vbWidth, props.vbHeight].join(' ');
    return element('svg', { width, height, viewBox }, children.map(drawShape).join(''));
  },
};

/** react-native-svg, as far as icons need it. */
export const standIn: StandIn = () => ({
  turbo: { RNSVGRenderableModule: {}, RNSVGSvgViewModule: {} },
  views: {
    RNSVGSvgView: drawing,
    RNSVGSvgViewAndroid: drawing,
    ...Object.fromEntries(Object.keys(TAGS).map((name) => [name, {}])),
  },
});
