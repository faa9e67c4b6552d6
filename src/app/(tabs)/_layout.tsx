import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { TabBar } from '@/components/shell/TabBar';
import { useHasSideTabs } from '@/hooks/navigation/useHasSideTabs';

export default function TabNavigatorLayout(): ReactNode {
  const tabBarPosition = useHasSideTabs() ? 'left' : 'bottom';
  return (
    <Tabs
      screenOptions={{ headerShown: false, tabBarPosition }}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}
