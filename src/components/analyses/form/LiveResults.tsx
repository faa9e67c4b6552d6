import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLiveSections } from '@/hooks/analyses/useLiveSections';
import { useAnalysisForm } from '@/providers/analysisFormContext';

import { useResultReveal } from './useResultReveal';
import { ResultSections } from '../results/ResultSections';

export function LiveResults({ isBesideChart }: { isBesideChart: boolean }): ReactNode {
  const method = useAnalysisForm((state) => state.method);
  // SpaceInputs holds the main results of a method that has one for each quadrant.
  const resultsRef = useResultReveal({ isEnabled: method.getQuadrantResult === undefined });
  const sections = useLiveSections().filter(({ isDetail }) => !isDetail);

  return (
    <View ref={resultsRef} collapsable={false} className="grow">
      <ResultSections sections={sections} isBesideChart={isBesideChart} />
    </View>
  );
}

export function LiveDetails(): ReactNode {
  return <ResultSections sections={useLiveSections().filter(({ isDetail }) => isDetail)} />;
}
