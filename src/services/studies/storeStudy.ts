import { planSeries } from '@/domain/dicom/series/planSeries';
import type { SeriesDetails } from '@/domain/dicom/seriesDetails';
import { StudyError } from '@/domain/dicom/studyError';
import { getMediaDirectory } from '@/domain/media/mediaFile';
import type { FileStore } from '@/interfaces/FileStore';

import { decodeStudy, type SeriesOutput } from './decodeStudy';
import { readHeaders } from './readHeaders';
import { storeSeries } from './storeSeries';
import type { ReportStage } from './studyStage';
import { deleteUnreferencedPaths } from '../files/deleteUnreferencedPaths';
import type { ServiceContext } from '../ServiceContext';
import type { ImportStaging, StagedFile } from '../unpacking/ImportStaging';

interface StudySource {
  staging: ImportStaging;
  /** The unpacked files of the export. The images among them are moved out of `staging`. */
  files: StagedFile[];
}

export interface StoredSeries {
  fileId: string;
  sliceCount: number;
  details: SeriesDetails;
}

async function writeStudy(
  fileStore: FileStore,
  { outputs, skippedImageCount }: { outputs: SeriesOutput[]; skippedImageCount: number },
  reportStage: ReportStage,
): Promise<StoredSeries[]> {
  const allSeries = await decodeStudy(fileStore, outputs, (fraction) =>
    reportStage('decoding', fraction),
  );
  if (allSeries[0].slices.length === 0) {
    throw new StudyError('damaged_images', 'Every frame of the largest series is damaged');
  }
  const readableSeries = allSeries.filter(({ slices }) => slices.length > 0);
  const totalSkippedCount = allSeries
    .filter(({ slices }) => slices.length === 0)
    .reduce(
      (sum, { plan }) => sum + plan.slices.length + plan.damagedFrameCount,
      skippedImageCount,
    );

  const storedSeries: StoredSeries[] = [];
  for (const [index, series] of readableSeries.entries()) {
    const { fileId, plan, slices } = series;
    const { gaps } = await storeSeries(fileStore, series, (fraction) =>
      reportStage('storing', (index + fraction) / readableSeries.length),
    );
    const details: SeriesDetails = {
      version: 1,
      ...slices[0].image.labels,
      damagedSliceCount: plan.damagedFrameCount + plan.slices.length - slices.length,
      gapCount: gaps.length,
      skippedImageCount: index === 0 ? totalSkippedCount : 0,
      isFlipped: false,
    };
    storedSeries.push({ fileId, sliceCount: slices.length, details });
  }
  return storedSeries;
}

/**
 * Stores each series of a DICOM export in its own media directory, and returns them largest first.
 * It writes no record, and leaves no media directory if it fails or is cancelled.
 */
export async function storeStudy(
  { fileStore, createId }: Pick<ServiceContext, 'fileStore' | 'createId'>,
  { staging, files }: StudySource,
  reportStage: ReportStage,
): Promise<StoredSeries[]> {
  const { images, rejectedImages } = await readHeaders(staging, files, (fraction) =>
    reportStage('reading', fraction),
  );
  const { series, skippedImageCount } = await planSeries(images, rejectedImages, () =>
    reportStage('reading', 1),
  );
  const outputs = series.map((plan) => ({ fileId: createId(), plan }));
  try {
    return await writeStudy(fileStore, { outputs, skippedImageCount }, reportStage);
  } catch (error) {
    const directories = outputs.map(({ fileId }) => getMediaDirectory(fileId));
    await deleteUnreferencedPaths(fileStore, directories);
    throw error;
  }
}
