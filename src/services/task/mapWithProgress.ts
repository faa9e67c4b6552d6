import { sumSizeBytes } from '@/domain/media/sumSizeBytes';
import { type ReportProgress, scaleProgress } from '@/domain/task/progress';

/** Processes `items` one at a time. Each takes a share of the progress in proportion to its size. */
export async function mapWithProgress<Item extends { sizeBytes: number }, Result>(
  items: readonly Item[],
  reportProgress: ReportProgress,
  processItem: (item: Item, reportItemProgress: ReportProgress) => Promise<Result>,
): Promise<Result[]> {
  const totalSizeBytes = sumSizeBytes(items) || 1;
  const results: Result[] = [];
  let completedSizeBytes = 0;
  for (const item of items) {
    const startFraction = completedSizeBytes / totalSizeBytes;
    completedSizeBytes += item.sizeBytes;
    const endFraction = completedSizeBytes / totalSizeBytes;
    results.push(
      await processItem(item, scaleProgress(reportProgress, startFraction, endFraction)),
    );
    await reportProgress(endFraction);
  }
  return results;
}
