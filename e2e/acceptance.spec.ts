import {
  addMoyersAnalysis,
  getSection,
  startQuickAnalysis,
  typeLengths,
  typeWidths,
} from './support/analyses';
import { getButton, getVisibleText, launchApp } from './support/app';
import { importFiles, getReadyFileRow, listStoredFiles } from './support/files';
import {
  getDraftDistance,
  measureSquares,
  openSquares,
  preloadModelViewer,
  SQUARE_DISTANCE_PATTERN,
} from './support/models';
import { expectRegion, isSurface } from './support/panePixels';
import { addPatient, enterBirthDate, getPatientRow, showPatientList } from './support/patients';
import { getStorageUsed, openSettings } from './support/settings';
import {
  dragAcross,
  encodeSphereWith120Slices,
  enterThreshold,
  getAxialLinePositions,
  openReconstruction,
  openStudy,
} from './support/studies';
import { expect, test } from './support/test';
import { ROUND_SUM_DENTITION } from '../test/builders/dentitions';
import { TEXT_FILE, TRIANGLE_STL } from '../test/builders/importFiles';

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

test('7. renders and measures an STL model that is imported offline', async ({ page, context }) => {
  await addPatient(page, 'Test A');
  await preloadModelViewer(page);
  await context.setOffline(true);

  await openSquares(page);
  await measureSquares(page);
  await expect(getDraftDistance(page)).toHaveText(SQUARE_DISTANCE_PATTERN);
});

test('8. fails a text file that was renamed to .stl', async ({ page }) => {
  await addPatient(page, 'Test A');
  await importFiles(page, [{ name: 'notes.stl', bytes: TEXT_FILE }]);

  await expect(getVisibleText(page, /^Failed/)).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('Could not read this model');
});

test('9. moves the crosshair in the other panes with the axial slider', async ({ page }) => {
  await openStudy(page, encodeSphereWith120Slices());
  await expect(getVisibleText(page, '61 / 120')).toBeVisible();
  const [coronalY, sagittalY] = await getAxialLinePositions(page);

  await dragAcross(page.getByRole('slider', { name: 'Axial: slice' }), 0.5, 1);
  await expect(getVisibleText(page, '120 / 120')).toBeVisible();
  const [movedCoronalY, movedSagittalY] = await getAxialLinePositions(page);
  expect(movedCoronalY).toBeLessThan(coronalY);
  expect(movedSagittalY).toBeLessThan(sagittalY);
});

test('10. rebuilds a larger surface when the threshold is lowered to 200 HU', async ({ page }) => {
  await openStudy(page, encodeSphereWith120Slices());
  const pane = await openReconstruction(page);
  await expectRegion(pane, isSurface, { width: 28, height: 28 });
  await enterThreshold(page, 200);
  await expectRegion(pane, isSurface, { width: 32, height: 32 });
});

test('11. deletes a patient with 2 analyses and 1 file, and frees the storage', async ({
  page,
}) => {
  await addPatient(page, 'Test A');
  await addMoyersAnalysis(page);
  await addMoyersAnalysis(page);
  await importFiles(page, [{ name: 'upper.stl', bytes: TRIANGLE_STL }]);
  await expect(getReadyFileRow(page, 'upper.stl')).toBeVisible();
  await showPatientList(page);
  await openSettings(page);
  await expect(getStorageUsed(page)).toContainText(/[1-9]/);
  expect(await listStoredFiles(page)).toContain('original.stl');

  await page.getByRole('tab', { name: 'Patients' }).tap();
  await getPatientRow(page, 'Test A').tap();
  await getButton(page, 'More actions').tap();
  await getButton(page, 'Delete patient').tap();
  await expect(getVisibleText(page, /2 analyses and 1 file/)).toBeVisible();
  await getButton(page, 'Delete').tap();
  await expect(getVisibleText(page, 'No patients yet')).toBeVisible();
  await openSettings(page);
  await expect(getStorageUsed(page)).toHaveAccessibleName(/: 0\sB$/);
  expect(await listStoredFiles(page)).toEqual([]);
});

test('12. changes all labels and the decimal separator on a switch to Spanish', async ({
  page,
}) => {
  await addPatient(page, 'Test A');
  await addMoyersAnalysis(page);
  await showPatientList(page);
  await openSettings(page);
  await page.getByRole('radio', { name: 'Español' }).tap();
  await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Análisis rápido' })).toBeVisible();

  await page.getByRole('tab', { name: 'Pacientes' }).tap();
  await getPatientRow(page, 'Test A').tap();
  await expect(getButton(page, 'Nuevo análisis')).toBeVisible();
  await expect(getVisibleText(page, /22,6\smm.*22,2\smm/)).toBeVisible();
});
