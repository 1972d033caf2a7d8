import type { Insets } from '../devices';
import type { StandIn } from '../engine/nativeModules';
import { stateOf } from '../stateOf';
import { overhangOf, rectInWindow, safeAreaOf, windowOf } from '../views/geometry';
import { nativeLineage, spacingOf, type Props, type View } from '../views/view';

const NONE: Insets = { top: 0, right: 0, bottom: 0, left: 0 };
const SIDES = { top: 'Top', right: 'Right', bottom: 'Bottom', left: 'Left' } as const;

const lastReport = stateOf<View, { text?: string }>(() => ({}));

/** react-native-safe-area-context. */
export const standIn: StandIn = ({ phone, views }) => {
  const insetsOf = (view: View): Insets => overhangOf(rectInWindow(view), safeAreaOf(phone.screen));

  function insetsFor(view: View): Insets {
    const provider = nativeLineage(view).find(({ name }) => name === 'RNCSafeAreaProvider');
    if (provider) return insetsOf(provider);
    // With no provider in its sheet, iOS may read the view's own insets before it has any, and
    // never hears that they changed.
    return phone.os === 'ios' ? NONE : insetsOf(view);
  }

  function style(view: View): Props {
    const insets = insetsFor(view);
    const kind = view.props.mode === 'margin' ? 'margin' : 'padding';
    const edges = view.props.edges as Record<keyof Insets, string>;
    const sides = Object.keys(SIDES) as (keyof Insets)[];
    return Object.fromEntries(
      sides.map((side) => {
        const own = spacingOf(view.props, kind, SIDES[side]);
        const inset = edges[side] === 'off' ? 0 : insets[side];
        return [kind + SIDES[side], edges[side] === 'maximum' ? Math.max(own, inset) : own + inset];
      })
    );
  }

  function reportInsets(provider: View): void {
    const metrics = { insets: insetsOf(provider), frame: rectInWindow(provider) };
    const text = JSON.stringify(metrics);
    if (text !== lastReport(provider).text) views.emitSoon(provider, 'topInsetsChange', metrics);
    lastReport(provider).text = text;
  }

  const initialWindowMetrics = { insets: phone.screen.insets, frame: windowOf(phone.screen) };
  return {
    turbo: { RNCSafeAreaContext: { getConstants: () => ({ initialWindowMetrics }) } },
    views: { RNCSafeAreaProvider: { laidOut: reportInsets }, RNCSafeAreaView: { style } },
  };
};
