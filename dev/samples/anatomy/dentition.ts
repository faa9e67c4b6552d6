import type { Arch } from '@/domain/dentition/arch';
import { getDistance } from '@/domain/math/vector3';

import { toPatientPoint } from './archForm';
import { findRoot, getFalloff } from './fieldMath';
import { TOOTH_SHAPES, type ToothShape } from './toothShapes';

export interface Tooth {
  fdi: number;
  /** The straight distance between the two contact points. */
  widthMm: number;
  mesialArc: number;
  distalArc: number;
  shape: ToothShape;
}

/** By FDI quadrant, from the central incisor to the second molar. No two antimeres are equal. */
const WIDTHS_MM = {
  1: [8.5, 5.9, 7.7, 7.2, 6.6, 10.3, 9.6],
  2: [8.8, 6.2, 8.0, 6.9, 6.9, 10.6, 9.3],
  3: [5.6, 5.8, 7.0, 6.8, 7.2, 11.0, 10.1],
  4: [5.3, 6.1, 6.7, 7.1, 6.9, 10.7, 10.4],
};

function arrangeQuadrant(arch: Arch, quadrant: keyof typeof WIDTHS_MM, arcSign: number): Tooth[] {
  let distalArc = 0;
  return WIDTHS_MM[quadrant].map((widthMm, index) => {
    const mesialArc = distalArc;
    const mesialContact = toPatientPoint(arch, mesialArc, 0, 0);
    const getChordMm = (arcLength: number): number =>
      getDistance(mesialContact, toPatientPoint(arch, mesialArc + arcSign * arcLength, 0, 0));
    distalArc += arcSign * findRoot(0, 2 * widthMm, (arcLength) => getChordMm(arcLength) < widthMm);
    const fdi = quadrant * 10 + index + 1;
    return { fdi, widthMm, mesialArc, distalArc, shape: TOOTH_SHAPES[arch][index] };
  });
}

/** Each arch from the patient's right to the patient's left. */
export const TEETH: Record<Arch, Tooth[]> = {
  upper: [...arrangeQuadrant('upper', 1, -1).reverse(), ...arrangeQuadrant('upper', 2, 1)],
  lower: [...arrangeQuadrant('lower', 4, -1).reverse(), ...arrangeQuadrant('lower', 3, 1)],
};

/** Returns the tooth at `arc`, or the last molar when `arc` is behind it. */
export function findTooth(arch: Arch, arc: number): Tooth {
  const teeth = TEETH[arch];
  for (const tooth of teeth) if (arc < tooth.mesialArc || arc < tooth.distalArc) return tooth;
  return teeth[teeth.length - 1];
}

/** Returns how far `arc` is distal to the middle of `tooth`, in millimeters. */
export function getDistalOffset({ mesialArc, distalArc, widthMm }: Tooth, arc: number): number {
  return ((arc - mesialArc) / (distalArc - mesialArc) - 0.5) * widthMm;
}

/** Returns 1 over the middle of a root and 0 between two teeth. */
export function getRootEminence(arch: Arch, arc: number): number {
  const tooth = findTooth(arch, arc);
  return getFalloff(getDistalOffset(tooth, arc), tooth.widthMm / 2);
}
