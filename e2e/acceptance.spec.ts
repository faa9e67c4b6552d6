import { getSection, startQuickAnalysis, typeLengths, typeWidths } from './support/analyses';
import { getButton, getVisibleText, launchApp } from './support/app';
import { enterBirthDate, getPatientRow, showPatientList } from './support/patients';
import { expect, test } from './support/test';
import { ROUND_SUM_DENTITION } from '../test/builders/dentitions';

test.beforeEach(({ page }) => launchApp(page));

test('1. shows an empty patient list after the disclaimer', async ({ page }) => {
  await expect(getVisibleText(page, 'No patients yet')).toBeVisible();
});

test('2. creates a patient once a future birth date is corrected', async ({ page }) => {
  await getButton(page, 'Add patient').tap();
  await page.getByRole('textbox', { name: 'Name' }).fill('Test A');
  await enterBirthDate(page, '2999-01-01');
  await getButton(page, 'Save').tap();
  await expect(page.getByRole('alert')).toHaveText('The birth date cannot be in the future.');

  await enterBirthDate(page, '2015-06-01');
  await getButton(page, 'Save').tap();
  await expect(page.getByRole('heading', { name: 'Test A' })).toBeVisible();
  await showPatientList(page);
  await expect(getPatientRow(page, 'Test A')).toBeVisible();
});

test('3. predicts from the Moyers row for an incisor sum of 23.0 at 75 %', async ({ page }) => {
  await startQuickAnalysis(page, 'Moyers');
  await typeLengths(page, [5.5, 6, 5.5, 6]);
  await expect(getSection(page, 'Upper prediction')).toContainText('22.6 mm');
  await expect(getSection(page, 'Lower prediction')).toContainText('22.2 mm');
});

test('4. disables Save for a Moyers sum of 31.0', async ({ page }) => {
  await startQuickAnalysis(page, 'Moyers');
  await typeLengths(page, [8, 7.5, 7.5, 8]);
  await expect(getSection(page, 'Incisor sum')).toContainText('Outside table range');
  await expect(getButton(page, 'Save')).toBeDisabled();
});

test('5. reports a mandibular excess for a Bolton overall ratio of 92.00 %', async ({ page }) => {
  await startQuickAnalysis(page, 'Bolton');
  await typeWidths(page, ROUND_SUM_DENTITION);
  await expect(getSection(page, 'Overall ratio')).toContainText(
    /Within norm92\.00\s%.*Mandibular excess0\.7\smm/,
  );
});

test('6. reports a maxillary excess for a Bolton anterior ratio of 75.00 %', async ({ page }) => {
  await startQuickAnalysis(page, 'Bolton');
  await typeWidths(page, ROUND_SUM_DENTITION);
  await expect(getSection(page, 'Anterior ratio')).toContainText(
    /Below −1 SD75\.00\s%.*Maxillary excess1\.4\smm/,
  );
});
