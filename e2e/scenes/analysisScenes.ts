import type { Scene, SceneContext } from './scene';
import { openForm, openSamplePatient } from './steps';
import { typeLengths } from '../support/analyses';
import { getButton } from '../support/app';

const UPPER_WIDTHS_MM = [6.7, 7.1, 7.8, 6, 8.6, 8.6, 6.1, 7.8, 7, 6.8];

async function discardForm({ tapButton }: SceneContext) {
  await tapButton('common:actions.back');
  await tapButton('common:discard.confirm');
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
      await discardForm(context);
      await openForm(context, 'archLength');
      await typeLengths(page, UPPER_WIDTHS_MM);
      await page.getByRole('textbox').nth(20).tap();
      await typeLengths(page, [21, 13.5, 13.8, 21.2]);
      await captureState('arch-length-form');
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
    },
  },
  {
    name: 'analysis',
    initialState: 'samples',
    async run(context) {
      const { page, t, tapButton, captureState } = context;
      await openSamplePatient(context);
      await getButton(page, /^Moyers/).tap();
      await captureState('moyers-result');
      await tapButton('common:actions.delete');
      await captureState('delete');
      await tapButton('common:actions.cancel');
      await tapButton('common:actions.back');
      await getButton(page, /^Wolford/).tap();
      await captureState('wolford-result');
      await page
        .getByRole('group', { name: t('analyses:wolford.table') })
        .evaluate((section) => section.scrollIntoView());
      await captureState('wolford-table');
      await tapButton('common:actions.edit');
      await captureState('wolford-form');
    },
  },
];
