import { sampleVertices } from './sampleVertices';
import { getLeftDirection } from './scanOrientation';
import type { Arch } from '../dentition/arch';
import {
  addVectors,
  getDistance,
  getDotProduct,
  scaleVector,
  subtractVectors,
  type Vector3,
} from '../math/vector3';
import type { Mesh } from '../mesh/mesh';
import type { ModelOrientation } from '../mesh/modelDetails';

/** The highest share of the vertices that is taken to be crowns. */
const CROWN_FRACTION = 0.35;
/** Seen from this far behind the incisors, no tooth is in line with another. */
const CENTER_DEPTH_MM = 28;
const SECTOR_RADIANS = Math.PI / 9;
const SECTOR_COUNT_PER_SIDE = 7;
const RIDGE_HEIGHT_MM = 3;

/** The approximate course of the teeth. It aims the camera and checks sides; it measures nothing. */
export interface ArchGuide {
  /** Inside the arch, on the midline. */
  center: Vector3;
  leftDirection: Vector3;
  anteriorDirection: Vector3;
  /** Points on the crowns, from the midline to the back of each side. */
  ridges: Record<'left' | 'right', Vector3[]>;
}

export function createArchGuide(
  mesh: Pick<Mesh, 'positions'>,
  orientation: ModelOrientation,
  arch: Arch,
): ArchGuide {
  const { anteriorDirection, occlusalDirection } = orientation;
  const leftDirection = getLeftDirection(orientation, arch);
  const samples = sampleVertices(mesh)
    .map((position) => ({
      position,
      x: getDotProduct(position, leftDirection),
      y: getDotProduct(position, anteriorDirection),
      height: getDotProduct(position, occlusalDirection),
    }))
    .sort((a, b) => b.height - a.height);

  const crowns = samples.slice(0, Math.ceil(samples.length * CROWN_FRACTION));
  const centerY = Math.max(...crowns.map(({ y }) => y)) - CENTER_DEPTH_MM;
  // Behind the center, a scan often extends farther on one side than on the other.
  const xValues = crowns.filter(({ y }) => y > centerY).map(({ x }) => x);
  const centerX = (Math.min(...xValues) + Math.max(...xValues)) / 2;
  const center = [
    scaleVector(leftDirection, centerX),
    scaleVector(anteriorDirection, centerY),
    scaleVector(occlusalDirection, crowns[0].height),
  ].reduce(addVectors);

  const sectorIndexes = samples.map(({ x, y }) =>
    Math.round(Math.atan2(x - centerX, y - centerY) / SECTOR_RADIANS),
  );
  const traceRidge = (sign: number): Vector3[] =>
    Array.from({ length: SECTOR_COUNT_PER_SIDE }, (_, sectorIndex) =>
      samples.filter((_sample, index) => sectorIndexes[index] === sign * sectorIndex),
    )
      .filter((sector) => sector.length > 0)
      .map((sector) => {
        const top = sector.filter(({ height }) => height > sector[0].height - RIDGE_HEIGHT_MM);
        return scaleVector(top.map(({ position }) => position).reduce(addVectors), 1 / top.length);
      });

  const ridges = { left: traceRidge(1), right: traceRidge(-1) };
  return { center, leftDirection, anteriorDirection, ridges };
}

/** Returns the position `arcMm` along the arch from the midline. Positive is the patient's left. */
export function getArchPosition({ center, ridges }: ArchGuide, arcMm: number): Vector3 {
  const [start = center, ...laterPoints] = arcMm > 0 ? ridges.left : ridges.right;
  let position = start;
  let remainingMm = Math.abs(arcMm);
  for (const point of laterPoints) {
    const lengthMm = getDistance(position, point);
    if (remainingMm < lengthMm) {
      return addVectors(
        position,
        scaleVector(subtractVectors(point, position), remainingMm / lengthMm),
      );
    }
    position = point;
    remainingMm -= lengthMm;
  }
  return position;
}
