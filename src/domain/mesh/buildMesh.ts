import { calculateBounds } from './calculateBounds';
import { calculateNormals } from './calculateNormals';
import type { IndexedTriangles, Mesh } from './mesh';
import { ModelError } from './modelError';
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
  const normals = await calculateNormals(sorted, scaleProgress(reportProgress, 0.35, 0.8));
  const pickIndex = await buildPickIndex(sorted, scaleProgress(reportProgress, 0.8, 1));
  return { positions, indices, normals, bounds, pickIndex };
}
