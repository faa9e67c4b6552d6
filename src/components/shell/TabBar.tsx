import { clsx } from 'clsx';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import Calculator from 'lucide-react-native/icons/calculator';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BrandMark } from '@/components/ui/BrandMark';
import { Icon } from '@/components/ui/Icon';
import { useHasSideTabs } from '@/hooks/navigation/useHasSideTabs';
import { useLocalizer } from '@/i18n/useLocalizer';

const TAB_ROUTES = [
  { routeName: 'index', labelKey: 'common:tabs.patients', icon: Users },
  { routeName: 'quick-analysis', labelKey: 'common:tabs.quickAnalysis', icon: Calculator },
  { routeName: 'settings', labelKey: 'common:tabs.settings', icon: Settings },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useLocalizer();
  const isVertical = useHasSideTabs();
  const currentRouteName = state.routes[state.index].name;

  return (
    <View
      className={clsx(
        'border-border bg-card',
        isVertical ? 'items-center gap-4 border-r' : 'border-t',
      )}
      style={
        isVertical
          ? { paddingLeft: insets.left, paddingTop: insets.top + 20 }
          : { paddingBottom: insets.bottom }
      }
    >
      {isVertical && <BrandMark size={44} />}
      <View role="tablist" className={isVertical ? 'w-[92px] gap-2' : 'flex-row'}>
        {TAB_ROUTES.map(({ routeName, labelKey, icon }) => {
          const isSelected = routeName === currentRouteName;
          const color = isSelected ? 'primary' : 'textMuted';
          return (
            <Pressable
              key={routeName}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(routeName, undefined, { merge: true })}
              className={clsx(
                'items-center gap-1 py-2 active:opacity-70',
                isVertical ? 'px-1.5' : 'flex-1',
              )}
            >
              <View
                className={clsx(
                  'h-8 w-14 items-center justify-center overflow-hidden rounded-full',
                  isSelected && 'bg-primarySoft',
                )}
              >
                <Icon icon={icon} color={color} />
              </View>
              <AppText variant="micro" weight="semibold" color={color} className="text-center">
                {t(labelKey)}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
