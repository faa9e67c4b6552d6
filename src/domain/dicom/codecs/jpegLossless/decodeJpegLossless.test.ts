import fc from 'fast-check';
import { Decoder } from 'jpeg-lossless-decoder-js';

import { decodeJpegLossless } from './decodeJpegLossless';
import { encodeJpegLossless } from '../../../../../dev/encoders/encodeJpegLossless';
import { buildPixelEncoding } from '../../../../../test/builders/studies';

const SIZE = { columnCount: 5, rowCount: 12 };
const PIXELS = Uint16Array.from({ length: 60 }, (_, index) => (index * 1237) % 4096);

function decodeSamples(bytes: Uint8Array, encoding = SIZE) {
  return new Uint16Array(decodeJpegLossless(bytes, buildPixelEncoding(encoding)).bytes.buffer);
}

/** One 8-bit color pixel. The Huffman codes 00, 01 and 10 are categories 0, 1 and 2. */
function decodeColorPixel(scansHex: string) {
  const headerHex = `ffd8 ffc3 0011 08 0001 0001 03 011100 021100 031100 ffc4 0016 00 0003${'00'.repeat(14)} 000102`;
  const bytes = Buffer.from(`${headerHex} ${scansHex} ffd9`.replaceAll(' ', ''), 'hex');
  return [...decodeSamples(bytes, { columnCount: 1, rowCount: 1, colorModel: 'rgb' })];
}

describe('decodeJpegLossless', () => {
  it('gives the samples that jpeg-lossless-decoder-js gives', () => {
    const bytes = encodeJpegLossless(PIXELS, SIZE);
    expect(decodeSamples(bytes)).toEqual(new Decoder().decode(bytes.buffer, 0, bytes.length, 2));
  });

  it('restores any 16-bit samples for each predictor and restart interval', () =>
    fc.assert(
      fc.property(
        fc.uint16Array({ minLength: 60, maxLength: 60 }),
        fc.integer({ min: 1, max: 7 }),
        fc.constantFrom(undefined, 1, 5),
        (pixels, selectionValue, restartRowCount) => {
          expect(
            decodeSamples(encodeJpegLossless(pixels, { ...SIZE, selectionValue, restartRowCount })),
          ).toEqual(pixels);
        },
      ),
      { seed: 1, numRuns: 300 },
    ));

  it('decodes the difference 32768, which has no extra bits', () => {
    const pixels = PIXELS.map((_, index) => (index % 2) * 32768);
    expect(decodeSamples(encodeJpegLossless(pixels, SIZE))).toEqual(pixels);
  });

  it('decodes interleaved components', () => {
    // 01 1, 00, 10 00: differences of 1, 0 and -3 from 128.
    expect(decodeColorPixel('ffda 000c 03 0100 0200 0300 010000 647f')).toEqual([129, 128, 125]);
  });

  it('decodes one scan per component', () => {
    const scans = ['7f', '3f', '8f'].map(
      (data, index) => `ffda 0008 01 0${index + 1}00 010000 ${data}`,
    );
    expect(decodeColorPixel(scans.join(''))).toEqual([129, 128, 125]);
  });

  it('applies the point transform', () => {
    expect(decodeColorPixel('ffda 000c 03 0100 0200 0300 010001 647f')).toEqual([130, 128, 122]);
  });

  it('rejects a truncated scan', () => {
    expect(() => decodeSamples(encodeJpegLossless(PIXELS, SIZE).subarray(0, -4))).toThrow(
      'ends early',
    );
  });

  it('rejects a frame whose size differs from the DICOM header', () => {
    expect(() =>
      decodeSamples(encodeJpegLossless(PIXELS, SIZE), { columnCount: 12, rowCount: 5 }),
    ).toThrow('5x12x1');
  });
});
