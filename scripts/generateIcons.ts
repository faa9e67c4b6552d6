import { chromium } from '@playwright/test';

import { BRAND_MARK } from '@/tokens/brandMark';
import { PALETTES } from '@/tokens/colors';

import { findChromium } from './findChromium';

const IMAGE_SIZE = 1024;
const { size, cornerRadius, dots } = BRAND_MARK;
const { primary, onPrimary } = PALETTES.light;

const dotMarkup = dots
  .map(({ x, y, radius }) => `<circle cx="${x}" cy="${y}" r="${radius}" fill="${onPrimary}"/>`)
  .join('');

const MARKUP_BY_IMAGE_NAME = {
  icon: `<rect width="100%" height="100%" fill="${primary}"/>${dotMarkup}`,
  splash: `<rect width="100%" height="100%" rx="${cornerRadius}" fill="${primary}"/>${dotMarkup}`,
  // Android masks an adaptive icon to its central two thirds.
  adaptiveIcon: `<g transform-origin="center" transform="scale(0.66)">${dotMarkup}</g>`,
};

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const [imageName, markup] of Object.entries(MARKUP_BY_IMAGE_NAME)) {
    await page.setContent(
      `<body style="margin:0"><svg viewBox="0 0 ${size} ${size}">${markup}</svg></body>`,
    );
    await page.screenshot({ path: `assets/${imageName}.png`, omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
