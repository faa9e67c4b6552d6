import type { Arch } from '@/domain/dentition/arch';
import { clampValue } from '@/domain/math/clampValue';

import { getWhiteNoise } from './shading';
import { getArchSection, getPosteriorFraction } from '../anatomy/archForm';
import { findTooth } from '../anatomy/dentition';
import { getFalloff, getNoise, getNorm, getSmoothMax, getSmoothStep } from '../anatomy/fieldMath';
import { getMandibleOutlineDistance, getMandibularCanalDistance } from '../anatomy/mandibleField';
import { getNasalCavityDistance } from '../anatomy/midfaceField';
import { getToothDistances } from '../anatomy/toothField';

export const RADIOGRAPH_GRID = { columnCount: 1080, rowCount: 520, spacingMm: 0.2 };
export const RADIOGRAPH_MAX_VALUE = 4095;

const TOP_Z_MM = 55;
/** The patient bites on a block, which separates the arches. */
const BITE_OPENING_MM = 3;

// The image is the unrolled arch. Each function returns one structure's share of the attenuation.

function getCoverage(distance: number, blurMm: number): number {
  return getSmoothStep(blurMm, -blurMm, distance);
}

function getTrabecularPattern(arc: number, z: number): number {
  return (
    0.018 * getNoise(4.3 * arc, 5.1 * z, arc) +
    0.016 * getNoise(2.1 * z, 1.7 * arc, z) +
    0.014 * getNoise(0.3 * arc, 0.4 * z, 0)
  );
}

function getMandibleAttenuation(arc: number, z: number): number {
  const outline = getMandibleOutlineDistance(arc, z);
  if (outline > 1) return 0;
  const cortex = getFalloff(outline + 1.2, 2.6) * (0.04 + 0.17 * getSmoothStep(-12, -26, z));
  const canal = getMandibularCanalDistance(arc, 0, z);
  const canalContrast = 0.035 * getFalloff(canal - 0.3, 0.6) - 0.055 * getCoverage(canal, 0.5);
  const thickness = 0.25 - 0.07 * getSmoothStep(52, 78, Math.abs(arc));
  return (
    getCoverage(outline, 0.6) * (thickness + cortex + canalContrast + getTrabecularPattern(arc, z))
  );
}

function getMidfaceAttenuation(arc: number, z: number): number {
  const side = Math.abs(arc);
  const crestZ = 9 - 1.6 * getPosteriorFraction(arc);
  const maxilla =
    getCoverage(getSmoothMax(crestZ - z, side - 60, 7), 0.8 + 7 * getSmoothStep(12, 45, z)) *
    getSmoothStep(75, 25, z);
  const sinusRadius = getNorm((side - 37) / 19, (z - 33) / 14.5);
  const sinus = 14 * (sinusRadius - 1) + 0.9 * getNoise(0.2 * arc, 0.2 * z, 0);
  const nasalCavity = getSmoothMax(getNasalCavityDistance(0.8 * side, z - 1), 1 - side, 2);
  const concha = getNorm(side - 7.5, 0.8 * (z - 32)) - 3;
  const orbit = getNorm(0.8 * (side - 36), z - 63) - 14;
  const cavities = Math.min(sinus, nasalCavity, orbit);
  const palate = getFalloff(z - 23.5 - 0.0006 * side * side, 1.6) * getSmoothStep(66, 40, side);
  const zygomaticArch = getFalloff(z - 31 - 0.17 * (side - 45), 6) * getSmoothStep(38, 54, side);
  return (
    maxilla * (0.23 + getTrabecularPattern(arc, z)) * (1 - 0.9 * getCoverage(cavities, 1.4)) +
    0.09 * getFalloff(cavities, 0.9) +
    0.11 * getCoverage(concha, 1.6) +
    0.15 * palate +
    0.11 * zygomaticArch
  );
}

function getToothAttenuation(arch: Arch, arc: number, z: number): number {
  const { contactZ, occlusalSign } = getArchSection(arch, arc);
  const height = (z - contactZ) * occlusalSign;
  if (height > 4 || height < -27 || Math.abs(arc) > 58) return 0;
  const tooth = findTooth(arch, arc);
  const { cusps, halfDepth, neckDepth } = tooth.shape;
  // The buccal cusps, not the central fissure, form the silhouette of a posterior crown.
  const buccal = cusps.length > 0 ? 0.45 * halfDepth * getSmoothStep(-3, 0, height) : 0;
  const { surface, dentin, pulp } = getToothDistances(tooth, arc, buccal, height);
  const crownWeight = getSmoothStep(-neckDepth - 2, -neckDepth + 1, height);
  const body = 0.11 + 0.12 * getSmoothStep(0.5, -2, surface) + 0.24 * crownWeight;
  const enamel = 0.22 * getCoverage(-dentin, 0.45) * (dentin - surface);
  const socket = 0.06 * getFalloff(surface - 0.6, 0.35) - 0.06 * getFalloff(surface - 0.2, 0.3);
  return (
    getCoverage(surface, 0.25) * (body + enamel - 0.19 * getCoverage(pulp, 0.45)) +
    socket * (1 - crownWeight)
  );
}

function getBackgroundAttenuation(arc: number, z: number): number {
  const side = Math.abs(arc);
  const softTissue = 0.04 + 0.13 * getSmoothStep(-58, -26, z);
  const airway =
    getFalloff(getNorm(side / 84, (z + 30) / 49) - 1, 0.12) * getSmoothStep(10, 60, side);
  const vertebrae =
    getSmoothStep(98, 106, side) * (0.13 - 0.08 * getFalloff(Math.sin(0.2 * z), 0.5));
  const spineShadow = 0.05 * getFalloff(side, 20);
  return softTissue - 0.07 * airway + vertebrae * getSmoothStep(25, 10, z) + spineShadow;
}

function getAttenuation(arc: number, imageZ: number): number {
  // The tilt of the beam curves the occlusal plane upward at the sides.
  const z = imageZ - 11 * getSmoothStep(0, 105, Math.abs(arc));
  const mandibleZ = z + BITE_OPENING_MM;
  return (
    getBackgroundAttenuation(arc, z) +
    getMidfaceAttenuation(arc, z) +
    getToothAttenuation('upper', arc, z) +
    getMandibleAttenuation(arc, mandibleZ) +
    getToothAttenuation('lower', arc, mandibleZ)
  );
}

/** Generates the pixels of a panoramic view, with the patient's right on the left. */
export function generatePanoramicRadiograph(): Uint16Array {
  const { columnCount, rowCount, spacingMm } = RADIOGRAPH_GRID;
  return new Uint16Array(columnCount * rowCount).map((_, index) => {
    const arc = ((index % columnCount) - (columnCount - 1) / 2) * spacingMm;
    const imageZ = TOP_Z_MM - Math.floor(index / columnCount) * spacingMm;
    const attenuation = getAttenuation(arc, imageZ) + 0.016 * getWhiteNoise(index);
    return RADIOGRAPH_MAX_VALUE * clampValue(attenuation, 0, 1);
  });
}
