import { LOCALIZERS } from '@/i18n/localizer';

import { readAnalysis } from './analysis';
import { compareInputs, compareResults } from './compareAnalyses';
import { buildAnalysis } from '../../../test/builders/analyses';
import {
  REAL_DENTITION,
  replaceWidths,
  ROUND_SUM_DENTITION,
} from '../../../test/builders/dentitions';

function getChangedRows(compare, type, laterOptions) {
  const earlier = readAnalysis(buildAnalysis('patient', type));
  const later = readAnalysis(buildAnalysis('patient', type, laterOptions));
  return compare(LOCALIZERS.en, { earlier, later })
    .tables.flatMap(({ rows }) => rows)
    .filter(({ isFlagged }) => isFlagged)
    .map(({ cells }) => cells);
}

describe('compareInputs', () => {
  it('flags only the changed teeth, with signed changes', () => {
    const widths = replaceWidths(REAL_DENTITION, { 12: 8.1, 31: 5.3 });
    expect(getChangedRows(compareInputs, 'bolton', { widths })).toEqual([
      ['Tooth 12', '7.8', '8.1', '+0.3'],
      ['Tooth 31', '5.5', '5.3', '−0.2'],
    ]);
  });

  it('gives no change for a space that only one analysis has', () => {
    const spacesMm = { 'moyersSpace.ul': 23.4 };
    expect(getChangedRows(compareInputs, 'moyers', { spacesMm })).toEqual([
      ['Upper left space', '—', '23.4', '—'],
    ]);
  });
});

describe('compareResults', () => {
  it('keeps the excesses of different arches in different rows', () => {
    expect(getChangedRows(compareResults, 'bolton', { widths: ROUND_SUM_DENTITION })).toEqual([
      ['Anterior ratio (%)', '77.92', '75.00', '−2.92'],
      ['Maxillary excess (mm)', '0.0', '1.4', '+1.4'],
      ['Mandibular excess (mm)', '0.3', '0.0', '−0.3'],
      ['Overall ratio (%)', '91.27', '92.00', '+0.73'],
      ['Mandibular excess (mm)', '0.0', '0.7', '+0.7'],
    ]);
  });

  it('shows a changed probability above the predictions that it changes', () => {
    expect(getChangedRows(compareResults, 'moyers', { probability: 50 })).toEqual([
      ['Probability (%)', '75', '50', '−25'],
      ['Upper prediction (mm)', '22.3', '21.7', '−0.6'],
      ['Lower prediction (mm)', '21.9', '21.2', '−0.7'],
    ]);
  });
});
