import type { Element } from 'dicom-parser';

import type { ByteSource } from '../../media/byteSource';
import type { ReportProgress } from '../../task/progress';
import type { ByteRange } from '../../zip/streamBytes';
import { getEncodedFrameSizeBytes, type PixelEncoding } from '../pixels/pixelEncoding';
import { isCompressed, TRANSFER_SYNTAX } from '../transferSyntax';

const ITEM_HEADER_SIZE_BYTES = 8;
/** Tags as little-endian 32-bit values. */
const ITEM_TAG = 0xe000fffe;
const SEQUENCE_DELIMITER_TAG = 0xe0ddfffe;
/** The first three bytes of a JPEG or JPEG-LS stream, and of a JPEG 2000 codestream. */
const CODESTREAM_PREFIXES = [0xffd8ff, 0xff4fff];
const JP2_SIGNATURE_BOX_SIZE = 12;
/** A 4 GiB file in fragments of 8 KB. */
const MAX_FRAGMENT_COUNT = 2 ** 19;

interface Fragment extends ByteRange {
  isCodestreamStart: boolean;
}

/** Lists the items after the Basic Offset Table, which is often empty and so is not used. */
async function listFragments(
  source: ByteSource,
  firstItemOffset: number,
  reportProgress: ReportProgress,
): Promise<{ fragments: Fragment[]; hasDelimiter: boolean }> {
  const items: Fragment[] = [];
  const itemBytes = new Uint8Array(ITEM_HEADER_SIZE_BYTES + 4);
  const item = new DataView(itemBytes.buffer);
  let offset = firstItemOffset;
  while (offset < source.sizeBytes && items.length <= MAX_FRAGMENT_COUNT) {
    itemBytes.fill(0).set(await source.readBytes(offset, itemBytes.length));
    if (item.getUint32(0, true) !== ITEM_TAG) break;
    const byteLength = item.getUint32(4, true);
    const firstWord = item.getUint32(ITEM_HEADER_SIZE_BYTES);
    const isCodestreamStart =
      CODESTREAM_PREFIXES.includes(firstWord >>> 8) || firstWord === JP2_SIGNATURE_BOX_SIZE;
    items.push({ offset: offset + ITEM_HEADER_SIZE_BYTES, byteLength, isCodestreamStart });
    offset += ITEM_HEADER_SIZE_BYTES + byteLength;
    await reportProgress(Math.min(offset / source.sizeBytes, 1));
  }
  return {
    fragments: items.slice(1),
    hasDelimiter: item.getUint32(0, true) === SEQUENCE_DELIMITER_TAG,
  };
}

function groupFragments(fragments: Fragment[], isOnePerFrame: boolean): ByteRange[][] {
  const frames: ByteRange[][] = [];
  for (const fragment of fragments) {
    if (isOnePerFrame || fragment.isCodestreamStart || frames.length === 0) frames.push([]);
    frames[frames.length - 1].push(fragment);
  }
  return frames;
}

/** Returns the byte ranges of each frame. A frame that is cut off or absent has no range. */
export async function locateFrames(
  source: ByteSource,
  {
    pixelData,
    encoding,
    frameCount,
  }: { pixelData: Element; encoding: PixelEncoding; frameCount: number },
  reportProgress: ReportProgress,
): Promise<ByteRange[][]> {
  let frames: ByteRange[][] = [];
  let endOffset = source.sizeBytes;

  if (isCompressed(encoding.transferSyntaxUid)) {
    const { fragments, hasDelimiter } = await listFragments(
      source,
      pixelData.dataOffset,
      reportProgress,
    );
    const isRle = encoding.transferSyntaxUid === TRANSFER_SYNTAX.rle;
    frames = groupFragments(fragments, isRle || (hasDelimiter && fragments.length === frameCount));
    // If a complete file lacks a frame, no frame can be matched to its position.
    if (hasDelimiter && frames.length !== frameCount) frames = [];
  } else if (!pixelData.hadUndefinedLength) {
    const byteLength = getEncodedFrameSizeBytes(encoding);
    frames = Array.from({ length: frameCount }, (_, frameIndex) => [
      { offset: pixelData.dataOffset + frameIndex * byteLength, byteLength },
    ]);
    endOffset = Math.min(endOffset, pixelData.dataOffset + pixelData.length);
  }

  return Array.from({ length: frameCount }, (_, frameIndex) => {
    const ranges = frames[frameIndex] ?? [];
    return ranges.every(({ offset, byteLength }) => offset + byteLength <= endOffset) ? ranges : [];
  });
}
