import { strFromU8 } from 'fflate';

import { getRescaledValue } from '@/domain/dicom/pixels/storedFormat';
import { type SeriesDetails, seriesDetailsSchema } from '@/domain/dicom/seriesDetails';
import { flipSliceOrder, type VoxelIndex } from '@/domain/dicom/seriesGeometry';
import { type SeriesManifest, seriesManifestSchema } from '@/domain/dicom/seriesManifest';
import { StudyError } from '@/domain/dicom/studyError';
import type { MediaFile } from '@/domain/media/mediaFile';
import type { SampleSource } from '@/domain/volume/readSampleChunks';
import type { FileStore } from '@/interfaces/FileStore';

import { readStoredRows } from './readStoredRows';
import { MANIFEST_FILE_NAME } from './seriesFiles';
import { withFileReader } from '../storage/fileAccess';

/** A stored series, with the user's flip applied. It holds no pixels and no open file. */
export interface Series extends SampleSource {
  details: SeriesDetails;
  /** Returns the rescaled value, not inverted for MONOCHROME1, or red, green and blue. */
  readVoxel(voxel: VoxelIndex): Promise<number | number[]>;
}

function parseSeries(
  manifestBytes: Uint8Array,
  storedDetails: unknown,
): SeriesManifest & Pick<Series, 'details'> {
  try {
    // The manifest is ASCII, and Latin-1 decoding is far faster than Expo's TextDecoder.
    const manifest = seriesManifestSchema.parse(JSON.parse(strFromU8(manifestBytes, true)));
    const details = seriesDetailsSchema.parse(storedDetails);
    const isFlipped = details.isFlipped && manifest.isDirectionUnknown;
    return { ...(isFlipped ? flipSliceOrder(manifest) : manifest), details };
  } catch (error) {
    throw new StudyError('damaged_images', `Invalid series manifest or details: ${error}`);
  }
}

/** This and the series' methods reject with FileNotFoundError, or StudyError "damaged_images". */
export async function openSeries(
  fileStore: FileStore,
  { path, details }: Pick<MediaFile, 'path' | 'details'>,
): Promise<Series> {
  const manifestBytes = await withFileReader(fileStore, `${path}/${MANIFEST_FILE_NAME}`, (reader) =>
    reader.readBytes(0, reader.sizeBytes),
  );
  const series = parseSeries(manifestBytes, details);

  const readRows: Series['readRows'] = (sliceIndex, firstRow, rowCount) => {
    const slice = series.slices[sliceIndex];
    return withFileReader(fileStore, `${path}/${slice.fileName}`, (reader) =>
      readStoredRows(reader, series, slice, { firstRow, rowCount }),
    );
  };
  return {
    ...series,
    readRows,
    async readVoxel({ sliceIndex, row, column }) {
      const samples = await readRows(sliceIndex, row, 1);
      return series.pixelFormat === 'rgb8'
        ? Array.from(samples.subarray(column * 3, column * 3 + 3))
        : getRescaledValue(samples[column], series, series.slices[sliceIndex]);
    },
  };
}
