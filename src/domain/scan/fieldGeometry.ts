import { type ArchGuide, getArchPosition } from './archGuide';
import type { AnalysisField, Landmark } from '../analysis/analysisField';
import type { Arch } from '../dentition/arch';
import {
  getAverageWidthMm,
  getQuadrantArch,
  getToothPosition,
  isRightTooth,
} from '../dentition/tooth';
import {
  addVectors,
  getDistance,
  getDotProduct,
  getMidpoint,
  getVectorLength,
  subtractVectors,
  type Vector3,
} from '../math/vector3';
import type { ModelOrientation } from '../mesh/modelDetails';

export type PointPair = [Vector3, Vector3];

/** By field id. Null marks a measurement that was removed. */
export type FieldPoints = Partial<Record<string, PointPair | null>>;

export interface MeasuredFields {
  fields: AnalysisField[];
  fieldPoints: FieldPoints;
}

/** The field that is being measured, and its first point while the second is not placed. */
export interface FieldInProgress {
  activeField: AnalysisField;
  firstPoint: Vector3 | null;
}

/** A larger offset comes from a measurement of the wrong tooth. */
const MAX_ESTIMATE_OFFSET_MM = 12;
const MAX_SLOPE_SINE = Math.sin((25 * Math.PI) / 180);

export function getFieldArch({ quadrant }: AnalysisField): Arch {
  return getQuadrantArch(quadrant);
}

/** `widthFraction` is 0 at the mesial surface and 1 at the distal one. */
function getToothArcMm(fdi: number, widthFraction: number): number {
  let arcMm = getAverageWidthMm(fdi) * widthFraction;
  for (let mesialFdi = fdi - 1; getToothPosition(mesialFdi) > 0; mesialFdi--) {
    arcMm += getAverageWidthMm(mesialFdi);
  }
  return isRightTooth(fdi) ? -arcMm : arcMm;
}

function getLandmarkArcMm(landmark: Landmark): number {
  if (landmark === 'midline') return 0;
  return getToothArcMm(landmark.fdi, landmark.surface === 'mesial' ? 0 : 1);
}

/** From the midline to the field's center in an average dentition. Positive is the patient's left. */
export function getFieldArcMm(field: AnalysisField): number {
  if (field.kind === 'tooth') return getToothArcMm(field.fdi, 0.5);
  return (getLandmarkArcMm(field.start) + getLandmarkArcMm(field.end)) / 2;
}

/** Orders `fields` by arch: its teeth from right to left, then its spaces on the way back. */
export function sortFieldsAlongArches(fields: AnalysisField[]): AnalysisField[] {
  const rightToLeft = [...fields].sort((a, b) => getFieldArcMm(a) - getFieldArcMm(b));
  return [...new Set(fields.map(getFieldArch))].flatMap((arch) => {
    const archFields = rightToLeft.filter((field) => getFieldArch(field) === arch);
    return [
      ...archFields.filter(({ kind }) => kind === 'tooth'),
      ...archFields.filter(({ kind }) => kind === 'space').reverse(),
    ];
  });
}

/** Estimates the center of `field`, corrected by the nearest of `fields` that is measured. */
export function estimateFieldPosition(
  guide: ArchGuide,
  field: AnalysisField,
  { fields, fieldPoints }: MeasuredFields,
): Vector3 {
  const arcMm = getFieldArcMm(field);
  const [nearest] = fields
    .flatMap((other) => {
      const points = getFieldArch(other) === getFieldArch(field) && fieldPoints[other.id];
      if (!points) return [];
      const otherArcMm = getFieldArcMm(other);
      const offset = subtractVectors(getMidpoint(...points), getArchPosition(guide, otherArcMm));
      return { offset, gapMm: Math.abs(otherArcMm - arcMm) };
    })
    .filter(({ offset, gapMm }) => gapMm === 0 || getVectorLength(offset) < MAX_ESTIMATE_OFFSET_MM)
    .sort((a, b) => a.gapMm - b.gapMm);
  return addVectors(getArchPosition(guide, arcMm), nearest?.offset ?? [0, 0, 0]);
}

/** A tap beside a contact point can reach the gingiva below it, which lengthens the line. */
export function isSteepLine({ occlusalDirection }: ModelOrientation, [a, b]: PointPair): boolean {
  const riseMm = Math.abs(getDotProduct(subtractVectors(a, b), occlusalDirection));
  return riseMm > getDistance(a, b) * MAX_SLOPE_SINE;
}
