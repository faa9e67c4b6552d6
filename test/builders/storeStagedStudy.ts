import type { FileStore } from '@/interfaces/FileStore';
import { storeStudy } from '@/services/studies/storeStudy';
import { ImportStaging } from '@/services/unpacking/ImportStaging';
import { registerFile, unpackFiles } from '@/services/unpacking/unpackFiles';

import { createSequentialId } from '../fakes/createFakeServiceContext';

/** Runs the stages of a study import that follow the copy. It writes no record. */
export async function storeStagedStudy(
  fileStore: FileStore,
  paths: string[],
  reportStage: (stage: string, fraction: number) => Promise<void>,
) {
  const staging = new ImportStaging(fileStore, 'staging');
  const copies = [];
  for (const path of paths) {
    await reportStage('copying', copies.length / paths.length);
    copies.push(await registerFile(staging, { name: path, path }));
  }
  const files = await unpackFiles(staging, copies, (fraction) =>
    reportStage('unpacking', fraction),
  );
  return storeStudy({ fileStore, createId: createSequentialId }, { staging, files }, reportStage);
}
