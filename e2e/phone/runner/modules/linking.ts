import { emitFromExpo, SENDS_EVENTS, type StandIn } from '../engine/nativeModules';
import type { Phone } from '../phone';
import { stateOf } from '../stateOf';

/** The addresses that the app has handed to the system. Its own settings are `app-settings:`. */
export const openedLinks = stateOf<Phone, string[]>(() => []);

/** A link that iOS opens during a launch is not in the launch options: only expo-linking keeps it. */
export const launchLinksOf = stateOf<Phone, { openedEarly?: string }>(() => ({}));

export const standIn: StandIn = (app) => {
  const launch = launchLinksOf(app.phone);
  let latest = launch.openedEarly ?? app.launchLink;
  launch.openedEarly = undefined;
  app.events.on('link', (url) => {
    latest = url;
    app.emit('url', { url });
    emitFromExpo(app, 'ExpoLinking', 'onURLReceived', { url });
  });
  const openURL = (url: string): Promise<unknown> =>
    app.later(() => openedLinks(app.phone).push(url));
  const linking = {
    ...SENDS_EVENTS,
    getInitialURL: () => app.later(() => app.launchLink),
    canOpenURL: async () => true,
    openURL,
    openSettings: () => openURL('app-settings:'),
  };
  const isIos = app.phone.os === 'ios';
  return {
    turbo: { LinkingManager: isIos ? linking : null, IntentAndroid: isIos ? null : linking },
    expo: { ExpoLinking: { getLinkingURL: () => latest } },
  };
};
