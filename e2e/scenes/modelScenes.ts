import { importAndOpenFile } from './importAndOpenFile';
import type { Scene } from './scene';
import { openSampleFile, tapPane } from './steps';
import { encodeBinaryStl } from '../../dev/encoders/encodeStl';
import { dragFingers } from '../support/touch';
import { getOverlayPoints } from '../support/viewer';

const TRIANGLE = { name: 'Scan.stl', bytes: encodeBinaryStl([0, 0, 0, 20, 0, 0, 10, 16, 0]) };

export const MODEL_SCENES: Scene[] = [
  {
    name: 'model-tools',
    initialState: 'samples',
    async run(context) {
      const { tapButton, tapControl, captureState } = context;
      await openSampleFile(context, 'Lower arch.stl', 'modelViewer:paneLabel');
      await tapButton('viewer:tools.saved');
      await captureState('no-measurements');
      await tapButton('common:actions.close');
      await tapButton('modelViewer:settings.title');
      await captureState('scan-settings');
      await tapButton('modelViewer:orientation.title');
      await captureState('orientation');
      await tapButton('common:actions.cancel');
      await tapControl('switch', 'viewer:tools.views');
      await tapControl('switch', 'modelViewer:arch.upper');
      await captureState('both-arches');
      await tapControl('switch', 'viewer:tools.measure');
      await tapPane(context, 'modelViewer:paneLabel', [
        [0.4, 0.5],
        [0.6, 0.5],
      ]);
      await captureState('distance');

      const pane = context.page.getByRole('img', { name: context.t('modelViewer:paneLabel') });
      const [box, [point]] = [await pane.boundingBox(), await getOverlayPoints(pane)];
      const from = { x: box.x + point.x, y: box.y + point.y };
      await dragFingers(context.page, [{ from, to: { ...from, x: from.x - 20 } }], () =>
        captureState('magnifier'),
      );
      await tapButton('common:actions.back');
      await captureState('unsaved-distance');
    },
  },
  {
    name: 'model-unrecognized',
    initialState: 'empty',
    async run(context) {
      await importAndOpenFile(context, TRIANGLE);
      await context.tapControl('switch', 'modelViewer:wireframe');
      await context.captureState('wireframe');
    },
  },
];
