import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PatientRecordScreen } from '@/components/patients/PatientRecordScreen';

export default function PatientRoute(): ReactNode {
  const { patientId } = useLocalSearchParams<{ patientId: string }>();
  return <PatientRecordScreen patientId={patientId} />;
}
