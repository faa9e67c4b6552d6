import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { router } from 'expo-router';

import { RECORDS_QUERY_KEY } from '@/providers/LocalQueryProvider';
import { useServiceContext } from '@/providers/servicesContext';
import { useSettings } from '@/providers/SettingsProvider';
import { deleteRecordsAndFiles } from '@/services/settings/deleteRecordsAndFiles';

export function useStorageUsedQuery(): UseQueryResult<number> {
  const { repository } = useServiceContext();
  return useQuery({
    queryKey: [RECORDS_QUERY_KEY, 'storageUsed'],
    queryFn: () => repository.getStorageUsedBytes(),
  });
}

export function useDeleteAllDataMutation(): UseMutationResult<void, Error, void> {
  const context = useServiceContext();
  const { resetSettings } = useSettings();
  return useMutation({
    mutationFn: async () => {
      await deleteRecordsAndFiles(context);
      // Resetting the settings unmounts the navigator, so the route must change first.
      // router.replace would remount AppShell if its queued action ran after that.
      router.navigate('/');
      await resetSettings();
    },
  });
}
