import { type RefObject, useCallback, useRef } from 'react';
import type { HostInstance, ScrollView, ScrollViewProps, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { clampValue } from '@/domain/math/clampValue';

/** Of a taller view, only the top is revealed. */
const MAX_REVEALED_HEIGHT = 400;

export interface ScrollReveal {
  scrollProps: Pick<ScrollViewProps, 'onScroll' | 'onLayout'> & {
    ref: RefObject<ScrollView | null>;
  };
  /** The props of the scroll view's only child. */
  contentProps: { ref: RefObject<View | null>; collapsable: false };
  revealView: (view: HostInstance | null) => void;
}

/** Keeps the view last passed to `revealView` visible, also when the scroll view is resized. */
export function useScrollReveal(margins: { top: number; bottom: number }): ScrollReveal {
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
        // A measurement can arrive after a later view was revealed, and would scroll away from it.
        if (view !== revealedViewRef.current) return;
        const { offset, height } = viewportRef.current;
        const bottom = top + Math.min(viewHeight, MAX_REVEALED_HEIGHT) + margins.bottom;
        const y = Math.max(0, clampValue(offset, bottom - height, top - margins.top));
        if (y !== offset) scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
      });
    },
    [isMotionReduced, margins.top, margins.bottom],
  );

  return {
    scrollProps: {
      ref: scrollRef,
      onScroll({ nativeEvent }) {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      },
      onLayout({ nativeEvent }) {
        viewportRef.current.height = nativeEvent.layout.height;
        revealView(revealedViewRef.current);
      },
    },
    contentProps: { ref: contentRef, collapsable: false },
    revealView,
  };
}
