import { Stack, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { ThemeScope } from '@/components/ui/ThemeScope';

/** A drag that starts at the left edge must rotate or measure, not go back on iOS. */
const SCREEN_OPTIONS = { gestureEnabled: false };

/** The outermost element of a viewer screen. Its sheets and dialogs are dark too. */
export function ViewerFrame({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  return (
    <ThemeScope scheme="dark" className="flex-1">
      <Stack.Screen options={SCREEN_OPTIONS} />
      {isFocused && <StatusBar style="light" />}
      {children}
    </ThemeScope>
  );
}
