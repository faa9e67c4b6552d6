import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useSubmission } from '@/components/ui/useSubmission';
import { type ReportProgress, TaskCancelledError } from '@/domain/task/progress';
import { useLocalizer } from '@/i18n/useLocalizer';
import { useDependencies } from '@/providers/dependenciesContext';
import { useDialogs } from '@/providers/DialogProvider';
import type { ArchiveResult } from '@/services/backup/archiveResult';
import { createProgressReporter } from '@/services/task/createProgressReporter';

/** Shows progress, offers Cancel and keeps the screen on while `work` runs. */
type TrackProgress = <Result>(
  work: (reportProgress: ReportProgress) => Promise<Result>,
) => Promise<Result>;

export interface ArchiveTaskState {
  /** Null while no work runs. */
  fraction: number | null;
  /** Null when there is nothing to report. */
  results: ArchiveResult[] | null;
  cancel(): void;
  dismissResults(): void;
}

export interface ArchiveTask<Input> extends ArchiveTaskState {
  start(input: Input): void;
}

/** The state of an export, a backup or a restore. Unmounting cancels it. */
export function useArchiveTask<Input = void>(
  runTask: (trackProgress: TrackProgress, input: Input) => Promise<ArchiveResult[] | null>,
): ArchiveTask<Input> {
  const { t } = useLocalizer();
  const { runWithScreenAwake } = useDependencies();
  const { showErrorToast } = useDialogs();
  const [controller, setController] = useState<AbortController | null>(null);
  // Whole percents limit a task to 100 renders; progress is reported about 40 times a second.
  const [percent, setPercent] = useState(0);
  const setFraction = (fraction: number): void => setPercent(Math.floor(fraction * 100));

  const trackProgress: TrackProgress = (work) => {
    const workController = new AbortController();
    setController(workController);
    setFraction(0);
    return runWithScreenAwake(() =>
      work(createProgressReporter(workController.signal, setFraction)),
    );
  };

  const mutation = useMutation({
    mutationFn: (input: Input) => runTask(trackProgress, input),
    onError: (error) => {
      if (!(error instanceof TaskCancelledError)) showErrorToast(t('backup:locationError'));
    },
    onSettled: () => setController(null),
  });

  const { submit } = useSubmission(async (input: Input) => {
    await mutation.mutateAsync(input);
  });

  useEffect(() => () => controller?.abort(), [controller]);

  return {
    fraction: controller ? percent / 100 : null,
    results: mutation.data ?? null,
    start: submit,
    cancel: () => controller?.abort(),
    dismissResults: mutation.reset,
  };
}
