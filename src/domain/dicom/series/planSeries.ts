import { groupSlices } from './groupSlices';
import { type SliceStack, sortSlices } from './sortSlices';
import type { SourceImage } from './sourceSlice';
import type { ReportProgress } from '../../task/progress';
import type { RejectedImage } from '../header/readDicomFile';
import { isProjectionModality } from '../modality';
import { getStoredFormat, type StoredFormat } from '../pixels/storedFormat';
import { StudyError } from '../studyError';

export interface SeriesPlan extends SliceStack {
  format: StoredFormat;
  /** Frames in files of this series that are too damaged to have a position. */
  damagedFrameCount: number;
}

interface StudyPlan {
  /** Largest first. */
  series: SeriesPlan[];
  /** Frames that are unsupported, overlap a slice, or are damaged and of no readable series. */
  skippedImageCount: number;
}

/** Radiographs and photographs can share a series without being the slices of a volume. */
function splitProjections(stack: SliceStack): SliceStack[] {
  const { labels, frames } = stack.slices[0].image;
  const areProjections =
    stack.geometry.isSliceSpacingMissing &&
    frames.length === 1 &&
    isProjectionModality(labels.modality);
  return areProjections ? stack.slices.map((slice) => sortSlices([slice])) : [stack];
}

/** A volume comes before a radiograph, whatever their pixel counts. */
function compareBySize(a: SeriesPlan, b: SeriesPlan): number {
  const getPixelCount = ({ format }: SeriesPlan): number => format.columnCount * format.rowCount;
  return b.slices.length - a.slices.length || getPixelCount(b) - getPixelCount(a);
}

/** A damaged file that names no series most likely belongs to the largest. */
function findOwningSeries(
  series: SeriesPlan[],
  { seriesUid, error }: RejectedImage,
): SeriesPlan | undefined {
  if (error.code !== 'damaged_images') return undefined;
  return series.find(({ slices }) => seriesUid === null || slices[0].image.seriesKey === seriesUid);
}

/** Groups and sorts the images, and accounts for each rejected one. */
export async function planSeries(
  images: SourceImage[],
  rejectedImages: RejectedImage[],
  reportProgress: ReportProgress,
): Promise<StudyPlan> {
  const series: SeriesPlan[] = [];
  for (const group of await groupSlices(images, reportProgress)) {
    const format = getStoredFormat(group[0].image.encoding);
    for (const stack of splitProjections(sortSlices(group))) {
      series.push({ ...stack, format, damagedFrameCount: 0 });
    }
    await reportProgress(1);
  }
  series.sort(compareBySize);

  const skippedImages: RejectedImage[] = [];
  for (const image of rejectedImages) {
    const owner = findOwningSeries(series, image);
    if (owner) owner.damagedFrameCount += image.frameCount;
    else skippedImages.push(image);
  }

  const rejectedFrameCount = skippedImages.reduce((sum, image) => sum + image.frameCount, 0);
  // Importing only the scout of an unreadable volume would hide the cause from the user.
  if (rejectedFrameCount > (series[0]?.slices.length ?? 0)) throw skippedImages[0].error;
  if (series.length === 0) throw new StudyError('no_images', 'No file has DICOM PixelData');
  const overlappingFrameCount = series.reduce((sum, plan) => sum + plan.overlappingFrameCount, 0);
  return { series, skippedImageCount: rejectedFrameCount + overlappingFrameCount };
}
