import { runInBatches } from './runInBatches';
import type { ReportProgress } from '../task/progress';

/** Scales each normal to unit length, in place. */
export function normalizeNormals(
  normals: Float32Array,
  reportProgress: ReportProgress,
): Promise<void> {
  return runInBatches(normals.length / 3, reportProgress, (startIndex, endIndex) =>
    normalizeRange(normals, startIndex * 3, endIndex * 3),
  );
}

function normalizeRange(normals: Float32Array, startOffset: number, endOffset: number): void {
  const { sqrt } = Math;
  for (let offset = startOffset; offset < endOffset; offset += 3) {
    const x = normals[offset];
    const y = normals[offset + 1];
    const z = normals[offset + 2];
    const length = sqrt(x * x + y * y + z * z);
    if (length > 0) {
      normals[offset] = x / length;
      normals[offset + 1] = y / length;
      normals[offset + 2] = z / length;
    } else {
      // Only degenerate triangles use this vertex. A shader would turn a zero normal into NaN.
      normals[offset + 2] = 1;
    }
  }
}
