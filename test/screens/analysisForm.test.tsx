import { act, fireEvent, screen } from '@testing-library/react-native';

import * as textInputModule from '@/components/ui/AppTextInput';
import { i18n } from '@/i18n/i18n';

import {
  findSection,
  PATIENT,
  pressKeys,
  renderAnalysisForm,
  renderPatientDetail,
} from './support/analyses';
import {
  doubleTapButton,
  enterText,
  pressButton,
  pressControl,
  TABLET_SIZE,
} from './support/renderApp';
import { buildAnalysis } from '../builders/analyses';
import { ROUND_SUM_DENTITION, toKeypadDigits } from '../builders/dentitions';

const QUICK_MOYERS = { href: '/analyses/new?type=moyers' };

describe('acceptance', () => {
  it('3. predicts from the Moyers row for an incisor sum of 23.0 at 75 %', async () => {
    await renderAnalysisForm('moyers');
    pressKeys('55605560');
    expect(await findSection('Upper prediction')).toHaveTextContent(/22\.6 mm/);
    expect(await findSection('Lower prediction')).toHaveTextContent(/22\.2 mm/);
  });

  it('4. disables Save for a Moyers sum of 31.0', async () => {
    await renderAnalysisForm('moyers');
    pressKeys('80757580');
    expect(await findSection('Incisor sum')).toHaveTextContent(/Outside table range31\.0 mm/);
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it.each([
    [5, 'Overall ratio', /Within norm92\.00 %.*Mandibular excess0\.7 mm/],
    [6, 'Anterior ratio', /Below −1 SD75\.00 %.*Maxillary excess1\.4 mm/],
  ])('%d. shows the Bolton excess under "%s"', async (_checkNumber, title, expected) => {
    await renderAnalysisForm('bolton', { windowSize: TABLET_SIZE });
    pressKeys(toKeypadDigits(ROUND_SUM_DENTITION));
    expect(await findSection(title)).toHaveTextContent(expected);
  });
});

describe('analysis form', () => {
  it('shows the anterior ratio before the posterior teeth are entered', async () => {
    await renderAnalysisForm('bolton');
    for (const { fdi, widthMm } of ROUND_SUM_DENTITION.filter((width) => width.fdi % 10 <= 3)) {
      fireEvent.changeText(screen.getByLabelText(`Tooth ${fdi}`), String(widthMm));
    }
    expect(await findSection('Anterior ratio')).toHaveTextContent(/75\.00 %/);
    expect(screen.getByText('12 more to save')).toBeOnTheScreen();
  });

  it('warns once about two contralateral teeth that are in different rows', async () => {
    await renderAnalysisForm('bolton');
    await enterText('Tooth 12', '6');
    await enterText('Tooth 22', '7.9');
    await pressButton('Next');
    expect(screen.getByText(/contralateral/)).toHaveTextContent(/^Teeth 12, 22: more than/);
  });

  it('names the range of an out-of-range width', async () => {
    await renderAnalysisForm('moyers');
    pressKeys('151');
    expect(screen.getByRole('alert')).toHaveTextContent('Tooth 42: enter 2.0 to 15.0 mm.');
  });

  it.each([
    ['bolton', '', ['Tooth 16', 'Tooth 15']],
    ['moyers', '55605560', ['Upper right space', 'Upper left space']],
  ])(
    're-renders only the two inputs that an entry affects in %s',
    async (type, earlierKeys, expected) => {
      const renderInput = jest.spyOn(textInputModule, 'AppTextInput');
      await renderAnalysisForm(type);
      pressKeys(earlierKeys);
      renderInput.mockClear();
      pressKeys('104');
      const renderedLabels = new Set(renderInput.mock.calls.map(([props]) => props['aria-label']));
      renderInput.mockRestore();
      expect([...renderedLabels]).toEqual(expected);
    },
  );

  it('repeats the live result beside the keypad of a phone in landscape', async () => {
    await renderAnalysisForm('bolton', { windowSize: { width: 844, height: 390 } });
    pressKeys(toKeypadDigits(ROUND_SUM_DENTITION.slice(0, -1)));
    expect(screen.getAllByText('75.00 %', { includeHiddenElements: true })).toHaveLength(2);
  });

  it('steps the probability from the default of the settings', async () => {
    await renderAnalysisForm('moyers', { settings: { defaultProbability: 85 } });
    pressKeys('55605560');
    await pressButton('Increase probability');
    expect(await findSection('Upper prediction')).toHaveTextContent(/Interpolated23\.1 mm/);
  });

  it('reformats entered numbers when the language changes', async () => {
    await renderAnalysisForm('moyers');
    pressKeys('55');
    await act(() => i18n.changeLanguage('es'));
    expect(screen.getByLabelText('Diente 42')).toHaveDisplayValue('5,5');
  });

  it('asks before the latest Bolton widths replace an entered one', async () => {
    const analyses = [
      buildAnalysis(PATIENT.id, 'bolton', { widths: ROUND_SUM_DENTITION }),
      buildAnalysis(PATIENT.id, 'bolton', { createdAt: '2026-09-01T12:00:00.000Z' }),
    ];
    await renderAnalysisForm('wolford', { analyses });
    pressKeys('99');
    await screen.findByText('Sep 1, 2026');
    await pressButton('Copy from last Bolton');
    await pressButton('Replace');
    expect(await screen.findByLabelText('Tooth 16')).toHaveDisplayValue('12.1');
  });

  it('copies only into the empty fields when entered widths are kept', async () => {
    await renderAnalysisForm('wolford', { analyses: [buildAnalysis(PATIENT.id, 'bolton')] });
    pressKeys('99');
    await screen.findByText(/Mar 2, 2026/);
    await pressButton(/^Copy from last Bolton/);
    await pressButton('Keep mine');
    expect(await screen.findByLabelText('Tooth 16')).toHaveDisplayValue('9.9');
    expect(screen.getByLabelText('Tooth 15')).toHaveDisplayValue('7.3');
  });

  it('keeps a changed form when leaving is cancelled', async () => {
    await renderAnalysisForm('moyers');
    pressKeys('55');
    await pressButton('Back');
    await pressButton('Keep editing');
    expect(await screen.findByLabelText('Tooth 42')).toHaveDisplayValue('5.5');
  });

  it('leaves a changed form when discarding is confirmed', async () => {
    await renderAnalysisForm('moyers');
    pressKeys('55');
    await pressButton('Back');
    await pressButton('Discard');
    expect(await screen.findByRole('heading', { name: 'Patients' })).toBeOnTheScreen();
  });
});

describe('saving', () => {
  it('includes a reading that is still being typed', async () => {
    const { repository } = await renderAnalysisForm('moyers');
    pressKeys('605555');
    fireEvent.changeText(screen.getByLabelText('Tooth 32'), '6,13');
    await pressButton('Save');
    await screen.findByText(/^Method version 1\./);
    expect(await repository.listAnalyses(PATIENT.id)).toMatchObject([
      { results: { incisorSum: 23.1 } },
    ]);
  });

  it('saves an arch length analysis with copied widths and the spaces of one arch', async () => {
    await renderAnalysisForm('archLength', { analyses: [buildAnalysis(PATIENT.id, 'bolton')] });
    await screen.findByText('Mar 2, 2026');
    await pressButton('Copy from last Bolton');
    pressKeys('221152149223');
    await pressButton('Save');
    await screen.findByText(/^Method version/);
    expect(await findSection('Upper arch')).toHaveTextContent(/Crowding−3\.4 mm/);
  });

  it('writes once on a double tap', async () => {
    const { repository } = await renderAnalysisForm('moyers');
    const saveRecords = jest.spyOn(repository, 'saveRecords');
    pressKeys('55605560');
    await doubleTapButton('Save');
    await screen.findByText(/^Method version/);
    expect(saveRecords).toHaveBeenCalledTimes(1);
  });

  it('returns to the Analyses tab when the form was opened from the Files tab', async () => {
    await renderPatientDetail();
    await pressControl('tab', /^Files/);
    await pressButton('New analysis');
    await pressButton('Moyers');
    await screen.findByLabelText('Tooth 42');
    pressKeys('55605560');
    await pressButton('Save');
    await screen.findByText(/^Method version/);
    await pressButton('Back');
    expect(await screen.findByRole('tab', { name: /^Analyses/ })).toBeSelected();
  });

  it('keeps the input when the write fails', async () => {
    const { repository } = await renderAnalysisForm('moyers');
    jest.spyOn(repository, 'saveRecords').mockRejectedValueOnce(new Error('SQLITE_FULL'));
    pressKeys('55605560');
    await pressButton('Save');
    expect(await screen.findByRole('alert')).toHaveTextContent(/^Could not save/);
    expect(screen.getByLabelText('Tooth 32')).toHaveDisplayValue('6.0');
  });

  it('saves a quick analysis to the patient who is picked', async () => {
    const { repository } = await renderAnalysisForm('moyers', QUICK_MOYERS);
    pressKeys('55605560');
    await pressButton('Save');
    await pressButton(PATIENT.name);
    await screen.findByText(/^Method version/);
    expect(await repository.listAnalyses(PATIENT.id)).toHaveLength(1);
  });

  it('saves a quick analysis to a new patient, and returns to their detail', async () => {
    await renderAnalysisForm('moyers', QUICK_MOYERS);
    pressKeys('55605560');
    await pressButton('Save');
    await pressButton('New patient');
    await enterText('Name', 'Bruno Lima');
    await pressButton('Save');
    await screen.findByText(/^Method version/);
    await pressButton('Back');
    expect(await screen.findByRole('heading', { name: 'Bruno Lima' })).toBeOnTheScreen();
    expect(await screen.findByText('Upper 22.6 mm · lower 22.2 mm at 75 %')).toBeOnTheScreen();
  });
});
