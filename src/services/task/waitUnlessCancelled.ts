import { TaskCancelledError } from '@/domain/task/progress';

/** Settles as `promise` does, or rejects with TaskCancelledError as soon as `signal` aborts. */
export function waitUnlessCancelled<Result>(
  signal: AbortSignal,
  promise: Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(new TaskCancelledError());
    if (signal.aborted) handleAbort();
    signal.addEventListener('abort', handleAbort);
    promise.then(resolve, reject);
  });
}
