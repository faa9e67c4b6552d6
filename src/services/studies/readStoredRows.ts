import type { Samples } from '@/domain/dicom/pixels/pixelEncoding';
import {
  getRowSizeBytes,
  type StoredFormat,
  viewStoredSamples,
} from '@/domain/dicom/pixels/storedFormat';
import type { StoredSlice } from '@/domain/dicom/seriesManifest';
import { StudyError } from '@/domain/dicom/studyError';
import type { ByteSource } from '@/domain/media/byteSource';

/** Reads rows of `slice` from its file, which `source` has open. */
export async function readStoredRows(
  source: ByteSource,
  format: StoredFormat,
  slice: StoredSlice,
  { firstRow, rowCount }: { firstRow: number; rowCount: number },
): Promise<Samples> {
  const rowSizeBytes = getRowSizeBytes(format);
  const offset = slice.byteOffset + firstRow * rowSizeBytes;
  const byteLength = rowCount * rowSizeBytes;
  if (offset + byteLength > source.sizeBytes) {
    throw new StudyError(
      'damaged_images',
      `${slice.fileName} sizeBytes ${source.sizeBytes} is less than expected ${offset + byteLength}`,
    );
  }
  return viewStoredSamples(await source.readBytes(offset, byteLength), format);
}
