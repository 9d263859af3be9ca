import { defineConfig } from '@playwright/test';

import { getViewport } from './dev/screenshots/support/settings';
import { launchOptions } from './test/e2e/support/chromium';

export default defineConfig({
  globalSetup: './test/e2e/support/globalSetup.ts',
  outputDir: 'output/playwright',
  forbidOnly: Boolean(process.env.CI),
  // On two cores, a third worker starves the call and the stream, which then last longer.
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions,
    viewport: getViewport(),
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    {
      name: 'e2e',
      testDir: 'test/e2e',
      testMatch: '*.spec.ts',
      fullyParallel: true,
      use: { reducedMotion: 'reduce' },
    },
    {
      name: 'screenshots',
      testDir: 'dev/screenshots',
      testMatch: '**/dev/screenshots/*.ts',
      use: { deviceScaleFactor: 2 },
    },
  ],
});
