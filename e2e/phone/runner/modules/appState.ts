import { SENDS_EVENTS, type StandIn } from '../engine/nativeModules';

export const standIn: StandIn = (app) => {
  app.events.on('appState', (state) => app.emit('appStateDidChange', { app_state: state }));
  return {
    turbo: {
      AppState: {
        ...SENDS_EVENTS,
        getConstants: () => ({ initialAppState: app.state }),
        getCurrentAppState: (answer: (state: object) => void) => answer({ app_state: app.state }),
      },
      DeviceEventManager: { invokeDefaultBackPressHandler: () => app.moveTo('background') },
    },
  };
};
