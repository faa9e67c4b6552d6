import type { Vector3 } from '@/domain/math/vector3';
import { projectPoint } from '@/rendering/camera/camera';
import { getModelCamera } from '@/rendering/model/modelViews';

import type { Scene, SceneContext } from './scene';
import { createPatient, openForm, pickFile } from './steps';
import { getButton } from '../support/app';
import { createArchFixture } from '../support/toothMeasurement';

const MEASURED_TOOTH_COUNT = 8;

/** A wide window shows the list beside the model instead. */
async function captureListSheet({ page, t, tapButton, captureState }: SceneContext) {
  if (await getButton(page, t('toothMeasurement:list')).isHidden()) return;
  await tapButton('toothMeasurement:list');
  await captureState('list');
  await tapButton('common:actions.close');
}

async function captureRun(context: SceneContext) {
  const { page, t, tapButton, captureState } = context;
  const { file, mesh, details, teeth } = await createArchFixture('upper');
  const camera = getModelCamera([mesh], details, 'occlusal');
  const wholeArchSwitch = page.getByRole('switch', { name: t('toothMeasurement:tools.wholeArch') });

  async function tapPositions(...positions: Vector3[]) {
    await wholeArchSwitch.check();
    const pane = await page.getByRole('img', { name: t('modelViewer:paneLabel') }).boundingBox();
    for (const position of positions) {
      const { x, y } = projectPoint({ camera, size: pane }, position);
      await page.touchscreen.tap(pane.x + x, pane.y + y);
    }
  }

  await createPatient(context, 'Ana Souza');
  await tapButton('analyses:new');
  await openForm(context, 'bolton');
  await tapButton('toothMeasurement:measureOnScan');
  await captureState('no-scans');
  await tapButton('files:import.action');
  await pickFile(context, 'files:import.files', file);
  await tapButton('toothMeasurement:setup.start');
  await page.locator('canvas').waitFor();
  await captureState('first-tooth');

  for (const [index, tooth] of teeth.slice(0, MEASURED_TOOTH_COUNT).entries()) {
    await tapPositions(tooth.distalContact, tooth.mesialContact);
    const nextTitle = t('analyses:tooth.title', { fdi: teeth[index + 1].fdi });
    await page.getByRole('heading', { name: nextTitle }).waitFor();
  }
  await captureState('next-tooth');
  await captureListSheet(context);
  const { distalContact, mesialContact } = teeth[MEASURED_TOOTH_COUNT + 1];
  await tapPositions(distalContact, mesialContact);
  await captureState('wrong-tooth');
  await tapButton('toothMeasurement:conflict.cancel');
  for (let index = MEASURED_TOOTH_COUNT; index < teeth.length; index++) {
    await tapButton('toothMeasurement:tools.skip');
  }
  await captureState('finished');
}

export const TOOTH_MEASUREMENT_SCENES: Scene[] = [
  { name: 'tooth-measurement', initialState: 'empty', run: captureRun },
];
