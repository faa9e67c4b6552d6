import { type ReportProgress, TaskCancelledError } from '@/domain/task/progress';

/** A timer costs up to one frame in React Native, so work yields by elapsed time, not per step. */
const YIELD_INTERVAL_MS = 25;

/** Returns a ReportProgress that yields to the event loop and is cancelled by `signal`. */
export function createProgressReporter(
  signal: Pick<AbortSignal, 'aborted'>,
  onProgress: (fraction: number) => void,
): ReportProgress {
  let lastYieldTimeMs = Date.now();
  return async (fraction) => {
    if (Date.now() - lastYieldTimeMs >= YIELD_INTERVAL_MS) {
      onProgress(fraction);
      await new Promise((resolve) => setTimeout(resolve, 0));
      lastYieldTimeMs = Date.now();
    }
    if (signal.aborted) throw new TaskCancelledError();
  };
}
