import {defineConfig} from '@playwright/test';

import {findChromium} from './e2e/support/findChromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/serveApp.ts',
  // Each worker runs its own server, database and browser.
  workers: 2,
  timeout: 120_000,
  expect: {timeout: 20_000},
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: process.env.E2E_APP_URL,
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'UTC',
    // A sliding screen is stationary until its transition starts, so Playwright
    // can press a button that moves away before the release.
    reducedMotion: 'reduce',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium()},
  },
});
