import type { Scene } from './scene';
import { openForm, openSampleFile, openSamplePatient } from './steps';
import { getButton } from '../support/app';

/** Each screen once, with content. */
export const SCREEN_SCENES: Scene[] = [
  {
    name: 'first-launch',
    initialState: 'install',
    async run({ page, t, tapButton, captureState }) {
      await captureState('disclaimer');
      await tapButton('common:disclaimer.accept');
      await page.getByText(t('patients:list.emptyTitle')).waitFor();
      await captureState('no-patients');
      await tapButton('patients:list.add');
      await tapButton('common:actions.save');
      await page.getByRole('alert').waitFor();
      await captureState('invalid-patient');
    },
  },
  {
    name: 'tabs',
    initialState: 'samples',
    async run({ tapButton, tapControl, captureState }) {
      await captureState('patients');
      await tapControl('tab', 'common:tabs.quickAnalysis');
      await captureState('quick-analysis');
      await tapControl('tab', 'common:tabs.settings');
      await captureState('settings');
      await tapButton('settings:about.methods');
      await captureState('methods');
    },
  },
  {
    name: 'record',
    initialState: 'samples',
    async run(context) {
      const { page, tapButton, tapControl, captureState } = context;
      await openSamplePatient(context);
      await captureState('analyses');
      await tapControl('tab', 'patients:detail.files');
      await captureState('files');
      await tapButton('comparison:action');
      await captureState('comparison');
      await tapButton('common:actions.back');
      await page.getByRole('tab', { name: `${context.t('patients:detail.analyses')} ·` }).tap();
      await getButton(page, /^Bolton/)
        .first()
        .tap();
      await captureState('bolton-result');
      await tapButton('common:actions.edit');
      await page.getByRole('textbox').nth(4).tap();
      await captureState('bolton-form');
    },
  },
  {
    name: 'model',
    initialState: 'samples',
    async run(context) {
      const { page, t, tapButton, captureState } = context;
      await openSampleFile(context, 'Upper arch.stl', 'modelViewer:paneLabel');
      await captureState('viewer');
      await tapButton('common:actions.back');
      await tapButton('analyses:new');
      await openForm(context, 'moyers');
      await captureState('empty-form');
      await tapButton('toothMeasurement:measureOnScan');
      await captureState('scan-setup');
      await tapButton('toothMeasurement:setup.start');
      await page.getByRole('img', { name: t('modelViewer:paneLabel') }).waitFor();
      await captureState('first-tooth');
    },
  },
  {
    name: 'study',
    initialState: 'samples',
    async run(context) {
      const { page, t, tapButton, captureState } = context;
      await openSampleFile(context, 'CBCT', 'dicomViewer:planes.axial');
      await captureState('viewer');
      await tapButton('reconstruction:open');
      await page.getByRole('img', { name: t('reconstruction:title') }).waitFor();
      await captureState('reconstruction');
    },
  },
];
