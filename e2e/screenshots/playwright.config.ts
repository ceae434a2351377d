import {defineConfig} from '@playwright/test';

import testConfig from '../../playwright.config';

export default defineConfig(testConfig, {
  testDir: '.',
  globalSetup: '../support/globalSetup.ts',
  fullyParallel: true,
  timeout: 600_000,
  use: {contextOptions: {reducedMotion: 'reduce'}},
  projects: [
    {name: 'scenes', testMatch: 'captureScenes.ts'},
    {
      name: 'readme',
      testMatch: 'captureReadmeImages.ts',
      use: {deviceScaleFactor: 1.5},
    },
  ],
});
