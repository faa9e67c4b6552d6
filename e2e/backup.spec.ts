import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';

import { addMoyersAnalysis } from './support/analyses';
import { getButton, getVisibleText, launchApp } from './support/app';
import { getReadyFileRow } from './support/files';
import { getPatientRow, showPatientList } from './support/patients';
import {
  deleteAllData,
  getStorageUsed,
  openSettings,
  restoreFixtureArchive,
  restorePath,
} from './support/settings';
import { expect, test } from './support/test';

const PATIENT_NAME = 'Inês Araújo';

async function openPatient(page: Page) {
  await page.getByRole('tab', { name: 'Patients' }).tap();
  await getPatientRow(page, PATIENT_NAME).tap();
}

/** Presses the button named `buttonName`, and saves the archive that the preview downloads. */
async function saveArchive(page: Page, buttonName: string, archivePath: string) {
  const download = page.waitForEvent('download');
  await getButton(page, buttonName).tap();
  await (await download).saveAs(archivePath);
}

/** Exports from Patient detail, and returns the archive's records and files. */
async function exportPatient(page: Page, archivePath: string) {
  await getButton(page, 'More actions').tap();
  await getButton(page, 'Export patient').tap();
  await saveArchive(page, 'Export', archivePath);
  const { 'arcada.json': manifestBytes, ...files } = unzipSync(readFileSync(archivePath));
  return { ...JSON.parse(strFromU8(manifestBytes)), files };
}

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await openSettings(page);
  await restoreFixtureArchive(page);
});

test('restores an exported patient exactly after all data is deleted', async ({
  page,
}, testInfo) => {
  await openPatient(page);
  await addMoyersAnalysis(page);
  const expected = await exportPatient(page, testInfo.outputPath('before.zip'));
  expect(expected.analyses).toHaveLength(5);
  expect(expected.mediaFiles.flatMap(({ measurements }) => measurements)).toHaveLength(2);

  await showPatientList(page);
  await openSettings(page);
  await deleteAllData(page);
  await openSettings(page);
  await restorePath(page, 'Choose archives', testInfo.outputPath('before.zip'));
  await page.reload();

  await openPatient(page);
  await expect(getVisibleText(page, 'Upper 22.6 mm · lower 22.2 mm')).toBeVisible();
  await page.getByRole('tab', { name: 'Files' }).tap();
  await expect(getReadyFileRow(page, 'Upper.stl')).toBeVisible();
  await expect(getReadyFileRow(page, 'CT.zip')).toBeVisible();
  expect(await exportPatient(page, testInfo.outputPath('after.zip'))).toEqual(expected);
});

test('restores the directory that "Back up all" wrote', async ({ page }, testInfo) => {
  const expectedStorageUsed = await getStorageUsed(page).textContent();
  await getButton(page, 'Back up all').tap();
  await saveArchive(page, 'Choose a folder', testInfo.outputPath('backup', 'patient.zip'));
  await getButton(page, 'Done').tap();
  await expect(getVisibleText(page, 'Last backup:')).toBeVisible();

  await deleteAllData(page);
  await openSettings(page);
  await expect(getStorageUsed(page)).not.toHaveText(expectedStorageUsed);
  await restorePath(page, 'Choose a folder', testInfo.outputPath('backup'));
  await expect(getStorageUsed(page)).toHaveText(expectedStorageUsed);
});
