import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';

import { useLocalizer } from '@/i18n/useLocalizer';

import { Button } from './Button';

export function BackButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useLocalizer();
  return (
    <Button
      isIconOnly
      variant="outline"
      icon={ChevronLeft}
      label={t('common:actions.back')}
      onPress={() => onPress()}
    />
  );
}
