import { defineConfig } from '@playwright/test';

import { findChromium } from './test/e2e/support/find-chromium';

// Not the port of `npm run dev`, so both can run at once.
const PORT = 8091;
const runningServerUrl = process.env.DEV_SERVER_URL;
const baseURL = runningServerUrl ?? `http://localhost:${PORT}`;

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  // Takes are recorded in real time and encoded in software, which needs every core.
  workers: 1,
  // The first page load also waits for a cold bundle.
  timeout: 600_000,
  expect: { timeout: 120_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 852, height: 393 },
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: runningServerUrl
    ? undefined
    : {
        command: `npm run dev -- --port ${PORT}`,
        cwd: __dirname,
        url: baseURL,
        env: { BROWSER: 'none', CI: '1', EXPO_NO_TELEMETRY: '1' },
        timeout: 300_000,
      },
});
