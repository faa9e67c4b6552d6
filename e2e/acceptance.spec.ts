import { getButton, getVisibleText, launchApp } from './support/app';
import { enterBirthDate, getPatientRow, showPatientList } from './support/patients';
import { expect, test } from './support/test';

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
