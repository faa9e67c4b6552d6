import { type RefObject, useEffect, useRef } from 'react';
import { Keyboard, type View } from 'react-native';

import { useAnalysisFormStore } from '@/providers/analysisFormContext';

import { useRevealView } from './FormScrollView';

/**
 * Returns the ref for the view that holds the main results. When entry ends, the last input loses
 * focus and the form scrolls to the smallest offset that shows this view.
 */
export function useResultReveal({ isEnabled }: { isEnabled: boolean }): RefObject<View | null> {
  const store = useAnalysisFormStore();
  const revealView = useRevealView();
  const resultsRef = useRef<View>(null);

  useEffect(() => {
    if (!isEnabled) return;
    return store.subscribe((state, previousState) => {
      if (state.activeField || !previousState.activeField) return;
      Keyboard.dismiss();
      revealView(state.canSave ? resultsRef.current : null, { preferredOffset: 0 });
    });
  }, [isEnabled, store, revealView]);

  return resultsRef;
}
