import { useState } from 'react';

import type { PickedEntry } from '@/interfaces/FilePicker';
import { useDependencies } from '@/providers/dependenciesContext';
import { useServiceContext } from '@/providers/servicesContext';
import { restoreArchives } from '@/services/backup/restoreArchives';
import type { ChartNumberConflict, ConflictResolution } from '@/services/backup/restorePatient';
import { pickEntries } from '@/services/files/pickEntries';

import { type ArchiveTask, useArchiveTask } from './useArchiveTask';

export interface PendingConflict extends ChartNumberConflict {
  onResolve(resolution: ConflictResolution): void;
}

export function useRestore(): ArchiveTask<PickedEntry['kind']> & {
  conflict: PendingConflict | null;
} {
  const context = useServiceContext();
  const { filePicker } = useDependencies();
  const [conflict, setConflict] = useState<PendingConflict | null>(null);

  async function resolveConflict(patients: ChartNumberConflict): Promise<ConflictResolution> {
    const resolution = await new Promise<ConflictResolution>((onResolve) =>
      setConflict({ ...patients, onResolve }),
    );
    setConflict(null);
    return resolution;
  }

  const task = useArchiveTask(async (trackProgress, kind: PickedEntry['kind']) => {
    const entries = await pickEntries(filePicker, kind);
    if (entries.length === 0) return null;
    return trackProgress((reportProgress) =>
      restoreArchives(context, entries, { reportProgress, resolveConflict }),
    );
  });
  return { ...task, conflict };
}
