import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Gives a pane the outline of a card. A canvas cannot be clipped, so a wide border covers its corners. */
export function PaneFrame(): ReactNode {
  return (
    <View pointerEvents="none" className="absolute inset-0 overflow-hidden">
      <View className="absolute -inset-2 rounded-[22px] border-8 border-background">
        <View className="flex-1 rounded-card border border-border" />
      </View>
    </View>
  );
}
