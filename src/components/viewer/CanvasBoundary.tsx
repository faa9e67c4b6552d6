import { useIsFocused } from 'expo-router';
import { type ReactNode, Suspense, useState } from 'react';
import { View } from 'react-native';

/**
 * Fills its parent with a lazily loaded canvas that takes no touches. The canvas is unmounted
 * while another screen covers this one, which frees its GPU memory.
 */
export function CanvasBoundary({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const [hasLayout, setHasLayout] = useState(false);
  return (
    <View
      aria-hidden
      pointerEvents="none"
      onLayout={() => setHasLayout(true)}
      className="absolute inset-0"
    >
      {/* Evaluating three blocks JavaScript, so the screen's controls are laid out first. */}
      {isFocused && hasLayout && <Suspense>{children}</Suspense>}
    </View>
  );
}
