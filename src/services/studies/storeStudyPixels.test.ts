import { TRANSFER_SYNTAX } from '@/domain/dicom/transferSyntax';

import { encodeJpegLossless } from '../../../dev/encoders/encodeJpegLossless';
import { compressFrame } from '../../../test/builders/compressedFrames';
import {
  buildImage,
  IMAGE_VALUES,
  importImageValues,
  importStudy,
  readFirstValues,
} from '../../../test/builders/studies';

const RGB = { SamplesPerPixel: 3, PhotometricInterpretation: 'RGB' };

describe('stored pixel values', () => {
  it.each([
    [
      'unsigned values above 32767',
      {},
      Uint16Array.of(0, 32767, 32768, 65535),
      [0, 32767, 32768, 65535],
    ],
    [
      'a rescale past 16 bits',
      { RescaleSlope: 2.5, RescaleIntercept: -1000 },
      Int16Array.of(-32768, 0, 1, 32767),
      [-82920, -1000, -997.5, 80917.5],
    ],
    [
      '12 signed bits',
      { BitsStored: 12 },
      Int16Array.of(0x0fff, 0x0800, 0x07ff, -1),
      [-1, -2048, 2047, -1],
    ],
    [
      'overlay bits above BitsStored',
      { BitsStored: 12 },
      Uint16Array.of(0xf001, 0x1fff, 0, 1),
      [1, 4095, 0, 1],
    ],
    [
      '12 bits that end at HighBit 15',
      { BitsStored: 12, HighBit: 15 },
      Int16Array.of(0x10, 0x7ff0, -16, 0xf),
      [1, 2047, -1, 0],
    ],
    [
      'a modality LUT',
      { ModalityLUTSequence: [{ LUTDescriptor: [2, -1, 16], LUTData: [500, 60000] }] },
      Int16Array.of(-9, -1, 0, 9),
      [500, 500, 60000, 60000],
    ],
    [
      'planar RGB',
      { ...RGB, PlanarConfiguration: 1 },
      Uint8Array.of(1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12),
      [1, 5, 9, 2, 6, 10, 3, 7, 11, 4, 8, 12],
    ],
    ['16-bit RGB', RGB, new Uint16Array(12).fill(0x80ff), Array(12).fill(128)],
  ])('are correct for %s', async (_title, attributes, pixels, expected) => {
    expect(await importImageValues(buildImage(attributes, { pixels }))).toEqual(expected);
  });

  it('converts YBR_FULL to RGB', async () => {
    const attributes = { ...RGB, PhotometricInterpretation: 'YBR_FULL' };
    // The luminance and chrominance of red 200, green 100, blue 50.
    const image = buildImage(attributes, {
      columnCount: 1,
      rowCount: 1,
      pixels: Uint8Array.of(124, 86, 182),
    });
    expect(await importImageValues(image)).toEqual([200, 100, 50]);
  });

  it('converts a palette with 16-bit entries to RGB', async () => {
    const attributes = {
      PhotometricInterpretation: 'PALETTE COLOR',
      RedPaletteColorLookupTableDescriptor: [2, 5, 16],
      RedPaletteColorLookupTableData: [0xffff, 0],
      GreenPaletteColorLookupTableData: [0x8000, 0x0100],
      BluePaletteColorLookupTableData: [0, 0x4000],
    };
    expect(
      await importImageValues(buildImage(attributes, { rowCount: 1, pixels: Uint8Array.of(5, 6) })),
    ).toEqual([255, 128, 0, 0, 1, 64]);
  });

  it('clamps a lossy value that overshoots BitsStored instead of wrapping it', async () => {
    const frame = { columnCount: 32, rowCount: 32, pixels: new Uint16Array(1024).fill(4100) };
    const fragments = await compressFrame(TRANSFER_SYNTAX.jpegLsLossless, frame);
    const image = buildImage(
      { BitsStored: 12 },
      { ...frame, fragments, transferSyntaxUid: TRANSFER_SYNTAX.jpegLsNearLossless },
    );
    expect(new Set(await importImageValues(image))).toEqual(new Set([4095]));
  });

  it('joins the fragments of each frame without an offset table', async () => {
    const fragments = [7, 8].flatMap((value) => {
      const bytes = encodeJpegLossless(Array(4).fill(value), { columnCount: 2, rowCount: 2 });
      return [bytes.subarray(0, 20), bytes.subarray(20)];
    });
    const [series] = await importStudy([
      buildImage(
        { NumberOfFrames: 2 },
        { fragments, transferSyntaxUid: TRANSFER_SYNTAX.jpegLossless },
      ),
    ]);
    expect(await readFirstValues(series)).toEqual([7, 8]);
  });

  it('marks MONOCHROME1 as inverted', async () => {
    const [series] = await importStudy([buildImage({ PhotometricInterpretation: 'MONOCHROME1' })]);
    expect(series.isInverted).toBe(true);
  });

  it('keeps the samples of MONOCHROME1 unchanged', async () => {
    const [series] = await importStudy([buildImage({ PhotometricInterpretation: 'MONOCHROME1' })]);
    expect(await series.readRows(0, 0, series.rowCount)).toEqual(Uint16Array.from(IMAGE_VALUES));
  });
});

describe('the default window', () => {
  it("is the header's first window", async () => {
    const [series] = await importStudy([
      buildImage({ WindowCenter: [600, 40], WindowWidth: [3000, 400] }),
    ]);
    expect(series.defaultWindow).toEqual({ center: 600, width: 3000 });
  });

  it('spans the rescaled values without an outlier when the header has none', async () => {
    const pixels = Int16Array.from({ length: 400 }, (_, index) => (index % 2) * 2000);
    pixels[0] = 4095;
    const [series] = await importStudy([
      buildImage({ RescaleIntercept: -1000 }, { columnCount: 20, rowCount: 20, pixels }),
    ]);
    expect(series).toMatchObject({
      defaultWindow: { center: 0, width: 2000 },
      valueRange: { minimum: -1000, maximum: 3095 },
    });
  });
});
