import { test as baseTest, expect } from '@playwright/test';

/** Fails on any `console.error`, uncaught error or request that leaves the development server. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const errors: string[] = [];
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(`console.error: ${message.text()}`);
    });
    page.on('pageerror', (error) => errors.push(`Uncaught: ${error.stack ?? error.message}`));
    page.on('request', (request) => {
      const { origin } = new URL(request.url());
      if (origin !== new URL(baseURL!).origin) errors.push(`Outside request: ${request.url()}`);
    });
    // Metro's sockets stay unconnected, so editing a file does not reload a running test.
    await page.routeWebSocket(/\/(hot|message)\b/, () => undefined);

    await runTest(page);

    expect(errors).toEqual([]);
  },
});
