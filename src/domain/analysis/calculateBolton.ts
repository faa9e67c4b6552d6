import { z } from 'zod';

import { divideAndRound, toTenths } from './tenths';
import { sumWidths, type ToothWidth } from './toothWidth';
import { type Arch, ARCHES } from '../dentition/arch';
import { ALL_TEETH, getToothArch, isAnteriorTooth } from '../dentition/tooth';

export const BOLTON_SCOPES = ['anterior', 'overall'] as const;
export type BoltonScope = (typeof BOLTON_SCOPES)[number];

/** In percent. The limits are one standard deviation from the mean, and are within the norm. */
export const BOLTON_NORMS = {
  anterior: { mean: 77.2, lowerLimit: 75.55, upperLimit: 78.85 },
  overall: { mean: 91.3, lowerLimit: 89.39, upperLimit: 93.21 },
};

export const BOLTON_TEETH = { anterior: ALL_TEETH.filter(isAnteriorTooth), overall: ALL_TEETH };

const archAmountSchema = z.object({ arch: z.enum([...ARCHES, 'none']), mm: z.number() });
const normStatusSchema = z.enum(['below', 'within', 'above']);

export const boltonResultsSchema = z.object({
  anteriorRatio: z.number(),
  anteriorDeviation: z.number(),
  anteriorStatus: normStatusSchema,
  anteriorExcess: archAmountSchema,
  anteriorDeficiency: archAmountSchema,
  overallRatio: z.number(),
  overallDeviation: z.number(),
  overallStatus: normStatusSchema,
  overallExcess: archAmountSchema,
  overallDeficiency: archAmountSchema,
});

export type BoltonResults = z.infer<typeof boltonResultsSchema>;
export type NormStatus = z.infer<typeof normStatusSchema>;
type ArchAmount = z.infer<typeof archAmountSchema>;

export interface BoltonRatio {
  ratio: number;
  /** The ratio minus the norm's mean, in percentage points. */
  deviation: number;
  status: NormStatus;
  excess: ArchAmount;
  /** The same imbalance as `excess`, expressed as tooth width that the other arch lacks. */
  deficiency: ArchAmount;
}

function classifyRatio(ratio: number, scope: BoltonScope): NormStatus {
  if (ratio < BOLTON_NORMS[scope].lowerLimit) return 'below';
  return ratio > BOLTON_NORMS[scope].upperLimit ? 'above' : 'within';
}

function toArchAmount(arch: Arch, amountTenths: number): ArchAmount {
  return { arch: amountTenths === 0 ? 'none' : arch, mm: amountTenths / 10 };
}

/** Requires only the widths of `BOLTON_TEETH[scope]`. */
export function calculateBoltonRatio(widths: ToothWidth[], scope: BoltonScope): BoltonRatio {
  const [upperTenths, lowerTenths] = ARCHES.map((arch) => {
    const teeth = BOLTON_TEETH[scope].filter((fdi) => getToothArch(fdi) === arch);
    return toTenths(sumWidths(widths, teeth));
  });
  const normPerMille = toTenths(BOLTON_NORMS[scope].mean);
  const ratioHundredths = divideAndRound(lowerTenths * 10_000, upperTenths);

  // Positive when the unrounded ratio is above the mean.
  const imbalance = lowerTenths * 1000 - upperTenths * normPerMille;
  const lower = toArchAmount('lower', divideAndRound(Math.abs(imbalance), 1000));
  const upper = toArchAmount('upper', divideAndRound(Math.abs(imbalance), normPerMille));
  const [excess, deficiency] = imbalance > 0 ? [lower, upper] : [upper, lower];

  return {
    ratio: ratioHundredths / 100,
    deviation: (ratioHundredths - normPerMille * 10) / 100,
    status: classifyRatio(ratioHundredths / 100, scope),
    excess,
    deficiency: excess.arch === 'none' ? excess : deficiency,
  };
}

export function calculateBolton(widths: ToothWidth[]): BoltonResults {
  const anterior = calculateBoltonRatio(widths, 'anterior');
  const overall = calculateBoltonRatio(widths, 'overall');
  return {
    anteriorRatio: anterior.ratio,
    anteriorDeviation: anterior.deviation,
    anteriorStatus: anterior.status,
    anteriorExcess: anterior.excess,
    anteriorDeficiency: anterior.deficiency,
    overallRatio: overall.ratio,
    overallDeviation: overall.deviation,
    overallStatus: overall.status,
    overallExcess: overall.excess,
    overallDeficiency: overall.deficiency,
  };
}

export function selectBoltonRatio(results: BoltonResults, scope: BoltonScope): BoltonRatio {
  return {
    ratio: results[`${scope}Ratio`],
    deviation: results[`${scope}Deviation`],
    status: results[`${scope}Status`],
    excess: results[`${scope}Excess`],
    deficiency: results[`${scope}Deficiency`],
  };
}
