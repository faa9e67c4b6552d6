import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { AppShell } from '@/components/shell/AppShell';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

export const unstable_settings = { anchor: '(tabs)' };

export default function StackLayout(): ReactNode {
  return (
    <AppShell>
      {/* A full-screen back swipe would compete with drags in the viewers and on sliders. */}
      <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }} />
    </AppShell>
  );
}
