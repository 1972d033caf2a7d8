import { ignoring, SENDS_EVENTS, type StandIn } from '../engine/nativeModules';
import { KEYBOARD_MS } from '../views/keyboard';

/** react-native-keyboard-controller's events. The keyboard does not slide, so there are no frames. */
export const standIn: StandIn = (app) => {
  app.events.on('keyboard', (height) => {
    const verb = height > 0 ? 'Show' : 'Hide';
    // On both systems the height runs to the foot of the window.
    const event = { height, duration: KEYBOARD_MS };
    app.emit(`KeyboardController::keyboardWill${verb}`, event);
    app.after(KEYBOARD_MS, () => app.emit(`KeyboardController::keyboardDid${verb}`, event));
  });
  return {
    turbo: {
      RNEdgeToEdge: null,
      KeyboardController: {
        ...SENDS_EVENTS,
        ...ignoring('setInputMode setDefaultMode setFocusTo preload'),
        getConstants: () => ({ keyboardBorderRadius: 0 }),
      },
    },
    views: { KeyboardControllerView: {} },
  };
};
