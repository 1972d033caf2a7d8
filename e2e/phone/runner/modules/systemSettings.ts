import { ignoring, SENDS_EVENTS, type StandIn } from '../engine/nativeModules';
import { PIXELS_PER_POINT } from '../views/tree';

type Answer = (isOn: boolean) => void;

/** The screen's size, dark mode and accessibility settings, as React Native reads them. */
export const standIn: StandIn = (app) => {
  const { phone } = app;
  const { settings } = phone;
  let appsOwnScheme: string | null = null;
  const colorScheme = (): string => appsOwnScheme ?? settings.colorScheme;
  const announceScheme = (): void => app.emit('appearanceChanged', { colorScheme: colorScheme() });

  function dimensions(): object {
    const { width, height } = phone.screen;
    const window = { width, height, scale: PIXELS_PER_POINT, fontScale: settings.fontScale };
    return { window, screen: window };
  }

  app.events.on('settings', (changes) => {
    if (changes.colorScheme) announceScheme();
    if (changes.fontScale || changes.orientation) app.emit('didUpdateDimensions', dimensions());
    if ('reduceMotion' in changes) {
      const event = phone.os === 'ios' ? 'reduceMotionChanged' : 'reduceMotionDidChange';
      app.emit(event, settings.reduceMotion);
    }
  });

  const reducesMotion = (answer: Answer): void => answer(settings.reduceMotion);
  const isOff = (answer: Answer): void => answer(false);
  const spoken = ignoring('announceForAccessibility announceForAccessibilityWithOptions');
  return {
    turbo: {
      DeviceInfo: { getConstants: () => ({ Dimensions: dimensions(), isEdgeToEdge: true }) },
      Appearance: {
        ...SENDS_EVENTS,
        getColorScheme: colorScheme,
        setColorScheme(scheme: string) {
          appsOwnScheme = scheme === 'light' || scheme === 'dark' ? scheme : null;
          announceScheme();
        },
      },
      AccessibilityManager:
        phone.os === 'ios'
          ? {
              ...spoken,
              getCurrentReduceMotionState: reducesMotion,
              getCurrentVoiceOverState: isOff,
            }
          : null,
      AccessibilityInfo:
        phone.os === 'android'
          ? { ...spoken, isReduceMotionEnabled: reducesMotion, isTouchExplorationEnabled: isOff }
          : null,
    },
  };
};
