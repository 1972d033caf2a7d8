// Expo compiles only this file. The hook lets it import others that are TypeScript.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { description, name as slug, version } from './package.json';
import { LINK_SCHEME } from './shared/oauth';

const APP_ID = 'app.impulsespendingpause';

const config: ExpoConfig = {
  name: 'Impulse Spending Pause',
  slug,
  description,
  version,
  scheme: LINK_SCHEME,
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: { package: APP_ID },
  web: { bundler: 'metro', output: 'single' },
};

export default config;
