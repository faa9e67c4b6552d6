import { calculateAverageDifference, calculateWolford } from './calculateWolford';
import {
  checkDentitions,
  roundFraction,
  sumExactTenths,
} from '../../../test/builders/dentitionProperties';
import { buildWidths, REAL_DENTITION, replaceWidths } from '../../../test/builders/dentitions';

/** Each tooth has exactly its expected width. */
const PROPORTIONAL_DENTITION = buildWidths(
  Array(12).fill(10),
  [9.1, 9.1, 9.1, 7.7, 7.7, 7.7, 7.7, 7.7, 7.7, 9.1, 9.1, 9.1],
);

describe('calculateWolford', () => {
  it('gives the reference cross-check of a real dentition', () => {
    expect(calculateWolford(REAL_DENTITION)).toMatchObject({
      anteriorDiscrepancyMm: -0.6,
      overallDiscrepancyMm: -0.4,
    });
  });

  it('lists the contralateral pairs that differ by 0.5 mm or more', () => {
    expect(calculateWolford(REAL_DENTITION).asymmetries).toEqual([
      { rightFdi: 12, leftFdi: 22, diff: 0.5 },
      { rightFdi: 43, leftFdi: 33, diff: 0.7 },
    ]);
  });

  it.each([
    [{ 14: 10.2, 15: 10.2 }, []],
    [{ 14: 10.5, 15: 9.5 }, []],
    [{ 14: 10.2, 15: 10.3 }, ['upperRightPosterior', 'lowerRightPosterior']],
    [{ 36: 8.6 }, ['upperLeftPosterior', 'lowerLeftPosterior']],
    [{ 22: 9.5 }, ['upperAnterior']],
  ])('flags segments by the sum of their diffs for widths %j', (changes, expected) => {
    const { flaggedSegments } = calculateWolford(replaceWidths(PROPORTIONAL_DENTITION, changes));
    expect(flaggedSegments).toEqual(expected);
  });

  it('matches exact fractions in every row', () => {
    checkDentitions((widths) => {
      const expectedRows = widths.map(({ fdi, widthMm }) => {
        const [quadrant, position] = [...String(fdi)].map(Number);
        const opposing = sumExactTenths(widths, new RegExp(`${5 - quadrant}${position}`));
        const norm = position <= 3 ? 772n : 913n;
        const tenths =
          quadrant <= 2
            ? roundFraction(opposing * 1000n, norm)
            : roundFraction(opposing * norm, 1000n);
        const diff = (Math.round(widthMm * 10) - tenths) / 10;
        return { fdi, measured: widthMm, expected: tenths / 10, diff };
      });
      expect(calculateWolford(widths).rows).toEqual(expectedRows);
    });
  });

  it('matches exact fractions in the cross-check', () => {
    checkDentitions((widths) => {
      const sum = (fdiPattern) => sumExactTenths(widths, fdiPattern);
      expect(calculateWolford(widths)).toMatchObject({
        anteriorDiscrepancyMm:
          roundFraction(10n * sum(/[12][1-3]/) - 13n * sum(/[34][1-3]/), 10n) / 10,
        overallDiscrepancyMm: roundFraction(10n * sum(/[12]./) - 11n * sum(/[34]./), 10n) / 10,
      });
    });
  });
});

describe('calculateAverageDifference', () => {
  it.each([
    [11, 2],
    [23, -1.6],
    [46, 1.9],
  ])('gives tooth %d a diff of %d', (fdi, expected) => {
    expect(calculateAverageDifference(fdi)).toBe(expected);
  });
});
