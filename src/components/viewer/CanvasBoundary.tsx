import { useIsFocused } from 'expo-router';
import { type ReactNode, Suspense, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '@/components/ui/ThemeScope';

/**
 * Fills its parent with a lazily loaded canvas that takes no touches. The canvas is unmounted
 * while another screen covers this one, which frees its GPU memory.
 */
export function CanvasBoundary({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const [hasLayout, setHasLayout] = useState(false);
  const spinner = <ActivityIndicator size="large" color={colors.primary} style={{ flex: 1 }} />;
  return (
    <View
      aria-hidden
      pointerEvents="none"
      onLayout={() => setHasLayout(true)}
      className="absolute inset-0"
    >
      {/* Evaluating three blocks JavaScript, so the screen's controls are laid out first. */}
      {isFocused && hasLayout && <Suspense fallback={spinner}>{children}</Suspense>}
    </View>
  );
}
