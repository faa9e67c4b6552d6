import type { Arch } from '@/domain/dentition/arch';
import type { Scan } from '@/domain/scan/scan';
import type { FileStore } from '@/interfaces/FileStore';
import { loadModel } from '@/services/models/loadModel';
import { storeModel } from '@/services/models/storeModel';
import { withFileWriter } from '@/services/storage/fileAccess';

import { buildMediaFile } from './records';

const ignoreProgress = async () => {};

/** The orientation of a generated arch that has no pose. */
export function buildLpsOrientation(arch: Arch) {
  return { occlusalDirection: [0, 0, arch === 'upper' ? -1 : 1], anteriorDirection: [0, -1, 0] };
}

/** Returns a record that has no files. */
export function buildScan(patientId: string, arch: Arch | null, overrides = {}): Scan {
  const details = { version: 1, triangleCount: 1, arch, orientation: null } as const;
  return { ...buildMediaFile(patientId, overrides), details };
}

/** Stores an STL file, and returns its mesh and its unsaved record. */
export async function buildStoredScan(
  fileStore: FileStore,
  patientId: string,
  { name, bytes }: { name: string; bytes: Uint8Array },
) {
  const mediaFile = buildMediaFile(patientId, { displayName: name });
  const request = { sourcePath: 'source.stl', outputDirectory: mediaFile.path, fileName: name };
  await withFileWriter(fileStore, request.sourcePath, (writer) => writer.writeBytes(bytes));
  const scan: Scan = {
    ...mediaFile,
    details: await storeModel(fileStore, request, ignoreProgress),
  };
  return { scan, mesh: await loadModel(fileStore, scan, ignoreProgress) };
}
