import { getButton, getVisibleText, launchApp } from './support/app';
import { addPatient, getPatientRow, showPatientList } from './support/patients';
import { expect, test } from './support/test';
import { dragFingers } from './support/touch';

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await addPatient(page, 'João Conceição', { chartNumber: '2041', birthDate: '2012-10-01' });
});

test('shows the same birth date after a reload west of UTC', async ({ page }) => {
  await page.reload();
  await getButton(page, 'Edit').tap();

  await expect(getButton(page, 'Birth date: Oct 1, 2012')).toBeVisible();
});

test('deletes a patient by swiping their row', async ({ page }) => {
  await showPatientList(page);
  const row = getPatientRow(page, 'João Conceição');
  await row.tap({ trial: true });
  const { x, y, width } = await row.boundingBox();

  await dragFingers(page, [
    { from: { x: x + width - 20, y: y + 30 }, to: { x: x + 100, y: y + 30 } },
  ]);
  await getButton(page, 'Delete João Conceição').tap();
  await getButton(page, 'Delete').tap();

  await expect(getVisibleText(page, 'No patients yet')).toBeVisible();
});
