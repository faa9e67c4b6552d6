import { readDicomFile, type RejectedImage } from '@/domain/dicom/header/readDicomFile';
import { readFileMeta } from '@/domain/dicom/header/readFileMeta';
import type { SourceImage } from '@/domain/dicom/series/sourceSlice';
import { isDamageError, StudyError, type StudyErrorCode } from '@/domain/dicom/studyError';
import { TRANSFER_SYNTAX } from '@/domain/dicom/transferSyntax';
import type { ByteSource } from '@/domain/media/byteSource';
import { sumSizeBytes } from '@/domain/media/sumSizeBytes';
import type { ReportProgress } from '@/domain/task/progress';
import { streamInflatedBytes } from '@/domain/zip/streamBytes';

import { withFileReader, withFileWriter } from '../storage/fileAccess';
import { mapWithProgress } from '../task/mapWithProgress';
import type { ImportStaging, StagedFile } from '../unpacking/ImportStaging';

type FileHeader = SourceImage | RejectedImage | null;

/** A deflated data set declares no size, so the limit is checked as it grows. */
async function inflateDataSet(
  staging: ImportStaging,
  source: ByteSource,
  offset: number,
  reportProgress: ReportProgress,
): Promise<string> {
  const path = staging.createPath();
  await withFileWriter(staging.fileStore, path, (writer) =>
    streamInflatedBytes(
      source,
      { offset, byteLength: source.sizeBytes - offset },
      async (bytes) => {
        staging.addUnpackedBytes(bytes.length);
        await writer.writeBytes(bytes);
        await reportProgress(0);
      },
    ),
  );
  return path;
}

function readHeader(
  staging: ImportStaging,
  originalPath: string,
  reportProgress: ReportProgress,
): Promise<FileHeader> {
  return withFileReader(staging.fileStore, originalPath, async (original) => {
    const meta = await readFileMeta(original);
    const readFrom = async (
      source: ByteSource,
      dataPath: string,
      dataSetOffset: number,
    ): Promise<FileHeader> => {
      const header = await readDicomFile(source, { ...meta, dataSetOffset }, reportProgress);
      if (header?.kind !== 'image') return header;
      // Frames count as entries, which bounds the number of slices in memory.
      staging.addEntries(header.frames.length - 1);
      return { ...header, originalPath, dataPath };
    };
    if (meta.transferSyntaxUid !== TRANSFER_SYNTAX.deflated) {
      return readFrom(original, originalPath, meta.dataSetOffset);
    }
    const inflatedPath = await inflateDataSet(
      staging,
      original,
      meta.dataSetOffset,
      reportProgress,
    );
    return withFileReader(staging.fileStore, inflatedPath, (inflated) =>
      readFrom(inflated, inflatedPath, 0),
    );
  });
}

function rejectFile(code: StudyErrorCode, path: string): RejectedImage {
  const error = new StudyError(code, `The file at path ${path} is unreadable, with code ${code}`);
  return { kind: 'rejected', seriesUid: null, frameCount: 1, error };
}

async function inspectFile(
  staging: ImportStaging,
  { path, type, errorCode }: StagedFile,
  reportProgress: ReportProgress,
): Promise<FileHeader> {
  if (errorCode) return rejectFile(errorCode, path);
  if (type === 'unsupported_archive' || type === 'unsupported_volume_format') {
    return rejectFile(type, path);
  }
  if (type !== 'dicom') return null;
  try {
    return await readHeader(staging, path, reportProgress);
  } catch (error) {
    if (!isDamageError(error)) throw error;
    return rejectFile('damaged_images', path);
  }
}

/** An unsupported archive that is smaller than the DICOM files is part of a disc's viewer program. */
function dropViewerArchives(files: StagedFile[]): StagedFile[] {
  const dicomSizeBytes = sumSizeBytes(files.filter(({ type }) => type === 'dicom'));
  return files.filter(
    ({ type, sizeBytes }) => type !== 'unsupported_archive' || sizeBytes > dicomSizeBytes,
  );
}

/** Reads the header of each DICOM file. Files that hold no image are left out. */
export async function readHeaders(
  staging: ImportStaging,
  files: StagedFile[],
  reportProgress: ReportProgress,
): Promise<{ images: SourceImage[]; rejectedImages: RejectedImage[] }> {
  const headers = await mapWithProgress(
    dropViewerArchives(files),
    reportProgress,
    (file, reportFileProgress) => inspectFile(staging, file, reportFileProgress),
  );
  return {
    images: headers.filter((header) => header?.kind === 'image'),
    rejectedImages: headers.filter((header) => header?.kind === 'rejected'),
  };
}
