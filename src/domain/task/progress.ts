/**
 * Long-running work awaits this between short steps, with the completed `fraction` from 0 to 1.
 * The call lets the UI run, and rejects with TaskCancelledError once the task is cancelled.
 */
export type ReportProgress = (fraction: number) => Promise<void>;

export class TaskCancelledError extends Error {
  constructor() {
    super('The task was cancelled through its AbortSignal');
    this.name = 'TaskCancelledError';
  }
}

/** Maps a step's progress from 0 to 1 onto `startFraction` to `endFraction` of the whole task. */
export function scaleProgress(
  reportProgress: ReportProgress,
  startFraction: number,
  endFraction: number,
): ReportProgress {
  return (fraction) => reportProgress(startFraction + fraction * (endFraction - startFraction));
}
