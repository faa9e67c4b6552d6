/** One file of a zip archive, as its central directory describes it. */
export interface ZipEntry {
  /** Untrusted text with "/" separators. Never use it as a path. */
  name: string;
  /** The size when unpacked. */
  sizeBytes: number;
  compressedSizeBytes: number;
  compressionMethod: number;
  isEncrypted: boolean;
  crc32: number;
  localHeaderOffset: number;
}
