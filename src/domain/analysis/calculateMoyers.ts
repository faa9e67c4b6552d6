import { z } from 'zod';

import { assertInRange, isInRange, optionalSpaceSchema, SPACE_RANGE } from './lengthRange';
import {
  getMoyersCellOrigin,
  MOYERS_CELL_ORIGINS,
  MOYERS_PROBABILITIES,
  MOYERS_SUM_RANGE,
  MOYERS_SUM_STEP_MM,
  MOYERS_TABLE,
} from './moyersTable';
import { divideAndRound, subtractLengths, toTenths } from './tenths';
import { createWidthsSchema, sumWidths } from './toothWidth';
import type { Arch } from '../dentition/arch';
import { getQuadrantArch, mapQuadrants, type Quadrant, QUADRANTS } from '../dentition/tooth';

export const LOWER_INCISORS = [42, 41, 31, 32];

const TANAKA_JOHNSTON_OFFSETS_MM = { upper: 11, lower: 10.5 };

export const moyersInputsSchema = z.object({
  incisors: createWidthsSchema(LOWER_INCISORS),
  availableSpace: z.partialRecord(z.enum(QUADRANTS), optionalSpaceSchema),
  probability: z.literal(MOYERS_PROBABILITIES),
});

export const moyersResultsSchema = z.object({
  incisorSum: z.number(),
  /** The incisor sum of the table row that was used. */
  tableRow: z.number(),
  tableOrigin: z.enum(MOYERS_CELL_ORIGINS),
  predictedUpper: z.number(),
  predictedLower: z.number(),
  /** Available minus predicted space, or null where the space was not measured. */
  discrepancy: z.record(z.enum(QUADRANTS), z.number().nullable()),
  tanakaJohnston: z.object({ upper: z.number(), lower: z.number() }),
});

export type MoyersInputs = z.infer<typeof moyersInputsSchema>;
export type MoyersResults = z.infer<typeof moyersResultsSchema>;

interface MoyersOutOfRange {
  incisorSum: number;
  predictedUpper: null;
  predictedLower: null;
}

function predictTanakaJohnston(incisorSumMm: number, arch: Arch): number {
  const offsetTenths = toTenths(TANAKA_JOHNSTON_OFFSETS_MM[arch]);
  return divideAndRound(toTenths(incisorSumMm) + 2 * offsetTenths, 2) / 10;
}

/** Gives no prediction when the unrounded incisor sum is outside MOYERS_SUM_RANGE. */
export function calculateMoyers(inputs: MoyersInputs): MoyersResults | MoyersOutOfRange {
  const { incisors, availableSpace, probability } = inputs;
  const incisorSum = sumWidths(incisors, LOWER_INCISORS);
  if (!isInRange(incisorSum, MOYERS_SUM_RANGE)) {
    return { incisorSum, predictedUpper: null, predictedLower: null };
  }

  const rowOffsetTenths = toTenths(incisorSum) - toTenths(MOYERS_SUM_RANGE.minMm);
  const row = MOYERS_TABLE[divideAndRound(rowOffsetTenths, toTenths(MOYERS_SUM_STEP_MM))];
  const getPrediction = (arch: Arch): number => row[arch][`p${probability}`];

  function calculateDiscrepancy(quadrant: Quadrant): number | null {
    const spaceMm = availableSpace[quadrant] ?? null;
    if (spaceMm === null) return null;
    assertInRange(`availableSpace.${quadrant}`, spaceMm, SPACE_RANGE);
    return subtractLengths(spaceMm, getPrediction(getQuadrantArch(quadrant)));
  }

  return {
    incisorSum,
    tableRow: row.incisorSum,
    tableOrigin: getMoyersCellOrigin(row.incisorSum, probability),
    predictedUpper: getPrediction('upper'),
    predictedLower: getPrediction('lower'),
    discrepancy: mapQuadrants(calculateDiscrepancy),
    tanakaJohnston: {
      upper: predictTanakaJohnston(incisorSum, 'upper'),
      lower: predictTanakaJohnston(incisorSum, 'lower'),
    },
  };
}
