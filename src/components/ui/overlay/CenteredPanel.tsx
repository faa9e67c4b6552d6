import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface CenteredPanelProps {
  maxWidth: number;
  children: ReactNode;
}

export function CenteredPanel({ maxWidth, children }: CenteredPanelProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      pointerEvents="box-none"
      className="flex-1 items-center justify-center px-6 py-3"
      style={{ marginTop: insets.top, marginBottom: insets.bottom }}
    >
      <View
        className="w-full shrink overflow-hidden rounded-sheet border border-border bg-card"
        style={{ maxWidth }}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerClassName="gap-4 p-5"
        >
          {children}
        </ScrollView>
      </View>
    </View>
  );
}
