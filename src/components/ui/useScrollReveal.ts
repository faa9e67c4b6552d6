import { type RefObject, useCallback, useRef } from 'react';
import type { HostInstance, ScrollView, ScrollViewProps, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { clampValue } from '@/domain/math/clampValue';

/** Of a taller view, only the top is revealed. */
const MAX_REVEALED_HEIGHT = 400;

interface RevealOptions {
  /** Of the offsets that show the view, the nearest to this is used. Defaults to the current one. */
  preferredOffset: number;
}

export interface ScrollReveal {
  scrollProps: Pick<ScrollViewProps, 'onScroll' | 'onLayout'> & {
    ref: RefObject<ScrollView | null>;
  };
  /** The props of the scroll view's only child. */
  contentProps: { ref: RefObject<View | null>; collapsable: false };
  revealView: (view: HostInstance | null, options?: RevealOptions) => void;
}

/** Keeps the view last passed to `revealView` visible, also when the scroll view is resized. */
export function useScrollReveal(margins: { top: number; bottom: number }): ScrollReveal {
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const revealedViewRef = useRef<HostInstance>(null);
  const optionsRef = useRef<RevealOptions>(undefined);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const revealView = useCallback(
    (view: HostInstance | null, options?: RevealOptions) => {
      revealedViewRef.current = view;
      optionsRef.current = options;
      if (!contentRef.current || viewportRef.current.height === 0) return;
      view?.measureLayout(contentRef.current, (_left, top, _width, viewHeight) => {
        // A measurement can arrive after a later view was revealed, and would scroll away from it.
        if (view !== revealedViewRef.current) return;
        const { offset, height } = viewportRef.current;
        const bottom = top + Math.min(viewHeight, MAX_REVEALED_HEIGHT) + margins.bottom;
        const preferredOffset = options?.preferredOffset ?? offset;
        const y = Math.max(0, clampValue(preferredOffset, bottom - height, top - margins.top));
        // With `options`, an earlier call may have started a scroll that `offset` does not show yet.
        if (y !== offset || options) scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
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
        revealView(revealedViewRef.current, optionsRef.current);
      },
    },
    contentProps: { ref: contentRef, collapsable: false },
    revealView,
  };
}
