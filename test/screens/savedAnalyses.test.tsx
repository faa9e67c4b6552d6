import { screen } from '@testing-library/react-native';

import { findSection, PATIENT, renderPatientDetail } from './support/analyses';
import { enterText, pressButton, TABLET_SIZE } from './support/renderApp';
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

  it('returns to the patient after a confirmed deletion', async () => {
    await renderPatientDetail([MOYERS]);
    await pressButton('Moyers');
    await pressButton('Delete');
    await screen.findByText('Delete this analysis?');
    await pressButton('Delete');
    expect(await screen.findByText('No analyses yet')).toBeOnTheScreen();
  });
});
