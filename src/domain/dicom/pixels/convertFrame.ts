import { createPixelConverter } from './pixelConverters';
import { type PixelEncoding, viewSamples } from './pixelEncoding';
import { getFrameSizeBytes, getStoredFormat, viewStoredSamples } from './storedFormat';
import { swapBytePairs } from './swapBytePairs';
import { type ReportProgress, scaleProgress } from '../../task/progress';
import { decompressFrame } from '../codecs/decompressFrame';
import { isCompressed } from '../transferSyntax';

/** Converting this many color pixels takes under 25 ms on Hermes. */
const STEP_LENGTH = 2 ** 15;

async function runInSteps(
  length: number,
  runStep: (startIndex: number, endIndex: number) => void,
  reportProgress: ReportProgress,
): Promise<void> {
  for (let startIndex = 0; startIndex < length; startIndex += STEP_LENGTH) {
    await reportProgress(startIndex / length);
    runStep(startIndex, Math.min(startIndex + STEP_LENGTH, length));
  }
}

function hasStoredLayout(encoding: PixelEncoding): boolean {
  const { colorModel, bitsAllocated, bitsStored, highBit, isPlanar, lookupTables } = encoding;
  if (colorModel === 'gray') return lookupTables.length === 0 && highBit === bitsStored - 1;
  return colorModel === 'rgb' && bitsAllocated === 8 && !isPlanar;
}

/** Returns whether the bytes of a frame differ between its file and the stored format. */
export function needsConversion(encoding: PixelEncoding): boolean {
  return (
    isCompressed(encoding.transferSyntaxUid) ||
    encoding.hasSwappedBytes ||
    !hasStoredLayout(encoding)
  );
}

/** Converts one frame from its file's encoding to the stored format. It may modify `fileBytes`. */
export async function convertFrame(
  fileBytes: Uint8Array,
  fileEncoding: PixelEncoding,
  reportProgress: ReportProgress,
): Promise<Uint8Array> {
  const { bytes, encoding } = await decompressFrame(fileBytes, fileEncoding);
  if (encoding.hasSwappedBytes) {
    await runInSteps(
      bytes.length,
      (startIndex, endIndex) => swapBytePairs(bytes.subarray(startIndex, endIndex)),
      scaleProgress(reportProgress, 0, 0.5),
    );
  }

  const format = getStoredFormat(fileEncoding);
  const sizeBytes = getFrameSizeBytes(format);
  if (hasStoredLayout(encoding) && bytes.length === sizeBytes) return bytes;

  const output = new Uint8Array(sizeBytes);
  await runInSteps(
    format.columnCount * format.rowCount,
    createPixelConverter(
      viewSamples(bytes, encoding.bitsAllocated),
      viewStoredSamples(output, format),
      encoding,
    ),
    scaleProgress(reportProgress, 0.5, 1),
  );
  return output;
}
