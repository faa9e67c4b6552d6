import { MediaError } from '@/domain/media/MediaError';
import { assertStlSize } from '@/domain/mesh/modelLimits';

import type { ImportTask, StoredMedia } from './importTask';
import { storeModel } from '../models/storeModel';
import { waitUnlessCancelled } from '../task/waitUnlessCancelled';
import type { StagedFile } from '../unpacking/ImportStaging';

const LARGE_MODEL_SIZE_BYTES = 100_000_000;

/** Models are parsed one at a time, because each can take more memory than its file's size. */
let pendingModels: Promise<unknown> = Promise.resolve();

/** Returns the stored model, or nothing when the user declines a large one. */
export async function importModel(task: ImportTask, file: StagedFile): Promise<StoredMedia[]> {
  const { context, callbacks, record, signal, reportStage } = task;
  if (file.errorCode) throw new MediaError(file.errorCode, `Unzipping to path ${file.path} failed`);
  assertStlSize(file.sizeBytes);
  await reportStage('waiting', 0);
  const isLarge = file.sizeBytes > LARGE_MODEL_SIZE_BYTES;
  if (isLarge && !(await waitUnlessCancelled(signal, callbacks.confirmLargeModel(file)))) return [];

  const details = waitUnlessCancelled(signal, pendingModels).then(() =>
    storeModel(
      context.fileStore,
      { sourcePath: file.path, outputDirectory: record.path, fileName: file.name },
      (fraction) => reportStage('meshing', fraction),
    ),
  );
  pendingModels = Promise.allSettled([pendingModels, details]);
  return [
    {
      id: record.id,
      kind: 'stl',
      displayName: file.name,
      sliceCount: null,
      details: await details,
    },
  ];
}
