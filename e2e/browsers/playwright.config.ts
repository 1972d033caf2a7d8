import path from 'node:path';

import { defineConfig } from '@playwright/test';

import chromiumConfig from '../../playwright.config';
import { ROOT } from '../../scripts/paths';

const { outputDir, forbidOnly, reporter, use, webServer } = chromiumConfig;

// Playwright drives only its own builds of these browsers, so here it just runs the tests.
export default defineConfig({
  testDir: __dirname,
  outputDir: path.join(outputDir!, 'browsers'),
  fullyParallel: true,
  forbidOnly,
  reporter,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: { baseURL: use?.baseURL },
  webServer: [webServer!].flat().map((server) => ({ ...server, cwd: ROOT })),
  projects: [
    { name: 'firefox', testMatch: 'journey.spec.ts' },
    { name: 'webkit', testMatch: '*.spec.ts' },
  ],
});
