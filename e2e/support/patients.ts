import { expect, type Page } from '@playwright/test';

import { getButton } from './app';

export function getPatientRow(page: Page, name: string) {
  return page.getByRole('button').filter({ hasText: name });
}

export async function enterBirthDate(page: Page, birthDate: string) {
  const picker = page.getByLabel('Birth date', { exact: true });
  if (!(await picker.isVisible())) await getButton(page, /^Birth date:/).tap();
  await picker.fill(birthDate);
}

/** Creates a patient from the Patients tab, and ends on their detail. */
export async function addPatient(
  page: Page,
  name: string,
  { chartNumber = '', birthDate = '' } = {},
) {
  await getButton(page, 'Add patient').tap();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('textbox', { name: 'Chart number' }).fill(chartNumber);
  if (birthDate) await enterBirthDate(page, birthDate);
  await getButton(page, 'Save').tap();
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

/** Leaves Patient detail on a phone. On a tablet the list is already beside it. */
export async function showPatientList(page: Page) {
  if (page.url().includes('/patients/')) await getButton(page, 'Back').tap();
  await expect(page.getByRole('searchbox')).toBeVisible();
}
