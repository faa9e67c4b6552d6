import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useLocalizer } from '@/i18n/useLocalizer';

export function NotFoundState(): ReactNode {
  const { t } = useLocalizer();
  return (
    <StatusMessage
      icon={SearchX}
      title={t('common:notFound.title')}
      message={t('common:notFound.message')}
    >
      <Button label={t('common:notFound.action')} onPress={() => router.dismissTo('/')} />
    </StatusMessage>
  );
}
