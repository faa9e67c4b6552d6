import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

const MAX_WIDTHS = { figures: 1200, prose: 900 };

interface PageScrollViewProps {
  contentKind?: keyof typeof MAX_WIDTHS;
  children: ReactNode;
}

/** A scrolling column of cards, centered and limited to a readable width. */
export function PageScrollView({
  contentKind = 'figures',
  children,
}: PageScrollViewProps): ReactNode {
  return (
    <ScrollView tabIndex={0} className="flex-1">
      <View
        className="w-full gap-3 self-center px-4 pb-4"
        style={{ maxWidth: MAX_WIDTHS[contentKind] }}
      >
        {children}
      </View>
    </ScrollView>
  );
}
