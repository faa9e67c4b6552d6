import { type HandleChunk, streamBytes, streamInflatedBytes } from './streamBytes';
import { updateCrc32 } from './updateCrc32';
import type { ZipEntry } from './zipEntry';
import { ZipError } from './zipError';
import { readZipRecord, type ZipRecordType } from './zipRecord';
import type { ByteSource } from '../media/byteSource';
import { concatenateBytes } from '../media/concatenateBytes';

const LOCAL_HEADER: ZipRecordType = { signature: 0x04034b50, sizeBytes: 30 };
const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;
const PREFIX_GROWTH_FACTOR = 3;

async function streamEntry(
  source: ByteSource,
  entry: ZipEntry,
  onChunk: HandleChunk,
): Promise<void> {
  const { compressionMethod, localHeaderOffset } = entry;
  if (entry.isEncrypted) {
    throw new ZipError(
      'encrypted_archive',
      `The zip entry at offset ${localHeaderOffset} is encrypted`,
    );
  }
  if (compressionMethod !== STORED_METHOD && compressionMethod !== DEFLATE_METHOD) {
    throw new ZipError(
      'unsupported_archive',
      `Unsupported zip compressionMethod ${compressionMethod}`,
    );
  }
  const header = await readZipRecord(source, localHeaderOffset, LOCAL_HEADER);
  const nameAndExtraSizeBytes = header.getUint16(26, true) + header.getUint16(28, true);
  const offset = localHeaderOffset + LOCAL_HEADER.sizeBytes + nameAndExtraSizeBytes;
  const streamRange = compressionMethod === STORED_METHOD ? streamBytes : streamInflatedBytes;
  await streamRange(source, { offset, byteLength: entry.compressedSizeBytes }, onChunk);
}

/**
 * Passes the unpacked bytes of `entry` to `onChunk`, never more than `entry.sizeBytes` in total.
 * The size and CRC-32 are verified last, so the output is valid only once the promise resolves.
 */
export async function extractZipEntry(
  source: ByteSource,
  entry: ZipEntry,
  onChunk: HandleChunk,
): Promise<void> {
  let sizeBytes = 0;
  let crc32 = 0;
  await streamEntry(source, entry, (bytes) => {
    sizeBytes += bytes.length;
    if (sizeBytes > entry.sizeBytes) {
      throw new ZipError(
        'damaged_archive',
        `A zip entry expands past its sizeBytes ${entry.sizeBytes}`,
      );
    }
    crc32 = updateCrc32(crc32, bytes);
    return onChunk(bytes);
  });
  if (sizeBytes !== entry.sizeBytes || crc32 !== entry.crc32) {
    throw new ZipError(
      'damaged_archive',
      `A zip entry has sizeBytes ${sizeBytes} and crc32 ${crc32}, expected ${entry.sizeBytes} and ${entry.crc32}`,
    );
  }
}

/**
 * Returns at least the first `byteLength` unpacked bytes of `entry`, or all of them, unverified.
 * fflate emits nothing of a stored block until the block is complete, so the input may have to grow.
 */
export async function readZipEntryPrefix(
  source: ByteSource,
  entry: ZipEntry,
  byteLength: number,
): Promise<Uint8Array> {
  for (let inputSizeBytes = byteLength; ; inputSizeBytes *= PREFIX_GROWTH_FACTOR) {
    const compressedSizeBytes = Math.min(entry.compressedSizeBytes, inputSizeBytes);
    const chunks: Uint8Array[] = [];
    await streamEntry(source, { ...entry, compressedSizeBytes }, async (bytes) => {
      chunks.push(bytes);
    });
    const prefix = concatenateBytes(chunks);
    if (prefix.length >= byteLength || inputSizeBytes >= entry.compressedSizeBytes) return prefix;
  }
}
