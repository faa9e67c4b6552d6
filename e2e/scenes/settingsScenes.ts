import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { MANIFEST_ENTRY_NAME } from '@/domain/backup/archiveManifest';

import { injectFileFault } from './faults';
import type { Scene } from './scene';
import { createPatient, openSamplePatient, pickFile } from './steps';
import { getButton } from '../support/app';
import { getPatientRow } from '../support/patients';

const ARCHIVE_PATH = 'test/compatibility/v1/archive.zip';
const ARCHIVED_PATIENT_NAME = 'Inês Araújo';
const ARCHIVED_CHART_NUMBER = 'A-2041';

/** Returns `archiveBytes` with each analysis twice, one of an unknown method, and no conflict. */
function addAnalysesToArchive(archiveBytes: Uint8Array) {
  const entries = unzipSync(archiveBytes);
  const manifest = JSON.parse(strFromU8(entries[MANIFEST_ENTRY_NAME]));
  // The latest analysis is the first row, which the list renders in every window size.
  const createdAt = new Date().toISOString();
  const unreadableAnalysis = { ...manifest.analyses[0], type: 'unknown', createdAt };
  const addedAnalyses = [...manifest.analyses, unreadableAnalysis];
  manifest.analyses.push(...addedAnalyses.map((analysis) => ({ ...analysis, id: randomUUID() })));
  manifest.patient.chartNumber = null;
  return zipSync({ ...entries, [MANIFEST_ENTRY_NAME]: strToU8(JSON.stringify(manifest)) });
}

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
      await tapButton('files:import.directory');
      await getButton(page, t('common:actions.done')).waitFor();
      await captureState('backup-summary');
      await tapButton('common:actions.done');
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
      await tapButton('common:actions.done');
      await tapButton('backup:restore.label');
      await pickFile(context, 'backup:restore.archives', {
        name: 'archive.zip',
        bytes: addAnalysesToArchive(bytes),
      });
      await tapButton('common:actions.done');
      await tapControl('tab', 'common:tabs.patients');
      await getPatientRow(page, ARCHIVED_PATIENT_NAME).tap();
      await page.getByText(t('analyses:list.unreadableTitle')).waitFor();
      await captureState('unreadable-analysis');
      await tapButton('comparison:action');
      await page.getByRole('radiogroup', { name: t('comparison:method') }).waitFor();
      await captureState('comparison-methods');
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
