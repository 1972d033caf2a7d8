import { ignoring, SENDS_EVENTS, type StandIn } from '../engine/nativeModules';

export const standIn: StandIn = (app) => {
  const state = (): object =>
    app.phone.settings.isOnline
      ? { type: 'wifi', isConnected: true, details: {} }
      : { type: 'none', isConnected: false, details: null };
  app.events.on('settings', (changes) => {
    if ('isOnline' in changes) app.emit('netInfo.networkStatusDidChange', state());
  });
  return {
    turbo: {
      RNCNetInfo: {
        ...SENDS_EVENTS,
        ...ignoring('configure'),
        getCurrentState: () => app.later(state),
      },
    },
  };
};
