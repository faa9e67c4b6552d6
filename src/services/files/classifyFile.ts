import { CONTENT_PREFIX_SIZE_BYTES, identifyContent } from '@/domain/dicom/identifyContent';
import type { ByteSource } from '@/domain/media/byteSource';
import { getDeclaredTriangleCount, getRecordOffset } from '@/domain/mesh/stl/binaryRecords';
import { detectStlFormat, STL_DETECTION_BYTES } from '@/domain/mesh/stl/detectStlFormat';

/** A "possibleModel" is a padded or damaged binary STL, or another binary file that resembles one. */
export type FileClass = 'study' | 'model' | 'possibleModel' | 'unknown';

export async function classifyFile(source: ByteSource): Promise<FileClass> {
  const bytes = await source.readBytes(0, Math.max(CONTENT_PREFIX_SIZE_BYTES, STL_DETECTION_BYTES));
  const stlFormat = detectStlFormat(bytes, source.sizeBytes);
  const isExactBinaryStl =
    stlFormat === 'binary' && source.sizeBytes === getRecordOffset(getDeclaredTriangleCount(bytes));
  if (isExactBinaryStl) return 'model';
  if (identifyContent(bytes) !== 'unknown') return 'study';
  if (stlFormat === null) return 'unknown';
  return stlFormat === 'ascii' ? 'model' : 'possibleModel';
}
