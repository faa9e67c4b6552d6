import { groupBySector } from './groupBySector';
import { type HeightMap, sampleCells, sampleVertices } from './heightMap';
import { getCentroid, type PlaneFrame, transformToFrame } from './leastSquares';
import { measureCuspSharpness } from './measureCuspSharpness';
import { getDotProduct, subtractVectors } from '../../math/vector3';
import type { Mesh } from '../mesh';

const MIN_SHELL_FACING = 0.4;
const MIN_CONVEXITY = 0.2;
const MIN_SHARPNESS_RATIO = 1.5;

/** Returns the side that the cusps point to, or null when the evidence is weak. */
export function selectOcclusalSide(
  mesh: Mesh,
  plane: PlaneFrame,
  front: HeightMap,
  back: HeightMap,
): HeightMap | null {
  // An intraoral scan is an open shell, and its convex face is the occlusal one.
  const facing = measureShellFacing(mesh, front, back);
  if (Math.abs(facing) > MIN_SHELL_FACING) {
    // Reversed winding negates both factors, so their product does not depend on it.
    const convexity = measureConvexity(mesh, plane);
    if (Math.abs(convexity) < MIN_CONVEXITY) return null;
    return facing * convexity > 0 ? front : back;
  }

  // A closed model has a flat base, or smooth caps under separate crowns, opposite its cusps.
  const frontSharpness = measureCuspSharpness(mesh, front);
  const backSharpness = measureCuspSharpness(mesh, back);
  if (frontSharpness > MIN_SHARPNESS_RATIO * backSharpness) return front;
  return backSharpness > MIN_SHARPNESS_RATIO * frontSharpness ? back : null;
}

/** 1 for a sheet whose normals point to the front, -1 for the reverse, and 0 for a solid. */
function measureShellFacing({ normals }: Mesh, front: HeightMap, back: HeightMap): number {
  const visibleNormals = [...sampleCells(front, normals), ...sampleCells(back, normals)];
  return getMeanSign(visibleNormals.map((normal) => getDotProduct(normal, front.direction)));
}

/** 1 when every normal points away from the centroid of its cross-section, -1 when none does. */
function measureConvexity({ positions, normals }: Mesh, plane: PlaneFrame): number {
  const points = sampleVertices(positions);
  const pointNormals = sampleVertices(normals);
  const sectors = groupBySector(points.map((point) => transformToFrame(plane, point)));
  return getMeanSign(
    sectors.flatMap((indices) => {
      const centroid = getCentroid(indices.map((index) => points[index]));
      return indices.map((index) =>
        getDotProduct(pointNormals[index], subtractVectors(points[index], centroid)),
      );
    }),
  );
}

function getMeanSign(values: number[]): number {
  return values.reduce((sum, value) => sum + Math.sign(value), 0) / values.length;
}
