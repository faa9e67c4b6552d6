import { extractSamples, type SampleRegion } from './sampleRegion';
import type { VolumeGrid } from './volumeGrid';
import type { Samples } from '../dicom/pixels/pixelEncoding';
import { getRowSizeBytes } from '../dicom/pixels/storedFormat';
import type { SeriesManifest } from '../dicom/seriesManifest';
import type { ReportProgress } from '../task/progress';

export interface SampleSource extends SeriesManifest {
  /** Returns the stored samples: a Uint16Array for "gray16", else a Uint8Array. */
  readRows(sliceIndex: number, firstRow: number, rowCount: number): Promise<Samples>;
}

/** The same region of several slices. Each slice is one layer of a texture. */
export interface SampleSelection {
  region: SampleRegion;
  sliceIndices: number[];
}

/** Consecutive rows of one layer, ready for a texture upload. */
export interface SampleChunk {
  samples: Samples;
  layerIndex: number;
  firstRow: number;
  rowCount: number;
}

/** expo-gl copies each upload, and holds the copy until it is flushed. */
const MAX_CHUNK_SIZE_BYTES = 2 * 1024 * 1024;

export function selectGridSamples(grid: VolumeGrid): SampleSelection {
  const { columnCount, rowCount, stride, layers } = grid;
  return {
    region: { firstColumn: 0, firstRow: 0, columnCount, rowCount, stride },
    sliceIndices: layers.map((layer) => layer.sliceIndex),
  };
}

export async function readSampleChunks(
  series: SampleSource,
  { region, sliceIndices }: SampleSelection,
  onChunk: (chunk: SampleChunk) => void,
  reportProgress: ReportProgress,
): Promise<void> {
  const { stride } = region;
  const chunkRowCount = Math.ceil(MAX_CHUNK_SIZE_BYTES / (getRowSizeBytes(series) * stride));
  for (const [layerIndex, sliceIndex] of sliceIndices.entries()) {
    for (let firstRow = 0; firstRow < region.rowCount; firstRow += chunkRowCount) {
      const rowCount = Math.min(chunkRowCount, region.rowCount - firstRow);
      const chunk = { ...region, firstRow: region.firstRow + firstRow * stride, rowCount };
      const rows = await series.readRows(sliceIndex, chunk.firstRow, (rowCount - 1) * stride + 1);
      // It follows the read, so that onChunk is not called after a cancellation.
      await reportProgress((layerIndex + firstRow / region.rowCount) / sliceIndices.length);
      onChunk({ samples: extractSamples(rows, series, chunk), layerIndex, firstRow, rowCount });
    }
  }
}
