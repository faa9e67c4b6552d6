import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFocusReveal } from './useFocusReveal';

interface CenteredPanelProps {
  maxWidth: number;
  footer?: ReactNode;
  children: ReactNode;
}

export function CenteredPanel({ maxWidth, footer, children }: CenteredPanelProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { scrollProps, contentProps } = useFocusReveal();
  return (
    <View
      pointerEvents="box-none"
      className="flex-1 items-center justify-center px-4 py-3"
      style={{ marginTop: insets.top, marginBottom: insets.bottom }}
    >
      <View
        className="w-full shrink overflow-hidden rounded-sheet border border-border bg-card"
        style={{ maxWidth }}
      >
        <ScrollView
          {...scrollProps}
          scrollEventThrottle={32}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
        >
          <View {...contentProps} className="gap-4 p-5">
            {children}
          </View>
        </ScrollView>
        {footer && <View className="gap-3 border-t border-border px-5 py-4">{footer}</View>}
      </View>
    </View>
  );
}
