import { useMutation, useQuery } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { BrandMark } from '@/components/ui/BrandMark';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { useLocalizer } from '@/i18n/useLocalizer';
import { NewerDatabaseError } from '@/interfaces/Repository';
import { useDependencies } from '@/providers/dependenciesContext';
import { ServicesContext } from '@/providers/servicesContext';
import { recoverStorage } from '@/services/files/recoverStorage';

/** Renders `children` once the database is open. */
export function DatabaseGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useLocalizer();
  const { openRepository, fileStore, createId } = useDependencies();
  const {
    data: context,
    error,
    refetch,
  } = useQuery({
    queryKey: ['serviceContext'],
    queryFn: async () => ({ repository: await openRepository(), fileStore, createId }),
  });

  // This effect runs after those of `children`, so their first queries do not wait for recovery.
  const { mutate: startRecovery } = useMutation({ mutationFn: recoverStorage });
  useEffect(() => {
    if (context) startRecovery(context);
  }, [context, startRecovery]);

  if (context) return <ServicesContext value={context}>{children}</ServicesContext>;
  if (error) {
    const cause = error instanceof NewerDatabaseError ? 'newerVersion' : 'openError';
    return (
      <Screen>
        <ErrorState
          title={t('common:database.title')}
          message={t(`common:database.${cause}`)}
          onRetry={refetch}
        />
      </Screen>
    );
  }
  return (
    <Screen className="items-center justify-center">
      <View accessible role="progressbar" aria-label={t('common:loading')}>
        <BrandMark size={96} />
      </View>
    </Screen>
  );
}
