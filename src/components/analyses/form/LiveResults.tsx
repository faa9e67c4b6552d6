import { type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, View } from 'react-native';

import { useLiveSections } from '@/hooks/analyses/useLiveSections';
import { useAnalysisFormStore } from '@/providers/analysisFormContext';

import { useRevealView } from './FormScrollView';
import { ResultSections } from '../results/ResultSections';

/** When entry ends, the last input loses focus and the main results scroll into view. */
export function LiveResults({ isBesideChart }: { isBesideChart: boolean }): ReactNode {
  const store = useAnalysisFormStore();
  const revealView = useRevealView();
  const containerRef = useRef<View>(null);
  const sections = useLiveSections().filter(({ isDetail }) => !isDetail);

  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        if (state.activeField || !previousState.activeField) return;
        Keyboard.dismiss();
        revealView(state.canSave ? containerRef.current : null);
      }),
    [store, revealView],
  );

  return (
    <View ref={containerRef} collapsable={false} className="grow">
      <ResultSections sections={sections} isBesideChart={isBesideChart} />
    </View>
  );
}

export function LiveDetails(): ReactNode {
  return <ResultSections sections={useLiveSections().filter(({ isDetail }) => isDetail)} />;
}
