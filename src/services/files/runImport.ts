import { type ImportErrorCode, parseImportErrorCode } from '@/domain/media/importErrorCode';
import { MediaError } from '@/domain/media/MediaError';
import { getMediaDirectory, type MediaFile } from '@/domain/media/mediaFile';
import { TaskCancelledError } from '@/domain/task/progress';
import { DiskFullError } from '@/interfaces/FileStore';

import { trackImport } from './activeImports';
import { deleteUnreferencedPaths } from './deleteUnreferencedPaths';
import type { ImportRequest, ImportStage, ImportTask, StoredMedia } from './importTask';
import { waitForStorageRecovery } from './recoverStorage';
import { getStagingDirectory } from './staging';
import { createProgressReporter } from '../task/createProgressReporter';
import { waitUnlessCancelled } from '../task/waitUnlessCancelled';
import { ImportStaging } from '../unpacking/ImportStaging';

type StoreMedia = (task: ImportTask) => Promise<StoredMedia[]>;

function createImportTask(
  request: ImportRequest,
  record: MediaFile,
  signal: AbortSignal,
): ImportTask {
  let currentStage: ImportStage = 'waiting';
  const publishProgress = (fraction: number): void =>
    request.callbacks.onProgress(record.id, currentStage, fraction);
  const reportProgress = createProgressReporter(signal, publishProgress);

  function reportStage(stage: ImportStage, fraction: number): Promise<void> {
    if (stage !== currentStage) {
      currentStage = stage;
      publishProgress(fraction);
    }
    return reportProgress(fraction);
  }

  const staging = new ImportStaging(request.context.fileStore, getStagingDirectory(record.id));
  return { ...request, record, staging, signal, reportStage };
}

function getErrorCode(error: unknown): ImportErrorCode {
  if (error instanceof DiskFullError) return 'disk_full';
  return parseImportErrorCode(error instanceof MediaError ? error.code : null);
}

/** Saves all of `storedMedia` as ready records, or deletes all of their directories. */
async function saveReadyRecords(task: ImportTask, storedMedia: StoredMedia[]): Promise<void> {
  const { repository, fileStore } = task.context;
  try {
    const mediaFiles: MediaFile[] = [];
    const updatedAt = new Date().toISOString();
    for (const media of storedMedia) {
      const path = getMediaDirectory(media.id);
      const sizeBytes = await fileStore.getSizeBytes(path);
      mediaFiles.push({ ...task.record, ...media, path, sizeBytes, status: 'ready', updatedAt });
    }
    if (task.signal.aborted) throw new TaskCancelledError();
    await repository.saveRecords({ mediaFiles });
  } catch (error) {
    const directories = storedMedia.map(({ id }) => getMediaDirectory(id));
    await deleteUnreferencedPaths(fileStore, directories);
    throw error;
  }
}

/** Returns the error code of a failure, or null after success or cancellation. */
async function attemptImport(
  task: ImportTask,
  storeMedia: StoreMedia,
): Promise<ImportErrorCode | null> {
  const { context, record, signal } = task;
  try {
    await waitUnlessCancelled(signal, waitForStorageRecovery());
    await saveReadyRecords(task, await storeMedia(task));
    return null;
  } catch (error) {
    await deleteUnreferencedPaths(context.fileStore, [record.path]);
    return signal.aborted ? null : getErrorCode(error);
  } finally {
    await deleteUnreferencedPaths(context.fileStore, [getStagingDirectory(record.id)]);
  }
}

/**
 * Keeps an "importing" record while `storeMedia` runs, and then replaces it with the stored media,
 * marks it as failed, or removes it after cancellation. Rejects only if that record cannot be saved.
 */
export function runImport(
  request: ImportRequest,
  fields: Pick<MediaFile, 'id' | 'kind' | 'displayName'>,
  storeMedia: StoreMedia,
): Promise<void> {
  const { patient, callbacks, importedAt } = request;
  const { repository } = request.context;
  const record: MediaFile = {
    ...fields,
    patientId: patient.id,
    path: getMediaDirectory(fields.id),
    sizeBytes: 0,
    sliceCount: null,
    status: 'importing',
    error: null,
    details: null,
    importedAt,
    updatedAt: importedAt,
  };

  return trackImport(record, async (signal) => {
    await repository.saveRecords({ mediaFiles: [record] });
    callbacks.onRecordsChange();
    const error = await attemptImport(createImportTask(request, record, signal), storeMedia);
    if (error) {
      await repository.saveRecords({ mediaFiles: [{ ...record, status: 'failed', error }] });
    } else if ((await repository.getMediaFile(record.id))?.status === 'importing') {
      // A stored model overwrites the record, whereas each stored series has an id of its own.
      await repository.deleteMediaFile(record.id);
    }
    callbacks.onRecordsChange();
  });
}
