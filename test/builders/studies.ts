import type { PixelEncoding } from '@/domain/dicom/pixels/pixelEncoding';
import { TRANSFER_SYNTAX } from '@/domain/dicom/transferSyntax';
import { getMediaDirectory } from '@/domain/media/mediaFile';
import { openSeries, type Series } from '@/services/studies/openSeries';

import { storeStagedStudy } from './storeStagedStudy';
import type { DicomAttributes } from '../../dev/encoders/encodeDicomDataSet';
import { type DicomImageOptions, encodeDicomImage } from '../../dev/encoders/encodeDicomImage';
import { encodeDicomSeries } from '../../dev/encoders/encodeDicomSeries';
import { FakeFileStore } from '../fakes/FakeFileStore';

export const IMAGE_VALUES = [1, 2, 3, 4];

/** A 2 x 2 image of IMAGE_VALUES. */
export function buildImage(
  attributes: DicomAttributes = {},
  options: Partial<DicomImageOptions> = {},
) {
  const pixels = Int16Array.from(IMAGE_VALUES);
  return encodeDicomImage({ columnCount: 2, rowCount: 2, pixels, attributes, ...options });
}

/** 2 x 2 axial slices, 2 mm apart. Every pixel of a slice has the slice's index. */
export function buildSlices(
  sliceCount: number,
  getAttributes?: (sliceIndex: number) => DicomAttributes,
) {
  const getPixels = (sliceIndex: number) => new Int16Array(4).fill(sliceIndex);
  return encodeDicomSeries({
    columnCount: 2,
    rowCount: 2,
    sliceCount,
    spacingMm: [0.5, 0.5, 2],
    getPixels,
    getAttributes,
  });
}

/** One file of 2 x 2 frames. Every pixel of a frame has the frame's index. */
export function buildMultiFrameImage(frameCount: number, attributes: DicomAttributes = {}) {
  return buildImage(attributes, {
    pixels: Int16Array.from({ length: frameCount * 4 }, (_, index) => index >> 2),
  });
}

/** The encoding of a 2 x 2 frame of unsigned 16-bit gray samples. */
export function buildPixelEncoding(overrides: Partial<PixelEncoding> = {}): PixelEncoding {
  return {
    transferSyntaxUid: TRANSFER_SYNTAX.explicitLittleEndian,
    columnCount: 2,
    rowCount: 2,
    colorModel: 'gray',
    bitsAllocated: 16,
    bitsStored: 16,
    highBit: 15,
    isSigned: false,
    isInverted: false,
    isPlanar: false,
    hasSwappedBytes: false,
    lookupTables: [],
    ...overrides,
  };
}

/** Stages and stores `files`, and opens each resulting series. */
export async function importStudy(
  files: Uint8Array[],
  fileStore = new FakeFileStore(),
  reportStage = async (_stage: string, _fraction: number) => {},
) {
  const sourcePaths = files.map((_, index) => `staging/picked${index}`);
  sourcePaths.forEach((path, index) => fileStore.files.set(path, files[index]));
  const storedSeries = await storeStagedStudy(fileStore, sourcePaths, reportStage);
  return Promise.all(
    storedSeries.map(({ fileId, details }) =>
      openSeries(fileStore, { path: getMediaDirectory(fileId), details }),
    ),
  );
}

/** Returns the rescaled values of one slice, row by row. */
export async function readSliceValues(series: Series, sliceIndex = 0) {
  const { rowCount, columnCount } = series;
  const values = Array.from({ length: rowCount * columnCount }, (_, index) =>
    series.readVoxel({
      sliceIndex,
      row: Math.floor(index / columnCount),
      column: index % columnCount,
    }),
  );
  return (await Promise.all(values)).flat();
}

export async function importImageValues(file: Uint8Array) {
  const [series] = await importStudy([file]);
  return readSliceValues(series);
}

/** Returns the first value of each slice, which identifies the slices that these builders make. */
export function readFirstValues(series: Series) {
  return Promise.all(
    series.slices.map((_, sliceIndex) => series.readVoxel({ sliceIndex, row: 0, column: 0 })),
  );
}
