import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { DiskFullError, FileNotFoundError, type FileStore } from '@/interfaces/FileStore';

import { getPrintCacheDirectory } from './printCache';

/** File systems refuse writes slightly before the reported free space reaches zero. */
const FREE_SPACE_MARGIN_BYTES = 16_000_000;

/** The iOS document picker copies each picked file to `<container>/tmp/<bundle id>-Inbox/`. */
const IOS_PICKER_INBOX_PATTERN = /\/tmp\/[^/]+-Inbox\//;

function findEntry(path: string): File | Directory | null {
  const { exists, isDirectory } = Paths.info(Paths.join(Paths.document, path));
  if (!exists) return null;
  return isDirectory ? new Directory(Paths.document, path) : new File(Paths.document, path);
}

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
    const isDiskFull = Paths.availableDiskSpace < sizeBytes + FREE_SPACE_MARGIN_BYTES;
    throw isDiskFull ? new DiskFullError(path) : error;
  }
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
    const file = findEntry(path);
    if (!(file instanceof File)) throw new FileNotFoundError(path);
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
    runWrite(path, sizeBytes, () => {
      const source = new File(uri);
      const destination = prepareDestination(path);
      const isPickerCopy = Platform.OS === 'ios' && IOS_PICKER_INBOX_PATTERN.test(uri);
      return isPickerCopy ? source.move(destination) : source.copy(destination);
    }),

  moveFile: (sourcePath, destinationPath) =>
    runWrite(destinationPath, 0, () =>
      new File(Paths.document, sourcePath).move(prepareDestination(destinationPath)),
    ),

  deletePath: async (path) => findEntry(path)?.delete(),

  async listDirectory(path) {
    const entry = findEntry(path);
    return entry instanceof Directory ? entry.list().map((child) => child.name) : [];
  },

  getSizeBytes: async (path) => findEntry(path)?.size ?? 0,

  getFreeBytes: async () => Paths.availableDiskSpace,

  async clearCache() {
    for (const entry of listIosPickerCopies()) entry.delete();
    const printDirectory = getPrintCacheDirectory();
    if (printDirectory.exists) printDirectory.delete();
  },

  deleteCachedPdfs: async () => deletePdfs(getPrintCacheDirectory()),
};
