import { cancelImports } from '../files/activeImports';
import { deleteUnreferencedPaths } from '../files/deleteUnreferencedPaths';
import type { ServiceContext } from '../ServiceContext';

/** Deletes the records before the files, so that no record ever points to a missing file. */
export async function deletePatient(
  { repository, fileStore }: ServiceContext,
  patientId: string,
): Promise<void> {
  await cancelImports((record) => record.patientId === patientId);
  const paths = (await repository.listMediaFiles(patientId)).map(({ path }) => path);
  await repository.deletePatient(patientId);
  await deleteUnreferencedPaths(fileStore, paths);
  // A failure is ignored, because the next launch clears the cache.
  await fileStore.deleteCachedPdfs().catch(() => undefined);
}
