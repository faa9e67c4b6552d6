import { getButton, getVisibleText, launchApp } from './support/app';
import { getReadyFileRow, importFiles, listStoredFiles } from './support/files';
import { addPatient, getPatientRow } from './support/patients';
import { expect, test } from './support/test';
import { encodeDicomImage } from '../dev/encoders/encodeDicomImage';

test.beforeEach(({ page }) => launchApp(page));

test('fails an import that a restart interrupts, and deletes its files', async ({ page }) => {
  const bytes = encodeDicomImage({
    columnCount: 2,
    rowCount: 2,
    pixels: new Int16Array(4),
    attributes: { PatientName: 'Lima^Rui' },
  });
  await addPatient(page, 'Ana Souza');
  await importFiles(page, [{ name: 'image.dcm', bytes }]);
  await expect(getButton(page, 'Attach')).toBeVisible();
  await page.reload();
  await page.getByRole('tab', { name: 'Files' }).tap();

  await expect(getVisibleText(page, 'Arcada was closed during the import')).toBeVisible();
  expect(await listStoredFiles(page)).toEqual([]);
});

test('hides the sample control while a sheet is open', async ({ page }) => {
  await expect(getButton(page, 'Load sample patients')).toBeVisible();
  await getButton(page, 'Add patient').tap();

  await expect(getButton(page, 'Load sample patients')).toBeHidden();
});

test('loads the sample patients and their files through the importers', async ({ page }) => {
  await getButton(page, 'Load sample patients').tap({ timeout: 120_000 });
  await getPatientRow(page, 'Sample Adolescent').tap({ timeout: 120_000 });
  await page.getByRole('tab', { name: 'Files' }).tap();

  for (const text of ['· Upper arch', '· Lower arch', '120 slices', 'DICOM image']) {
    await expect(getReadyFileRow(page, text)).toBeVisible();
  }
});
