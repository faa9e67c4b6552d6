import type { Samples } from '@/domain/dicom/pixels/pixelEncoding';
import { getRescaledValue, type StoredFormat } from '@/domain/dicom/pixels/storedFormat';
import type { StoredSlice } from '@/domain/dicom/seriesManifest';
import type { ReportProgress } from '@/domain/task/progress';
import type { FileStore } from '@/interfaces/FileStore';

import { readStoredRows } from './readStoredRows';
import { withFileReader } from '../storage/fileAccess';

const SAMPLED_SLICE_COUNT = 8;
const SAMPLED_ROW_COUNT = 32;
const SAMPLED_COLUMN_COUNT = 128;

/** Returns up to `maxCount` equally spaced indices below `length`. */
function listSampleIndices(length: number, maxCount: number): number[] {
  const count = Math.min(length, maxCount);
  return Array.from({ length: count }, (_, index) => Math.floor(((index + 0.5) * length) / count));
}

function sampleRow(samples: Samples, format: StoredFormat, slice: StoredSlice): number[] {
  return listSampleIndices(samples.length, SAMPLED_COLUMN_COUNT).map((index) =>
    getRescaledValue(samples[index], format, slice),
  );
}

/** Returns rescaled values from a regular grid over the series stored in `directory`. */
export async function sampleValues(
  fileStore: FileStore,
  { directory, format, slices }: { directory: string; format: StoredFormat; slices: StoredSlice[] },
  reportProgress: ReportProgress,
): Promise<number[]> {
  const values: number[] = [];
  for (const sliceIndex of listSampleIndices(slices.length, SAMPLED_SLICE_COUNT)) {
    const slice = slices[sliceIndex];
    await withFileReader(fileStore, `${directory}/${slice.fileName}`, async (reader) => {
      for (const firstRow of listSampleIndices(format.rowCount, SAMPLED_ROW_COUNT)) {
        const samples = await readStoredRows(reader, format, slice, { firstRow, rowCount: 1 });
        values.push(...sampleRow(samples, format, slice));
      }
    });
    await reportProgress((sliceIndex + 1) / slices.length);
  }
  return values;
}
