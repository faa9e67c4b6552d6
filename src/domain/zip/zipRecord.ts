import { ZipError } from './zipError';
import type { ByteSource } from '../media/byteSource';

export interface ZipRecordType {
  signature: number;
  /** The size without the variable-length fields. */
  sizeBytes: number;
}

/** Reads the record at `offset`, followed by `variableSizeBytes` of its variable-length fields. */
export async function readZipRecord(
  source: ByteSource,
  offset: number,
  { signature, sizeBytes }: ZipRecordType,
  variableSizeBytes = 0,
): Promise<DataView> {
  const byteLength = sizeBytes + variableSizeBytes;
  if (offset + byteLength <= source.sizeBytes) {
    const record = new DataView((await source.readBytes(offset, byteLength)).buffer, 0, byteLength);
    if (record.getUint32(0, true) === signature) return record;
  }
  throw new ZipError(
    'damaged_archive',
    `No zip record with signature 0x${signature.toString(16)} at offset ${offset}`,
  );
}

export function getUint64(record: DataView, offset: number): number {
  return record.getUint32(offset, true) + record.getUint32(offset + 4, true) * 2 ** 32;
}
