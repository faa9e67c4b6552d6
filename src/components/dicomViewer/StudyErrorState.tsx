import type { ReactNode } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';
import { useLocalizer } from '@/i18n/useLocalizer';

export function StudyErrorState({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useLocalizer();
  return (
    <ErrorState
      title={t('dicomViewer:loadError.title')}
      message={t('dicomViewer:loadError.message')}
      onRetry={onRetry}
    />
  );
}
