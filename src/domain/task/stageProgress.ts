/** A longer interval between two reports is time that the app spent suspended. */
const MAX_REPORT_INTERVAL_MS = 5000;
const MIN_ESTIMATION_TIME_MS = 1500;

export interface StageProgress<Stage extends string> {
  stage: Stage;
  /** From 0 to 1 within `stage`. */
  fraction: number;
  /** The time that `stage` has been running. */
  elapsedMs: number;
  reportedAtMs: number;
}

export function advanceProgress<Stage extends string>(
  previous: StageProgress<Stage> | undefined,
  report: Omit<StageProgress<Stage>, 'elapsedMs'>,
): StageProgress<Stage> {
  if (previous?.stage !== report.stage) return { ...report, elapsedMs: 0 };
  const intervalMs = Math.min(report.reportedAtMs - previous.reportedAtMs, MAX_REPORT_INTERVAL_MS);
  return { ...report, elapsedMs: previous.elapsedMs + intervalMs };
}

/** Returns the time left in the stage, or null while there is too little data to estimate it. */
export function estimateRemainingSeconds({
  fraction,
  elapsedMs,
}: StageProgress<string>): number | null {
  if (fraction === 0 || elapsedMs < MIN_ESTIMATION_TIME_MS) return null;
  return ((elapsedMs / 1000) * (1 - fraction)) / fraction;
}
