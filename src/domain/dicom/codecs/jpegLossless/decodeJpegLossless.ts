import { addPredictions } from './addPredictions';
import { decodeDifferences } from './decodeDifferences';
import { type HuffmanTable, readHuffmanTables } from './huffmanTables';
import { type PixelEncoding, viewBytes } from '../../pixels/pixelEncoding';
import { assertCodestreamSize, type DecodedFrame, viewData } from '../frameDecoder';
import {
  type JpegFrameHeader,
  type JpegScanHeader,
  type JpegSegment,
  readJpegFrameHeader,
  readJpegScanHeader,
} from '../jpegSegments';

const DEFINE_HUFFMAN_TABLES = 0xffc4;
const DEFINE_RESTART_INTERVAL = 0xffdd;
const FIRST_RESTART_MARKER = 0xd0;

/** Definitions stay in effect for later scans. */
interface CodingTables {
  huffmanTables: HuffmanTable[];
  /** The number of pixels between restart markers, or 0 for none. */
  restartInterval: number;
}

function updateCodingTables(codingTables: CodingTables, segments: JpegSegment[]): void {
  for (const { marker, payload } of segments) {
    if (marker === DEFINE_HUFFMAN_TABLES) readHuffmanTables(payload, codingTables.huffmanTables);
    if (marker === DEFINE_RESTART_INTERVAL)
      codingTables.restartInterval = viewData(payload).getUint16(0);
  }
}

function skipRestartMarker(bytes: Uint8Array, markerOffset: number, markerIndex: number): number {
  let offset = markerOffset;
  while (bytes[offset] === 0xff) offset++;
  if (bytes[offset] !== FIRST_RESTART_MARKER + (markerIndex % 8)) {
    throw new Error(`No restart marker ${markerIndex} at offset ${markerOffset}`);
  }
  return offset + 1;
}

/** Decodes the scan's interleaved components into `output`, and returns the next marker's offset. */
function decodeScan(
  bytes: Uint8Array,
  { columnCount, precision, payload, dataOffset }: JpegFrameHeader & JpegScanHeader,
  { huffmanTables, restartInterval }: CodingTables,
  output: Uint16Array,
): number {
  const stride = payload[0];
  const tables = Array.from(
    { length: stride },
    (_, index) => huffmanTables[payload[2 + index * 2] >> 4],
  );
  const selectionValue = payload[1 + stride * 2];
  const pointTransform = payload[3 + stride * 2] & 0x0f;
  const firstPrediction = 1 << (precision - pointTransform - 1);
  if (restartInterval % columnCount !== 0) {
    throw new Error(
      `restartInterval ${restartInterval} is not a multiple of columnCount ${columnCount}`,
    );
  }

  const intervalLength = restartInterval * stride || output.length;
  let offset = dataOffset;
  for (let index = 0; index * intervalLength < output.length; index++) {
    if (index > 0) offset = skipRestartMarker(bytes, offset, index - 1);
    const samples = output.subarray(index * intervalLength, (index + 1) * intervalLength);
    offset = decodeDifferences(bytes, offset, tables, samples);
    addPredictions(samples, { selectionValue, columnCount, stride, firstPrediction });
  }
  if (pointTransform > 0) output.set(output.map((sample) => sample << pointTransform));
  return offset;
}

/** JPEG process 14 (ITU-T T.81, annex H), with all components in one scan or one scan each. */
export function decodeJpegLossless(bytes: Uint8Array, encoding: PixelEncoding): DecodedFrame {
  const frame = readJpegFrameHeader(bytes);
  assertCodestreamSize(frame, encoding);
  const sampleCount = frame.columnCount * frame.rowCount * frame.channelCount;
  // Each sample takes at least one bit.
  if (sampleCount > bytes.length * 8) {
    throw new Error(`byteLength ${bytes.length} cannot hold sampleCount ${sampleCount}`);
  }

  const samples = new Uint16Array(sampleCount);
  const isPlanar = readJpegScanHeader(bytes).payload[0] === 1;
  const scanLength = isPlanar ? sampleCount / frame.channelCount : sampleCount;
  const codingTables: CodingTables = { huffmanTables: [], restartInterval: 0 };
  let offset = 0;
  for (let startIndex = 0; startIndex < sampleCount; startIndex += scanLength) {
    const scan = readJpegScanHeader(bytes, offset);
    updateCodingTables(codingTables, scan.segments);
    const output = samples.subarray(startIndex, startIndex + scanLength);
    offset = decodeScan(bytes, { ...frame, ...scan }, codingTables, output);
  }
  return { bytes: viewBytes(samples), bitsAllocated: 16, precision: frame.precision, isPlanar };
}
