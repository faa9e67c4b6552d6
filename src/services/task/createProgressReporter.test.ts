import { TaskCancelledError } from '@/domain/task/progress';

import { createProgressReporter } from './createProgressReporter';

describe('createProgressReporter', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('publishes only the progress reported after the yield interval', async () => {
    const onProgress = jest.fn();
    const reportProgress = createProgressReporter({ aborted: false }, onProgress);

    await reportProgress(0.1);
    jest.advanceTimersByTime(100);
    await Promise.all([reportProgress(0.2), jest.runAllTimersAsync()]);

    expect(onProgress.mock.calls).toEqual([[0.2]]);
  });

  it('rejects once the signal is aborted', async () => {
    const reportProgress = createProgressReporter({ aborted: true }, jest.fn());

    await expect(reportProgress(0)).rejects.toThrow(TaskCancelledError);
  });
});
