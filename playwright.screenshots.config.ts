import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

/** The options with which dev/installFontScale.ts emulates a font scale of 130 %. */
const LARGE_TEXT = {
  isMobile: true,
  storageState: {
    cookies: [],
    origins: [
      {
        origin: String(baseConfig.use?.baseURL),
        localStorage: [{ name: 'fontScale', value: '1.3' }],
      },
    ],
  },
};

const VARIANTS = [
  { name: 'phone', width: 390, height: 844, locale: 'en-US', colorScheme: 'light' },
  { name: 'tablet', width: 1180, height: 820, locale: 'en-US', colorScheme: 'light' },
  { name: 'small-phone-pt', width: 360, height: 740, locale: 'pt-BR', colorScheme: 'dark' },
  { name: 'large-text-pt', width: 360, height: 740, locale: 'pt-BR', ...LARGE_TEXT },
  { name: 'landscape-phone-es', width: 844, height: 390, locale: 'es-MX', colorScheme: 'light' },
  { name: 'portrait-tablet-es', width: 820, height: 1180, locale: 'es-MX', colorScheme: 'dark' },
] as const;

export default defineConfig({
  ...baseConfig,
  testMatch: 'captureScreenshots.ts',
  projects: VARIANTS.map(({ name, width, height, ...options }) => ({
    name,
    use: { viewport: { width, height }, ...options },
  })),
});
