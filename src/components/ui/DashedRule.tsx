import type { ReactNode } from 'react';
import { View } from 'react-native';

/** iOS draws a dashed border only on all four sides, so the other three are clipped. */
export function DashedRule(): ReactNode {
  return (
    <View className="h-px overflow-hidden">
      <View className="h-1 border border-dashed border-border" />
    </View>
  );
}
