import type { ReportProgress } from '../task/progress';

/** The slowest stage processes this many triangles in about 5 ms on Hermes. */
export const BATCH_SIZE = 4096;

/** Calls `processBatch` on consecutive ranges of 0 to `itemCount`, with progress after each. */
export async function runInBatches(
  itemCount: number,
  reportProgress: ReportProgress,
  processBatch: (startIndex: number, endIndex: number) => void,
  batchSize = BATCH_SIZE,
): Promise<void> {
  for (let startIndex = 0; startIndex < itemCount; startIndex += batchSize) {
    const endIndex = Math.min(startIndex + batchSize, itemCount);
    processBatch(startIndex, endIndex);
    await reportProgress(endIndex / itemCount);
  }
}
