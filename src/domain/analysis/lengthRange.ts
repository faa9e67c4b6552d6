import { z } from 'zod';

/** Both limits are included. */
export interface LengthRange {
  minMm: number;
  maxMm: number;
}

export const TOOTH_WIDTH_RANGE: LengthRange = { minMm: 2, maxMm: 15 };
export const SPACE_RANGE: LengthRange = { minMm: 5, maxMm: 50 };

/** A space that was not measured is null or absent. */
export const optionalSpaceSchema = z
  .number()
  .min(SPACE_RANGE.minMm)
  .max(SPACE_RANGE.maxMm)
  .nullish();

export function isInRange(lengthMm: number, { minMm, maxMm }: LengthRange): boolean {
  return lengthMm >= minMm && lengthMm <= maxMm;
}

export function assertInRange(name: string, lengthMm: number, range: LengthRange): void {
  if (isInRange(lengthMm, range)) return;
  throw new RangeError(`${name} is ${lengthMm}, outside ${range.minMm} to ${range.maxMm} mm`);
}
