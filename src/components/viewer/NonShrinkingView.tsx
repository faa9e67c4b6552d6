import { type ReactNode, useState } from 'react';
import { View, type ViewProps } from 'react-native';

/** Keeps its greatest height, so that a shorter instruction does not move the model between taps. */
export function NonShrinkingView({ children, ...viewProps }: Omit<ViewProps, 'style'>): ReactNode {
  const [minHeight, setMinHeight] = useState(0);
  return (
    <View {...viewProps} style={{ minHeight }}>
      <View
        onLayout={({ nativeEvent: { layout } }) => setMinHeight(Math.max(minHeight, layout.height))}
      >
        {children}
      </View>
    </View>
  );
}
