import { Directory, File, FileMode, Paths } from 'expo-file-system';
// Only this API lists, measures and deletes a directory off the JavaScript thread.
import {
  copyAsync,
  deleteAsync,
  getFreeDiskStorageAsync,
  getInfoAsync,
  readDirectoryAsync,
} from 'expo-file-system/legacy';
import { Platform } from 'react-native';

import { DiskFullError, FileNotFoundError, type FileStore } from '@/interfaces/FileStore';

import { getPrintCacheDirectory } from './printCache';

/** File systems refuse writes slightly before the reported free space reaches zero. */
const FREE_SPACE_MARGIN_BYTES = 16_000_000;

/** The iOS document picker copies each picked file to `<container>/tmp/<bundle id>-Inbox/`. */
const IOS_PICKER_INBOX_PATTERN = /\/tmp\/[^/]+-Inbox\//;

function prepareDestination(path: string): File {
  const file = new File(Paths.document, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** expo-file-system has no error code for a full disk, so the free space identifies that cause. */
async function runWrite<Result>(
  path: string,
  sizeBytes: number,
  write: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    // The first figure counts Android's reserved blocks, and the second iOS's purgeable data.
    const freeBytes = Math.min(Paths.availableDiskSpace, await getFreeDiskStorageAsync());
    throw freeBytes < sizeBytes + FREE_SPACE_MARGIN_BYTES ? new DiskFullError(path) : error;
  }
}

async function copyExternalFile(uri: string, destination: File): Promise<void> {
  const isPickerCopy = Platform.OS === 'ios' && IOS_PICKER_INBOX_PATTERN.test(uri);
  if (isPickerCopy) return new File(uri).move(destination);
  await new File(uri).copy(destination);
  // File.copy stops at the size of the descriptor, which is 0 when a provider serves a pipe.
  if (uri.startsWith('content:') && destination.size === 0) {
    await copyAsync({ from: uri, to: destination.uri });
  }
}

function deleteUri(uri: string): Promise<void> {
  return deleteAsync(uri, { idempotent: true });
}

function listIosPickerCopies(): (File | Directory)[] {
  if (Platform.OS !== 'ios') return [];
  return new Directory(Paths.document.parentDirectory, 'tmp')
    .list()
    .filter((entry) => IOS_PICKER_INBOX_PATTERN.test(entry.uri));
}

function deletePdfs(directory: Directory): void {
  if (!directory.exists) return;
  for (const entry of directory.list()) {
    if (entry instanceof Directory) deletePdfs(entry);
    else if (entry.name.endsWith('.pdf')) entry.delete();
  }
}

export const deviceFileStore: FileStore = {
  async openReader(path) {
    const file = new File(Paths.document, path);
    if (!file.exists) throw new FileNotFoundError(path);
    const handle = file.open(FileMode.ReadOnly);
    return {
      sizeBytes: file.size,
      async readBytes(offset, byteLength) {
        handle.offset = offset;
        return handle.readBytes(byteLength);
      },
      close: async () => handle.close(),
    };
  },

  async openWriter(path) {
    const handle = await runWrite(path, 0, () => {
      const file = prepareDestination(path);
      file.create({ overwrite: true });
      return file.open(FileMode.WriteOnly);
    });
    return {
      writeBytes: (bytes) => runWrite(path, bytes.length, () => handle.writeBytes(bytes)),
      close: async () => handle.close(),
    };
  },

  copyPickedFile: ({ uri, sizeBytes }, path) =>
    runWrite(path, sizeBytes, () => copyExternalFile(uri, prepareDestination(path))),

  moveFile: (sourcePath, destinationPath) =>
    runWrite(destinationPath, 0, () =>
      new File(Paths.document, sourcePath).move(prepareDestination(destinationPath)),
    ),

  deletePath: (path) => deleteUri(Paths.join(Paths.document, path)),

  async listDirectory(path) {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? readDirectoryAsync(directory.uri) : [];
  },

  async getSizeBytes(path) {
    const info = await getInfoAsync(Paths.join(Paths.document, path));
    return info.exists ? info.size : 0;
  },

  async getFreeBytes() {
    const freeBytes = await getFreeDiskStorageAsync();
    // On iOS that figure is cached on a long-lived URL, so it can miss space that was just freed.
    return Platform.OS === 'ios' ? Math.max(freeBytes, Paths.availableDiskSpace) : freeBytes;
  },

  async clearCache() {
    for (const entry of listIosPickerCopies()) entry.delete();
    await deleteUri(getPrintCacheDirectory().uri);
  },

  deleteCachedPdfs: async () => deletePdfs(getPrintCacheDirectory()),
};
