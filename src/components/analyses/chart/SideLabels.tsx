import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useLocalizer } from '@/i18n/useLocalizer';

/** States that the patient's right is on the screen's left. `children` go between the labels. */
export function SideLabels({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useLocalizer();
  return (
    <View className="flex-row items-center gap-2 px-1">
      <AppText variant="caption" color="textMuted" className="flex-1">
        {t('analyses:chart.right')}
      </AppText>
      {children}
      <AppText variant="caption" color="textMuted" className="flex-1 text-right">
        {t('analyses:chart.left')}
      </AppText>
    </View>
  );
}
