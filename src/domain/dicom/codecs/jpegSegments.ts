import { type CodestreamSize, viewData } from './frameDecoder';

const START_OF_IMAGE = 0xffd8;
const START_OF_SCAN = 0xffda;
const FILL_BYTES = 0xffff;
/** Baseline, extended, progressive, lossless and JPEG-LS. */
const START_OF_FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2, 0xffc3, 0xfff7];

export interface JpegSegment {
  marker: number;
  payload: Uint8Array;
}

export interface JpegScanHeader {
  /** The segments before the scan header. */
  segments: JpegSegment[];
  payload: Uint8Array;
  dataOffset: number;
}

export interface JpegFrameHeader extends CodestreamSize {
  precision: number;
}

/** Reads the segments of a JPEG or JPEG-LS stream from `startOffset` up to the next scan's data. */
export function readJpegScanHeader(bytes: Uint8Array, startOffset = 0): JpegScanHeader {
  const data = viewData(bytes);
  const segments: JpegSegment[] = [];
  let offset = startOffset;
  while (bytes[offset] === 0xff) {
    const marker = data.getUint16(offset);
    if (marker === FILL_BYTES || marker === START_OF_IMAGE) {
      offset += marker === FILL_BYTES ? 1 : 2;
      continue;
    }
    const endOffset = offset + 2 + data.getUint16(offset + 2);
    const payload = bytes.subarray(offset + 4, endOffset);
    if (marker === START_OF_SCAN) return { segments, payload, dataOffset: endOffset };
    segments.push({ marker, payload });
    offset = endOffset;
  }
  throw new Error(`No JPEG marker at offset ${offset}`);
}

export function readJpegFrameHeader(bytes: Uint8Array): JpegFrameHeader {
  const { segments } = readJpegScanHeader(bytes);
  const segment = segments.find(({ marker }) => START_OF_FRAME_MARKERS.includes(marker));
  if (!segment) throw new Error('No JPEG frame header before the first scan');
  const data = viewData(segment.payload);
  return {
    precision: data.getUint8(0),
    rowCount: data.getUint16(1),
    columnCount: data.getUint16(3),
    channelCount: data.getUint8(5),
  };
}
