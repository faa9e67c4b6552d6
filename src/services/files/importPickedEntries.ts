import { hasStlExtension } from '@/domain/media/classifyFile';
import { MediaError } from '@/domain/media/MediaError';
import { sumSizeBytes } from '@/domain/media/sumSizeBytes';
import { assertStlSize } from '@/domain/mesh/modelLimits';
import type { Patient } from '@/domain/patient/patient';
import type { PickedEntry } from '@/interfaces/FilePicker';

import { copyPickedFiles } from './copyPickedFiles';
import { importModel } from './importModel';
import { importStudy } from './importStudy';
import type { ImportCallbacks, ImportRequest, ImportTask, StoredMedia } from './importTask';
import { listPickedFiles } from './listPickedFiles';
import { runImport } from './runImport';
import { getStagingDirectory } from './staging';
import type { ServiceContext } from '../ServiceContext';
import type { StagedFile } from '../unpacking/ImportStaging';
import { unpackFiles } from '../unpacking/unpackFiles';

/** Content is readable only after the copy. Until then the name selects the row's icon and limit. */
function isNamedAsModel({ kind, name }: PickedEntry): boolean {
  return kind === 'file' && hasStlExtension(name);
}

/** Like Promise.all, but a rejection is reported only after every import has settled. */
async function waitForImports(imports: Promise<void>[]): Promise<void> {
  await Promise.allSettled(imports);
  await Promise.all(imports);
}

async function stageEntries(
  { record, staging, reportStage }: ImportTask,
  entries: PickedEntry[],
): Promise<StagedFile[]> {
  const files = await listPickedFiles(entries, (fraction) => reportStage('listing', fraction));
  if (record.kind === 'stl') assertStlSize(sumSizeBytes(files));
  const copies = await copyPickedFiles(staging, files, (fraction) =>
    reportStage('copying', fraction),
  );
  return unpackFiles(staging, copies, (fraction) => reportStage('unpacking', fraction));
}

/** Imports `entries` as one study, and starts a separate import for each model among them. */
async function importGroup(request: ImportRequest, entries: PickedEntry[]): Promise<void> {
  const { fileStore, createId } = request.context;
  const modelImports: Promise<void>[] = [];

  async function startModelImport(file: StagedFile): Promise<void> {
    const id = createId();
    // The group's staging directory is deleted as soon as its study is stored.
    const path = `${getStagingDirectory(id)}/model`;
    if (!file.errorCode) await fileStore.moveFile(file.path, path);
    const modelImport = runImport(request, { id, kind: 'stl', displayName: file.name }, (task) =>
      importModel(task, { ...file, path }),
    );
    // waitForImports reports a rejection later. Until then it must not count as unhandled.
    modelImport.catch(() => undefined);
    modelImports.push(modelImport);
  }

  async function storeGroup(task: ImportTask): Promise<StoredMedia[]> {
    const files = await stageEntries(task, entries);
    if (
      files.length === 1 &&
      files[0].type === 'stl' &&
      files[0].name === task.record.displayName
    ) {
      return importModel(task, files[0]);
    }
    const studyFiles: StagedFile[] = [];
    for (const file of files) {
      if (file.type === 'stl') await startModelImport(file);
      else studyFiles.push(file);
    }

    try {
      return await importStudy(task, studyFiles);
    } catch (error) {
      // A scanner's export holds photographs and order forms beside its models, and no study.
      const hasNoImages = error instanceof MediaError && error.code === 'no_images';
      if (hasNoImages && modelImports.length > 0) return [];
      throw error;
    }
  }

  const kind = isNamedAsModel(entries[0]) ? 'stl' : 'dicom_series';
  try {
    await runImport(request, { id: createId(), kind, displayName: entries[0].name }, storeGroup);
  } finally {
    await waitForImports(modelImports);
  }
}

/**
 * Attaches a selection to `patient`: one record for each STL model, and one for each DICOM series.
 * A file that cannot be imported becomes a failed record; only a database error rejects.
 */
export function importPickedEntries(
  context: ServiceContext,
  { patient, entries }: { patient: Patient; entries: PickedEntry[] },
  callbacks: ImportCallbacks,
): Promise<void> {
  const request = { context, patient, callbacks, importedAt: new Date().toISOString() };
  const groups = [
    ...entries.filter(isNamedAsModel).map((entry) => [entry]),
    entries.filter((entry) => !isNamedAsModel(entry)),
  ].filter((group) => group.length > 0);
  return waitForImports(groups.map((group) => importGroup(request, group)));
}
