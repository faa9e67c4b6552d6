import { calculateBolton } from './calculateBolton';
import {
  checkDentitions,
  roundFraction,
  sumExactTenths,
} from '../../../test/builders/dentitionProperties';
import {
  buildWidths,
  REAL_DENTITION,
  replaceWidths,
  ROUND_SUM_DENTITION,
} from '../../../test/builders/dentitions';

function distributeSum(sumMm, toothCount) {
  const sumTenths = Math.round(sumMm * 10);
  return Array.from(
    { length: toothCount },
    (_, index) => Math.floor((sumTenths + index) / toothCount) / 10,
  );
}

function buildArch(scope, sumMm) {
  return scope === 'overall'
    ? distributeSum(sumMm, 12)
    : [9, 9, 9, ...distributeSum(sumMm, 6), 9, 9, 9];
}

describe('calculateBolton', () => {
  it('reports a mandibular excess for an overall ratio within the norm', () => {
    expect(calculateBolton(ROUND_SUM_DENTITION)).toMatchObject({
      overallRatio: 92,
      overallDeviation: 0.7,
      overallStatus: 'within',
      overallExcess: { arch: 'lower', mm: 0.7 },
      overallDeficiency: { arch: 'upper', mm: 0.8 },
    });
  });

  it('reports a maxillary excess for an anterior ratio below the norm', () => {
    expect(calculateBolton(ROUND_SUM_DENTITION)).toMatchObject({
      anteriorRatio: 75,
      anteriorDeviation: -2.2,
      anteriorStatus: 'below',
      anteriorExcess: { arch: 'upper', mm: 1.4 },
      anteriorDeficiency: { arch: 'lower', mm: 1.1 },
    });
  });

  it('gives the reference results of a real dentition', () => {
    expect(calculateBolton(REAL_DENTITION)).toMatchObject({
      anteriorRatio: 77.92,
      anteriorExcess: { arch: 'lower', mm: 0.3 },
      overallRatio: 91.27,
      overallExcess: { arch: 'none', mm: 0 },
    });
  });

  it.each([
    ['anterior', 45.4, 34.3, 75.55, 'within'],
    ['anterior', 46.6, 35.2, 75.54, 'below'],
    ['anterior', 45.4, 35.8, 78.85, 'within'],
    ['anterior', 47.3, 37.3, 78.86, 'above'],
    ['overall', 98, 87.6, 89.39, 'within'],
    ['overall', 97.2, 90.6, 93.21, 'within'],
    ['overall', 94.4, 88, 93.22, 'above'],
  ])(
    'classifies %s sums %d and %d by the rounded ratio %d as %s',
    (scope, upperMm, lowerMm, ratio, status) => {
      const results = calculateBolton(
        buildWidths(buildArch(scope, upperMm), buildArch(scope, lowerMm)),
      );
      expect(results).toMatchObject({ [`${scope}Ratio`]: ratio, [`${scope}Status`]: status });
    },
  );

  it.each([
    ['anterior', /[12][1-3]/, /[34][1-3]/, 772],
    ['overall', /[12]./, /[34]./, 913],
  ])(
    'matches exact fractions for the %s ratio and excess',
    (scope, upperPattern, lowerPattern, normPerMille) => {
      const norm = BigInt(normPerMille);
      checkDentitions((widths) => {
        const upper = sumExactTenths(widths, upperPattern);
        const lower = sumExactTenths(widths, lowerPattern);
        const [arch, excessTenths] =
          lower * 1000n > upper * norm
            ? ['lower', roundFraction(lower * 1000n - upper * norm, 1000n)]
            : ['upper', roundFraction(upper * norm - lower * 1000n, norm)];
        expect(calculateBolton(widths)).toMatchObject({
          [`${scope}Ratio`]: roundFraction(lower * 10_000n, upper) / 100,
          [`${scope}Excess`]: { arch: excessTenths === 0 ? 'none' : arch, mm: excessTenths / 10 },
        });
      });
    },
  );

  it('does not depend on the order of widths', () => {
    expect(calculateBolton([...REAL_DENTITION].reverse())).toEqual(calculateBolton(REAL_DENTITION));
  });

  it('rejects a missing tooth', () => {
    expect(() => calculateBolton(REAL_DENTITION.slice(1))).toThrow('0 entries for fdi 16');
  });

  it.each([1.9, 15.1, NaN])('rejects widthMm %d', (widthMm) => {
    expect(() => calculateBolton(replaceWidths(REAL_DENTITION, { 21: widthMm }))).toThrow(
      RangeError,
    );
  });
});
