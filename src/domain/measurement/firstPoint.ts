import type { Measurement } from './measurement';

/** Stored with measurements, so it must not change between releases. */
const FIRST_POINT_SUFFIX = '.firstPoint';

/** Until a field has both points, its first is stored under this id, as a line of length 0. */
export function getFirstPointFieldId(fieldId: string): string {
  return fieldId + FIRST_POINT_SUFFIX;
}

export function omitFirstPoints(measurements: Measurement[]): Measurement[] {
  return measurements.filter(({ fieldId }) => !fieldId?.endsWith(FIRST_POINT_SUFFIX));
}
