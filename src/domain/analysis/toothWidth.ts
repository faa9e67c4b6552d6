import { z } from 'zod';

import { assertInRange, TOOTH_WIDTH_RANGE } from './lengthRange';
import { sumLengths } from './tenths';

const toothWidthSchema = z.object({
  fdi: z.int(),
  widthMm: z.number().min(TOOTH_WIDTH_RANGE.minMm).max(TOOTH_WIDTH_RANGE.maxMm),
});

export type ToothWidth = z.infer<typeof toothWidthSchema>;

export function hasWidths(widths: ToothWidth[], teeth: number[]): boolean {
  return teeth.every((fdi) => widths.some((width) => width.fdi === fdi));
}

export function createWidthsSchema(requiredTeeth: number[]): z.ZodType<ToothWidth[]> {
  return z.array(toothWidthSchema).refine((widths) => hasWidths(widths, requiredTeeth));
}

/** Throws a RangeError unless `widths` has exactly one valid width for `fdi`. */
export function getWidthMm(widths: ToothWidth[], fdi: number): number {
  const matches = widths.filter((width) => width.fdi === fdi);
  if (matches.length !== 1) {
    throw new RangeError(`widths has ${matches.length} entries for fdi ${fdi}, expected 1`);
  }
  assertInRange(`widthMm of fdi ${fdi}`, matches[0].widthMm, TOOTH_WIDTH_RANGE);
  return matches[0].widthMm;
}

export function sumWidths(widths: ToothWidth[], teeth: number[]): number {
  return sumLengths(teeth.map((fdi) => getWidthMm(widths, fdi)));
}
