import { getRescaledValue, type StoredFormat } from '@/domain/dicom/pixels/storedFormat';
import type { StoredSlice } from '@/domain/dicom/seriesManifest';
import type { ReportProgress } from '@/domain/task/progress';
import { getChannelCount } from '@/domain/volume/sampleRegion';
import type { FileStore } from '@/interfaces/FileStore';

import { readStoredRows } from './readStoredRows';
import { withFileReader } from '../storage/fileAccess';

const SAMPLED_SLICE_COUNT = 8;
/** In all sampled slices together, so that a radiograph has as many samples as a volume. */
const SAMPLED_ROW_COUNT = 128;
const SAMPLED_COLUMN_COUNT = 96;

/** Returns up to `maxCount` equally spaced indices below `length`. */
function listSampleIndices(length: number, maxCount: number): number[] {
  const count = Math.min(length, maxCount);
  return Array.from({ length: count }, (_, index) => Math.floor(((index + 0.5) * length) / count));
}

/** Returns rescaled values from a regular grid over the series stored in `directory`. */
export async function sampleValues(
  fileStore: FileStore,
  { directory, format, slices }: { directory: string; format: StoredFormat; slices: StoredSlice[] },
  reportProgress: ReportProgress,
): Promise<number[]> {
  const sliceIndices = listSampleIndices(slices.length, SAMPLED_SLICE_COUNT);
  const rowCountPerSlice = Math.ceil(SAMPLED_ROW_COUNT / sliceIndices.length);
  const rowIndices = listSampleIndices(format.rowCount, rowCountPerSlice);
  const rowLength = format.columnCount * getChannelCount(format);
  const sampleIndices = listSampleIndices(rowLength, SAMPLED_COLUMN_COUNT);

  const values: number[] = [];
  for (const sliceIndex of sliceIndices) {
    const slice = slices[sliceIndex];
    await withFileReader(fileStore, `${directory}/${slice.fileName}`, async (reader) => {
      for (const firstRow of rowIndices) {
        const row = await readStoredRows(reader, format, slice, { firstRow, rowCount: 1 });
        for (const index of sampleIndices) values.push(getRescaledValue(row[index], format, slice));
      }
    });
    await reportProgress((sliceIndex + 1) / slices.length);
  }
  return values;
}
