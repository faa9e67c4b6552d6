import { existsSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';

import type { PickedEntry } from '@/interfaces/FilePicker';
import { FileNotFoundError, type FileStore } from '@/interfaces/FileStore';

async function listChildPaths(directory: string): Promise<string[]> {
  return (await fs.readdir(directory)).map((name) => join(directory, name));
}

async function getTreeSizeBytes(path: string): Promise<number> {
  if (!existsSync(path)) return 0;
  const stats = await fs.stat(path);
  if (stats.isFile()) return stats.size;
  const childSizes = await Promise.all((await listChildPaths(path)).map(getTreeSizeBytes));
  return childSizes.reduce((sum, sizeBytes) => sum + sizeBytes, 0);
}

/** Returns the file or directory at `path` as a picker would. */
export async function readPickedEntry(path: string): Promise<PickedEntry> {
  const name = basename(path);
  const stats = await fs.stat(path);
  if (stats.isFile()) return { kind: 'file', name, sizeBytes: stats.size, uri: path };
  return {
    kind: 'directory',
    name,
    listEntries: async () => Promise.all((await listChildPaths(path)).map(readPickedEntry)),
  };
}

export function createNodeFileStore(rootDirectory: string): FileStore {
  const resolvePath = (path: string): string => join(rootDirectory, path);

  async function prepareDestination(path: string): Promise<string> {
    await fs.mkdir(dirname(resolvePath(path)), { recursive: true });
    return resolvePath(path);
  }

  return {
    async openReader(path) {
      if (!existsSync(resolvePath(path))) throw new FileNotFoundError(path);
      const handle = await fs.open(resolvePath(path));
      const { size: sizeBytes } = await handle.stat();
      return {
        sizeBytes,
        async readBytes(offset, byteLength) {
          const bytes = new Uint8Array(Math.max(Math.min(byteLength, sizeBytes - offset), 0));
          await handle.read(bytes, 0, bytes.length, offset);
          return bytes;
        },
        close: () => handle.close(),
      };
    },
    async openWriter(path) {
      const handle = await fs.open(await prepareDestination(path), 'w');
      return { writeBytes: (bytes) => handle.appendFile(bytes), close: () => handle.close() };
    },
    copyPickedFile: async ({ uri }, path) => fs.copyFile(uri, await prepareDestination(path)),
    moveFile: async (sourcePath, destinationPath) =>
      fs.rename(resolvePath(sourcePath), await prepareDestination(destinationPath)),
    deletePath: (path) => fs.rm(resolvePath(path), { recursive: true, force: true }),
    listDirectory: async (path) =>
      existsSync(resolvePath(path)) ? fs.readdir(resolvePath(path)) : [],
    getSizeBytes: (path) => getTreeSizeBytes(resolvePath(path)),
    async getFreeBytes() {
      const { bavail, bsize } = await fs.statfs(rootDirectory);
      return bavail * bsize;
    },
    // This store makes no temporary copies.
    clearCache: async () => {},
    deleteCachedPdfs: async () => {},
  };
}
