import { truncate, writeFile } from 'node:fs/promises';

import { test } from '@playwright/test';

import { injectFileFault } from './faults';
import { LONG_FILE_NAME } from './longUserTexts';
import type { Scene, SceneContext } from './scene';
import { createPatient, openSamplePatient, pickFile } from './steps';
import { encodeDicomImage } from '../../dev/encoders/encodeDicomImage';
import { getButton } from '../support/app';
import { openFile } from '../support/files';

const LARGE_FILE_SIZE_BYTES = 110_000_000;
const TEXT_FILE = { name: 'Upper arch.stl', bytes: Buffer.from('This is not a model.') };
const OTHER_PATIENT_IMAGE = {
  name: LONG_FILE_NAME,
  bytes: encodeDicomImage({
    columnCount: 2,
    rowCount: 2,
    pixels: new Int16Array(4),
    attributes: { PatientName: 'Lima^Rui', PatientBirthDate: '20100312' },
  }),
};

/** Picks a sparse file by its path, because Playwright accepts no buffer above 50 MB. */
async function pickLargeModel({ page, tapButton }: SceneContext) {
  const path = test.info().outputPath('Lower arch.stl');
  await writeFile(path, '');
  await truncate(path, LARGE_FILE_SIZE_BYTES);
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton('files:import.files');
  await (await fileChooser).setFiles(path);
}

/** Reports the error and loading states of the viewer of the sample file `fileName`. */
async function captureViewerFaults(context: SceneContext, fileName: string) {
  const { page, t, tapButton, tapControl, captureState, capturePendingState } = context;
  await openSamplePatient(context);
  await tapControl('tab', 'patients:detail.files');
  await injectFileFault(page, 'fail');
  await openFile(page, fileName);
  await getButton(page, t('common:actions.retry')).waitFor();
  await captureState('error');
  await injectFileFault(page, 'stall');
  await tapButton('common:actions.retry');
  await page.getByRole('progressbar').waitFor();
  await capturePendingState('loading');
}

export const FILE_SCENES: Scene[] = [
  {
    name: 'import',
    initialState: 'empty',
    async run(context) {
      const { page, t, tapButton, tapControl, captureState, capturePendingState } = context;
      await createPatient(context, 'Ana Souza');
      await tapControl('tab', 'patients:detail.files');
      await captureState('no-files');
      await tapButton('files:import.action');
      await captureState('menu');
      await pickFile(context, 'files:import.files', OTHER_PATIENT_IMAGE);
      await page.getByText(t('files:identity.title')).waitFor();
      await capturePendingState('other-patient');
      await tapButton('files:identity.confirm');
      await tapButton('files:row.menu', { name: OTHER_PATIENT_IMAGE.name });
      await tapButton('common:actions.rename');
      await captureState('rename');
      await tapButton('common:actions.close');
      await tapButton('files:row.menu', { name: OTHER_PATIENT_IMAGE.name });
      await tapButton('files:delete.action');
      await getButton(page, t('common:actions.delete')).waitFor();
      await captureState('delete');
      await tapButton('common:actions.cancel');
      await tapButton('files:import.action');
      await pickLargeModel(context);
      await page.getByText(t('files:largeModel.title')).waitFor();
      await capturePendingState('large-model');
      await tapButton('common:actions.cancel');
      await tapButton('files:import.action');
      await pickFile(context, 'files:import.files', TEXT_FILE);
      await page.getByText(t('files:failure.modelTitle')).waitFor();
      await injectFileFault(page, 'stall');
      await tapButton('files:import.action');
      await pickFile(context, 'files:import.files', TEXT_FILE);
      await page.getByRole('progressbar').waitFor();
      await capturePendingState('progress-and-failure');
    },
  },
  {
    name: 'model-fault',
    initialState: 'samples',
    run: (context) => captureViewerFaults(context, 'Upper arch.stl'),
  },
  {
    name: 'study-fault',
    initialState: 'samples',
    run: (context) => captureViewerFaults(context, 'CBCT'),
  },
];
