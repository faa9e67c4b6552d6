import type { Arch } from '@/domain/dentition/arch';

import { getPosteriorFraction } from '../anatomy/archForm';
import { getCrownDistance } from '../anatomy/crownField';
import { findTooth, getDistalOffset, getRootEminence } from '../anatomy/dentition';
import {
  getFalloff,
  getNoise,
  getNorm,
  getSmoothMax,
  getSmoothMin,
  getSmoothStep,
  interpolateLinear,
} from '../anatomy/fieldMath';

/** The surface is level this far around a contact point, so a near miss hits the same height. */
const CONTACT_PLATEAU_RADIUS_MM = 0.25;

/** Half of the alveolar ridge's thickness at the incisors and at the molars. */
const RIDGE_HALF_WIDTHS_MM = { upper: [4.1, 6.9], lower: [3.9, 6.7] };

function getPalateThickness(arc: number, buccal: number, depth: number): number {
  const posteriorFraction = getPosteriorFraction(arc);
  const vault =
    interpolateLinear(0.28, 0.42, posteriorFraction) * depth * getSmoothStep(0, 9, depth);
  const rugaPhase =
    2.3 * depth + 0.3 * getNorm(arc, 4) + 1.8 * getNoise(0.4 * arc, buccal * 0.5, 0);
  const rugae =
    Math.sin(rugaPhase) * getFalloff(Math.abs(arc) - 13, 13) * getSmoothStep(4, 7, depth);
  const incisivePapilla = getFalloff(arc, 5) * getFalloff(depth - 5, 4.5);
  return vault + 0.28 * rugae + 0.6 * incisivePapilla;
}

function getRidgeDistance(arch: Arch, arc: number, buccal: number, height: number): number {
  const posteriorFraction = getPosteriorFraction(arc);
  const depth = interpolateLinear(-2.6, -1.7, posteriorFraction) - height;
  const halfWidths = RIDGE_HALF_WIDTHS_MM[arch];
  const halfWidth =
    interpolateLinear(halfWidths[0], halfWidths[1], posteriorFraction) *
    (1 - Math.exp(-depth / interpolateLinear(5.5, 3.6, posteriorFraction)));
  const flare =
    arch === 'upper' && buccal < 0 ? getPalateThickness(arc, buccal, depth) : 0.003 * depth * depth;
  const texture = 0.1 * getNoise(0.6 * arc, 0.5 * buccal, 0.6 * height);
  return getNorm(buccal, 1.5) - 0.9 - halfWidth - flare + texture;
}

function getAdjacentCrownsDistance(
  arch: Arch,
  arc: number,
  buccal: number,
  height: number,
): number {
  const rightTooth = findTooth(arch, arc - 0.8);
  const leftTooth = findTooth(arch, arc + 0.8);
  const distance = getCrownDistance(rightTooth, arc, buccal, height);
  if (leftTooth === rightTooth) return distance;
  return getSmoothMin(distance, getCrownDistance(leftTooth, arc, buccal, height), 0.2);
}

/** The surface that an intraoral scanner sees, crowns and gingiva, in arch coordinates. */
export function getScanDistance(arch: Arch, arc: number, buccal: number, height: number): number {
  const tooth = findTooth(arch, arc);
  const distal = getDistalOffset(tooth, arc);
  const contactOffset = Math.abs(Math.abs(distal) - tooth.widthMm / 2);
  // The last molar has no distal neighbor to carry half of the plateau, so it bulges more.
  const bulgeDepth = 0.36 + 0.4 * getSmoothStep(47, 51, Math.abs(arc));
  const contactBulge = bulgeDepth * getFalloff(getNorm(contactOffset, buccal, 0.5 * height), 1.4);
  const embrasureFloor = 2.4 * Math.max(contactOffset - CONTACT_PLATEAU_RADIUS_MM, 0) ** 2;
  const crowns = getSmoothMax(
    getAdjacentCrownsDistance(arch, arc, buccal, height) - contactBulge,
    (height - embrasureFloor) / Math.sqrt(1 + 8 * embrasureFloor),
    0.25,
  );

  const rootEminence = 0.5 * getRootEminence(arch, arc) * getSmoothStep(-2, 2, buccal);
  const gingiva = getRidgeDistance(arch, arc, buccal, height) - rootEminence;
  const sulcus = 0.22 * getFalloff(Math.max(crowns, 0), 0.6);
  return getSmoothMin(crowns, gingiva + sulcus, 0.15);
}
