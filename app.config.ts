// Expo compiles only this file. The hook lets it import others that are TypeScript.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { description, name as slug, version } from './package.json';
import { LINK_SCHEME } from './shared/api/oauth';
import { paletteFor } from './shared/palette';
import { LANGUAGE_CODES } from './src/i18n/languages';
import { general } from './src/i18n/locales/en/general';

const APP_ID = 'app.impulsespendingpause';
const light = paletteFor('lime', 'light');
const dark = paletteFor('lime', 'dark');

const config: ExpoConfig = {
  name: general.appName,
  slug,
  description,
  version,
  scheme: LINK_SCHEME,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: dark.page,
    },
    allowBackup: true,
    softwareKeyboardLayoutMode: 'resize',
    // Back must reach the navigator, which asks before a form with unsaved text is left.
    predictiveBackGestureEnabled: false,
  },
  web: { bundler: 'metro', output: 'single' },
  plugins: [
    './scripts/configPlugins/withFewestPermissions.ts',
    './scripts/configPlugins/withRecordStorage.ts',
    './scripts/configPlugins/withShortcutLinks.ts',
    // An app built with the iOS 27 SDK stops at launch without it.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    // The dev client's own link scheme would stay in release builds. It answers to the app's too.
    ['expo-dev-client', { addGeneratedScheme: false }],
    // No language of the app is written right to left, so a phone in Arabic must not mirror it.
    ['expo-localization', { supportsRTL: false, supportedLocales: LANGUAGE_CODES }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: light.accent }],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    [
      'expo-sharing',
      {
        android: { enabled: true, singleShareMimeTypes: ['text/plain'] },
        ios: {
          enabled: true,
          appGroupId: `group.${APP_ID}`,
          activationRule: { supportsText: true, supportsWebUrlWithMaxCount: 1 },
        },
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 112,
        backgroundColor: light.page,
        dark: { image: './assets/splash-dark.png', backgroundColor: dark.page },
      },
    ],
  ],
};

export default config;
