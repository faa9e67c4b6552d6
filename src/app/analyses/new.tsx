import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NewAnalysisScreen } from '@/components/analyses/NewAnalysisScreen';

export default function NewAnalysisRoute(): ReactNode {
  const { type, patientId } = useLocalSearchParams<{ type?: string; patientId?: string }>();
  // The key keeps entered values from moving to another method or patient when a link changes params.
  return <NewAnalysisScreen key={`${type}/${patientId}`} type={type} patientId={patientId} />;
}
