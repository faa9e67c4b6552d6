import type { DecodedFrame } from './frameDecoder';
import { clampValue } from '../../math/clampValue';
import { getChannelCount, type PixelEncoding, viewSamples } from '../pixels/pixelEncoding';
import { getStoredValue } from '../pixels/storedFormat';
import { TRANSFER_SYNTAX } from '../transferSyntax';

/** The members that the three codecs' decoder classes share. */
export interface CornerstoneDecoder {
  getEncodedBuffer(byteLength: number): Uint8Array;
  decode(): void;
  getFrameInfo(): { bitsPerSample: number };
  getDecodedBuffer(): Uint8Array | Uint8ClampedArray;
  delete(): void;
}

type CreateCodec<Codec> = (options: { print(): void; printErr(): void }) => Promise<Codec>;

const LOSSY_UIDS: string[] = [TRANSFER_SYNTAX.jpegLsNearLossless, TRANSFER_SYNTAX.jpeg2000];

/**
 * The codecs construct a UTF-16 TextDecoder if the global exists, and Expo's throws for every
 * encoding but UTF-8. They do so synchronously, so no other code sees the global missing.
 */
export function instantiateCodec<Codec>(createCodec: CreateCodec<Codec>): Promise<Codec> {
  const { TextDecoder } = globalThis;
  Object.assign(globalThis, { TextDecoder: undefined });
  try {
    return createCodec({ print: () => {}, printErr: () => {} });
  } finally {
    Object.assign(globalThis, { TextDecoder });
  }
}

/** The codecs fill in the rest of a truncated frame without an error. Padding can follow FF D9. */
function assertEndMarker(bytes: Uint8Array): void {
  for (let index = bytes.length - 1; index > 0; index--) {
    if (bytes[index] === 0xd9 && bytes[index - 1] === 0xff) return;
  }
  throw new Error(`No end marker in a codestream of byteLength ${bytes.length}`);
}

/** Lossy coding can overshoot the range of BitsStored, where masking would wrap the value. */
function clampToStoredRange(
  bytes: Uint8Array,
  bitsPerSample: number,
  { bitsStored, isSigned }: PixelEncoding,
): void {
  const samples = viewSamples(bytes, bitsPerSample);
  const minimum = isSigned ? -(2 ** (bitsStored - 1)) : 0;
  const maximum = minimum + 2 ** bitsStored - 1;
  for (let index = 0; index < samples.length; index++) {
    samples[index] = clampValue(
      getStoredValue(samples[index], bitsPerSample, isSigned),
      minimum,
      maximum,
    );
  }
}

/** Decodes one frame and deletes `decoder`. */
export function runDecoder<Decoder extends CornerstoneDecoder>(
  decoder: Decoder,
  bytes: Uint8Array,
  encoding: PixelEncoding,
  hasPlanarOutput: (decoder: Decoder) => boolean = () => false,
): DecodedFrame {
  try {
    assertEndMarker(bytes);
    decoder.getEncodedBuffer(bytes.length).set(bytes);
    decoder.decode();

    const { bitsPerSample } = decoder.getFrameInfo();
    const bitsAllocated = bitsPerSample > 8 ? 16 : 8;
    const sampleCount = encoding.columnCount * encoding.rowCount * getChannelCount(encoding);
    const { buffer, byteOffset, byteLength } = decoder.getDecodedBuffer();
    if (byteLength !== (sampleCount * bitsAllocated) / 8) {
      throw new Error(`Decoded byteLength ${byteLength} does not match sampleCount ${sampleCount}`);
    }
    // The decoded buffer is a view of the codec's heap.
    const output = new Uint8Array(new Uint8Array(buffer, byteOffset, byteLength));
    if (bitsPerSample > encoding.bitsStored && LOSSY_UIDS.includes(encoding.transferSyntaxUid)) {
      clampToStoredRange(output, bitsPerSample, encoding);
    }
    return {
      bytes: output,
      bitsAllocated,
      precision: bitsPerSample,
      isPlanar: hasPlanarOutput(decoder),
    };
  } finally {
    decoder.delete();
  }
}
