import {
  bigEndianByteArrayParser,
  ByteStream,
  type Element,
  littleEndianByteArrayParser,
} from 'dicom-parser';

import { Attributes } from './Attributes';
import { DataSetScanner } from './DataSetScanner';
import type { FileMeta } from './readFileMeta';
import type { ByteSource } from '../../media/byteSource';
import type { ReportProgress } from '../../task/progress';
import { assertEntryCount } from '../studyLimits';
import { TRANSFER_SYNTAX } from '../transferSyntax';

const BUFFER_SIZE_BYTES = 16 * 1024;
/** The largest attribute that the importer reads is a lookup table of 128 KB. */
const MAX_BUFFER_SIZE_BYTES = 256 * 1024;

export interface DicomDataSet {
  attributes: Attributes;
  /** Looks attributes up in the frame's functional groups, the shared ones, then the top level. */
  getFrameAttributes(frameIndex: number): Attributes;
  /** Null if the data set has no PixelData, or is damaged before it. */
  pixelData: Element | null;
}

/** Reads the attributes before PixelData. */
export async function readDataSet(
  source: ByteSource,
  { transferSyntaxUid, dataSetOffset }: FileMeta,
  reportProgress: ReportProgress,
): Promise<DicomDataSet> {
  const isBigEndian = transferSyntaxUid === TRANSFER_SYNTAX.explicitBigEndian;
  const parser = isBigEndian ? bigEndianByteArrayParser : littleEndianByteArrayParser;
  const scanner = new DataSetScanner(dataSetOffset);

  let bufferSizeBytes = BUFFER_SIZE_BYTES;
  while (
    !scanner.pixelData &&
    scanner.offset < source.sizeBytes &&
    bufferSizeBytes <= MAX_BUFFER_SIZE_BYTES
  ) {
    const { offset } = scanner;
    const bytes = await source.readBytes(offset, bufferSizeBytes);
    // An interrupted download can leave hundreds of megabytes of zeros, which parse as elements.
    if (bytes.every((byte) => byte === 0)) break;
    scanner.scanBuffer(new ByteStream(parser, bytes, 0));
    assertEntryCount(scanner.frameGroups.length);
    bufferSizeBytes = scanner.offset > offset ? BUFFER_SIZE_BYTES : bufferSizeBytes * 4;
    await reportProgress(offset / source.sizeBytes);
  }

  const { dataSets, frameGroups, pixelData } = scanner;
  const sharedGroups = scanner.sharedGroups.flat();
  return {
    attributes: new Attributes(dataSets),
    getFrameAttributes(frameIndex) {
      // A single item describes the whole volume: otherwise frame 0 would form its own series.
      const groups = frameGroups[frameGroups.length === 1 ? 0 : frameIndex] ?? [];
      return new Attributes([...groups, ...sharedGroups, ...dataSets]);
    },
    pixelData,
  };
}
