import { z } from 'zod';

import { assertInRange, optionalSpaceSchema, SPACE_RANGE } from './lengthRange';
import { subtractLengths, sumLengths } from './tenths';
import { createWidthsSchema, hasWidths, sumWidths } from './toothWidth';
import { type Arch, ARCHES } from '../dentition/arch';
import {
  ALL_TEETH,
  getQuadrantArch,
  getToothArch,
  getToothType,
  QUADRANTS,
} from '../dentition/tooth';

/** Second premolar to second premolar, in both arches. */
export const ARCH_LENGTH_TEETH = ALL_TEETH.filter((fdi) => getToothType(fdi) !== 'firstMolar');

export const archLengthInputsSchema = z.object({
  widths: createWidthsSchema([]),
  /** Posterior is first molar mesial to canine mesial; anterior is canine mesial to midline. */
  availableSpace: z.partialRecord(
    z.enum(QUADRANTS),
    z.object({ anterior: optionalSpaceSchema, posterior: optionalSpaceSchema }),
  ),
});

const archResultSchema = z.object({
  available: z.number(),
  required: z.number(),
  /** Negative is crowding, and positive is spacing. */
  discrepancy: z.number(),
});

/** An arch is null when it lacks a width or a space. */
export const archLengthResultsSchema = z.record(z.enum(ARCHES), archResultSchema.nullable());

export type ArchLengthInputs = z.infer<typeof archLengthInputsSchema>;
export type ArchLengthResults = z.infer<typeof archLengthResultsSchema>;

function calculateArch(
  { widths, availableSpace }: ArchLengthInputs,
  arch: Arch,
): ArchLengthResults[Arch] {
  const teeth = ARCH_LENGTH_TEETH.filter((fdi) => getToothArch(fdi) === arch);
  const spacesMm = QUADRANTS.filter((quadrant) => getQuadrantArch(quadrant) === arch).flatMap(
    (quadrant) => [availableSpace[quadrant]?.anterior, availableSpace[quadrant]?.posterior],
  );
  if (!hasWidths(widths, teeth) || !spacesMm.every((spaceMm) => typeof spaceMm === 'number')) {
    return null;
  }
  for (const spaceMm of spacesMm) assertInRange(`availableSpace (${arch})`, spaceMm, SPACE_RANGE);
  const available = sumLengths(spacesMm);
  const required = sumWidths(widths, teeth);
  return { available, required, discrepancy: subtractLengths(available, required) };
}

export function calculateArchLength(inputs: ArchLengthInputs): ArchLengthResults {
  return { upper: calculateArch(inputs, 'upper'), lower: calculateArch(inputs, 'lower') };
}
