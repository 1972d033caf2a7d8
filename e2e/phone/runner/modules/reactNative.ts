import { ignoring, SENDS_EVENTS, type StandIn } from '../engine/nativeModules';

/** The parts of React Native's core that have no state of their own. */
export const standIn: StandIn = (app) => {
  const constants = (values: object): object => ({ getConstants: () => values });
  const isIos = app.phone.os === 'ios';
  return {
    turbo: {
      PlatformConstants: constants({
        reactNativeVersion: { major: 0, minor: 86, patch: 3 },
        isTesting: false,
        ...(isIos
          ? { osVersion: '26.0', systemName: 'iOS', interfaceIdiom: 'phone' }
          : { Version: 36, Release: '16', uiMode: 'normal' }),
      }),
      SourceCode: constants({ scriptURL: 'file:///main.jsbundle' }),
      I18nManager: constants({ isRTL: false, doLeftAndRightSwapInRTL: true }),
      StatusBarManager: {
        ...constants({ HEIGHT: app.phone.screen.insets.top, DEFAULT_BACKGROUND_COLOR: 0 }),
        ...ignoring('setStyle setHidden setColor setTranslucent'),
        ...ignoring('setNetworkActivityIndicatorVisible'),
        ...SENDS_EVENTS,
      },
      SoundManager: ignoring('playTouchSound'),
      ExceptionsManager: {
        reportException: ({ message }: Error) => app.reportException(message),
      },
      NativeMicrotasksCxx: {
        queueMicrotask: (work: () => void) => queueMicrotask(() => app.catching(work)),
      },
      NativeIdleCallbacksCxx: {
        requestIdleCallback: (work: (deadline: object) => void) =>
          app.after(5, () => work({ didTimeout: false, timeRemaining: () => 10 })),
        cancelIdleCallback: (timer: number) => app.cancel(timer),
      },
      // With no answer, each flag has the default that React Native's JavaScript gives it.
      NativeReactNativeFeatureFlagsCxx: new Proxy(
        {},
        { has: () => true, get: () => () => undefined }
      ),
      ImageLoader: {},
      // React Native does without these.
      NativePerformanceCxx: null,
      NativeIntersectionObserverCxx: null,
      NativeMutationObserverCxx: null,
      FrameRateLogger: null,
      HeadlessJsTaskSupport: null,
      UIManager: null,
    },
  };
};
