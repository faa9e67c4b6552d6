import { assertStudySize } from '@/domain/dicom/studyLimits';
import { MediaError } from '@/domain/media/MediaError';
import { sumSizeBytes } from '@/domain/media/sumSizeBytes';
import { validateStlSize } from '@/domain/mesh/modelLimits';
import type { Patient } from '@/domain/patient/patient';
import type { PickedEntry, PickedFile } from '@/interfaces/FilePicker';

import { importModel } from './importModel';
import { importStudy } from './importStudy';
import type { ImportCallbacks, ImportRequest, ImportTask, StoredMedia } from './importTask';
import { listPickedFiles } from './listPickedFiles';
import { runImport } from './runImport';
import { type StagedFile, stageFiles } from './stageFiles';
import { getStagingDirectory } from './staging';
import type { ServiceContext } from '../ServiceContext';

/**
 * Content is readable only after the copy. Until then the name decides which files get a row of
 * their own, and which size limit applies.
 */
function hasStlName(entry: PickedEntry): boolean {
  return entry.kind === 'file' && /\.stl$/i.test(entry.name);
}

function importSingleFile(request: ImportRequest, file: PickedFile): Promise<void> {
  const kind = hasStlName(file) ? 'stl' : 'dicom_series';
  const id = request.context.createId();
  return runImport(request, { id, kind, displayName: file.name }, async (task) => {
    if (kind === 'stl') validateStlSize(file.sizeBytes);
    assertStudySize(file.sizeBytes);
    const [stagedFile] = await stageFiles(task, [file]);
    const { fileClass } = stagedFile;
    const isModel = fileClass === 'unknown' ? kind === 'stl' : fileClass !== 'study';
    return isModel ? importModel(task, stagedFile) : importStudy(task, [stagedFile]);
  });
}

/** Imports `entries` as one study, and starts a separate import for each model among them. */
async function importGroup(request: ImportRequest, entries: PickedEntry[]): Promise<void> {
  const { fileStore, createId } = request.context;
  const modelImports: Promise<void>[] = [];

  function addModelImport(modelImport: Promise<void>): void {
    // waitForImports reports a rejection later. Until then it must not count as unhandled.
    modelImport.catch(() => undefined);
    modelImports.push(modelImport);
  }

  async function startStagedModelImport(file: StagedFile): Promise<void> {
    const id = createId();
    const path = `${getStagingDirectory(id)}/model`;
    await fileStore.moveFile(file.path, path);
    addModelImport(
      runImport(request, { id, kind: 'stl', displayName: file.name }, (task) =>
        importModel(task, { ...file, path }),
      ),
    );
  }

  async function storeGroup(task: ImportTask): Promise<StoredMedia[]> {
    const files = await listPickedFiles(entries, (fraction) =>
      task.reportStage('listing', fraction),
    );
    for (const file of files.filter(hasStlName)) addModelImport(importSingleFile(request, file));

    const otherFiles = files.filter((file) => !hasStlName(file));
    assertStudySize(sumSizeBytes(otherFiles));
    const studyFiles: StagedFile[] = [];
    for (const file of await stageFiles(task, otherFiles)) {
      if (file.fileClass === 'model') await startStagedModelImport(file);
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

  const displayName = entries[0].name;
  try {
    await runImport(request, { id: createId(), kind: 'dicom_series', displayName }, storeGroup);
  } finally {
    await waitForImports(modelImports);
  }
}

/** Like Promise.all, but a rejection is reported only after every import has settled. */
async function waitForImports(imports: Promise<void>[]): Promise<void> {
  await Promise.allSettled(imports);
  await Promise.all(imports);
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
    ...entries.filter(hasStlName).map((entry) => [entry]),
    entries.filter((entry) => !hasStlName(entry)),
  ].filter((group) => group.length > 0);
  return waitForImports(
    groups.map((group) =>
      group.length === 1 && group[0].kind === 'file'
        ? importSingleFile(request, group[0])
        : importGroup(request, group),
    ),
  );
}
