import { type PixelEncoding, type Samples, viewSamples } from './pixelEncoding';
import type { SeriesManifest, StoredSlice } from '../seriesManifest';

export type StoredFormat = Pick<
  SeriesManifest,
  'columnCount' | 'rowCount' | 'pixelFormat' | 'bitsStored' | 'isSigned' | 'isInverted'
>;

const PIXEL_SIZE_BYTES = { gray8: 1, gray16: 2, rgb8: 3 };

/** Returns the format in which frames with `encoding` are stored. */
export function getStoredFormat(encoding: PixelEncoding): StoredFormat {
  const { columnCount, rowCount, bitsStored, isSigned, isInverted } = encoding;
  const common = { columnCount, rowCount, isInverted };
  if (encoding.colorModel !== 'gray') {
    return { ...common, pixelFormat: 'rgb8', bitsStored: 8, isSigned: false };
  }
  if (encoding.lookupTables.length > 0) {
    return { ...common, pixelFormat: 'gray16', bitsStored: 16, isSigned: false };
  }
  return { ...common, pixelFormat: `gray${encoding.bitsAllocated}`, bitsStored, isSigned };
}

export function getRowSizeBytes({ columnCount, pixelFormat }: StoredFormat): number {
  return columnCount * PIXEL_SIZE_BYTES[pixelFormat];
}

export function getFrameSizeBytes(format: StoredFormat): number {
  return format.rowCount * getRowSizeBytes(format);
}

/** Keeps the low `bitsStored` bits of `sample`, and extends their sign if `isSigned`. */
export function getStoredValue(sample: number, bitsStored: number, isSigned: boolean): number {
  const shift = 32 - bitsStored;
  return isSigned ? (sample << shift) >> shift : (sample << shift) >>> shift;
}

export function getRescaledValue(sample: number, format: StoredFormat, slice: StoredSlice): number {
  return (
    getStoredValue(sample, format.bitsStored, format.isSigned) * slice.rescaleSlope +
    slice.rescaleIntercept
  );
}

export function viewStoredSamples(bytes: Uint8Array, { pixelFormat }: StoredFormat): Samples {
  return viewSamples(bytes, pixelFormat === 'gray16' ? 16 : 8);
}
