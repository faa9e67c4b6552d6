import { useDependencies } from '@/providers/dependenciesContext';
import { useServiceContext } from '@/providers/servicesContext';
import type { ArchiveContent } from '@/services/backup/collectManifest';
import { exportPatient } from '@/services/backup/exportPatient';

import { type ArchiveTask, useArchiveTask } from './useArchiveTask';

export function usePatientExport(): ArchiveTask<ArchiveContent> {
  const context = useServiceContext();
  const { documentSharer } = useDependencies();
  return useArchiveTask(async (trackProgress, content: ArchiveContent) => {
    const result = await trackProgress((reportProgress) =>
      exportPatient(
        context,
        { ...content, deliverArchive: documentSharer.shareZip },
        reportProgress,
      ),
    );
    // The share sheet does not say whether the user sent the archive, so success is not announced.
    return result.outcome === 'saved' || result.outcome === 'cancelled' ? null : [result];
  });
}
