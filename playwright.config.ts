import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/findChromium';

const STATIC_SERVER_PORT = 8090;

/** Set PREVIEW_URL to test a running `npm run dev` instead of a fresh static build. */
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 240_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? `http://127.0.0.1:${STATIC_SERVER_PORT}`,
    actionTimeout: 30_000,
    hasTouch: true,
    locale: 'en-US',
    // West of UTC, a calendar date that is parsed as UTC shows as the previous day.
    timezoneId: 'America/Sao_Paulo',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--enable-unsafe-swiftshader'] },
  },
  projects: [
    { name: 'phone', use: { viewport: { width: 390, height: 844 } } },
    {
      name: 'tablet',
      // `npm run screenshots` checks accessibility at this size.
      testIgnore: 'accessibility.spec.ts',
      use: { viewport: { width: 1180, height: 820 } },
    },
  ],
  webServer: previewUrl
    ? undefined
    : {
        command: `npm run build && npm run serve -- --port ${STATIC_SERVER_PORT}`,
        cwd: 'dev',
        port: STATIC_SERVER_PORT,
        timeout: 900_000,
      },
});
