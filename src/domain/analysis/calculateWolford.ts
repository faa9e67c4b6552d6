import { z } from 'zod';

import { BOLTON_NORMS } from './calculateBolton';
import { divideAndRound, subtractLengths, sumLengths, toTenths } from './tenths';
import { getWidthMm, sumWidths, type ToothWidth } from './toothWidth';
import {
  ALL_TEETH,
  ARCH_TEETH,
  getAverageWidthMm,
  getContralateralTooth,
  getOpposingTooth,
  getToothArch,
  isAnteriorTooth,
  isRightTooth,
} from '../dentition/tooth';

const FLAG_THRESHOLD_MM = 0.5;

/** The expected upper sum is the lower sum times this factor. */
const SUM_FACTORS = { anterior: 1.3, overall: 1.1 };

/** In chart order. */
export const WOLFORD_SEGMENTS = [
  'upperRightPosterior',
  'upperAnterior',
  'upperLeftPosterior',
  'lowerRightPosterior',
  'lowerAnterior',
  'lowerLeftPosterior',
] as const;

const segmentSchema = z.enum(WOLFORD_SEGMENTS);
const fdiSchema = z.literal(ALL_TEETH);
const differenceSchema = z.object({ measured: z.number(), expected: z.number(), diff: z.number() });

export const wolfordResultsSchema = z.object({
  rows: z.array(differenceSchema.extend({ fdi: fdiSchema })).length(ALL_TEETH.length),
  segments: z.record(segmentSchema, differenceSchema),
  flaggedSegments: z.array(segmentSchema),
  /** Wolford's rule on sums. A positive value is an upper excess. */
  anteriorDiscrepancyMm: z.number(),
  overallDiscrepancyMm: z.number(),
  /** The flagged contralateral pairs. `diff` is the right width minus the left width. */
  asymmetries: z.array(z.object({ rightFdi: fdiSchema, leftFdi: fdiSchema, diff: z.number() })),
});

export type WolfordResults = z.infer<typeof wolfordResultsSchema>;
type WidthDifference = z.infer<typeof differenceSchema>;

export function isFlaggedDifference(diffMm: number): boolean {
  return Math.abs(diffMm) >= FLAG_THRESHOLD_MM;
}

function compareWidths(measured: number, expected: number): WidthDifference {
  return { measured, expected, diff: subtractLengths(measured, expected) };
}

function compareTooth(fdi: number, getToothWidthMm: (fdi: number) => number): WidthDifference {
  const normPerMille = toTenths(BOLTON_NORMS[isAnteriorTooth(fdi) ? 'anterior' : 'overall'].mean);
  const opposingTenths = toTenths(getToothWidthMm(getOpposingTooth(fdi)));
  const expectedTenths =
    getToothArch(fdi) === 'lower'
      ? divideAndRound(opposingTenths * normPerMille, 1000)
      : divideAndRound(opposingTenths * 1000, normPerMille);
  return compareWidths(getToothWidthMm(fdi), expectedTenths / 10);
}

/** Returns the `diff` that the tooth has in a dentition of average widths. */
export function calculateAverageDifference(fdi: number): number {
  return compareTooth(fdi, getAverageWidthMm).diff;
}

function calculateSumDiscrepancy(
  widths: ToothWidth[],
  upperTeeth: number[],
  factor: number,
): number {
  const upperTenths = toTenths(sumWidths(widths, upperTeeth));
  const lowerTenths = toTenths(sumWidths(widths, upperTeeth.map(getOpposingTooth)));
  return divideAndRound(upperTenths * 10 - lowerTenths * toTenths(factor), 10) / 10;
}

function findAsymmetries(widths: ToothWidth[]): WolfordResults['asymmetries'] {
  return ALL_TEETH.filter(isRightTooth)
    .map((rightFdi) => {
      const leftFdi = getContralateralTooth(rightFdi);
      const diff = subtractLengths(getWidthMm(widths, rightFdi), getWidthMm(widths, leftFdi));
      return { rightFdi, leftFdi, diff };
    })
    .filter(({ diff }) => isFlaggedDifference(diff));
}

export function calculateWolford(widths: ToothWidth[]): WolfordResults {
  const getToothWidthMm = (fdi: number): number => getWidthMm(widths, fdi);
  const rows = ALL_TEETH.map((fdi) => ({ fdi, ...compareTooth(fdi, getToothWidthMm) }));
  const upperAnteriorTeeth = ARCH_TEETH.upper.filter(isAnteriorTooth);

  function compareSegment(teeth: number[]): WidthDifference {
    const expectedWidths = rows.filter(({ fdi }) => teeth.includes(fdi)).map((row) => row.expected);
    return compareWidths(sumWidths(widths, teeth), sumLengths(expectedWidths));
  }

  const segments = {
    upperRightPosterior: compareSegment([16, 15, 14]),
    upperAnterior: compareSegment(upperAnteriorTeeth),
    upperLeftPosterior: compareSegment([24, 25, 26]),
    lowerRightPosterior: compareSegment([46, 45, 44]),
    lowerAnterior: compareSegment(ARCH_TEETH.lower.filter(isAnteriorTooth)),
    lowerLeftPosterior: compareSegment([34, 35, 36]),
  };

  return {
    rows,
    segments,
    flaggedSegments: segmentSchema.options.filter((id) => isFlaggedDifference(segments[id].diff)),
    anteriorDiscrepancyMm: calculateSumDiscrepancy(
      widths,
      upperAnteriorTeeth,
      SUM_FACTORS.anterior,
    ),
    overallDiscrepancyMm: calculateSumDiscrepancy(widths, ARCH_TEETH.upper, SUM_FACTORS.overall),
    asymmetries: findAsymmetries(widths),
  };
}
