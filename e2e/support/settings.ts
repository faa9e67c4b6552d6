import { expect, type Page } from '@playwright/test';

import { getButton } from './app';

/** Opens the Settings tab from any tab. */
export async function openSettings(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
}

export function getStorageUsed(page: Page) {
  return page.getByLabel(/^Storage used:/);
}

/** Deletes all data from Settings, accepts the disclaimer again, and ends on Patients. */
export async function deleteAllData(page: Page) {
  await getButton(page, 'Delete all data').tap();
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await getButton(page, 'Delete everything').tap();
  await getButton(page, 'I understand').tap();
  await expect(page.getByRole('heading', { name: 'Patients', exact: true })).toBeVisible();
}

/** From Settings, restores the one patient in the archive or directory at `path`. */
export async function restorePath(page: Page, menuItemName: string, path: string) {
  await getButton(page, 'Restore').tap();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, menuItemName).tap();
  await (await fileChooser).setFiles(path);
  await expect(page.getByText('1 patient restored')).toBeVisible();
  await getButton(page, 'Done').tap();
}

/** Restores Inês Araújo: four analyses, and a scan and a CT with one measurement each. */
export function restoreFixtureArchive(page: Page) {
  return restorePath(page, 'Choose archives', 'test/compatibility/v1/archive.zip');
}
