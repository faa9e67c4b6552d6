import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { QueryContent } from '@/components/shell/QueryContent';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import { usePatientQuery } from '@/hooks/patients/patientQueries';

import { PatientHeader } from './PatientHeader';
import { PatientMetrics } from './PatientMetrics';
import { PatientRecordTabs } from './PatientRecordTabs';

function PatientRecord({ patientId }: { patientId: string }): ReactNode {
  const { isExpanded } = useWindowLayout();
  // A failed refetch must not replace the record, whose open form may hold unsaved input.
  const { data, isLoadingError, refetch } = usePatientQuery(patientId);
  return (
    <QueryContent query={{ data, isError: isLoadingError, refetch }}>
      {(patient) => (
        <>
          <View className={clsx(!isExpanded && 'rounded-sheet bg-primarySoft py-1')}>
            <PatientHeader patient={patient} isExpanded={isExpanded} />
          </View>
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
