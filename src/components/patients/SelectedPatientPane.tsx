import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CompareButton } from '@/components/comparison/CompareButton';
import { QueryContent } from '@/components/shell/QueryContent';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import type { Patient } from '@/domain/patient/patient';
import { usePatientQuery } from '@/hooks/patients/patientQueries';

import { PatientActions } from './PatientActions';
import { PatientEditControls } from './PatientEditControls';
import { PatientMetrics } from './PatientMetrics';
import { PatientNotes } from './PatientNotes';
import { PatientRecordTabs } from './PatientRecordTabs';
import { PatientSummary } from './PatientSummary';

function RecordHeader({ patient }: { patient: Patient }): ReactNode {
  const { isExpanded } = useWindowLayout();
  const compareButton = <CompareButton patientId={patient.id} />;
  return (
    <>
      <View className={isExpanded ? 'flex-row items-center gap-3' : 'flex-col-reverse gap-3'}>
        <View className={clsx(isExpanded && 'flex-1')}>
          <PatientSummary patient={patient} />
        </View>
        <View className="flex-row justify-end gap-2">
          {!isExpanded && compareButton}
          <PatientEditControls patient={patient} />
        </View>
      </View>
      {patient.notes !== null && <PatientNotes notes={patient.notes} />}
      <View className={clsx(isExpanded && 'flex-row flex-wrap justify-between gap-2')}>
        <PatientActions patientId={patient.id} />
        {isExpanded && compareButton}
      </View>
    </>
  );
}

function PatientRecord({ patientId }: { patientId: string }): ReactNode {
  // A failed refetch must not replace the record, whose open form may hold unsaved input.
  const { data, isLoadingError, refetch } = usePatientQuery(patientId);
  return (
    <QueryContent query={{ data, isError: isLoadingError, refetch }}>
      {(patient) => (
        <>
          <RecordHeader patient={patient} />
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
