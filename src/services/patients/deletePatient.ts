import type { ServiceContext } from '../ServiceContext';

/** Deletes the records before the files, so that no record ever points to a missing file. */
export async function deletePatient(
  { repository, fileStore }: ServiceContext,
  patientId: string,
): Promise<void> {
  const mediaFiles = await repository.listMediaFiles(patientId);
  await repository.deletePatient(patientId);
  for (const { path } of mediaFiles) await fileStore.deletePath(path);
}
