import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

/** A scrolling column of cards, centered and limited to a readable width. */
export function PageScrollView({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView tabIndex={0} className="flex-1">
      <View className="w-full max-w-[1000px] gap-3 self-center px-4 pb-4">{children}</View>
    </ScrollView>
  );
}
