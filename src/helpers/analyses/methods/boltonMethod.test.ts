import { calculateBolton } from '@/domain/analysis/calculateBolton';
import { LOCALIZERS } from '@/i18n/localizer';

import { boltonMethod } from './boltonMethod';
import { ROUND_SUM_DENTITION } from '../../../../test/builders/dentitions';

function getSumCells(sections) {
  return sections.at(-1).tables.flatMap(({ rows }) => rows.map(({ cells }) => cells));
}

function getPendingSections(enteredCount) {
  const widths = ROUND_SUM_DENTITION.slice(0, enteredCount);
  return boltonMethod.getPendingSections(LOCALIZERS.en, { widths });
}

describe('boltonMethod.getSections', () => {
  it('gives each arch the sum that the mean ratio expects from the other arch', () => {
    const widths = ROUND_SUM_DENTITION;
    const sections = boltonMethod.getSections(LOCALIZERS.en, calculateBolton(widths), { widths });
    expect(getSumCells(sections)).toEqual([
      ['Maxillary', '48.0', '46.6', '+1.4'], // 36 / 0.772
      ['Mandibular', '36.0', '37.1', '−1.1'], // 48 * 0.772
      ['Maxillary', '100.0', '100.8', '−0.8'], // 92 / 0.913
      ['Mandibular', '92.0', '91.3', '+0.7'], // 100 * 0.913
    ]);
  });
});

describe('boltonMethod.getPendingSections', () => {
  it('gives the sums of a complete arch before the other arch is entered', () => {
    expect(getSumCells(getPendingSections(12))).toContainEqual(['Maxillary', '100.0', '—', '—']);
  });

  it.each([
    [19, 'To measure: 5 teeth'],
    [22, 'To measure: teeth 35, 36'],
    [23, 'To measure: tooth 36'],
  ])('captions the overall ratio after %d widths as "%s"', (enteredCount, expected) => {
    expect(getPendingSections(enteredCount)[1].figure.caption).toBe(expected);
  });
});
