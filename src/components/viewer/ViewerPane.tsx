import type { ReactNode } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useViewerGesture, type ViewerGestureHandlers } from '@/hooks/viewer/useViewerGesture';
import type { ViewportStore } from '@/stores/viewportStore';

export interface ViewerPaneProps extends ViewerGestureHandlers {
  store: ViewportStore;
  label: string;
  /** Overlays. They take no touches, so controls must be siblings of the pane. */
  children?: ReactNode;
}

/** The touch surface above a canvas. It fills its parent and reports its size to `store`. */
export function ViewerPane({ store, label, children, ...handlers }: ViewerPaneProps): ReactNode {
  const gesture = useViewerGesture(store, handlers);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && height > 0) store.setState({ size: { width, height } });
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        onLayout={handleLayout}
        className="absolute inset-0 overflow-hidden"
      >
        <View pointerEvents="none" className="flex-1">
          {children}
        </View>
      </View>
    </GestureDetector>
  );
}
