import { createRequire } from 'node:module';

import { TRANSFER_SYNTAX } from '@/domain/dicom/transferSyntax';
import { concatenateBytes } from '@/domain/media/concatenateBytes';

import type { Pixels } from '../../dev/encoders/encodeDicomImage';
import { encodeJpegLossless } from '../../dev/encoders/encodeJpegLossless';

interface Frame {
  columnCount: number;
  rowCount: number;
  pixels: Pixels;
}

const RLE_HEADER_WORD_COUNT = 16;
const RLE_BLOCK_LENGTH = 16;

/** Writes each block as a run if its bytes are equal, else as literals. */
function packBits(bytes: Uint8Array) {
  const output: number[] = [];
  for (let offset = 0; offset < bytes.length; offset += RLE_BLOCK_LENGTH) {
    const block = bytes.subarray(offset, offset + RLE_BLOCK_LENGTH);
    const isRun = block.length > 1 && block.every((byte) => byte === block[0]);
    output.push(...(isRun ? [257 - block.length, block[0]] : [block.length - 1, ...block]));
  }
  return output;
}

function encodeRle({ pixels }: Frame) {
  const [high, low] = [8, 0].map((shift) =>
    packBits(Uint8Array.from(pixels, (pixel) => pixel >> shift)),
  );
  const header = new Uint32Array(RLE_HEADER_WORD_COUNT);
  header.set([2, header.byteLength, header.byteLength + high.length]);
  return concatenateBytes([new Uint8Array(header.buffer), high, low]);
}

/** The full builds of the Cornerstone codecs have encoders. They run on Node only. */
async function encodeWithCodec(
  codecName: string,
  className: string,
  { columnCount, rowCount, pixels }: Frame,
) {
  const createCodec = createRequire(__filename)(`@cornerstonejs/codec-${codecName}`);
  const encoder = new (await createCodec({ print: () => {} }))[className]();
  const frameInfo = {
    width: columnCount,
    height: rowCount,
    bitsPerSample: pixels.BYTES_PER_ELEMENT * 8,
    componentCount: pixels.length / (columnCount * rowCount),
    isSigned: pixels instanceof Int16Array,
  };
  encoder.getDecodedBuffer(frameInfo).set(new Uint8Array(pixels.buffer));
  encoder.encode();
  return new Uint8Array(encoder.getEncodedBuffer());
}

const FRAME_ENCODERS: Record<string, (frame: Frame) => Uint8Array | Promise<Uint8Array>> = {
  [TRANSFER_SYNTAX.rle]: encodeRle,
  [TRANSFER_SYNTAX.jpegLosslessFirstOrder]: (frame) => encodeJpegLossless(frame.pixels, frame),
  [TRANSFER_SYNTAX.jpegLsLossless]: (frame) => encodeWithCodec('charls', 'JpegLSEncoder', frame),
  [TRANSFER_SYNTAX.jpeg2000Lossless]: (frame) => encodeWithCodec('openjpeg', 'J2KEncoder', frame),
  [TRANSFER_SYNTAX.jpegBaseline]: (frame) =>
    encodeWithCodec('libjpeg-turbo-8bit', 'JPEGEncoder', frame),
};

/** Returns the frame as one fragment, or undefined for a transfer syntax without fragments. */
export async function compressFrame(transferSyntaxUid: string, frame: Frame) {
  return transferSyntaxUid in FRAME_ENCODERS
    ? [await FRAME_ENCODERS[transferSyntaxUid](frame)]
    : undefined;
}
