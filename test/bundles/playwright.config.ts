import { defineConfig } from '@playwright/test';
import journeysConfig from '../journeys/playwright.config';

export default defineConfig({
  ...journeysConfig,
  globalSetup: './production-builds.ts',
  outputDir: '../../.cache/bundles/results',
});
