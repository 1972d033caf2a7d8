import type { StandIn } from '../engine/nativeModules';
import { windowOf } from '../views/geometry';

/** React Native's `Modal`. */
export const standIn: StandIn = ({ phone, views }) => ({
  turbo: { ModalManager: null },
  views: {
    RCTModalHostView: {
      style: () => ({ width: phone.screen.width, height: phone.screen.height }),
      presentation: () => ({
        frame: windowOf(phone.screen),
        level: 1,
        passesTouches: false,
        hidesRestFromScreenReader: true,
      }),
      mounted: (view) => views.emitSoon(view, 'topShow'),
      updated(view, before) {
        if (before.visible && !view.props.visible) views.emitSoon(view, 'topDismiss');
      },
    },
  },
});
