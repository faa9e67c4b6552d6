import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { useWindowLayout } from '@/components/ui/useWindowLayout';

/** The buttons that fill the form, side by side where they fit. */
export function FillActions({ children }: { children: ReactNode }): ReactNode {
  const { isTablet } = useWindowLayout();
  const buttons = Children.toArray(children);
  if (!isTablet || buttons.length === 0) return buttons;
  return (
    <View className="flex-row gap-3">
      {Children.map(buttons, (button) => (
        <View className="flex-1">{button}</View>
      ))}
    </View>
  );
}
