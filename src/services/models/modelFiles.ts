import { buildMesh } from '@/domain/mesh/buildMesh';
import type { Mesh } from '@/domain/mesh/mesh';
import { writeMeshFile } from '@/domain/mesh/meshFile';
import { parseStl } from '@/domain/mesh/stl/parseStl';
import { type ReportProgress, scaleProgress } from '@/domain/task/progress';
import type { FileStore } from '@/interfaces/FileStore';

import { withFileReader, withFileWriter } from '../storage/fileAccess';

export function getModelPaths(directory: string): { originalPath: string; meshPath: string } {
  return { originalPath: `${directory}/original.stl`, meshPath: `${directory}/mesh.bin` };
}

export async function buildMeshFromStl(
  fileStore: FileStore,
  stlPath: string,
  reportProgress: ReportProgress,
): Promise<Mesh> {
  const triangles = await withFileReader(fileStore, stlPath, (reader) =>
    parseStl(reader, scaleProgress(reportProgress, 0, 0.5)),
  );
  return buildMesh(triangles, scaleProgress(reportProgress, 0.5, 1));
}

export function saveMesh(
  fileStore: FileStore,
  meshPath: string,
  mesh: Mesh,
  reportProgress: ReportProgress,
): Promise<void> {
  return withFileWriter(fileStore, meshPath, (writer) =>
    writeMeshFile(mesh, (bytes) => writer.writeBytes(bytes), reportProgress),
  );
}
