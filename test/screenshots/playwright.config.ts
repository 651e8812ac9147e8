import { defineConfig } from '@playwright/test';
import journeysConfig from '../journeys/playwright.config';

export default defineConfig(journeysConfig, {
  globalSetup: '../journeys/support/global-setup.ts',
  use: { deviceScaleFactor: 1.5 },
});
