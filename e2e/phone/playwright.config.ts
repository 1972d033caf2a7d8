import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { ROOT } from '../../scripts/paths';
import { DEVICES, type DeviceName } from './runner/devices';

/** A journey with one of these tags in its title runs only on those phones. */
const PHONES_BY_TAG: Record<string, string[]> = {
  // Not about layout, so one phone of each system is enough.
  '@behaviour': ['ios-large', 'android-small'],
  // Run once for each language.
  '@small': ['ios-small', 'android-small'],
  '@narrowest': ['ios-small'],
} satisfies Record<string, DeviceName[]>;

// Playwright only runs the tests here. No browser is started.
export default defineConfig({
  outputDir: path.join(ROOT, 'test-results', 'phone'),
  fullyParallel: true,
  workers: '100%',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  projects: [
    { name: 'runner', testMatch: '*.spec.ts' },
    ...Object.keys(DEVICES).map((name) => ({
      name,
      testMatch: '*.journey.ts',
      grepInvert: Object.entries(PHONES_BY_TAG).flatMap(([tag, phones]) =>
        phones.includes(name) ? [] : new RegExp(tag)
      ),
    })),
  ],
});
