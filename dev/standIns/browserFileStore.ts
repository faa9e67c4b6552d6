import { DiskFullError, FileNotFoundError, type FileStore } from '@/interfaces/FileStore';

import { findEntry, getEntrySizeBytes, listChildren, resolveParent } from './originPrivateFiles';
import { getPickedBlob } from './pickedBlobs';

declare global {
  interface FileSystemFileHandle {
    /** Implemented by browsers for the origin private file system; absent from lib.dom. */
    move(parent: FileSystemDirectoryHandle, name: string): Promise<void>;
  }
}

async function getFileHandle(path: string): Promise<FileSystemFileHandle> {
  const entry = await findEntry(path);
  if (entry?.kind !== 'file') throw new FileNotFoundError(path);
  return entry;
}

async function createWritable(path: string): Promise<FileSystemWritableFileStream> {
  const { parent, name } = await resolveParent(path, { create: true });
  return (await parent.getFileHandle(name, { create: true })).createWritable();
}

async function mapQuotaError(path: string, write: Promise<void>): Promise<void> {
  try {
    await write;
  } catch (error) {
    const isQuotaError = error instanceof DOMException && error.name === 'QuotaExceededError';
    throw isQuotaError ? new DiskFullError(path) : error;
  }
}

/** Stores files in the origin private file system, so that they survive a reload. */
export const browserFileStore: FileStore = {
  async openReader(path) {
    const file = await (await getFileHandle(path)).getFile();
    return {
      sizeBytes: file.size,
      readBytes: async (offset, byteLength) =>
        new Uint8Array(await file.slice(offset, offset + byteLength).arrayBuffer()),
      close: async () => {},
    };
  },

  async openWriter(path) {
    const writable = await createWritable(path);
    return {
      writeBytes: (bytes) => mapQuotaError(path, writable.write(bytes.slice())),
      close: () => mapQuotaError(path, writable.close()),
    };
  },

  async copyPickedFile(file, path) {
    const writable = await createWritable(path);
    await mapQuotaError(path, writable.write(getPickedBlob(file)));
    await writable.close();
  },

  async moveFile(sourcePath, destinationPath) {
    const { parent, name } = await resolveParent(destinationPath, { create: true });
    await (await getFileHandle(sourcePath)).move(parent, name);
  },

  async deletePath(path) {
    if (!(await findEntry(path))) return;
    const { parent, name } = await resolveParent(path, { create: false });
    await parent.removeEntry(name, { recursive: true });
  },

  listDirectory: async (path) =>
    (await listChildren(await findEntry(path))).map((child) => child.name),

  getSizeBytes: async (path) => getEntrySizeBytes(await findEntry(path)),

  async getFreeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },

  // The browser stand-ins make no temporary copies.
  clearCache: async () => {},
  deleteCachedPdfs: async () => {},
};
