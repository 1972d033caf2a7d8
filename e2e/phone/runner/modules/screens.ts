import type { AppProcess } from '../engine/appProcess';
import type { StandIn } from '../engine/nativeModules';
import { stateOf } from '../stateOf';
import { windowOf, type Rect } from '../views/geometry';
import { keyboardOf } from '../views/keyboard';
import { shownViews } from '../views/layers';
import { isWithin, type View, type ViewKind } from '../views/view';

const TRANSITION_MS = 350;
/** An iOS sheet leaves this much of the screen below it showing, under the status bar. */
const SHEET_GAP = 10;

const isSheet = (screen: View): boolean => screen.name === 'RNSModalScreen';
const stackState = stateOf<View, { top?: View }>(() => ({}));

/** iOS's swipe from the left edge, or down on a sheet. */
export function swipeBack({ views }: AppProcess): void {
  const stack = shownViews(
    views.root,
    ({ name, children }) => name === 'RNSScreenStack' && children.length > 1
  ).at(-1);
  const screen = stack?.children.at(-1);
  if (!screen || screen.props.gestureEnabled === false) return;
  const event = screen.props.preventNativeDismiss ? 'topNativeDismissCancelled' : 'topDismissed';
  views.emit(screen, event, { dismissCount: 1 });
}

/** react-native-screens. A screen is in place at once, though its events take their time. */
export const standIn: StandIn = (app) => {
  const { phone, views } = app;

  function sheetFrame(): Rect {
    const { width, height, insets } = phone.screen;
    const y = phone.settings.orientation === 'portrait' ? insets.top + SHEET_GAP : 0;
    return { x: 0, y, width, height: height - y };
  }

  function announceTopScreen(stack: View): void {
    const [from, to] = [stackState(stack).top, stack.children.at(-1)];
    if (!to || from === to) return;
    stackState(stack).top = to;
    const keyboard = keyboardOf(app);
    if (keyboard.field && !isWithin(keyboard.field, to)) keyboard.focus(null);
    if (from) {
      views.emitSoon(from, 'topWillDisappear');
      views.emitSoon(from, 'topDisappear', {}, TRANSITION_MS);
    }
    views.emitSoon(to, 'topWillAppear');
    views.emitSoon(to, 'topAppear', {}, TRANSITION_MS);
    views.emitSoon(stack, 'topFinishTransitioning', {}, TRANSITION_MS);
  }

  const tabs: ViewKind = {
    shownChildren: ({ children }) => children.filter(({ props }) => props.activityState !== 0),
  };

  return {
    turbo: { RNSModule: {} },
    views: {
      RNSScreenStack: {
        shownChildren: ({ children }) =>
          children.slice(children.findLastIndex((screen) => !isSheet(screen))),
        mounted: announceTopScreen,
        updated: announceTopScreen,
      },
      RNSScreen: {},
      RNSModalScreen: {
        style: () => ({ height: sheetFrame().height }),
        presentation: () => ({
          frame: sheetFrame(),
          level: 1,
          passesTouches: false,
          hidesRestFromScreenReader: true,
        }),
      },
      RNSFullWindowOverlay: {
        presentation: ({ props }) => ({
          frame: windowOf(phone.screen),
          level: 2,
          passesTouches: true,
          hidesRestFromScreenReader: props.accessibilityContainerViewIsModal !== false,
        }),
      },
      RNSScreenContainer: tabs,
      RNSScreenNavigationContainer: tabs,
      RNSScreenContentWrapper: {},
      // The app draws its own headers, so these two take no room.
      RNSScreenStackHeaderConfig: { style: () => ({ display: 'none' }) },
      RNSSafeAreaView: {},
    },
  };
};
