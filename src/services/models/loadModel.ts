import type { MediaFile } from '@/domain/media/mediaFile';
import type { Mesh } from '@/domain/mesh/mesh';
import { readMeshFile } from '@/domain/mesh/meshFile';
import { type ReportProgress, scaleProgress } from '@/domain/task/progress';
import { DiskFullError, FileNotFoundError, type FileStore } from '@/interfaces/FileStore';

import { buildMeshFromStl, getModelPaths, saveMesh } from './modelFiles';
import { withFileReader } from '../storage/fileAccess';

/**
 * Reads a stored model. A mesh file that is missing, damaged or of another version is rebuilt from
 * the original; if that is unusable too, this rejects with FileNotFoundError or ModelError.
 */
export async function loadModel(
  fileStore: FileStore,
  mediaFile: Pick<MediaFile, 'path'>,
  reportProgress: ReportProgress,
): Promise<Mesh> {
  const { originalPath, meshPath } = getModelPaths(mediaFile.path);
  try {
    const storedMesh = await withFileReader(fileStore, meshPath, (reader) =>
      readMeshFile(reader, reportProgress),
    );
    if (storedMesh) return storedMesh;
  } catch (error) {
    if (!(error instanceof FileNotFoundError)) throw error;
  }

  const mesh = await buildMeshFromStl(
    fileStore,
    originalPath,
    scaleProgress(reportProgress, 0, 0.9),
  );
  try {
    await saveMesh(fileStore, meshPath, mesh, scaleProgress(reportProgress, 0.9, 1));
  } catch (error) {
    // The model opens without its mesh file. The next load detects the partial file and retries.
    if (!(error instanceof DiskFullError)) throw error;
  }
  return mesh;
}
