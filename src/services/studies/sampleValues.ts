import type { Samples } from '@/domain/dicom/pixels/pixelEncoding';
import { getRescaledValue, type StoredFormat } from '@/domain/dicom/pixels/storedFormat';
import type { StoredSlice } from '@/domain/dicom/seriesManifest';
import type { ReportProgress } from '@/domain/task/progress';
import type { FileStore } from '@/interfaces/FileStore';

import { readStoredRows } from './seriesFiles';
import { withFileReader } from '../storage/fileAccess';

const SAMPLED_SLICE_COUNT = 8;
const SAMPLED_ROW_COUNT = 32;
const SAMPLED_COLUMN_COUNT = 128;

/** Returns up to `maxCount` evenly spread indices below `length`. */
function spreadIndices(length: number, maxCount: number): number[] {
  const count = Math.min(length, maxCount);
  return Array.from({ length: count }, (_, index) => Math.floor(((index + 0.5) * length) / count));
}

function sampleRow(samples: Samples, format: StoredFormat, slice: StoredSlice): number[] {
  return spreadIndices(samples.length, SAMPLED_COLUMN_COUNT).map((index) =>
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
  for (const sliceIndex of spreadIndices(slices.length, SAMPLED_SLICE_COUNT)) {
    const slice = slices[sliceIndex];
    await withFileReader(fileStore, `${directory}/${slice.fileName}`, async (reader) => {
      for (const firstRow of spreadIndices(format.rowCount, SAMPLED_ROW_COUNT)) {
        const samples = await readStoredRows(reader, format, slice, { firstRow, rowCount: 1 });
        values.push(...sampleRow(samples, format, slice));
      }
    });
    await reportProgress((sliceIndex + 1) / slices.length);
  }
  return values;
}
