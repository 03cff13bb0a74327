import {defineConfig} from '@playwright/test';

import baseConfig from '../../playwright.config';

const PAUSED_SCENES = 'paused.scene.ts';

export default defineConfig(baseConfig, {
  testDir: '.',
  globalSetup: '../support/serveApp.ts',
  use: {deviceScaleFactor: 2},
  // Each project has its own servers, so the paused scenes can advance the clock past the trial.
  projects: [
    {name: 'trial', testMatch: '*.scene.ts', testIgnore: PAUSED_SCENES},
    {name: 'paused', testMatch: PAUSED_SCENES},
  ],
});
