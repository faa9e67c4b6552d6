import type { IndexedTriangles } from './mesh';
import { runInBatches } from './runInBatches';
import { type ReportProgress, scaleProgress } from '../task/progress';

/** Returns a unit normal per vertex: the area-weighted mean of the adjacent triangles' normals. */
export async function calculateNormals(
  triangles: IndexedTriangles,
  reportProgress: ReportProgress,
): Promise<Float32Array> {
  const normals = new Float32Array(triangles.positions.length);
  const triangleCount = triangles.indices.length / 3;
  await runInBatches(triangleCount, scaleProgress(reportProgress, 0, 0.8), (start, end) =>
    addTriangleNormals(triangles, normals, start, end),
  );
  await runInBatches(normals.length / 3, scaleProgress(reportProgress, 0.8, 1), (start, end) =>
    normalizeNormals(normals, start, end),
  );
  return normals;
}

function addTriangleNormals(
  { positions, indices }: IndexedTriangles,
  normals: Float32Array,
  startIndex: number,
  endIndex: number,
): void {
  for (let offset = startIndex * 3; offset < endIndex * 3; offset += 3) {
    const a = indices[offset] * 3;
    const b = indices[offset + 1] * 3;
    const c = indices[offset + 2] * 3;
    const aX = positions[a];
    const aY = positions[a + 1];
    const aZ = positions[a + 2];
    const abX = positions[b] - aX;
    const abY = positions[b + 1] - aY;
    const abZ = positions[b + 2] - aZ;
    const acX = positions[c] - aX;
    const acY = positions[c + 1] - aY;
    const acZ = positions[c + 2] - aZ;
    const x = abY * acZ - abZ * acY;
    const y = abZ * acX - abX * acZ;
    const z = abX * acY - abY * acX;
    normals[a] += x;
    normals[a + 1] += y;
    normals[a + 2] += z;
    normals[b] += x;
    normals[b + 1] += y;
    normals[b + 2] += z;
    normals[c] += x;
    normals[c + 1] += y;
    normals[c + 2] += z;
  }
}

function normalizeNormals(normals: Float32Array, startIndex: number, endIndex: number): void {
  for (let offset = startIndex * 3; offset < endIndex * 3; offset += 3) {
    const x = normals[offset];
    const y = normals[offset + 1];
    const z = normals[offset + 2];
    const length = Math.sqrt(x * x + y * y + z * z);
    if (length === 0) {
      // Only degenerate triangles use this vertex. A shader would turn a zero normal into NaN.
      normals[offset + 2] = 1;
    } else {
      normals[offset] = x / length;
      normals[offset + 1] = y / length;
      normals[offset + 2] = z / length;
    }
  }
}
