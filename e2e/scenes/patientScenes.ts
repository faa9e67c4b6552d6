import { injectDatabaseFault } from './faults';
import { LONG_PATIENT_NAME } from './longUserTexts';
import type { Scene } from './scene';
import { createPatient, openForm, openSamplePatient } from './steps';
import { SAMPLE_PATIENTS } from '../../dev/samples/samplePatients';
import { typeLengths } from '../support/analyses';
import { getButton, getVisibleText } from '../support/app';
import { getPatientRow } from '../support/patients';

export const PATIENT_SCENES: Scene[] = [
  {
    name: 'patient',
    initialState: 'samples',
    async run(context) {
      const { page, t, tapButton, captureState, capturePendingState } = context;
      await page.getByRole('searchbox').fill('Oliveira');
      await page.getByText(t('patients:list.noMatchTitle')).waitFor();
      await captureState('no-match');
      await page.getByRole('searchbox').fill('ad');
      await getPatientRow(page, 'Sample Adult').waitFor();
      await captureState('search');
      await openSamplePatient(context);
      await getButton(page, SAMPLE_PATIENTS[0].notes).tap();
      await captureState('notes');
      await tapButton('common:actions.close');
      await tapButton('common:actions.more');
      await captureState('menu');
      await tapButton('patients:delete.action');
      await getButton(page, t('common:actions.delete')).waitFor();
      await captureState('delete');
      await tapButton('common:actions.cancel');
      await tapButton('common:actions.edit');
      await page.getByRole('textbox', { name: t('patients:form.chartNumber') }).fill('2042');
      await tapButton('common:actions.close');
      await captureState('discard');
      await tapButton('common:discard.cancel');
      await page.evaluate(injectDatabaseFault, 'fail');
      await tapButton('common:actions.save');
      await captureState('save-error');
      await page.evaluate(injectDatabaseFault, 'stall');
      await tapButton('common:actions.save');
      await capturePendingState('saving');
    },
  },
  {
    name: 'long-name',
    initialState: 'empty',
    async run(context) {
      const { page, t, tapButton, captureState } = context;
      await createPatient(context, LONG_PATIENT_NAME);
      await captureState('no-analyses');
      await tapButton('comparison:action');
      await captureState('no-comparison');
      await tapButton('common:actions.back');
      await tapButton('analyses:new');
      await captureState('method-menu');
      await openForm(context, 'moyers');
      await typeLengths(page, [6, 5.5, 5.5, 6]);
      await tapButton('common:actions.save');
      await getButton(page, t('common:actions.delete')).waitFor();
      await captureState('saved');
      await page.goto('/');
      await getPatientRow(page, LONG_PATIENT_NAME).waitFor();
      await captureState('list');
      await getPatientRow(page, LONG_PATIENT_NAME).tap();
      await tapButton('common:actions.more');
      await tapButton('patients:delete.action');
      await getButton(page, t('common:actions.delete')).waitFor();
      await captureState('delete');
      await page.evaluate(injectDatabaseFault, 'fail');
      await tapButton('common:actions.delete');
      await page.getByText(t('common:deleteError')).waitFor();
      await captureState('delete-error');
      await page.getByText(t('common:deleteError')).waitFor({ state: 'hidden' });
      await captureState('load-error');
    },
  },
  {
    name: 'unavailable',
    initialState: 'samples',
    async run({ page, t, captureState, capturePendingState }) {
      const row = getPatientRow(page, 'Sample Crowding');
      await row.waitFor();
      await page.evaluate(injectDatabaseFault, 'stall');
      await row.tap();
      await capturePendingState('loading');
      await page.goto('/analyses/deleted');
      await getVisibleText(page, t('common:notFound.title')).waitFor();
      await captureState('not-found');
    },
  },
];
