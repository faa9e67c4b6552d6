import { screen } from '@testing-library/react-native';

import { findSection, PATIENT, renderPatientDetail } from './support/analyses';
import {
  doubleTapButton,
  enterText,
  pressButton,
  pressControl,
  TABLET_SIZE,
} from './support/renderApp';
import { buildAnalysis } from '../builders/analyses';
import { ROUND_SUM_DENTITION } from '../builders/dentitions';

const BOLTON = buildAnalysis(PATIENT.id, 'bolton');
const LATER_BOLTON = buildAnalysis(PATIENT.id, 'bolton', {
  widths: ROUND_SUM_DENTITION,
  createdAt: '2026-09-01T12:00:00.000Z',
});
const MOYERS = buildAnalysis(PATIENT.id, 'moyers');

describe('analysis list', () => {
  it('deletes an unreadable analysis and keeps the others', async () => {
    const { repository } = await renderPatientDetail([BOLTON, { ...MOYERS, results: null }]);
    await screen.findByText('Could not read this analysis');
    await pressButton('Delete');
    await pressButton('Delete');
    await screen.findByText('Analysis deleted');
    expect(screen.getByText('Anterior 77.92 % · overall 91.27 %')).toBeOnTheScreen();
    expect(await repository.listAnalyses(PATIENT.id)).toEqual([BOLTON]);
  });

  it('shows the ratios of the latest Bolton analysis as tiles on a tablet', async () => {
    await renderPatientDetail([BOLTON, LATER_BOLTON], {
      windowSize: TABLET_SIZE,
      href: `/?patientId=${PATIENT.id}`,
    });
    expect(await screen.findByText('75.00')).toBeOnTheScreen();
    expect(screen.getByText('92.00')).toBeOnTheScreen();
  });
});

describe('analysis result', () => {
  const outdatedMoyers = {
    ...MOYERS,
    methodVersion: '0',
    results: { ...MOYERS.results, predictedUpper: 20.1 },
  };

  it('shows the stored results and version without recalculating', async () => {
    await renderPatientDetail([outdatedMoyers]);
    await pressButton('Moyers');
    expect(await findSection('Upper prediction')).toHaveTextContent(/20\.1 mm/);
    expect(screen.getByText(/^Method version 0\. Results support/)).toBeOnTheScreen();
  });

  it('recalculates an edited analysis and keeps its date', async () => {
    const { repository } = await renderPatientDetail([outdatedMoyers]);
    await pressButton('Moyers');
    await findSection('Upper prediction');
    await pressButton('Edit');
    await enterText('Tooth 41', '5,4');
    await pressButton('Save');
    await screen.findByText(/^Method version 1\./);
    expect(await repository.listAnalyses(PATIENT.id)).toMatchObject([
      { id: MOYERS.id, createdAt: MOYERS.createdAt, results: { predictedUpper: 22.6 } },
    ]);
  });

  it('asks once after a double tap on Delete', async () => {
    await renderPatientDetail([MOYERS]);
    await pressButton('Moyers');
    await doubleTapButton('Delete');
    await pressButton('Cancel');
    expect(screen.queryByText('Delete this analysis?')).not.toBeOnTheScreen();
  });

  it('returns to the patient after a confirmed deletion', async () => {
    await renderPatientDetail([MOYERS]);
    await pressButton('Moyers');
    await pressButton('Delete');
    await screen.findByText('Delete this analysis?');
    await pressButton('Delete');
    expect(await screen.findByText('No analyses yet')).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  it('shares the report in the language of the app', async () => {
    const { documentSharer } = await renderPatientDetail([BOLTON], {
      settings: { language: 'pt' },
    });
    await pressButton('Bolton');
    await pressButton('Compartilhar');
    expect(documentSharer.sharePdf).toHaveBeenCalledWith({
      fileName: 'Bolton-2026-03-02-Ana-Souza.pdf',
      html: expect.stringContaining('Proporção anterior'),
    });
  });

  it('shows an error when the PDF cannot be shared', async () => {
    const { documentSharer } = await renderPatientDetail([BOLTON]);
    documentSharer.sharePdf.mockRejectedValueOnce(new Error('ENOSPC'));
    await pressButton('Bolton');
    await pressButton('Share');
    expect(await screen.findByRole('alert')).toHaveTextContent(/^Could not share the PDF/);
  });
});

describe('comparison', () => {
  it('says why two analyses of different methods cannot be compared', async () => {
    await renderPatientDetail([BOLTON, MOYERS]);
    await pressButton('Compare');
    expect(await screen.findByText(/two saved analyses of the same method/)).toBeOnTheScreen();
  });

  it('keeps the older analysis first when it is chosen as the later one', async () => {
    const oldestBolton = { ...LATER_BOLTON, id: 'oldest', createdAt: '2025-01-15T12:00:00.000Z' };
    await renderPatientDetail([BOLTON, LATER_BOLTON, oldestBolton]);
    await pressButton('Compare');
    await pressButton('Later');
    await pressControl('radio', /^Jan 15, 2025/);
    expect(
      await screen.findByLabelText(
        /^Anterior ratio .* Earlier 75\.00 · Later 77\.92 · Change \+2\.92/,
      ),
    ).toBeOnTheScreen();
  });
});

describe('methods page', () => {
  it('gives the formula, the norm and the source of a method', async () => {
    await renderPatientDetail([], { href: '/methods' });
    expect(await screen.findByText('Anterior ratio = lower 6 ÷ upper 6 × 100')).toBeOnTheScreen();
    expect(screen.getByText(/^Anterior 77\.2 % \(SD 1\.65\)/)).toBeOnTheScreen();
    expect(screen.getByText(/^Bolton’s tooth-size ratios/)).toBeOnTheScreen();
  });
});
