import { convertFrame } from '@/domain/dicom/pixels/convertFrame';
import type { SourceSlice } from '@/domain/dicom/series/sourceSlice';
import { isDamageError } from '@/domain/dicom/studyError';
import { concatenateBytes } from '@/domain/media/concatenateBytes';
import { type ReportProgress, scaleProgress } from '@/domain/task/progress';
import type { FileStore } from '@/interfaces/FileStore';

import { withFileReader, withFileWriter } from '../storage/fileAccess';

/** Returns the frame in the stored format, or null if it is damaged. */
async function decodeFrame(
  fileStore: FileStore,
  { image, frame }: SourceSlice,
  reportProgress: ReportProgress,
): Promise<Uint8Array | null> {
  const parts: Uint8Array[] = [];
  await withFileReader(fileStore, image.dataPath, async (reader) => {
    for (const { offset, byteLength } of frame.ranges)
      parts.push(await reader.readBytes(offset, byteLength));
  });
  try {
    return await convertFrame(concatenateBytes(parts), image.encoding, reportProgress);
  } catch (error) {
    if (isDamageError(error)) return null;
    throw error;
  }
}

/** Writes the frames of `slices` to `outputPath`. Returns the offset of each that is not damaged. */
export async function decodeFrames(
  fileStore: FileStore,
  { slices, outputPath }: { slices: SourceSlice[]; outputPath: string },
  reportProgress: ReportProgress,
): Promise<Map<SourceSlice, number>> {
  const byteOffsets = new Map<SourceSlice, number>();
  if (slices.length === 0) return byteOffsets;
  await withFileWriter(fileStore, outputPath, async (writer) => {
    for (const [index, slice] of slices.entries()) {
      const reportFrameProgress = scaleProgress(
        reportProgress,
        index / slices.length,
        (index + 1) / slices.length,
      );
      await reportFrameProgress(0);
      const bytes = await decodeFrame(fileStore, slice, reportFrameProgress);
      if (!bytes) continue;
      byteOffsets.set(slice, byteOffsets.size * bytes.length);
      await writer.writeBytes(bytes);
    }
  });
  return byteOffsets;
}
