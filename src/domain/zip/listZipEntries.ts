import { findCentralDirectory } from './findCentralDirectory';
import type { ZipEntry } from './zipEntry';
import { ZipError } from './zipError';
import { getUint64, readZipRecord, type ZipRecordType } from './zipRecord';
import type { ByteSource } from '../media/byteSource';
import type { ReportProgress } from '../task/progress';

const CENTRAL_HEADER: ZipRecordType = { signature: 0x02014b50, sizeBytes: 46 };
const ENCRYPTION_FLAG = 1;
const ZIP64_FIELD_ID = 1;
/** A 32-bit size or offset with this value is stored in the zip64 extra field instead. */
const ZIP64_PLACEHOLDER = 0xffffffff;
/** Longer than any file system's paths. It bounds the memory that the entry list takes. */
const MAX_NAME_SIZE_BYTES = 4096;

function readZip64Values(header: DataView, extraFieldsOffset: number): number[] {
  const values: number[] = [];
  for (let offset = extraFieldsOffset; offset + 4 <= header.byteLength;) {
    const endOffset = Math.min(offset + 4 + header.getUint16(offset + 2, true), header.byteLength);
    if (header.getUint16(offset, true) === ZIP64_FIELD_ID) {
      for (offset += 4; offset + 8 <= endOffset; offset += 8)
        values.push(getUint64(header, offset));
    }
    offset = endOffset;
  }
  return values;
}

function parseCentralHeader(header: DataView): ZipEntry {
  const nameSizeBytes = header.getUint16(28, true);
  if (nameSizeBytes > MAX_NAME_SIZE_BYTES) {
    throw new ZipError(
      'damaged_archive',
      `Zip nameSizeBytes ${nameSizeBytes} exceeds ${MAX_NAME_SIZE_BYTES}`,
    );
  }
  const nameBytes = new Uint8Array(header.buffer, CENTRAL_HEADER.sizeBytes, nameSizeBytes);
  const zip64Values = readZip64Values(header, CENTRAL_HEADER.sizeBytes + nameSizeBytes);
  const [sizeBytes, compressedSizeBytes, localHeaderOffset] = [24, 20, 42].map((offset) => {
    const value = header.getUint32(offset, true);
    return value === ZIP64_PLACEHOLDER ? (zip64Values.shift() ?? value) : value;
  });
  return {
    // Some Windows tools write backslashes as separators.
    name: new TextDecoder().decode(nameBytes).replace(/\\/g, '/'),
    sizeBytes,
    compressedSizeBytes,
    compressionMethod: header.getUint16(10, true),
    isEncrypted: (header.getUint16(8, true) & ENCRYPTION_FLAG) !== 0,
    crc32: header.getUint32(16, true),
    localHeaderOffset,
  };
}

/** Lists the files of a zip without reading their content. Directories count toward the limit. */
export async function listZipEntries(
  source: ByteSource,
  maxEntryCount: number,
  reportProgress: ReportProgress,
): Promise<ZipEntry[]> {
  const { offset: directoryOffset, entryCount } = await findCentralDirectory(source);
  if (entryCount > maxEntryCount) {
    throw new ZipError('too_many_entries', `Zip entryCount ${entryCount} exceeds ${maxEntryCount}`);
  }

  const entries: ZipEntry[] = [];
  let offset = directoryOffset;
  for (let entryIndex = 0; entryIndex < entryCount; entryIndex++) {
    const fixedFields = await readZipRecord(source, offset, CENTRAL_HEADER);
    const nameAndExtraSizeBytes = fixedFields.getUint16(28, true) + fixedFields.getUint16(30, true);
    const commentSizeBytes = fixedFields.getUint16(32, true);
    const header = await readZipRecord(source, offset, CENTRAL_HEADER, nameAndExtraSizeBytes);
    entries.push(parseCentralHeader(header));
    offset += header.byteLength + commentSizeBytes;
    await reportProgress((entryIndex + 1) / entryCount);
  }
  return entries.filter(({ name }) => !name.endsWith('/'));
}
