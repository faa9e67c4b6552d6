import { strToU8 } from 'fflate';

import { measureSliceSteps } from '@/domain/dicom/series/measureSliceSteps';
import { summarizeValues } from '@/domain/dicom/series/summarizeValues';
import type { SeriesManifest, StoredSlice, ValueWindow } from '@/domain/dicom/seriesManifest';
import { getMediaDirectory } from '@/domain/media/mediaFile';
import { type ReportProgress, scaleProgress } from '@/domain/task/progress';
import type { FileStore } from '@/interfaces/FileStore';

import type { DecodedSeries } from './decodeStudy';
import { sampleValues } from './sampleValues';
import { MANIFEST_FILE_NAME } from './seriesFiles';
import { withFileWriter } from '../storage/fileAccess';

const COLOR_WINDOW: ValueWindow = { center: 127.5, width: 255 };
const MOVE_PROGRESS_FRACTION = 0.9;

async function moveOriginals(
  fileStore: FileStore,
  { fileId, originalFileNames }: DecodedSeries,
  reportProgress: ReportProgress,
): Promise<void> {
  let movedCount = 0;
  for (const [{ originalPath }, fileName] of originalFileNames) {
    await reportProgress(movedCount++ / originalFileNames.size);
    await fileStore.moveFile(originalPath, `${getMediaDirectory(fileId)}/${fileName}`);
  }
}

/** Completes the series' directory with its original files and its manifest. */
export async function storeSeries(
  fileStore: FileStore,
  series: DecodedSeries,
  reportProgress: ReportProgress,
): Promise<SeriesManifest> {
  await moveOriginals(fileStore, series, scaleProgress(reportProgress, 0, MOVE_PROGRESS_FRACTION));

  const directory = getMediaDirectory(series.fileId);
  const { format, geometry } = series.plan;
  const slices = series.slices.map(({ frame, positionMm, fileName, byteOffset }): StoredSlice => {
    const { rescaleSlope, rescaleIntercept, frameIndex } = frame;
    return { positionMm, rescaleSlope, rescaleIntercept, frameIndex, fileName, byteOffset };
  });
  const values = await sampleValues(
    fileStore,
    { directory, format, slices },
    scaleProgress(reportProgress, MOVE_PROGRESS_FRACTION, 1),
  );
  const { valueRange, defaultWindow } = summarizeValues(values);
  await reportProgress(1);

  const { spacing, valueWindow } = series.slices[slices.length >> 1].frame;
  const manifest: SeriesManifest = {
    version: 1,
    ...format,
    ...spacing,
    ...geometry,
    ...measureSliceSteps(series.plan, series.slices),
    defaultWindow: format.pixelFormat === 'rgb8' ? COLOR_WINDOW : (valueWindow ?? defaultWindow),
    valueRange,
    slices,
  };
  await withFileWriter(fileStore, `${directory}/${MANIFEST_FILE_NAME}`, (writer) =>
    writer.writeBytes(strToU8(JSON.stringify(manifest))),
  );
  return manifest;
}
