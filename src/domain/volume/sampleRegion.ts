import type { Samples } from '../dicom/pixels/pixelEncoding';
import type { StoredFormat } from '../dicom/pixels/storedFormat';

/** `columnCount` by `rowCount` pixels of a frame, `stride` pixels apart. */
export interface SampleRegion {
  firstColumn: number;
  firstRow: number;
  columnCount: number;
  rowCount: number;
  stride: number;
}

type FrameLayout = Pick<StoredFormat, 'columnCount' | 'pixelFormat'>;

export function getChannelCount({ pixelFormat }: FrameLayout): number {
  return pixelFormat === 'rgb8' ? 3 : 1;
}

/** Returns the samples of `region` from `rows`, which are whole rows from `region.firstRow` on. */
export function extractSamples(rows: Samples, frame: FrameLayout, region: SampleRegion): Samples {
  const { firstColumn, columnCount, rowCount, stride } = region;
  if (stride === 1 && columnCount === frame.columnCount) return rows;

  const channelCount = getChannelCount(frame);
  const rowLength = columnCount * channelCount;
  const inputStep = stride * channelCount;
  const SampleArray = frame.pixelFormat === 'gray16' ? Uint16Array : Uint8Array;
  const output = new SampleArray(rowCount * rowLength);
  for (let row = 0; row < rowCount; row++) {
    const endIndex = (row + 1) * rowLength;
    for (let channel = 0; channel < channelCount; channel++) {
      let inputIndex = (row * stride * frame.columnCount + firstColumn) * channelCount + channel;
      for (let index = row * rowLength + channel; index < endIndex; index += channelCount) {
        output[index] = rows[inputIndex];
        inputIndex += inputStep;
      }
    }
  }
  return output;
}

/** Covers a frame with tiles. Neighbors share one pixel, so that interpolation leaves no seam. */
export function listTiles(
  { columnCount, rowCount }: Pick<StoredFormat, 'columnCount' | 'rowCount'>,
  maxSide: number,
): SampleRegion[] {
  const step = maxSide - 1;
  const listStarts = (side: number): number[] =>
    Array.from({ length: Math.max(Math.ceil((side - 1) / step), 1) }, (_, index) => index * step);
  return listStarts(rowCount).flatMap((firstRow) =>
    listStarts(columnCount).map((firstColumn) => ({
      firstColumn,
      firstRow,
      columnCount: Math.min(maxSide, columnCount - firstColumn),
      rowCount: Math.min(maxSide, rowCount - firstRow),
      stride: 1,
    })),
  );
}
