import { LINK_SCHEME } from '../../../../shared/api/oauth';
import { ExpoEmitter } from '../engine/expoObjects';
import type { StandIn } from '../engine/nativeModules';

/** What every Expo app has, as a release build has it: no Expo Go, dev launcher or updates. */
export const standIn: StandIn = () => ({
  expo: {
    ExponentConstants: {
      manifest: JSON.stringify({ scheme: LINK_SCHEME }),
      executionEnvironment: 'bare',
      appOwnership: null,
      name: 'ExponentConstants',
    },
    ExpoAsset: {},
    ExpoApplication: { applicationId: 'app.impulsespendingpause' },
    ExpoFetchModule: { NativeRequest: ExpoEmitter, NativeResponse: ExpoEmitter },
    ExpoGo: null,
    ExpoUpdates: null,
    ExpoModulesCoreJSLogger: null,
    NativeModulesProxy: null,
  },
  turbo: { EXDevLauncher: null, NativeUnimoduleProxy: null },
});
