import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  // Playwright empties this directory, so it is not the one of the browser tests.
  outputDir: '../../node_modules/.cache/screenshots',
  timeout: 1_800_000,
  reportSlowTests: null,
});
