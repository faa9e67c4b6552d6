import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';
import { useHasSideTabs } from '@/hooks/navigation/useHasSideTabs';

/** A Screen beside the tab bar, which applies the safe-area inset of its own edge. */
export function TabScreen(props: { className?: string; children: ReactNode }): ReactNode {
  return <Screen excludedEdge={useHasSideTabs() ? 'left' : 'bottom'} {...props} />;
}

export function TabHeader({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  return (
    <View className="flex-row items-center justify-between gap-3 pb-3 pt-6">
      <AppText role="heading" variant="title" className="shrink">
        {title}
      </AppText>
      {children}
    </View>
  );
}
