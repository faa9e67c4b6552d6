import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { QueryContent } from '@/components/shell/QueryContent';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { usePatientQuery } from '@/hooks/patients/patientQueries';
import { useLocalizer } from '@/i18n/useLocalizer';

import { PatientActions } from './PatientActions';
import { PatientEditControls } from './PatientEditControls';
import { PatientMetrics } from './PatientMetrics';
import { PatientRecordTabs } from './PatientRecordTabs';
import { PatientSummary } from './PatientSummary';

function NoSelectionMessage(): ReactNode {
  const { t } = useLocalizer();
  return (
    <StatusMessage
      icon={UserRound}
      title={t('patients:list.selectTitle')}
      message={t('patients:list.selectMessage')}
    />
  );
}

function PatientRecord({ patientId }: { patientId: string }): ReactNode {
  const query = usePatientQuery(patientId);
  if (query.data === null) return <NoSelectionMessage />;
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
      {patientId ? <PatientRecord key={patientId} patientId={patientId} /> : <NoSelectionMessage />}
    </View>
  );
}
