import type { Page } from '@playwright/test';

import { LANGUAGES } from '@/domain/settings/settings';
import { readAnalysis } from '@/helpers/analyses/analysis';
import { ANALYSIS_TYPES } from '@/helpers/analyses/analysisMethods';
import { LOCALIZERS } from '@/i18n/localizer';
import { createAnalysisReport } from '@/reports/createAnalysisReport';

import {
  addMoyersAnalysis,
  getSection,
  saveAnalysis,
  startAnalysis,
  typeLengths,
} from './support/analyses';
import { getButton, getVisibleText, launchApp } from './support/app';
import { listStoredFiles } from './support/files';
import { addPatient, getPatientRow, showPatientList } from './support/patients';
import { deleteAllData, openSettings, restoreFixtureArchive } from './support/settings';
import { expect, test } from './support/test';
import { addScanSources, buildAnalysis, SPACES_MM } from '../test/builders/analyses';
import { buildWidths } from '../test/builders/dentitions';
import { buildPatient } from '../test/builders/records';

async function countPdfPages(page: Page, format: string) {
  const pdf = await page.pdf({ format });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
}

test('shares a report that shows the name as typed', async ({ page }) => {
  const name = '<b>Ana & "Zé"</b>';
  await launchApp(page);
  await addPatient(page, name);
  await addMoyersAnalysis(page);
  await getButton(page, /^Moyers/).tap();
  await getButton(page, 'Share').tap();

  const report = page.frameLocator('#printFrame').locator('body');
  await expect(report).toContainText(name);
  await expect(report).toContainText('Upper prediction 22.6 mm');
});

test('fits the longest report of each method and language on one page', async ({ page }) => {
  const patient = buildPatient({
    name: 'Fernández '.repeat(10),
    chartNumber: '8'.repeat(40),
    birthDate: '2012-10-01',
  });
  const scanName = 'Escaneo 3D'.repeat(10);
  const asymmetricArch = [11, 7, 7, 8, 6, 6, 7, 7, 9, 8, 8, 12];
  const options = {
    widths: buildWidths(asymmetricArch, asymmetricArch),
    spacesMm: SPACES_MM,
    probability: 80,
    updatedAt: '2026-04-05T14:30:00.000Z',
  };

  for (const type of ANALYSIS_TYPES) {
    const analysis = readAnalysis(
      addScanSources(buildAnalysis(patient.id, type, options), [scanName, scanName]),
    );
    for (const language of LANGUAGES) {
      await page.setContent(createAnalysisReport(LOCALIZERS[language], analysis, patient).html);
      const pageCounts = [await countPdfPages(page, 'A4'), await countPdfPages(page, 'Letter')];
      expect(pageCounts, `${type} in ${language}`).toEqual([1, 1]);
    }
  }
});

test('compares two analyses, oldest first, and marks the changed tooth', async ({ page }) => {
  await launchApp(page);
  await addPatient(page, 'Ana Souza');
  await addMoyersAnalysis(page);
  await startAnalysis(page, 'Moyers');
  await typeLengths(page, [6, 5.5, 5.5, 6.5]);
  await saveAnalysis(page);
  await getButton(page, 'Back').tap();
  await getButton(page, 'Compare').tap();

  await expect(getSection(page, 'Results').getByLabel('Upper prediction')).toHaveAccessibleName(
    /Earlier 22\.6 · Later 22\.9 · Change \+0\.3/,
  );
  await expect(page.getByRole('img', { name: /^Tooth.*marked/ })).toHaveAccessibleName(
    'Tooth 32: +0.5 · marked',
  );
});

test('deletes all records, files and settings, and returns to first launch', async ({ page }) => {
  await launchApp(page);
  await page.goto('/settings');
  await restoreFixtureArchive(page);
  await page.getByRole('radio', { name: 'Dark' }).tap();
  await page.getByRole('tab', { name: 'Patients' }).tap();
  await getPatientRow(page, 'Inês Araújo').tap();
  await expect(page.getByRole('heading', { name: 'Inês Araújo' })).toBeVisible();
  await showPatientList(page);

  await openSettings(page);
  await deleteAllData(page);
  await expect(page).toHaveURL('/');
  await page.reload();
  await expect(getVisibleText(page, 'No patients yet')).toBeVisible();
  expect(await listStoredFiles(page)).toEqual([]);
  await openSettings(page);
  await expect(page.getByRole('radio', { name: 'System' })).toBeChecked();
});
