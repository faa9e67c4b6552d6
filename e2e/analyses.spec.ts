import {
  getLengthInput,
  getSection,
  saveAnalysis,
  startAnalysis,
  startQuickAnalysis,
  tapKeypad,
  typeLengths,
} from './support/analyses';
import { getButton, getVisibleText, launchApp } from './support/app';
import { addPatient } from './support/patients';
import { expect, test } from './support/test';
import { REAL_DENTITION, toKeypadDigits } from '../test/builders/dentitions';

test.beforeEach(({ page }) => launchApp(page));

test('keeps the three analyses of a real dentition after a reload', async ({ page }) => {
  await addPatient(page, 'Ana Souza');
  await startAnalysis(page, 'Bolton');
  await tapKeypad(page, toKeypadDigits(REAL_DENTITION));
  await saveAnalysis(page);
  await getButton(page, 'Back').tap();
  await startAnalysis(page, 'Moyers');
  await tapKeypad(page, '60515561');
  await saveAnalysis(page);
  await getButton(page, 'Back').tap();
  await startAnalysis(page, 'Wolford');
  await getButton(page, 'Copy from last Bolton').tap();
  await saveAnalysis(page);

  await page.reload();
  await expect(getSection(page, 'Cross-check on sums')).toContainText(/−0\.6\smm.*−0\.4\smm/);
  await getButton(page, 'Back').tap();
  await expect(getVisibleText(page, 'Upper 22.3 mm · lower 21.9 mm at 75 %')).toBeVisible();
  await getButton(page, /^Bolton/).tap();
  await expect(getSection(page, 'Anterior ratio')).toContainText(/77\.92.*Mandibular excess0\.3/);
  await expect(getSection(page, 'Overall ratio')).toContainText(/91\.27.*No excess/);
});

test('takes caliper readings that end in Enter, CR+LF or Tab', async ({ page }) => {
  await startQuickAnalysis(page, 'Moyers');
  await page.keyboard.type('6,04\n\n5,15\n5.49 mm');
  await page.keyboard.press('Tab');
  await page.keyboard.type('6,13\n');
  for (const [fdi, text] of [
    [42, '6.0'],
    [41, '5.2'],
    [31, '5.5'],
    [32, '6.1'],
  ] as const) {
    await expect(getLengthInput(page, `Tooth ${fdi}`)).toHaveValue(text);
  }
});

test('replaces a tapped width with the next reading', async ({ page }) => {
  await startQuickAnalysis(page, 'Moyers');
  await typeLengths(page, [6, 5.5]);
  await getLengthInput(page, 'Tooth 42').tap();
  await page.keyboard.type('5,83\n');
  await expect(getLengthInput(page, 'Tooth 42')).toHaveValue('5.8');
});

test('refocuses the active tooth when leaving the form is cancelled', async ({ page }) => {
  await startQuickAnalysis(page, 'Moyers');
  await typeLengths(page, [6]);
  await getButton(page, 'Back').tap();
  await getButton(page, 'Keep editing').tap();
  await expect(getLengthInput(page, 'Tooth 41')).toBeFocused();
});

test('shows the incisors and all four quadrants when a Moyers entry ends', async ({ page }) => {
  await startQuickAnalysis(page, 'Moyers');
  await typeLengths(page, [6, 5.5, 5.5, 6, 23.4, 22.6, 21.5]);
  await expect(getLengthInput(page, 'Lower left space')).toBeInViewport({ ratio: 0.99 });
  await tapKeypad(page, '208');
  await expect(getVisibleText(page, 'Patient’s right')).toBeInViewport();
  for (const input of await page.getByRole('textbox').all()) {
    await expect(input).toBeInViewport({ ratio: 0.99 });
  }
});

test('keeps the active tooth in view through a rotation', async ({ page }) => {
  await startQuickAnalysis(page, 'Bolton');
  await typeLengths(page, Array(23).fill(8));
  await expect(getLengthInput(page, 'Tooth 36')).toBeInViewport({ ratio: 0.99 });

  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width: height, height: width });
  await tapKeypad(page, '8');
  await expect(getLengthInput(page, 'Tooth 36')).toHaveValue('8');
  await expect(getLengthInput(page, 'Tooth 36')).toBeInViewport({ ratio: 0.99 });
});
