import { getLengthInput, getSection, saveAnalysis, startAnalysis } from './support/analyses';
import { getButton, launchApp } from './support/app';
import { importFiles } from './support/files';
import { getModelPane } from './support/models';
import { addPatient } from './support/patients';
import { expect, test } from './support/test';
import {
  createArchFixture,
  measureTeeth,
  startCountingTaps,
  startUpperArchRun,
  tapInWholeArchView,
} from './support/toothMeasurement';
import { getOverlayPoints } from './support/viewer';
import type { RigidPose } from '../dev/samples/arch/generateArch';

const POSES: Record<string, RigidPose> = {
  'upside-down': { rotationAxis: [0, 1, 0], rotationRadians: Math.PI, translationMm: [0, 0, 0] },
  'y-up': { rotationAxis: [1, 0, 0], rotationRadians: -Math.PI / 2, translationMm: [0, 40, 0] },
  oblique: { rotationAxis: [1, 2, 3], rotationRadians: 2.2, translationMm: [150, -80, 30] },
};

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await addPatient(page, 'Test A');
});

test('measures two scans into a saved Bolton analysis in at most 56 taps', async ({ page }) => {
  const upper = await createArchFixture('upper');
  const lower = await createArchFixture('lower');
  await startAnalysis(page, 'Bolton');
  const getTapCount = await startCountingTaps(page);

  await getButton(page, 'Measure on scan').tap();
  await importFiles(page, [upper.file, lower.file]);
  await expect(page.getByRole('radio', { checked: true })).toHaveText([/upper/, /lower/]);
  await getButton(page, 'Start measuring').tap();
  await measureTeeth(page, upper);
  await measureTeeth(page, lower);
  await expect(page.getByRole('heading', { name: 'All measured' })).toBeVisible();
  await getButton(page, 'Use widths').tap();

  for (const { fdi, widthMm } of [...upper.teeth, ...lower.teeth]) {
    const acceptedTexts = [-0.1, 0, 0.1].map((errorMm) => (widthMm + errorMm).toFixed(1));
    await expect(getLengthInput(page, `Tooth ${fdi}`)).toHaveValue(
      new RegExp(`^(${acceptedTexts.join('|')})$`),
    );
  }
  await saveAnalysis(page);
  await expect(getSection(page, 'Measured on scan')).toContainText(/upper\.stl.*lower\.stl/);
  expect(await getTapCount()).toBeLessThanOrEqual(56);
});

for (const [poseName, pose] of Object.entries(POSES)) {
  test(`shows tooth 16 on the patient's right in the ${poseName} pose`, async ({ page }) => {
    const upper = await startUpperArchRun(page, pose);
    await measureTeeth(page, { ...upper, teeth: upper.teeth.slice(0, 1) });
    await expect(page.getByText(/^Tooth 16 · 10\.[234]/)).toBeVisible();

    await page.getByRole('switch', { name: 'Whole arch' }).check();
    const pane = getModelPane(page);
    const { x: paneX, width } = await pane.boundingBox();
    const rightMark = await pane.getByText('R', { exact: true }).boundingBox();
    const [toothPoint] = await getOverlayPoints(pane);
    expect(rightMark.x - paneX).toBeLessThan(width / 2);
    expect(toothPoint.x).toBeLessThan(width * 0.4);
  });
}

test('refuses a width above 15.0 mm', async ({ page }) => {
  const upper = await startUpperArchRun(page);
  const [molar, premolar] = upper.teeth;
  await tapInWholeArchView(page, upper, [molar.distalContact, premolar.mesialContact]);

  await expect(page.getByRole('alert')).toContainText('is outside 2.0 to 15.0 mm');
  await expect(getButton(page, 'Use widths')).toBeDisabled();
});

test('asks before keeping points on the opposite side of the arch', async ({ page }) => {
  const upper = await startUpperArchRun(page);
  const leftMolar = upper.teeth.at(-1);
  await tapInWholeArchView(page, upper, [leftMolar.distalContact, leftMolar.mesialContact]);
  await expect(page.getByRole('dialog')).toContainText('Tooth 16 is on the patient’s right');

  await getButton(page, 'Keep points').tap();
  await expect(page.getByRole('heading', { name: 'Tooth 15' })).toBeVisible();
});
