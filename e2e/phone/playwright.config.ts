import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { ROOT } from '../../scripts/paths';
import { DEVICES, type DeviceName } from './runner/devices';

/** A journey with any of these tags in its title runs only on their phones. */
const PHONES_BY_TAG: Record<string, string[]> = {
  // Not about layout, so one phone of each system is enough.
  '@behaviour': ['ios-large', 'android-small'],
  // Run once for each language.
  '@small': ['ios-small', 'android-small'],
  '@narrowest': ['ios-small'],
  '@largeText': ['ios-small-200'],
} satisfies Record<string, DeviceName[]>;

const TAGS = Object.keys(PHONES_BY_TAG);
const UNTAGGED = new RegExp(`^(?!.*(${TAGS.join('|')}))`);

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
      grep: [
        UNTAGGED,
        ...TAGS.filter((tag) => PHONES_BY_TAG[tag]?.includes(name)).map((tag) => new RegExp(tag)),
      ],
    })),
  ],
});
