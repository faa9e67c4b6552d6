import type { Arch } from '@/domain/dentition/arch';
import {
  addVectors,
  getCrossProduct,
  normalizeVector,
  scaleVector,
  type Vector3,
} from '@/domain/math/vector3';

import { getScanDistance } from './scanField';
import { smoothBorder } from './smoothBorder';
import { traceSurface } from './traceSurface';
import { getPosteriorFraction, toPatientPoint } from '../anatomy/archForm';
import { TEETH } from '../anatomy/dentition';
import { getNoise, interpolateLinear } from '../anatomy/fieldMath';

/** A right-handed rotation about the origin, followed by a translation. */
export interface RigidPose {
  rotationAxis: Vector3;
  rotationRadians: number;
  translationMm: Vector3;
}

interface ArchOptions {
  arch: Arch;
  /** The approximate edge length. Contact points lie on the surface for values up to 0.4. */
  resolutionMm?: number;
  /** Without it, coordinates are LPS. Two arches with the same pose are in occlusion. */
  pose?: RigidPose;
}

export interface GeneratedArch {
  positions: Float32Array;
  indices: Uint32Array;
  /** From the patient's right to the patient's left, second molars included. */
  teeth: { fdi: number; widthMm: number; mesialContact: Vector3; distalContact: Vector3 }[];
}

function applyPose(point: Vector3, pose: RigidPose): Vector3 {
  const axis = normalizeVector(pose.rotationAxis);
  const tangent = getCrossProduct(axis, point);
  const displacement = addVectors(
    scaleVector(tangent, Math.sin(pose.rotationRadians)),
    scaleVector(getCrossProduct(axis, tangent), 1 - Math.cos(pose.rotationRadians)),
  );
  return addVectors(addVectors(point, displacement), pose.translationMm);
}

/** The height of the scan's irregular open border, which closes in behind the last molar. */
function getBorderHeight(arch: Arch, arc: number, buccal: number): number {
  const retromolarArc = Math.max(Math.abs(arc) - Math.abs(TEETH[arch][0].distalArc) + 6, 0);
  return (
    interpolateLinear(-13.6, -10.6, getPosteriorFraction(arc)) +
    0.009 * retromolarArc ** 3 +
    0.6 * getNoise(0.35 * arc, 0.2 * buccal, 0)
  );
}

/** Generates an open shell that resembles an intraoral scan, with teeth of known widths. */
export function generateArch({ arch, resolutionMm = 0.26, pose }: ArchOptions): GeneratedArch {
  function toFilePoint(arc: number, buccal: number, height: number): Vector3 {
    const point = toPatientPoint(arch, arc, buccal, height);
    return pose ? applyPose(point, pose) : point;
  }

  const { vertices, indices } = traceSurface(
    (arc, buccal, height) => getScanDistance(arch, arc, buccal, height),
    {
      cellSize: resolutionMm,
      isInRegion: (arc, buccal, height) => height > getBorderHeight(arch, arc, buccal),
    },
  );
  smoothBorder(vertices, indices);
  const positions = new Float32Array(vertices.length * 3);
  vertices.forEach(([arc, buccal, height], index) => {
    positions.set(toFilePoint(arc, buccal, height), index * 3);
  });

  return {
    positions,
    // The arch coordinates of the lower arch are left-handed, which reverses the winding.
    indices: new Uint32Array(arch === 'lower' ? indices.reverse() : indices),
    teeth: TEETH[arch].map(({ fdi, widthMm, mesialArc, distalArc }) => ({
      fdi,
      widthMm,
      mesialContact: toFilePoint(mesialArc, 0, 0),
      distalContact: toFilePoint(distalArc, 0, 0),
    })),
  };
}
