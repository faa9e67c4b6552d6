import { type DecodedFrame, viewData } from './frameDecoder';
import { getChannelCount, type PixelEncoding } from '../pixels/pixelEncoding';

/** Two bytes encode a run of at most 128. */
const MAX_EXPANSION_RATIO = 64;
const NO_OPERATION = 128;

/** Unpacks one PackBits segment into every `stride`th byte of `output`, from `firstIndex` on. */
function unpackSegment(
  segment: Uint8Array,
  output: Uint8Array,
  firstIndex: number,
  stride: number,
): void {
  const inputLength = segment.length;
  const outputLength = output.length;
  let inputIndex = 0;
  let outputIndex = firstIndex;
  while (outputIndex < outputLength && inputIndex < inputLength) {
    const control = segment[inputIndex++];
    if (control < NO_OPERATION) {
      for (let count = control + 1; count > 0; count--, outputIndex += stride) {
        output[outputIndex] = segment[inputIndex++];
      }
    } else if (control > NO_OPERATION) {
      const byte = segment[inputIndex++];
      for (let count = 257 - control; count > 0; count--, outputIndex += stride) {
        output[outputIndex] = byte;
      }
    }
  }
  if (outputIndex < outputLength || inputIndex > inputLength) {
    throw new Error(`An RLE segment of byteLength ${inputLength} ends before its last pixel`);
  }
}

/** DICOM PS3.5 annex G: one segment per byte of each channel, most significant byte first. */
export function decodeRle(bytes: Uint8Array, encoding: PixelEncoding): DecodedFrame {
  const { bitsAllocated, columnCount, rowCount } = encoding;
  const header = viewData(bytes);
  const sampleSizeBytes = bitsAllocated / 8;
  const segmentCount = getChannelCount(encoding) * sampleSizeBytes;
  const sizeBytes = columnCount * rowCount * segmentCount;
  if (
    header.getUint32(0, true) !== segmentCount ||
    sizeBytes > bytes.length * MAX_EXPANSION_RATIO
  ) {
    throw new Error(
      `The RLE frame cannot hold segmentCount ${segmentCount} and sizeBytes ${sizeBytes}`,
    );
  }

  const output = new Uint8Array(sizeBytes);
  const offsets = Array.from({ length: segmentCount }, (_, index) =>
    header.getUint32(4 + index * 4, true),
  );
  offsets.forEach((offset, segmentIndex) => {
    const littleEndianIndex = sampleSizeBytes === 2 ? segmentIndex ^ 1 : segmentIndex;
    unpackSegment(
      bytes.subarray(offset, offsets[segmentIndex + 1]),
      output,
      littleEndianIndex,
      segmentCount,
    );
  });
  return { bytes: output, bitsAllocated, precision: bitsAllocated, isPlanar: false };
}
