import { expect } from '@playwright/test';

import type { AnalysisType } from '@/helpers/analyses/analysisMethods';

import type { SceneContext } from './scene';
import { SAMPLE_PATIENTS } from '../../dev/samples/samplePatients';
import { openFile } from '../support/files';
import { getPatientRow } from '../support/patients';

export const SAMPLE_PATIENT_NAME = SAMPLE_PATIENTS[0].name;

export async function openSamplePatient({ page }: SceneContext) {
  await getPatientRow(page, SAMPLE_PATIENT_NAME).tap();
  await page.getByRole('heading', { name: SAMPLE_PATIENT_NAME }).waitFor();
}

export async function openSampleFile(context: SceneContext, fileName: string, paneKey: string) {
  const { page, t, tapControl } = context;
  await openSamplePatient(context);
  await tapControl('tab', 'patients:detail.files');
  await openFile(page, fileName);
  await page.getByRole('img', { name: t(paneKey), exact: true }).waitFor();
  await page.locator('canvas').waitFor();
}

export async function createPatient(
  { page, t, tapButton }: SceneContext,
  name: string,
  chartNumber = '',
) {
  await tapButton('patients:list.add');
  await page.getByRole('textbox', { name: t('patients:form.name'), exact: true }).fill(name);
  await page.getByRole('textbox', { name: t('patients:form.chartNumber') }).fill(chartNumber);
  await tapButton('common:actions.save');
  await page.getByRole('heading', { name }).waitFor();
}

/** Chooses `type` in Quick analysis or in the New analysis menu. */
export async function openForm({ page, tapButton }: SceneContext, type: AnalysisType) {
  await tapButton(`analyses:${type}.name`);
  await expect(page.getByRole('textbox').first()).toBeFocused();
}

/** Taps the button `key`, and answers the file picker that it opens with `file`. */
export async function pickFile(
  { page, tapButton }: SceneContext,
  key: string,
  { name, bytes }: { name: string; bytes: Uint8Array },
) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(key);
  const buffer = Buffer.from(bytes);
  await (await fileChooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

/** Taps the pane `paneKey` at each [x, y], given as fractions of its size. */
export async function tapPane({ page, t }: SceneContext, paneKey: string, points: number[][]) {
  const pane = await page.getByRole('img', { name: t(paneKey), exact: true }).boundingBox();
  for (const [x, y] of points) {
    await page.touchscreen.tap(pane.x + x * pane.width, pane.y + y * pane.height);
  }
}
