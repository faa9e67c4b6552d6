import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PatientBrowserScreen } from '@/components/patients/PatientBrowserScreen';

export default function PatientsRoute(): ReactNode {
  const { patientId } = useLocalSearchParams<{ patientId?: string }>();
  return <PatientBrowserScreen requestedPatientId={patientId} />;
}
