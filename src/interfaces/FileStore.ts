import type { ByteSource } from '@/domain/media/byteSource';

import type { PickedFile } from './FilePicker';

export interface StoredFileReader extends ByteSource {
  close(): Promise<void>;
}

export interface StoredFileWriter {
  /** Appends `bytes`. The caller may reuse the array once the promise settles. */
  writeBytes(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/**
 * The app's private files. Paths are relative, use "/" and never contain user text. Methods that
 * write create missing parent directories, and reject with DiskFullError when space runs out.
 */
export interface FileStore {
  /** Rejects with FileNotFoundError when `path` is not a file. */
  openReader(path: string): Promise<StoredFileReader>;
  /** Creates the file, or truncates an existing one. */
  openWriter(path: string): Promise<StoredFileWriter>;
  /** Stores a file that the user picked at `path`. The user's original is not changed. */
  copyPickedFile(file: PickedFile, path: string): Promise<void>;
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file or a directory tree. Does nothing when `path` does not exist. */
  deletePath(path: string): Promise<void>;
  /** Returns the names of the directory's children, or none when it does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Returns the size of a file or a directory tree, or 0 when `path` does not exist. */
  getSizeBytes(path: string): Promise<number>;
  getFreeBytes(): Promise<number>;
  /** Deletes the temporary copies that pickers, printing and sharing leave outside the store. */
  clearCache(): Promise<void>;
  /** Unlike clearCache, it keeps picker copies and exported archives, which may still be in use. */
  deleteCachedPdfs(): Promise<void>;
}

export class DiskFullError extends Error {
  constructor(path: string) {
    super(`No space left to write path ${path}`);
    this.name = 'DiskFullError';
  }
}

export class FileNotFoundError extends Error {
  constructor(path: string) {
    super(`No file at path ${path}`);
    this.name = 'FileNotFoundError';
  }
}
