import { ZipError } from './zipError';
import { getUint64, readZipRecord, type ZipRecordType } from './zipRecord';
import type { ByteSource } from '../media/byteSource';

const END_RECORD: ZipRecordType = { signature: 0x06054b50, sizeBytes: 22 };
const ZIP64_LOCATOR: ZipRecordType = { signature: 0x07064b50, sizeBytes: 20 };
const ZIP64_END_RECORD: ZipRecordType = { signature: 0x06064b50, sizeBytes: 56 };
const MAX_COMMENT_SIZE_BYTES = 0xffff;
const MAX_TAIL_SIZE_BYTES = ZIP64_LOCATOR.sizeBytes + END_RECORD.sizeBytes + MAX_COMMENT_SIZE_BYTES;

interface CentralDirectory {
  offset: number;
  entryCount: number;
}

/** The end record is followed by a comment of unknown length, so the search runs backwards. */
function findEndRecordOffset(tail: DataView): number {
  for (let offset = tail.byteLength - END_RECORD.sizeBytes; offset >= 0; offset--) {
    if (tail.getUint32(offset, true) === END_RECORD.signature) return offset;
  }
  throw new ZipError('damaged_archive', 'The zip has no end of central directory record');
}

export async function findCentralDirectory(source: ByteSource): Promise<CentralDirectory> {
  const tailSizeBytes = Math.min(source.sizeBytes, MAX_TAIL_SIZE_BYTES);
  const tailBytes = await source.readBytes(source.sizeBytes - tailSizeBytes, tailSizeBytes);
  const tail = new DataView(tailBytes.buffer, 0, tailSizeBytes);
  const endOffset = findEndRecordOffset(tail);

  const locatorOffset = endOffset - ZIP64_LOCATOR.sizeBytes;
  if (locatorOffset >= 0 && tail.getUint32(locatorOffset, true) === ZIP64_LOCATOR.signature) {
    const record = await readZipRecord(
      source,
      getUint64(tail, locatorOffset + 8),
      ZIP64_END_RECORD,
    );
    return { offset: getUint64(record, 48), entryCount: getUint64(record, 32) };
  }
  return {
    offset: tail.getUint32(endOffset + 16, true),
    entryCount: tail.getUint16(endOffset + 10, true),
  };
}
