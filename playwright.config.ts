import {defineConfig} from '@playwright/test';

import {getLaunchOptions, PHONE_OPTIONS} from './e2e/support/browserOptions';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // The default, half of the cores, is one worker on a two-core machine.
  workers: 2,
  // These leave room for a busy two-core machine.
  timeout: 120_000,
  expect: {timeout: 20_000},
  use: {
    ...PHONE_OPTIONS,
    // Workers read this file after globalSetup has set the variable.
    baseURL: process.env.PREVIEW_URL,
    launchOptions: getLaunchOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
