import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { mergeClassNames } from './mergeClassNames';

interface ScreenProps {
  /** The edge whose safe-area inset is applied elsewhere, such as by the tab bar or a header. */
  excludedEdge?: 'top' | 'left' | 'bottom';
  className?: string;
  children: ReactNode;
}

/** Draws the background, and keeps `children` inside the safe area. */
export function Screen({ excludedEdge, className, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingTop: excludedEdge === 'top' ? 0 : insets.top,
        paddingRight: insets.right,
        paddingBottom: excludedEdge === 'bottom' ? 0 : insets.bottom,
        paddingLeft: excludedEdge === 'left' ? 0 : insets.left,
      }}
    >
      <View className={mergeClassNames('flex-1', className)}>{children}</View>
    </View>
  );
}
