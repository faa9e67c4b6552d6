import { type ReactNode, useEffect, useRef } from 'react';
import PagerView from 'react-native-pager-view';
import { useReducedMotion } from 'react-native-reanimated';

import type { PagerProps } from '@/interfaces/NativeComponents';

export function NativePager({ pageIndex, onPageChange, children }: PagerProps): ReactNode {
  const pagerRef = useRef<PagerView>(null);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (isMotionReduced) pagerRef.current?.setPageWithoutAnimation(pageIndex);
    else pagerRef.current?.setPage(pageIndex);
  }, [pageIndex, isMotionReduced]);

  return (
    <PagerView
      ref={pagerRef}
      initialPage={pageIndex}
      onPageSelected={(event) => onPageChange(event.nativeEvent.position)}
      style={{ flex: 1 }}
    >
      {children}
    </PagerView>
  );
}
