import {
  countPlausibleRecords,
  getDeclaredTriangleCount,
  getRecordOffset,
  HEADER_BYTES,
  RECORD_BYTES,
} from './binaryRecords';

export const STL_DETECTION_BYTES = 1024;

/** Four characters of text, read as a uint32, always exceed this. */
const MAX_BINARY_TRIANGLE_COUNT = 2 ** 24;

const ASCII_START_PATTERN = /^(\xEF\xBB\xBF)?\s*solid/i;

/** Identifies an STL file of `sizeBytes` by `firstBytes`, its first STL_DETECTION_BYTES or more. */
export function detectStlFormat(
  firstBytes: Uint8Array,
  sizeBytes: number,
): 'binary' | 'ascii' | null {
  const bytes = firstBytes.subarray(0, STL_DETECTION_BYTES);
  // A binary header may begin with "solid" too, so the binary test comes first.
  if (isBinaryStl(bytes, sizeBytes)) return 'binary';
  return ASCII_START_PATTERN.test(String.fromCharCode(...bytes)) ? 'ascii' : null;
}

function isBinaryStl(bytes: Uint8Array, sizeBytes: number): boolean {
  if (bytes.length < HEADER_BYTES) return false;
  const declaredCount = getDeclaredTriangleCount(bytes);
  if (sizeBytes === getRecordOffset(declaredCount)) return true;
  if (declaredCount > MAX_BINARY_TRIANGLE_COUNT) return false;

  // The file is padded, truncated, miscounted or of another type.
  const endOffset = declaredCount > 0 ? getRecordOffset(declaredCount) : sizeBytes;
  const records = bytes.subarray(HEADER_BYTES, endOffset);
  return countPlausibleRecords(records) > Math.floor(records.length / RECORD_BYTES) / 2;
}
