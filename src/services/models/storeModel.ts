import type { ModelDetails } from '@/domain/mesh/modelDetails';
import { findOrientation } from '@/domain/mesh/orientation/findOrientation';
import { suggestArch } from '@/domain/mesh/suggestArch';
import { type ReportProgress, scaleProgress } from '@/domain/task/progress';
import type { FileStore } from '@/interfaces/FileStore';

import { buildMeshFromStl, getModelPaths, saveMesh } from './modelFiles';

interface StoreModelRequest {
  /** A staged copy of the STL file. It is moved into `outputDirectory` as the last step. */
  sourcePath: string;
  outputDirectory: string;
  /** The name of the user's file. It only suggests the arch. */
  fileName: string;
}

/** Stores an STL file and its mesh. After a failure, the caller deletes `outputDirectory`. */
export async function storeModel(
  fileStore: FileStore,
  { sourcePath, outputDirectory, fileName }: StoreModelRequest,
  reportProgress: ReportProgress,
): Promise<ModelDetails> {
  const { originalPath, meshPath } = getModelPaths(outputDirectory);
  const mesh = await buildMeshFromStl(fileStore, sourcePath, scaleProgress(reportProgress, 0, 0.8));
  const orientation = await findOrientation(mesh, scaleProgress(reportProgress, 0.8, 0.9));
  await saveMesh(fileStore, meshPath, mesh, scaleProgress(reportProgress, 0.9, 1));
  await fileStore.moveFile(sourcePath, originalPath);
  return {
    version: 1,
    triangleCount: mesh.indices.length / 3,
    arch: suggestArch(fileName),
    orientation,
  };
}
