import { clampValue } from '@/domain/math/clampValue';

import { getArchSection, getPosteriorFraction } from './archForm';
import { getRootEminence } from './dentition';
import { getFalloff, getNorm, getSmoothMax, getSmoothStep, interpolateLinear } from './fieldMath';
import { createPolygonField } from './polygonField';

/** Half of the unrolled mandible as [arc, z]: crest, coronoid process, condyle, angle, chin. */
// prettier-ignore
const OUTLINE = [
  [-20, -10], [14, -10], [24, -8.6], [45, -8], [55, -7], [60, -3], [63, 4], [64.5, 15], [65, 25],
  [66.5, 28], [70, 24], [74, 19.5], [79, 18], [84, 20], [87.5, 25], [88.5, 31], [91, 33.5],
  [94.5, 33.5], [96.5, 30.5], [95.5, 22], [92.5, 8], [91, -8], [89, -17], [84, -23], [76, -26],
  [62, -28], [45, -32], [25, -35.5], [10, -37], [-20, -37],
];
const OUTLINE_RADIUS_MM = 1.2;

const getPolygonDistance = createPolygonField(OUTLINE);

/** The mandible as seen from the side after unrolling it. */
export function getMandibleOutlineDistance(arc: number, z: number): number {
  return getPolygonDistance(Math.abs(arc), z) - OUTLINE_RADIUS_MM;
}

/** `lateral` is the distance from the middle of the bone's thickness. */
export function getMandibularCanalDistance(arc: number, lateral: number, z: number): number {
  const canalArc = clampValue(Math.abs(arc), 23, 79);
  const canalZ = -26 + 0.00013 * (canalArc - 23) ** 3;
  return getNorm(Math.abs(arc) - canalArc, lateral, (z - canalZ) * 0.85) - 1.3;
}

/** Returns the distance of the catenary `offset` from the middle of the bone's thickness. */
export function getMandibleLateral(arc: number, offset: number, z: number): number {
  const side = Math.abs(arc);
  const chin = 5 * getFalloff(side, 32) * getSmoothStep(-18, -36, z);
  const ramusFlare =
    8 * getSmoothStep(42, 90, side) + 6 * getSmoothStep(50, 66, side) * getSmoothStep(-22, 12, z);
  const alveolarTilt =
    getSmoothMax(-getSmoothMax(-z, 0, 12), -22, 12) * getArchSection('lower', arc).inclination;
  return offset - alveolarTilt - chin - ramusFlare;
}

export function getMandibleDistance(arc: number, lateral: number, z: number): number {
  const body =
    interpolateLinear(3.6, 6.2, getPosteriorFraction(arc)) +
    3 * getFalloff(arc, 36) * getSmoothStep(-14, -32, z);
  const condyle = 5 * getFalloff(getNorm(Math.abs(arc) - 93, z - 31), 12);
  const ramus = 2.8 + condyle - getSmoothStep(5, 25, z);
  const halfThickness = interpolateLinear(body, ramus, getSmoothStep(48, 76, Math.abs(arc)));
  const eminence = 0.55 * getFalloff(z + 12, 16) * getRootEminence('lower', arc);
  const sideDistance = Math.abs(lateral) - halfThickness - eminence;
  return getSmoothMax(sideDistance, getMandibleOutlineDistance(arc, z), halfThickness);
}
