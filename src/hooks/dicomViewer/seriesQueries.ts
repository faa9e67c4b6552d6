import {
  keepPreviousData,
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { VoxelIndex } from '@/domain/dicom/seriesGeometry';
import type { MediaFile } from '@/domain/media/mediaFile';
import { useServiceContext } from '@/providers/servicesContext';
import { flipSeries } from '@/services/studies/flipSeries';
import { openSeries, type Series } from '@/services/studies/openSeries';

export interface Study {
  mediaFile: MediaFile;
  series: Series;
}

/** The key includes `details`, so that a flip opens the series again. */
export function useSeriesQuery(mediaFile: MediaFile): UseQueryResult<Series> {
  const { fileStore } = useServiceContext();
  const { path, details } = mediaFile;
  return useQuery({
    queryKey: ['series', path, details],
    queryFn: () => openSeries(fileStore, { path, details }),
    structuralSharing: false,
  });
}

/** Reads the value from the stored file, so it is exact even when the volume is downsampled. */
export function useVoxelQuery(
  { mediaFile, series }: Study,
  voxel: VoxelIndex | null,
): UseQueryResult<number | number[]> {
  return useQuery({
    queryKey: ['voxel', mediaFile.path, series.details.isFlipped, voxel],
    queryFn: voxel ? () => series.readVoxel(voxel) : skipToken,
    placeholderData: keepPreviousData,
  });
}

export function useFlipSeriesMutation(): UseMutationResult<void, Error, MediaFile> {
  const context = useServiceContext();
  return useMutation({ mutationFn: (mediaFile) => flipSeries(context, mediaFile) });
}
