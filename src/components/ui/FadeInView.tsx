import { type ReactNode, useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '@/tokens/layout';

export function FadeInView({ style, ...viewProps }: Omit<ViewProps, 'className'>): ReactNode {
  const opacity = useSharedValue(0);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withTiming(1, { duration: MOTION_DURATION_MS })), [opacity]);
  return <Animated.View {...viewProps} style={[style, opacityStyle]} />;
}
