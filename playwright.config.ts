import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/chromium';

const port = process.env.E2E_PORT ?? '4173';
// One folder a port, so that two runs can share a checkout. Playwright empties it before each run.
const outputDir = path.join(__dirname, 'test-results', port);
// A build named here is served as it is. Without one, `npm start` brings dist/web up to date.
const webDir = process.env.E2E_WEB_DIR;

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  // These have configurations of their own.
  testIgnore: ['e2e/phone/**', 'e2e/browsers/**'],
  outputDir,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: webDir ? 'node --import tsx backend/__fixtures__/main.ts' : 'npm start',
    url: `http://127.0.0.1:${port}/health`,
    timeout: 600_000,
    env: {
      PORT: port,
      HOST: '127.0.0.1',
      DATA_DIR: path.join(outputDir, 'server-data'),
      WEB_DIR: webDir ?? '',
      // Blank, so that settings meant for a real server never reach a test run.
      DATABASE_URL: '',
      PUBLIC_URL: '',
      // Every test makes its account from this one machine.
      SIGN_UPS_PER_HOUR: '1000',
    },
  },
});
