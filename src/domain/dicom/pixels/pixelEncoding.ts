/** "ybr422" stores Y1, Y2, Cb, Cr for each pair of pixels. */
export type ColorModel = 'gray' | 'palette' | 'rgb' | 'ybr' | 'ybr422';

export type Samples = Uint8Array | Uint16Array;

export interface LookupTable {
  /** The input that maps to entry 0, as 16 bits with the pixels' signedness. */
  firstInputWord: number;
  entries: Samples;
}

/** How a DICOM file encodes the pixels of each of its frames. */
export interface PixelEncoding {
  transferSyntaxUid: string;
  columnCount: number;
  rowCount: number;
  colorModel: ColorModel;
  bitsAllocated: 8 | 16;
  bitsStored: number;
  highBit: number;
  isSigned: boolean;
  isInverted: boolean;
  /** Color only: one whole plane per channel. */
  isPlanar: boolean;
  /** Big endian words. */
  hasSwappedBytes: boolean;
  /** The modality LUT of a gray image, if any, or the three channels of a palette. */
  lookupTables: LookupTable[];
}

export function getChannelCount({ colorModel }: PixelEncoding): number {
  return colorModel === 'gray' || colorModel === 'palette' ? 1 : 3;
}

/** The size of one frame without compression. */
export function getEncodedFrameSizeBytes(encoding: PixelEncoding): number {
  const samplesPerPixel = encoding.colorModel === 'ybr422' ? 2 : getChannelCount(encoding);
  return encoding.columnCount * encoding.rowCount * samplesPerPixel * (encoding.bitsAllocated / 8);
}

/** Returns a view of `bytes`, whose byteOffset must be even for 16-bit samples. */
export function viewSamples(bytes: Uint8Array, bitsPerSample: number): Samples {
  return bitsPerSample > 8
    ? new Uint16Array(bytes.buffer, bytes.byteOffset, bytes.length >> 1)
    : bytes;
}

export function viewBytes(samples: Samples): Uint8Array {
  return new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength);
}
