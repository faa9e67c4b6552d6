import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EditAnalysisScreen } from '@/components/analyses/EditAnalysisScreen';

export default function EditAnalysisRoute(): ReactNode {
  const { analysisId } = useLocalSearchParams<{ analysisId: string }>();
  return <EditAnalysisScreen analysisId={analysisId} />;
}
