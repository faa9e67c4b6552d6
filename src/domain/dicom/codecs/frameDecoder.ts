import { getChannelCount, type PixelEncoding } from '../pixels/pixelEncoding';

/** Little-endian samples, with one sample per channel and pixel. */
export interface DecodedFrame extends Pick<PixelEncoding, 'bitsAllocated' | 'isPlanar'> {
  bytes: Uint8Array;
  /** The number of bits per sample that the codestream has. */
  precision: number;
  /** Set if the decoder has converted the colors. */
  isRgb?: boolean;
}

/** Decodes one compressed frame. Whatever it throws means that the frame is damaged. */
export type FrameDecoder = (bytes: Uint8Array, encoding: PixelEncoding) => DecodedFrame;

export interface CodestreamSize {
  columnCount: number;
  rowCount: number;
  channelCount: number;
}

/** Decoders allocate by the codestream's size, so it must equal the size that passed the limits. */
export function assertCodestreamSize(size: CodestreamSize, encoding: PixelEncoding): void {
  const actual = [size.columnCount, size.rowCount, size.channelCount].join('x');
  const expected = [encoding.columnCount, encoding.rowCount, getChannelCount(encoding)].join('x');
  if (actual !== expected)
    throw new Error(`Codestream size ${actual} differs from expected ${expected}`);
}

export function viewData(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}
