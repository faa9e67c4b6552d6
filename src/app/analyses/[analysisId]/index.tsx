import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AnalysisResultScreen } from '@/components/analyses/AnalysisResultScreen';

export default function AnalysisResultRoute(): ReactNode {
  const { analysisId } = useLocalSearchParams<{ analysisId: string }>();
  return <AnalysisResultScreen analysisId={analysisId} />;
}
