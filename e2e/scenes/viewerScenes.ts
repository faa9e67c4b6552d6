import { projectPoint } from '@/rendering/camera/camera';
import { getModelCamera } from '@/rendering/model/modelViews';

import type { Scene } from './scene';
import { openSampleFile, tapPane } from './steps';
import { createArchFixture } from '../support/toothMeasurement';

const MEASURED_TOOTH_COUNT = 8;

export const VIEWER_SCENES: Scene[] = [
  {
    name: 'model-tools',
    initialState: 'samples',
    async run(context) {
      const { page, t, tapButton, tapControl, captureState } = context;
      await openSampleFile(context, 'Lower arch.stl', 'modelViewer:paneLabel');
      await tapButton('viewer:tools.saved');
      await captureState('no-measurements');
      await tapButton('common:actions.close');
      await tapButton('modelViewer:settings.title');
      await captureState('scan-settings');
      await tapButton('common:actions.close');
      await tapControl('switch', 'viewer:tools.views');
      await page.getByText(t('viewer:views.front'), { exact: true }).tap();
      await tapControl('switch', 'modelViewer:arch.upper');
      await captureState('both-arches');
      await tapControl('switch', 'viewer:tools.measure');
      await tapPane(context, 'modelViewer:paneLabel', [
        [0.4, 0.5],
        [0.6, 0.5],
      ]);
      await captureState('distance');
    },
  },
  {
    name: 'tooth-measurement',
    initialState: 'samples',
    async run(context) {
      const { page, t, tapButton, captureState } = context;
      const { mesh, details, teeth } = await createArchFixture('upper');
      await openSampleFile(context, 'Upper arch.stl', 'modelViewer:paneLabel');
      await tapButton('toothMeasurement:title');
      await tapButton('analyses:bolton.name');
      await tapButton('toothMeasurement:setup.start');
      const wholeArchSwitch = page.getByRole('switch', {
        name: t('toothMeasurement:tools.wholeArch'),
      });
      await wholeArchSwitch.check();
      const pane = await page.getByRole('img', { name: t('modelViewer:paneLabel') }).boundingBox();
      const viewport = { camera: getModelCamera([mesh], details, 'occlusal'), size: pane };
      for (const [index, tooth] of teeth.slice(0, MEASURED_TOOTH_COUNT).entries()) {
        for (const contact of [tooth.distalContact, tooth.mesialContact]) {
          const { x, y } = projectPoint(viewport, contact);
          await page.touchscreen.tap(pane.x + x, pane.y + y);
        }
        const nextTitle = t('analyses:tooth.title', { fdi: teeth[index + 1].fdi });
        await page.getByRole('heading', { name: nextTitle }).waitFor();
        await wholeArchSwitch.check();
      }
      await captureState('whole-arch');
    },
  },
  {
    name: 'study-tools',
    initialState: 'samples',
    async run(context) {
      const { tapButton, tapControl, captureState } = context;
      await openSampleFile(context, 'CBCT', 'dicomViewer:planes.axial');
      await tapControl('switch', 'dicomViewer:tools.window');
      await captureState('window');
      await tapControl('switch', 'viewer:tools.measure');
      await tapPane(context, 'dicomViewer:planes.axial', [
        [0.3, 0.5],
        [0.7, 0.5],
      ]);
      await captureState('distance');
      await tapButton('common:actions.save');
      await captureState('save-distance');
    },
  },
  {
    name: 'radiograph',
    initialState: 'samples',
    async run(context) {
      await openSampleFile(context, 'Panoramic', 'dicomViewer:image');
      await context.captureState('viewer');
    },
  },
];
