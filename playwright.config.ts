import { defineConfig } from '@playwright/test';

import { LAUNCH_OPTIONS, PHONE_CONTEXT } from './test/support/browser-options';

export default defineConfig({
  testDir: 'test/browser',
  outputDir: '.build/playwright',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    ...PHONE_CONTEXT,
    launchOptions: LAUNCH_OPTIONS,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
