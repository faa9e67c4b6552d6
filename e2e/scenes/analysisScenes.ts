import { injectDatabaseFault, injectPrintFault } from './faults';
import type { Scene, SceneContext } from './scene';
import { createPatient, openForm, openSamplePatient } from './steps';
import { getSection, typeLengths } from '../support/analyses';
import { getButton } from '../support/app';

const UPPER_WIDTHS_MM = [6.7, 7.1, 7.8, 6, 8.6, 8.6, 6.1, 7.8, 7, 6.8];

async function discardForm({ tapButton }: SceneContext) {
  await tapButton('common:actions.back');
  await tapButton('common:discard.confirm');
}

async function saveForm({ page, t, tapButton }: SceneContext) {
  await tapButton('common:actions.save');
  await getButton(page, t('common:actions.share')).waitFor();
}

function scrollToSection({ page, t }: SceneContext, titleKey: string) {
  return getSection(page, t(titleKey)).evaluate((section) => section.scrollIntoView());
}

export const ANALYSIS_SCENES: Scene[] = [
  {
    name: 'quick-analysis',
    initialState: 'samples',
    async run(context) {
      const { page, tapButton, tapControl, captureState } = context;
      await tapControl('tab', 'common:tabs.quickAnalysis');
      await openForm(context, 'bolton');
      await typeLengths(page, [10.4, 6.7, 7.1, 7.8, 6, 8.6, 8.6, 7.9, 18]);
      await captureState('invalid-width');
      await scrollToSection(context, 'analyses:bolton.ratio.anterior');
      await captureState('pending-results');
      await discardForm(context);
      await openForm(context, 'moyers');
      await typeLengths(page, [8, 7.5, 7.5, 8]);
      await captureState('outside-table');
      await page.getByRole('textbox').first().tap();
      await typeLengths(page, [6, 5.5, 5.5, 6, 23.4, 22.6, 21.5, 20.8]);
      await page.getByRole('textbox').first().tap();
      await captureState('moyers-form');
      await tapButton('common:actions.save');
      await captureState('patient-picker');
      await page.getByRole('searchbox').fill('Oliveira');
      await page.getByText(/Oliveira/).waitFor();
      await captureState('no-patient-match');
    },
  },
  {
    name: 'analysis',
    initialState: 'samples',
    async run(context) {
      const { page, tapButton, captureState } = context;
      await openSamplePatient(context);
      await getButton(page, /^Moyers/).tap();
      await captureState('moyers-result');
      await tapButton('common:actions.delete');
      await captureState('delete');
      await tapButton('common:actions.cancel');
      await tapButton('common:actions.back');
      await getButton(page, /^Wolford/).tap();
      await captureState('wolford-result');
      await scrollToSection(context, 'analyses:wolford.table');
      await captureState('wolford-table');
      await scrollToSection(context, 'analyses:wolford.crossCheck');
      await captureState('wolford-details');
      await tapButton('common:actions.edit');
      await captureState('wolford-form');
      await page.getByRole('textbox').first().tap();
      await typeLengths(page, [9.9]);
      await tapButton('analyses:copy.action');
      await captureState('replace');
      await tapButton('analyses:replace.cancel');
      await tapButton('common:actions.back');
      await captureState('discard');
      await tapButton('common:discard.cancel');
      await page.evaluate(injectDatabaseFault, 'fail');
      await tapButton('common:actions.save');
      await captureState('save-error');
      await page.evaluate(injectDatabaseFault, 'stall');
      await tapButton('common:actions.save');
      await context.capturePendingState('saving');
    },
  },
  {
    name: 'arch-length',
    initialState: 'empty',
    async run(context) {
      const { page, tapButton, captureState } = context;
      await createPatient(context, 'Ana Souza');
      await tapButton('analyses:new');
      await openForm(context, 'archLength');
      await captureState('empty-form');
      await typeLengths(page, UPPER_WIDTHS_MM);
      await page.getByRole('textbox').nth(20).tap();
      await typeLengths(page, [21, 13.5, 13.8, 21.2]);
      await captureState('upper-arch-form');
      await saveForm(context);
      await captureState('result');
      await injectPrintFault(page, 'fail');
      await tapButton('common:actions.share');
      await page.getByRole('alert').first().waitFor();
      await captureState('share-error');
      await injectPrintFault(page, 'stall');
      await tapButton('common:actions.share');
      await context.capturePendingState('sharing');
    },
  },
  {
    name: 'comparison',
    initialState: 'empty',
    async run(context) {
      const { page, t, tapButton, captureState } = context;
      await createPatient(context, 'Ana Souza');
      for (const spaceMm of [22.4, 21.6, 20.8]) {
        await tapButton('analyses:new');
        await openForm(context, 'moyers');
        await typeLengths(page, [6, 5.5, 5.5, 6, 23.4, 22.6, 21.5, spaceMm]);
        await saveForm(context);
        await tapButton('common:actions.back');
      }
      await tapButton('comparison:action');
      await captureState('moyers');
      await scrollToSection(context, 'comparison:inputs');
      await captureState('inputs');
      await getButton(page, new RegExp(`^${t('comparison:earlier')}`)).tap();
      await captureState('analysis-picker');
    },
  },
];
