import { type ArchSection, getPosteriorFraction } from './archForm';
import { getRootEminence } from './dentition';
import {
  getFalloff,
  getNorm,
  getSmoothMax,
  getSmoothMin,
  getSmoothStep,
  interpolateLinear,
} from './fieldMath';

/** A vertical line through the head. `side` is its distance from the midsagittal plane. */
export interface HeadColumn {
  side: number;
  y: number;
  arc: number;
  offset: number;
}

export function getSinusDistance({ side, y }: HeadColumn, z: number): number {
  return 11 * (getNorm((side - 24) / 10, (y - 28) / 16, (z - 35) / 15) - 1);
}

export function getNasalCavityDistance(side: number, z: number): number {
  return 10 * (getNorm(Math.max(side - 3, 0) / 8.5, (z - 35) / 11.5) - 1);
}

export function getMaxillaDistance(column: HeadColumn, section: ArchSection, z: number): number {
  const { side, y, arc, offset } = column;
  const posteriorFraction = getPosteriorFraction(arc);
  const eminence = z < 26 ? getFalloff(z - 10, 16) * getRootEminence('upper', arc) : 0;
  const crestZ = interpolateLinear(7.6, 6.4, posteriorFraction) + 1.6 * eminence;
  const buccal = offset - section.contactOffset + getSmoothMin(z, 21, 10) * section.inclination;
  const halfThickness = interpolateLinear(3.4, 6, posteriorFraction) + 0.08 * z + 0.6 * eminence;
  const wall = getSmoothMax(
    Math.abs(buccal) - halfThickness,
    Math.abs(arc) - 60 + 0.02 * (z - 20) ** 2,
    7,
  );
  const alveolarProcess = getSmoothMax(wall, crestZ - z, 2.5);
  const palate = Math.max(Math.abs(z - 22) - 1.6, buccal, y - 46);
  const zygomaticRadius = getNorm(side / 52, (y - 54) / 44);
  const zygomaticArch = getSmoothMax(
    getNorm(62 * (zygomaticRadius - 1), z - 37) - 3.4 - 4 * getFalloff(y - 22, 26),
    Math.max(y - 76, 18 - side),
    3,
  );
  const cheekbone = getSmoothMin(getSinusDistance(column, z) - 1.8, zygomaticArch, 8);
  const bone = getSmoothMin(getSmoothMin(alveolarProcess, palate, 5), cheekbone, 4);
  return getSmoothMax(bone, -getNasalCavityDistance(side, z), 1.5);
}

export function getSkinDistance({ side, y }: HeadColumn, z: number): number {
  const lips = 4.5 * getFalloff(z - 6, 9) + 3.5 * getFalloff(z + 7, 8) + 2 * getFalloff(z + 31, 12);
  const halfWidth = interpolateLinear(50, 61, getSmoothStep(-50, 25, z));
  const face = 60 * (getNorm(side / halfWidth, Math.min(y - 62, (y - 62) / 2) / 71) - 1);
  const nose = 9 * (getNorm(side / 12, (y + 9) / 14, (z - 32) / (z < 32 ? 11 : 26)) - 1);
  const head = getSmoothMin(face - lips * getFalloff(side, 38), nose, 4);
  return getSmoothMax(head, -43.5 - 0.08 * y - z, 12);
}

/** The pharynx, the nasal passages around the conchae, and the space above the tongue. */
export function getAirwayDistance({ side, y }: HeadColumn, z: number): number {
  const softPalate = 5 * getFalloff(z - 10, 20);
  const pharynx = 6 * (getNorm(side / 12, (y - 62 - softPalate / 2) / (7.5 - softPalate / 2)) - 1);
  const concha = getNorm(side - 7, 0.7 * (z - 32), Math.max(Math.abs(y - 28) - 16, 0)) - 3;
  const passage = Math.max(
    getNasalCavityDistance(side, z) + 1.2,
    1.6 - side,
    -concha,
    y - 62,
    -14 - y,
  );
  const oralCavity =
    2 *
    (getNorm(
      side / 10,
      (y - 30) / 15,
      (z - 16.5 + 0.03 * side * side + 0.012 * (y - 32) ** 2) / 1.6,
    ) -
      1);
  return Math.min(getSmoothMin(pharynx, passage, 3), oralCavity);
}
