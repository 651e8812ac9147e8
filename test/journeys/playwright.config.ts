import { defineConfig } from '@playwright/test';
import { findChromium } from './support/browser-setup';

// The server runs in the test's process, in a zone far from the browser's and from every venue's.
process.env.TZ = 'Pacific/Auckland';

export default defineConfig({
  globalSetup: './support/global-setup.ts',
  outputDir: '../../.cache/journeys/results',
  fullyParallel: true,
  // A test often waits for its page, so three fill two cores.
  workers: 3,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
