import { test as baseTest, expect } from '@playwright/test';

/** Playwright's `test`, which also fails on a console error or a request to another origin. */
export const test = baseTest.extend<{ violationCheck: void }>({
  violationCheck: [
    async ({ context, baseURL }, runTest) => {
      const violations: string[] = [];
      const appOrigin = new URL(baseURL).origin;
      context.on('console', (message) => {
        if (message.type() === 'error') violations.push(`console.error: ${message.text()}`);
      });
      context.on('weberror', (webError) => violations.push(`uncaught: ${webError.error().stack}`));
      context.on('request', (request) => {
        const url = new URL(request.url());
        if (url.protocol !== 'data:' && url.origin !== appOrigin)
          violations.push(`request: ${url}`);
      });
      await runTest();
      expect(violations).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
