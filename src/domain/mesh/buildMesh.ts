import { accumulateTriangles } from './accumulateTriangles';
import { calculateBounds } from './calculateBounds';
import type { IndexedTriangles, Mesh } from './mesh';
import { ModelError } from './modelError';
import { normalizeNormals } from './normalizeNormals';
import { buildPickIndex } from './pickIndex';
import { sortTriangles } from './sortTriangles';
import { getDistance } from '../math/vector3';
import { type ReportProgress, scaleProgress } from '../task/progress';

export async function buildMesh(
  triangles: IndexedTriangles,
  reportProgress: ReportProgress,
): Promise<Mesh> {
  const { positions } = triangles;
  const bounds = await calculateBounds(positions, scaleProgress(reportProgress, 0, 0.05));
  if (getDistance(bounds.min, bounds.max) === 0) {
    throw new ModelError('model_empty', 'All vertices of the mesh have the same position');
  }
  const indices = await sortTriangles(triangles, bounds, scaleProgress(reportProgress, 0.05, 0.35));
  const sorted = { positions, indices };
  const normals = new Float32Array(positions.length);
  const pickIndex = await buildPickIndex(
    indices.length / 3,
    (startIndex, endIndex) => accumulateTriangles(sorted, normals, startIndex, endIndex),
    scaleProgress(reportProgress, 0.35, 0.9),
  );
  await normalizeNormals(normals, scaleProgress(reportProgress, 0.9, 1));
  return { positions, indices, normals, bounds, pickIndex };
}
