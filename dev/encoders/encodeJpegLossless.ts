interface JpegLosslessOptions {
  columnCount: number;
  rowCount: number;
  /** The predictor, from 1 to 7. */
  selectionValue?: number;
  restartRowCount?: number;
}

/** The Huffman code length of each difference category. They ascend, as canonical codes require. */
const CODE_LENGTHS = [3, 3, 3, 3, 3, 3, 3, 4, 5, 6, 7, 8, 10, 12, 14, 16, 16];

function createCodes(): string[] {
  let nextCode = 0;
  return CODE_LENGTHS.map((length) => {
    const code = nextCode.toString(2).padStart(16, '0').slice(0, length);
    nextCode += 2 ** (16 - length);
    return code;
  });
}

const CODES = createCodes();

function encodeWord(word: number): number[] {
  return [word >> 8, word & 0xff];
}

function encodeSegment(marker: number, payload: number[]): number[] {
  return [...encodeWord(marker), ...encodeWord(payload.length + 2), ...payload];
}

function predictSample(
  samples: Uint16Array,
  index: number,
  { columnCount, selectionValue = 1 }: JpegLosslessOptions,
): number {
  const a = samples[index - 1];
  const b = samples[index - columnCount];
  const c = samples[index - columnCount - 1];
  if (index === 0) return 2 ** 15;
  if (index < columnCount) return a;
  if (index % columnCount === 0) return b;
  return [a, b, c, a + b - c, a + ((b - c) >> 1), b + ((a - c) >> 1), (a + b) >> 1][
    selectionValue - 1
  ];
}

function encodeDifference(difference: number): string {
  const category = 32 - Math.clz32(Math.abs(difference));
  if (category === 0 || category === 16) return CODES[category];
  const bits = difference > 0 ? difference : difference + 2 ** category - 1;
  return CODES[category] + bits.toString(2).padStart(category, '0');
}

function encodeInterval(samples: Uint16Array, options: JpegLosslessOptions): number[] {
  const differences = Int16Array.from(
    samples,
    (sample, index) => sample - predictSample(samples, index, options),
  );
  const byteTexts =
    Array.from(differences, encodeDifference)
      .join('')
      .match(/.{1,8}/g) ?? [];
  return byteTexts
    .map((text) => parseInt(text.padEnd(8, '1'), 2))
    .flatMap((byte) => (byte === 0xff ? [0xff, 0] : byte));
}

/** Encodes one 16-bit gray frame with JPEG process 14. */
export function encodeJpegLossless(
  pixels: ArrayLike<number>,
  options: JpegLosslessOptions,
): Uint8Array {
  const { columnCount, rowCount, selectionValue = 1, restartRowCount } = options;
  const samples = Uint16Array.from(pixels);
  const intervalLength = (restartRowCount ?? rowCount) * columnCount;
  const scan = Array.from({ length: Math.ceil(samples.length / intervalLength) }, (_, index) => [
    ...(index > 0 ? encodeWord(0xffd0 + ((index - 1) % 8)) : []),
    ...encodeInterval(
      samples.subarray(index * intervalLength, (index + 1) * intervalLength),
      options,
    ),
  ]).flat();
  const codeCounts = Array.from(
    { length: 16 },
    (_, index) => CODE_LENGTHS.filter((length) => length === index + 1).length,
  );
  return Uint8Array.from([
    ...encodeWord(0xffd8),
    ...encodeSegment(0xffc3, [
      16,
      ...encodeWord(rowCount),
      ...encodeWord(columnCount),
      1,
      1,
      0x11,
      0,
    ]),
    ...encodeSegment(0xffc4, [0, ...codeCounts, ...CODE_LENGTHS.keys()]),
    ...(restartRowCount ? encodeSegment(0xffdd, encodeWord(intervalLength)) : []),
    ...encodeSegment(0xffda, [1, 1, 0, selectionValue, 0, 0]),
    ...scan,
    ...encodeWord(0xffd9),
  ]);
}
