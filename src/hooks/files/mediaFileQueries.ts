import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { MediaFile } from '@/domain/media/mediaFile';
import { RECORDS_QUERY_KEY } from '@/providers/LocalQueryProvider';
import { useServiceContext } from '@/providers/servicesContext';
import { type MediaFileChanges, updateMediaFile } from '@/services/files/updateMediaFile';

export function useMediaFileListQuery(patientId: string): UseQueryResult<MediaFile[]> {
  const { repository } = useServiceContext();
  return useQuery({
    queryKey: [RECORDS_QUERY_KEY, 'mediaFileList', patientId],
    queryFn: () => repository.listMediaFiles(patientId),
  });
}

export function useMediaFileQuery(fileId: string): UseQueryResult<MediaFile | null> {
  const { repository } = useServiceContext();
  return useQuery({
    queryKey: [RECORDS_QUERY_KEY, 'mediaFile', fileId],
    queryFn: () => repository.getMediaFile(fileId),
  });
}

export function useUpdateMediaFileMutation(
  fileId: string,
): UseMutationResult<void, Error, MediaFileChanges> {
  const context = useServiceContext();
  return useMutation({ mutationFn: (changes) => updateMediaFile(context, fileId, changes) });
}
