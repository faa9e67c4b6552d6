import { Zip, type ZipInputFile } from 'fflate';

import type { HandleChunk } from '../zip/streamBytes';
import { updateCrc32 } from '../zip/updateCrc32';

/** Streams a zip to `writeBytes`. Entries are not compressed, because deflate is slow on Hermes. */
export class ZipWriter {
  private readonly writeBytes: HandleChunk;
  private readonly pendingChunks: Uint8Array[] = [];
  private readonly zip = new Zip((error, chunk) => {
    if (error) throw error;
    this.pendingChunks.push(chunk);
  });

  constructor(writeBytes: HandleChunk) {
    this.writeBytes = writeBytes;
  }

  /** `streamContent` passes the entry's bytes to its argument, in order. */
  async addEntry(
    name: string,
    streamContent: (onChunk: HandleChunk) => Promise<void>,
  ): Promise<void> {
    const entry: ZipInputFile = { filename: name, compression: 0, size: 0, crc: 0 };
    this.zip.add(entry);
    await streamContent((bytes) => {
      entry.size += bytes.length;
      entry.crc = updateCrc32(entry.crc, bytes);
      entry.ondata?.(null, bytes as Uint8Array<ArrayBuffer>, false);
      return this.flushChunks();
    });
    entry.ondata?.(null, new Uint8Array(0), true);
  }

  async close(): Promise<void> {
    this.zip.end();
    await this.flushChunks();
  }

  private async flushChunks(): Promise<void> {
    for (const chunk of this.pendingChunks.splice(0)) {
      if (chunk.length > 0) await this.writeBytes(chunk);
    }
  }
}
