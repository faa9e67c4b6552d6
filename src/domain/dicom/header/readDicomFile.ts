import type { Attributes } from './Attributes';
import { locateFrames } from './locateFrames';
import { type DicomDataSet, readDataSet } from './readDataSet';
import type { FileMeta } from './readFileMeta';
import { type FrameHeader, readFrameHeader } from './readFrameHeader';
import { readPixelEncoding } from './readPixelEncoding';
import { readSeriesLabels, type SeriesLabels } from './readSeriesLabels';
import type { ByteSource } from '../../media/byteSource';
import type { ReportProgress } from '../../task/progress';
import type { ByteRange } from '../../zip/streamBytes';
import type { PixelEncoding } from '../pixels/pixelEncoding';
import { StudyError } from '../studyError';
import { assertEntryCount } from '../studyLimits';
import { assertSupportedTransferSyntax } from '../transferSyntax';

/** The storage classes of radiographs, CT, MR, secondary captures and X-ray 3D images. */
const IMAGE_SOP_CLASS_PATTERN = /^1\.2\.840\.10008\.5\.1\.4\.1\.1\.(1|2|4|7|12|13)(\.|$)/;

export interface DicomFrame extends FrameHeader {
  frameIndex: number;
  /** Empty when the frame's bytes are cut off or absent. */
  ranges: ByteRange[];
}

export interface DicomImage {
  kind: 'image';
  /** SeriesInstanceUID, or a substitute for an absent one. */
  seriesKey: string;
  instanceUid: string | null;
  instanceNumber: number;
  labels: SeriesLabels;
  encoding: PixelEncoding;
  frames: DicomFrame[];
}

/** An image that is damaged, unsupported or past a limit. */
export interface RejectedImage {
  kind: 'rejected';
  seriesUid: string | null;
  frameCount: number;
  error: StudyError;
}

/** Anonymizers can remove SeriesInstanceUID, and two scans must not merge because of that. */
function readSeriesKey(attributes: Attributes): string {
  const substitutes = [
    attributes.getString('StudyInstanceUID'),
    attributes.getString('StudyDate'),
    attributes.getString('SeriesNumber'),
  ];
  return attributes.getString('SeriesInstanceUID') ?? substitutes.join();
}

async function readImage(
  source: ByteSource,
  { attributes, getFrameAttributes, pixelData }: DicomDataSet,
  { transferSyntaxUid, frameCount }: { transferSyntaxUid: string; frameCount: number },
  reportProgress: ReportProgress,
): Promise<DicomImage> {
  if (!pixelData) throw new StudyError('damaged_images', 'The image ends before its PixelData');
  assertSupportedTransferSyntax(transferSyntaxUid);
  const encoding = readPixelEncoding(attributes, transferSyntaxUid, pixelData.vr);

  const frames: DicomFrame[] = [];
  for (const ranges of await locateFrames(
    source,
    { pixelData, encoding, frameCount },
    reportProgress,
  )) {
    const frameIndex = frames.length;
    frames.push({ ...readFrameHeader(getFrameAttributes(frameIndex)), frameIndex, ranges });
    await reportProgress(1);
  }
  return {
    kind: 'image',
    seriesKey: readSeriesKey(attributes),
    instanceUid: attributes.getString('SOPInstanceUID'),
    instanceNumber: attributes.getNumber('InstanceNumber') ?? 0,
    labels: readSeriesLabels(attributes),
    encoding,
    frames,
  };
}

/** Reads everything but the pixels. Returns null for a file with no image, such as a report. */
export async function readDicomFile(
  source: ByteSource,
  meta: FileMeta,
  reportProgress: ReportProgress,
): Promise<DicomImage | RejectedImage | null> {
  const dataSet = await readDataSet(source, meta, reportProgress);
  const { attributes, pixelData } = dataSet;
  const sopClassUid = attributes.getString('SOPClassUID') ?? meta.sopClassUid;
  // With no SOP class, only a preamble or file meta group shows that the file was DICOM at all.
  const isImageClass = sopClassUid
    ? IMAGE_SOP_CLASS_PATTERN.test(sopClassUid)
    : meta.dataSetOffset > 0;
  if (!pixelData && !isImageClass) return null;

  const frameCount = Math.max(Math.floor(attributes.getNumber('NumberOfFrames') ?? 1), 1);
  assertEntryCount(frameCount);
  try {
    return await readImage(source, dataSet, { ...meta, frameCount }, reportProgress);
  } catch (error) {
    if (!(error instanceof StudyError)) throw error;
    return {
      kind: 'rejected',
      seriesUid: attributes.getString('SeriesInstanceUID'),
      frameCount,
      error,
    };
  }
}
