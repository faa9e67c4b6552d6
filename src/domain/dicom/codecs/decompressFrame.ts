import { decodeRle } from './decodeRle';
import type { FrameDecoder } from './frameDecoder';
import { decodeJpegLossless } from './jpegLossless/decodeJpegLossless';
import { loadJpeg2000Decoder } from './loadJpeg2000Decoder';
import { loadJpegBaselineDecoder } from './loadJpegBaselineDecoder';
import { loadJpegLsDecoder } from './loadJpegLsDecoder';
import { clampValue } from '../../math/clampValue';
import type { ColorModel, PixelEncoding } from '../pixels/pixelEncoding';
import { StudyError } from '../studyError';
import { TRANSFER_SYNTAX } from '../transferSyntax';

const DECODER_LOADERS = new Map<string, () => Promise<FrameDecoder>>([
  [TRANSFER_SYNTAX.rle, async () => decodeRle],
  [TRANSFER_SYNTAX.jpegLossless, async () => decodeJpegLossless],
  [TRANSFER_SYNTAX.jpegLosslessFirstOrder, async () => decodeJpegLossless],
  [TRANSFER_SYNTAX.jpegBaseline, loadJpegBaselineDecoder],
  [TRANSFER_SYNTAX.jpegLsLossless, loadJpegLsDecoder],
  [TRANSFER_SYNTAX.jpegLsNearLossless, loadJpegLsDecoder],
  [TRANSFER_SYNTAX.jpeg2000Lossless, loadJpeg2000Decoder],
  [TRANSFER_SYNTAX.jpeg2000, loadJpeg2000Decoder],
]);

const loadedDecoders = new Map<string, FrameDecoder>();

/** A loaded Cornerstone codec holds a heap of 50 MB or more until it is released. */
export function releaseDecoders(): void {
  loadedDecoders.clear();
}

function getDecodedColorModel(colorModel: ColorModel, isRgb = false): ColorModel {
  if (colorModel !== 'ybr' && colorModel !== 'ybr422') return colorModel;
  return isRgb ? 'rgb' : 'ybr';
}

/** Returns a frame's uncompressed bytes and their encoding. An uncompressed frame is unchanged. */
export async function decompressFrame(
  bytes: Uint8Array,
  encoding: PixelEncoding,
): Promise<{ bytes: Uint8Array; encoding: PixelEncoding }> {
  const { transferSyntaxUid } = encoding;
  const loadDecoder = DECODER_LOADERS.get(transferSyntaxUid);
  if (!loadDecoder) return { bytes, encoding };

  const decodeFrame = loadedDecoders.get(transferSyntaxUid) ?? (await loadDecoder());
  loadedDecoders.set(transferSyntaxUid, decodeFrame);
  try {
    const { bytes: decodedBytes, isRgb, precision, ...layout } = decodeFrame(bytes, encoding);
    const colorModel = getDecodedColorModel(encoding.colorModel, isRgb);
    const highBit = clampValue(precision - 1, encoding.bitsStored - 1, encoding.highBit);
    return { bytes: decodedBytes, encoding: { ...encoding, ...layout, colorModel, highBit } };
  } catch (error) {
    // A codec's heap is in an undefined state after an exception.
    loadedDecoders.delete(transferSyntaxUid);
    throw new StudyError(
      'damaged_images',
      `Invalid frame for transferSyntaxUid ${transferSyntaxUid}: ${error}`,
    );
  }
}
