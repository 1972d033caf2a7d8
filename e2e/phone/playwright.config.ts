import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { ROOT } from '../../scripts/paths';
import { DEVICES, type DeviceName } from './runner/devices';

/** A journey tagged `@behaviour` is not about layout, so one phone of each system runs it. */
const FOR_BEHAVIOUR: string[] = ['ios-large', 'android-small'] satisfies DeviceName[];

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
      grepInvert: FOR_BEHAVIOUR.includes(name) ? undefined : /@behaviour/,
    })),
  ],
});
