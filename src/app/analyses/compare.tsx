import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ComparisonScreen } from '@/components/comparison/ComparisonScreen';

export default function ComparisonRoute(): ReactNode {
  const { patientId = '' } = useLocalSearchParams<{ patientId?: string }>();
  return <ComparisonScreen patientId={patientId} />;
}
