import { expect, type Page } from '@playwright/test';

import type { ToothWidth } from '@/domain/analysis/toothWidth';

import { getButton } from './app';

export function getSection(page: Page, title: string) {
  return page.getByRole('group', { name: title, exact: true });
}

export function getLengthInput(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

async function chooseMethod(page: Page, methodName: string) {
  await getButton(page, methodName).tap();
  await expect(page.getByRole('textbox', { name: 'Tooth' }).first()).toBeFocused();
}

/** Opens a form from Patient detail. */
export async function startAnalysis(page: Page, methodName: string) {
  await getButton(page, 'New analysis').tap();
  await chooseMethod(page, methodName);
}

export async function startQuickAnalysis(page: Page, methodName: string) {
  await page.getByRole('tab', { name: 'Quick analysis' }).tap();
  await chooseMethod(page, methodName);
}

/** Types from the active field onward, with Enter after each length, as a caliper does. */
export async function typeLengths(page: Page, lengthsMm: number[]) {
  await page.keyboard.type(lengthsMm.map((lengthMm) => `${lengthMm}\n`).join(''));
}

export function typeWidths(page: Page, widths: ToothWidth[]) {
  return typeLengths(
    page,
    widths.map(({ widthMm }) => widthMm),
  );
}

export async function tapKeypad(page: Page, digits: string) {
  for (const digit of digits) await getButton(page, digit).tap();
}

/** Saves the open form of a patient, and ends on its result. */
export async function saveAnalysis(page: Page) {
  await getButton(page, 'Save').tap();
  await expect(getButton(page, 'Delete')).toBeVisible();
}

/** Starts and ends on Patient detail. The predictions are 22.6 mm (upper) and 22.2 mm (lower). */
export async function addMoyersAnalysis(page: Page) {
  await startAnalysis(page, 'Moyers');
  await typeLengths(page, [6, 5.5, 5.5, 6]);
  await saveAnalysis(page);
  await getButton(page, 'Back').tap();
}
