import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { useLocalizer } from '@/i18n/useLocalizer';

import { Button } from './Button';
import { StatusMessage } from './StatusMessage';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useLocalizer();
  return (
    <StatusMessage
      icon={TriangleAlert}
      tone="danger"
      title={title ?? t('common:loadError.title')}
      message={message ?? t('common:loadError.message')}
    >
      <Button icon={RotateCw} label={t('common:actions.retry')} onPress={() => onRetry()} />
    </StatusMessage>
  );
}
