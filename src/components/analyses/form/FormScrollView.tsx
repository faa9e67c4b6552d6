import { type ReactNode, useCallback, useRef } from 'react';
import { type HostInstance, type LayoutChangeEvent, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { clampValue } from '@/domain/math/clampValue';
import { createRequiredContext } from '@/providers/createRequiredContext';

/** Leaves room for the tooth above an input, and for a message below it. */
const REVEAL_MARGINS = { top: 110, bottom: 48 };
/** Of a taller view, only the top is revealed. */
const MAX_REVEALED_HEIGHT = 400;

const [RevealContext, useRevealView] =
  createRequiredContext<(view: HostInstance | null) => void>('Reveal');

export { useRevealView };

/** Keeps the view last passed to `useRevealView()` visible, also when the keypad resizes the form. */
export function FormScrollView({ children }: { children: ReactNode }): ReactNode {
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const revealedViewRef = useRef<HostInstance>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const revealView = useCallback(
    (view: HostInstance | null) => {
      revealedViewRef.current = view;
      if (!contentRef.current || viewportRef.current.height === 0) return;
      view?.measureLayout(contentRef.current, (_left, top, _width, viewHeight) => {
        const { offset, height } = viewportRef.current;
        const bottom = top + Math.min(viewHeight, MAX_REVEALED_HEIGHT) + REVEAL_MARGINS.bottom;
        const y = Math.max(0, clampValue(offset, bottom - height, top - REVEAL_MARGINS.top));
        if (y !== offset) scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
      });
    },
    [isMotionReduced],
  );

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    viewportRef.current.height = nativeEvent.layout.height;
    revealView(revealedViewRef.current);
  }

  return (
    <ScrollView
      ref={scrollRef}
      // Any other value blurs the input on a tap, and the next caliper reading would be lost.
      keyboardShouldPersistTaps="always"
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={handleLayout}
      className="flex-1"
    >
      <View ref={contentRef} collapsable={false} className="gap-3 px-4 pb-4">
        <RevealContext value={revealView}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}
