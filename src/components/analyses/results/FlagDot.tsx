import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocalizer } from '@/i18n/useLocalizer';

export function FlagDot(): ReactNode {
  const { t } = useLocalizer();
  return (
    <View
      role="img"
      aria-label={t('analyses:chart.flagged')}
      className="h-1.5 w-1.5 rounded-full bg-warning"
    />
  );
}
