import type { FileStore } from '@/interfaces/FileStore';

/** Deletes paths that no record needs. It never rejects: the next launch deletes what is left. */
export async function deleteUnreferencedPaths(
  fileStore: FileStore,
  paths: string[],
): Promise<void> {
  await Promise.allSettled(paths.map((path) => fileStore.deletePath(path)));
}
