import { zipSync } from 'fflate';

import { importAndOpenFile } from './importAndOpenFile';
import type { Scene } from './scene';
import { openSampleFile, tapPane } from './steps';
import { encodePhantom, STACK_WITH_GAP } from '../../test/builders/phantoms';
import { buildMultiFrameImage } from '../../test/builders/studies';
import { getButton } from '../support/app';
import { getGradedSphereValue } from '../support/studies';

const LINE_POINTS = [
  [0.3, 0.5],
  [0.7, 0.5],
];

export const STUDY_SCENES: Scene[] = [
  {
    name: 'study-tools',
    initialState: 'samples',
    async run(context) {
      const { tapButton, tapControl, captureState } = context;
      await openSampleFile(context, 'CBCT', 'dicomViewer:planes.axial');
      await tapControl('switch', 'dicomViewer:tools.window');
      await captureState('window');
      await tapControl('switch', 'viewer:tools.measure');
      await tapPane(context, 'dicomViewer:planes.axial', LINE_POINTS);
      await captureState('distance');
      await tapButton('common:actions.save');
      await captureState('save-distance');
    },
  },
  {
    name: 'study-with-gap',
    initialState: 'empty',
    async run(context) {
      const { page, t, tapButton, tapControl, captureState } = context;
      const slices = encodePhantom(STACK_WITH_GAP, getGradedSphereValue);
      await importAndOpenFile(context, { name: 'CT', bytes: zipSync({ ...slices }) });
      await tapButton('dicomViewer:enlarge', { pane: t('dicomViewer:planes.coronal') });
      await tapControl('switch', 'viewer:tools.measure');
      await captureState('enlarged');
      await tapPane(context, 'dicomViewer:planes.coronal', LINE_POINTS);
      await tapButton('common:actions.save');
      await getButton(page.getByRole('dialog'), t('common:actions.save')).tap();
      await tapButton('viewer:tools.saved');
      await captureState('saved-measurements');
    },
  },
  {
    name: 'study-without-geometry',
    initialState: 'empty',
    async run(context) {
      await importAndOpenFile(context, { name: 'Export', bytes: buildMultiFrameImage(4) });
      await context.captureState('notices');
    },
  },
  {
    name: 'radiograph',
    initialState: 'samples',
    async run(context) {
      await openSampleFile(context, 'Panoramic', 'dicomViewer:image');
      await context.captureState('viewer');
      await context.tapControl('switch', 'viewer:tools.measure');
      await tapPane(context, 'dicomViewer:image', LINE_POINTS);
      await context.captureState('distance');
    },
  },
  {
    name: 'reconstruction-tools',
    initialState: 'samples',
    async run(context) {
      const { page, tapButton, tapControl, captureState } = context;
      await openSampleFile(context, 'CBCT', 'dicomViewer:planes.axial');
      await tapButton('reconstruction:open');
      await tapControl('switch', 'reconstruction:xRay');
      await captureState('x-ray');
      await page.getByRole('button', { name: context.t('reconstruction:threshold.label') }).tap();
      await page.getByRole('textbox').fill('9000');
      await captureState('threshold');
      await tapButton('reconstruction:threshold.rebuild');
      await captureState('no-surface');
    },
  },
];
