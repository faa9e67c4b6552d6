import { importPickedEntries } from '@/services/files/importPickedEntries';

import { buildPatient } from './records';
import { UNATTENDED_IMPORT_CALLBACKS } from '../../dev/unattendedImportCallbacks';
import type { createFakeServiceContext } from '../fakes/createFakeServiceContext';

/** Imports DICOM `files` for a new patient, and returns the record of the largest series. */
export async function attachStudy(
  context: ReturnType<typeof createFakeServiceContext>,
  files: Uint8Array[],
) {
  const patient = buildPatient();
  await context.repository.saveRecords({ patients: [patient] });
  const entries = files.map((bytes, index) =>
    context.fileStore.createPickedFile(`${index}.dcm`, bytes),
  );
  await importPickedEntries(context, { patient, entries }, UNATTENDED_IMPORT_CALLBACKS);
  const [mediaFile] = await context.repository.listMediaFiles(patient.id);
  return mediaFile;
}
