import type { Landmark } from '@/domain/analysis/analysisField';
import type { Arch } from '@/domain/dentition/arch';
import {
  getAverageWidthMm,
  getFdiNumber,
  getQuadrantArch,
  getToothPosition,
  isRightTooth,
  type Quadrant,
} from '@/domain/dentition/tooth';

/** The angle between each tooth's mesiodistal axis and the x axis, from the midline outward. */
export const TOOTH_ANGLES_DEGREES: Record<Arch, number[]> = {
  upper: [10, 33, 55, 68, 73, 78],
  lower: [6, 22, 45, 63, 70, 75],
};

/** Counts contact points from the midline, which is 0, to the distal of the first molar. */
export function getContactIndex(landmark: Landmark): number {
  if (landmark === 'midline') return 0;
  return getToothPosition(landmark.fdi) - (landmark.surface === 'mesial' ? 1 : 0);
}

/** Puts the patient's right at negative x, upper incisors at the top and lower ones at the bottom. */
export function getQuadrantSigns(quadrant: Quadrant): { xSign: number; ySign: number } {
  return {
    xSign: isRightTooth(getFdiNumber(quadrant, 1)) ? -1 : 1,
    ySign: getQuadrantArch(quadrant) === 'upper' ? 1 : -1,
  };
}

/** Returns a contact point of an average arch in occlusal view, in millimeters from the midline's. */
export function getContactPoint(
  quadrant: Quadrant,
  contactIndex: number,
): { x: number; y: number } {
  const { xSign, ySign } = getQuadrantSigns(quadrant);
  const anglesDegrees = TOOTH_ANGLES_DEGREES[getQuadrantArch(quadrant)];
  const point = { x: 0, y: 0 };
  for (let toothIndex = 0; toothIndex < contactIndex; toothIndex++) {
    const widthMm = getAverageWidthMm(getFdiNumber(quadrant, toothIndex + 1));
    const angleRadians = (anglesDegrees[toothIndex] * Math.PI) / 180;
    point.x += xSign * widthMm * Math.cos(angleRadians);
    point.y += ySign * widthMm * Math.sin(angleRadians);
  }
  return point;
}
