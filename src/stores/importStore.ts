import { create } from 'zustand';

import { advanceProgress, type StageProgress } from '@/domain/task/stageProgress';
import type { ImportStage } from '@/services/files/importTask';

type ImportProgress = StageProgress<ImportStage>;

const INITIAL_PROGRESS: ImportProgress = {
  stage: 'waiting',
  fraction: 0,
  elapsedMs: 0,
  reportedAtMs: 0,
};

const useImportStore = create<Record<string, ImportProgress>>(() => ({}));

/** Subscribes to one import, so that the progress of another does not re-render the caller. */
export function useImportProgress(fileId: string): ImportProgress {
  return useImportStore((progressByFileId) => progressByFileId[fileId] ?? INITIAL_PROGRESS);
}

export function setImportProgress(fileId: string, stage: ImportStage, fraction: number): void {
  const report = { stage, fraction, reportedAtMs: Date.now() };
  useImportStore.setState((progressByFileId) => ({
    [fileId]: advanceProgress(progressByFileId[fileId], report),
  }));
}
