import { type Bounds, getVertex } from './mesh';
import { runInBatches } from './runInBatches';
import type { ReportProgress } from '../task/progress';

export async function calculateBounds(
  positions: Float32Array,
  reportProgress: ReportProgress,
): Promise<Bounds> {
  const box = [Infinity, Infinity, Infinity, -Infinity, -Infinity, -Infinity];
  await runInBatches(positions.length / 3, reportProgress, (startIndex, endIndex) =>
    expandBox(box, positions.subarray(startIndex * 3, endIndex * 3)),
  );
  return { min: getVertex(box, 0), max: getVertex(box, 1) };
}

function expandBox(box: number[], positions: Float32Array): void {
  const coordinateCount = positions.length;
  for (let axis = 0; axis < 3; axis++) {
    let min = box[axis];
    let max = box[axis + 3];
    for (let offset = axis; offset < coordinateCount; offset += 3) {
      const value = positions[offset];
      if (value < min) min = value;
      if (value > max) max = value;
    }
    box[axis] = min;
    box[axis + 3] = max;
  }
}
