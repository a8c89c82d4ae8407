import { defineConfig } from '@playwright/test';
import { chromiumOptions } from '../scripts/harness/chromium.ts';

export default defineConfig({
  testDir: '.',
  outputDir: '../test-results',
  // A worker keeps a server and a browser busy, which is all that two cores can take.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // Far from Amsterdam, so that a time shown in the device's zone fails a test.
    timezoneId: 'America/New_York',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: chromiumOptions(),
  },
});
