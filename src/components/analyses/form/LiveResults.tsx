import { type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, View } from 'react-native';

import { useLocalizer } from '@/i18n/useLocalizer';
import { useAnalysisForm, useAnalysisFormStore } from '@/providers/analysisFormContext';

import { useRevealView } from './FormScrollView';
import { ResultSections } from '../results/ResultSections';

/** When entry ends, the last input loses focus and the results scroll into view. */
export function LiveResults(): ReactNode {
  const localizer = useLocalizer();
  const store = useAnalysisFormStore();
  const revealView = useRevealView();
  const containerRef = useRef<View>(null);
  const method = useAnalysisForm((state) => state.method);
  const inputs = useAnalysisForm((state) => state.inputs);
  const results = useAnalysisForm((state) => state.results);

  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        if (state.activeField || !previousState.activeField) return;
        Keyboard.dismiss();
        revealView(state.canSave ? containerRef.current : null);
      }),
    [store, revealView],
  );

  const sections = results
    ? method.getSections(localizer, results, inputs)
    : method.getPendingSections(localizer, inputs);
  return (
    <View ref={containerRef} collapsable={false}>
      <ResultSections sections={sections} />
    </View>
  );
}
