import type { ReactNode } from 'react';
import { View } from 'react-native';

import { QueryContent } from '@/components/shell/QueryContent';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { usePatientQuery } from '@/hooks/patients/patientQueries';

import { PatientActions } from './PatientActions';
import { PatientEditControls } from './PatientEditControls';
import { PatientMetrics } from './PatientMetrics';
import { PatientRecordTabs } from './PatientRecordTabs';
import { PatientSummary } from './PatientSummary';

function PatientRecord({ patientId }: { patientId: string }): ReactNode {
  const query = usePatientQuery(patientId);
  return (
    <QueryContent query={query}>
      {(patient) => (
        <>
          <PatientSummary patient={patient} controls={<PatientEditControls patient={patient} />} />
          <PatientActions patientId={patientId} />
          <PatientMetrics patientId={patientId} />
          <PatientRecordTabs patientId={patientId} />
        </>
      )}
    </QueryContent>
  );
}

/** Patient detail beside the list, on a tablet. */
export function SelectedPatientPane({ patientId }: { patientId?: string }): ReactNode {
  return (
    <View className="flex-1 gap-4 px-6 pt-6">
      {patientId ? <PatientRecord key={patientId} patientId={patientId} /> : <SkeletonList />}
    </View>
  );
}
