import { roundDecimal } from '@/domain/math/rounding';

import type { DicomAttributes } from './encodeDicomDataSet';
import { encodeDicomImage, type Pixels } from './encodeDicomImage';

interface DicomSeriesOptions {
  columnCount: number;
  rowCount: number;
  sliceCount: number;
  spacingMm: readonly [column: number, row: number, slice: number];
  getPixels(sliceIndex: number): Pixels;
  getAttributes?(sliceIndex: number): DicomAttributes;
}

/** Encodes one file per slice: by default an axial CT that ascends from the origin. */
export function encodeDicomSeries(options: DicomSeriesOptions): Uint8Array[] {
  const { columnCount, rowCount, sliceCount, getPixels, getAttributes } = options;
  const [columnSpacingMm, rowSpacingMm, sliceSpacingMm] = options.spacingMm;
  return Array.from({ length: sliceCount }, (_, sliceIndex) =>
    encodeDicomImage({
      columnCount,
      rowCount,
      pixels: getPixels(sliceIndex),
      attributes: {
        SOPInstanceUID: `2.25.2.${sliceIndex + 1}`,
        SliceThickness: sliceSpacingMm,
        SeriesInstanceUID: '2.25.2',
        InstanceNumber: sliceIndex + 1,
        ImagePositionPatient: [0, 0, roundDecimal(sliceIndex * sliceSpacingMm, 6)],
        ImageOrientationPatient: [1, 0, 0, 0, 1, 0],
        PixelSpacing: [rowSpacingMm, columnSpacingMm],
        ...getAttributes?.(sliceIndex),
      },
    }),
  );
}
