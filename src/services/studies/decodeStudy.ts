import { releaseDecoders } from '@/domain/dicom/codecs/decompressFrame';
import { needsConversion } from '@/domain/dicom/pixels/convertFrame';
import { getFrameSizeBytes } from '@/domain/dicom/pixels/storedFormat';
import type { SeriesPlan } from '@/domain/dicom/series/planSeries';
import type { PositionedSlice } from '@/domain/dicom/series/sortSlices';
import { hasPixels, type SourceImage } from '@/domain/dicom/series/sourceSlice';
import type { StoredSlice } from '@/domain/dicom/seriesManifest';
import { assertStudySize } from '@/domain/dicom/studyLimits';
import { getMediaDirectory } from '@/domain/media/mediaFile';
import { sumSizeBytes } from '@/domain/media/sumSizeBytes';
import type { ReportProgress } from '@/domain/task/progress';
import type { FileStore } from '@/interfaces/FileStore';

import { decodeFrames } from './decodeFrames';
import { FRAMES_FILE_NAME, getOriginalFileName } from './seriesFiles';
import { assertFreeSpace } from '../storage/assertFreeSpace';
import { mapWithProgress } from '../task/mapWithProgress';

export interface SeriesOutput {
  fileId: string;
  plan: SeriesPlan;
}

interface SeriesLayout extends SeriesOutput {
  /** The original files that this series keeps, with their names in its directory. */
  originalFileNames: Map<SourceImage, string>;
  /** The slices that go to the frames file, and their total size there. */
  slicesToDecode: Set<PositionedSlice>;
  sizeBytes: number;
}

export interface DecodedSeries extends SeriesLayout {
  /** The slices of the plan that are not damaged. */
  slices: (PositionedSlice & Pick<StoredSlice, 'fileName' | 'byteOffset'>)[];
}

/** The frames of one file can belong to several series. The first of them keeps the file. */
function layOutSeries(output: SeriesOutput, keptImages: Set<SourceImage>): SeriesLayout {
  const originalFileNames = new Map<SourceImage, string>();
  for (const { image } of output.plan.slices) {
    if (!keptImages.has(image))
      originalFileNames.set(image, getOriginalFileName(originalFileNames.size));
    keptImages.add(image);
  }
  const isReadFromOriginal = (image: SourceImage): boolean =>
    originalFileNames.has(image) &&
    image.dataPath === image.originalPath &&
    !needsConversion(image.encoding);
  const slicesToDecode = new Set(
    output.plan.slices.filter((slice) => hasPixels(slice) && !isReadFromOriginal(slice.image)),
  );
  const sizeBytes = slicesToDecode.size * getFrameSizeBytes(output.plan.format);
  return { ...output, originalFileNames, slicesToDecode, sizeBytes };
}

async function decodeSeries(
  fileStore: FileStore,
  layout: SeriesLayout,
  reportProgress: ReportProgress,
): Promise<DecodedSeries> {
  const { fileId, plan, originalFileNames, slicesToDecode } = layout;
  const outputPath = `${getMediaDirectory(fileId)}/${FRAMES_FILE_NAME}`;
  const decodedOffsets = await decodeFrames(
    fileStore,
    { slices: [...slicesToDecode], outputPath },
    reportProgress,
  );
  const slices = plan.slices.filter(hasPixels).flatMap((slice) => {
    const isDecoded = slicesToDecode.has(slice);
    const fileName = isDecoded ? FRAMES_FILE_NAME : originalFileNames.get(slice.image);
    const byteOffset = isDecoded ? decodedOffsets.get(slice) : slice.frame.ranges[0].offset;
    return fileName && byteOffset !== undefined ? { ...slice, fileName, byteOffset } : [];
  });
  return { ...layout, slices };
}

/** Decodes the frames that viewers cannot read from the originals, if there is space for them. */
export async function decodeStudy(
  fileStore: FileStore,
  outputs: SeriesOutput[],
  reportProgress: ReportProgress,
): Promise<DecodedSeries[]> {
  const keptImages = new Set<SourceImage>();
  const layouts = outputs.map((output) => layOutSeries(output, keptImages));
  const sizeBytes = sumSizeBytes(layouts);
  assertStudySize(sizeBytes);
  await assertFreeSpace(fileStore, sizeBytes);
  try {
    const reportDecoding: ReportProgress = sizeBytes > 0 ? reportProgress : async () => {};
    return await mapWithProgress(layouts, reportDecoding, (layout, reportSeriesProgress) =>
      decodeSeries(fileStore, layout, reportSeriesProgress),
    );
  } finally {
    releaseDecoders();
  }
}
