import type { ArchGuide } from './archGuide';
import { type FieldPoints, getFieldArcMm, type PointPair } from './fieldGeometry';
import { type AnalysisField, getToothFieldId } from '../analysis/analysisField';
import { ARCH_TEETH, getToothArch } from '../dentition/tooth';
import { getDistance, getDotProduct, getMidpoint, subtractVectors } from '../math/vector3';

/** The center of a central incisor can be this far past the center of the arch. */
const MIDLINE_TOLERANCE_MM = 2.5;
/** Half of the width of a lower central incisor, which is the narrowest tooth. */
const MIN_CENTER_DISTANCE_MM = 2.5;
/** A wider gap between the lines of adjacent teeth can hold a crowded lower incisor. */
const MAX_GAP_MM = 3.5;

/** A sign that a line is not on its field. `otherFdi` is the measured tooth that it contradicts. */
export type PlacementConflict =
  | { kind: 'expectedLeft' | 'expectedRight' }
  | { kind: 'sameTooth' | 'reversedOrder' | 'skippedTooth'; otherFdi: number };

/** A line in the occlusal plane, relative to the center of the arch. */
interface ArchLine {
  leftwardMm: number;
  forwardMm: number;
  /** It increases along the arch, from the patient's right to the left. */
  angleRadians: number;
  lengthMm: number;
}

function projectLine(guide: ArchGuide, points: PointPair): ArchLine {
  const offset = subtractVectors(getMidpoint(...points), guide.center);
  const leftwardMm = getDotProduct(offset, guide.leftDirection);
  const forwardMm = getDotProduct(offset, guide.anteriorDirection);
  const angleRadians = Math.atan2(leftwardMm, forwardMm);
  return { leftwardMm, forwardMm, angleRadians, lengthMm: getDistance(...points) };
}

/** Compares `line` with the nearest measured tooth on each side of tooth `fdi`. */
function findNeighborConflict(
  guide: ArchGuide,
  fdi: number,
  line: ArchLine,
  fieldPoints: FieldPoints,
): PlacementConflict | null {
  const teeth = ARCH_TEETH[getToothArch(fdi)];
  const measuredTeeth = teeth.flatMap((otherFdi, index) => {
    const points = fieldPoints[getToothFieldId(otherFdi)];
    const indexOffset = index - teeth.indexOf(fdi);
    return points ? { otherFdi, indexOffset, other: projectLine(guide, points) } : [];
  });
  const neighbors = [
    ...measuredTeeth.filter(({ indexOffset }) => indexOffset < 0).slice(-1),
    ...measuredTeeth.filter(({ indexOffset }) => indexOffset > 0).slice(0, 1),
  ];

  for (const { otherFdi, indexOffset, other } of neighbors) {
    const distanceMm = Math.hypot(
      other.leftwardMm - line.leftwardMm,
      other.forwardMm - line.forwardMm,
    );
    const gapMm = distanceMm - (line.lengthMm + other.lengthMm) / 2;
    const isReversed = (other.angleRadians - line.angleRadians) * indexOffset < 0;
    if (distanceMm < MIN_CENTER_DISTANCE_MM) return { kind: 'sameTooth', otherFdi };
    if (isReversed) return { kind: 'reversedOrder', otherFdi };
    if (Math.abs(indexOffset) === 1 && gapMm > MAX_GAP_MM)
      return { kind: 'skippedTooth', otherFdi };
  }
  return null;
}

/**
 * Checks `points` against the side of `field` and against the measured teeth. The side alone cannot
 * tell two central incisors apart, because the dental midline is often off the center of the arch.
 */
export function findPlacementConflict(
  guide: ArchGuide,
  field: AnalysisField,
  points: PointPair,
  fieldPoints: FieldPoints,
): PlacementConflict | null {
  const line = projectLine(guide, points);
  const sideSign = Math.sign(getFieldArcMm(field));
  if (line.leftwardMm * sideSign < -MIDLINE_TOLERANCE_MM) {
    return { kind: sideSign > 0 ? 'expectedLeft' : 'expectedRight' };
  }
  return field.kind === 'tooth' ? findNeighborConflict(guide, field.fdi, line, fieldPoints) : null;
}
