import type { ReportProgress } from '@/domain/task/progress';
import { importPickedEntries } from '@/services/files/importPickedEntries';
import type { ServiceContext } from '@/services/ServiceContext';

import { createSampleRecords } from './createSampleRecords';
import { SAMPLE_FILE_GENERATORS } from './sampleFiles';
import { UNATTENDED_IMPORT_CALLBACKS } from '../unattendedImportCallbacks';

export async function loadSamples(
  context: ServiceContext,
  reportProgress: ReportProgress,
): Promise<void> {
  const records = createSampleRecords(context.createId, new Date());
  await context.repository.saveRecords(records);

  const [patient] = records.patients;
  for (const [index, generateFile] of SAMPLE_FILE_GENERATORS.entries()) {
    await reportProgress(index / SAMPLE_FILE_GENERATORS.length);
    const entries = [generateFile(patient)];
    await importPickedEntries(context, { patient, entries }, UNATTENDED_IMPORT_CALLBACKS);
  }
}
