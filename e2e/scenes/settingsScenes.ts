import { readFile } from 'node:fs/promises';

import { injectFileFault } from './faults';
import type { Scene } from './scene';
import { createPatient, openSamplePatient, pickFile } from './steps';
import { getButton } from '../support/app';

const ARCHIVE_PATH = 'test/compatibility/v1/archive.zip';
const ARCHIVED_CHART_NUMBER = 'A-2041';

export const SETTINGS_SCENES: Scene[] = [
  {
    name: 'settings',
    initialState: 'empty',
    async run(context) {
      const { page, t, tapButton, tapControl, captureState } = context;
      await tapControl('tab', 'common:tabs.settings');
      await page.getByRole('button', { name: t('settings:probability.label') }).tap();
      await captureState('probability');
      await tapButton('common:actions.close');
      await tapButton('backup:restore.label');
      await captureState('restore-menu');
      const bytes = await readFile(ARCHIVE_PATH);
      await pickFile(context, 'backup:restore.archives', { name: 'archive.zip', bytes });
      await getButton(page, t('common:actions.done')).waitFor();
      await captureState('restored');
      await tapButton('common:actions.done');
      await tapButton('backup:backUp.label');
      await page.getByText(t('backup:backUp.message')).waitFor();
      await captureState('backup');
      await tapButton('common:actions.cancel');
      await tapButton('settings:deleteAll.label');
      await captureState('delete-all');
      await tapButton('common:actions.close');
      await tapButton('settings:about.disclaimer');
      await captureState('disclaimer');
      await tapButton('common:actions.close');
      page.once('dialog', (authenticationPrompt) => authenticationPrompt.accept());
      await tapControl('switch', 'privacy:setting.label');
      await page.getByRole('switch', { checked: true }).waitFor();
      await page.reload();
      await page.getByText(t('privacy:lock.title')).waitFor();
      await captureState('locked');
    },
  },
  {
    name: 'restore',
    initialState: 'empty',
    async run(context) {
      const { page, t, tapButton, tapControl, captureState } = context;
      const bytes = await readFile(ARCHIVE_PATH);
      await createPatient(context, 'Ana Souza', ARCHIVED_CHART_NUMBER);
      if (page.url().includes('/patients/')) await tapButton('common:actions.back');
      await tapControl('tab', 'common:tabs.settings');
      await tapButton('backup:restore.label');
      await pickFile(context, 'backup:restore.archives', { name: 'archive.zip', bytes });
      await page.getByText(t('backup:conflict.title')).waitFor();
      await captureState('conflict');
      await tapButton('backup:conflict.skip');
      await tapButton('common:actions.done');
      await tapButton('backup:restore.label');
      await pickFile(context, 'backup:restore.archives', {
        name: 'archive.zip',
        bytes: bytes.subarray(0, 500),
      });
      await getButton(page, t('common:actions.done')).waitFor();
      await captureState('damaged');
    },
  },
  {
    name: 'export',
    initialState: 'samples',
    async run(context) {
      const { page, tapButton, captureState, capturePendingState } = context;
      await openSamplePatient(context);
      await tapButton('common:actions.more');
      await tapButton('backup:export.label');
      await captureState('options');
      await injectFileFault(page, 'stall');
      await tapButton('backup:export.confirm');
      await page.getByRole('progressbar').waitFor();
      await capturePendingState('progress');
    },
  },
];
