import type { PickedFile } from '@/interfaces/FilePicker';
import { DiskFullError, FileNotFoundError, type FileStore } from '@/interfaces/FileStore';

/** Returns `existing` followed by `bytes`. Capacity doubles, so repeated appends stay linear. */
function appendBytes(existing: Uint8Array, bytes: Uint8Array) {
  const byteLength = existing.length + bytes.length;
  const hasCapacity = byteLength <= existing.buffer.byteLength;
  const buffer = hasCapacity
    ? existing.buffer
    : new ArrayBuffer(Math.max(byteLength, existing.length * 2));
  const result = new Uint8Array(buffer, 0, byteLength);
  if (!hasCapacity) result.set(existing);
  result.set(bytes, existing.length);
  return result;
}

/** Copies with `set`, because `slice` copies one element at a time on Hermes. */
const copyBytes = (bytes: Uint8Array) => appendBytes(new Uint8Array(0), bytes);

export class FakeFileStore implements FileStore {
  readonly files = new Map<string, Uint8Array>();
  /** A write that takes the total size past this throws DiskFullError. */
  capacityBytes = Number.MAX_SAFE_INTEGER;
  openHandleCount = 0;
  cacheClearCount = 0;
  private readonly pickedFiles = new Map<string, Uint8Array>();

  /** Registers a file outside the store and returns it as a picker would. */
  createPickedFile(name: string, bytes: Uint8Array): PickedFile {
    const uri = `picked://${this.pickedFiles.size}`;
    this.pickedFiles.set(uri, bytes);
    return { kind: 'file', name, sizeBytes: bytes.length, uri };
  }

  async openReader(path: string) {
    const bytes = this.getFileBytes(path);
    return {
      sizeBytes: bytes.length,
      readBytes: async (offset: number, byteLength: number) =>
        copyBytes(bytes.subarray(offset, offset + byteLength)),
      close: this.trackHandle(),
    };
  }

  async openWriter(path: string) {
    this.files.set(path, new Uint8Array(0));
    return {
      writeBytes: async (bytes: Uint8Array) => this.appendToFile(path, bytes),
      close: this.trackHandle(),
    };
  }

  async copyPickedFile(file: PickedFile, path: string) {
    const bytes = this.pickedFiles.get(file.uri);
    if (!bytes) throw new FileNotFoundError(file.uri);
    this.files.set(path, new Uint8Array(0));
    this.appendToFile(path, bytes);
  }

  async moveFile(sourcePath: string, destinationPath: string) {
    const bytes = this.getFileBytes(sourcePath);
    this.files.delete(sourcePath);
    this.files.set(destinationPath, bytes);
  }

  async deletePath(path: string) {
    for (const filePath of this.listFilePaths(path)) this.files.delete(filePath);
  }

  async listDirectory(path: string) {
    const names = this.listFilePaths(path).map(
      (filePath) => filePath.slice(path.length + 1).split('/')[0],
    );
    return [...new Set(names)];
  }

  async getSizeBytes(path: string) {
    return this.sumSizeBytes(this.listFilePaths(path));
  }

  async getFreeBytes() {
    return this.capacityBytes - this.getUsedBytes();
  }

  async clearCache() {
    this.cacheClearCount++;
  }

  async deleteCachedPdfs() {}

  getUsedBytes() {
    return this.sumSizeBytes([...this.files.keys()]);
  }

  /** Like a real disk, it writes the bytes that fit before it fails. */
  private appendToFile(path: string, bytes: Uint8Array) {
    const writableLength = Math.min(
      bytes.length,
      Math.max(0, this.capacityBytes - this.getUsedBytes()),
    );
    this.files.set(path, appendBytes(this.getFileBytes(path), bytes.subarray(0, writableLength)));
    if (writableLength < bytes.length) throw new DiskFullError(path);
  }

  private getFileBytes(path: string) {
    const bytes = this.files.get(path);
    if (!bytes) throw new FileNotFoundError(path);
    return bytes;
  }

  private listFilePaths(path: string) {
    return [...this.files.keys()].filter((key) => key === path || key.startsWith(`${path}/`));
  }

  private sumSizeBytes(paths: string[]) {
    return paths.reduce((sum, path) => sum + this.getFileBytes(path).length, 0);
  }

  private trackHandle() {
    this.openHandleCount++;
    return async () => {
      this.openHandleCount--;
    };
  }
}
