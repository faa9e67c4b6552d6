import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { CompareButton } from '@/components/comparison/CompareButton';
import { QueryScreen } from '@/components/shell/QueryScreen';
import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import { navigateBack } from '@/hooks/navigation/navigateBack';
import { usePatientQuery } from '@/hooks/patients/patientQueries';

import { PatientActions } from './PatientActions';
import { PatientEditControls } from './PatientEditControls';
import { PatientNotes } from './PatientNotes';
import { PatientRecordTabs } from './PatientRecordTabs';
import { PatientSummary } from './PatientSummary';

/** Patient detail as a screen of its own, on a phone. */
export function PatientRecordScreen({ patientId }: { patientId: string }): ReactNode {
  const query = usePatientQuery(patientId);
  const { isWide, isShort } = useWindowLayout();
  const hasTwoColumns = isWide || isShort;

  return (
    <QueryScreen query={query}>
      {(patient) => (
        <Screen className={clsx(hasTwoColumns && 'flex-row')}>
          <View className={hasTwoColumns ? 'w-[46%]' : 'max-h-[60%]'}>
            <TitleBar onBackPress={navigateBack}>
              <CompareButton patientId={patientId} />
              <PatientEditControls patient={patient} onDeleted={navigateBack} />
            </TitleBar>
            <ScrollView
              alwaysBounceVertical={false}
              contentContainerClassName="gap-4 px-4 pb-3 pt-1"
            >
              <PatientSummary patient={patient} />
              {patient.notes !== null && <PatientNotes notes={patient.notes} />}
            </ScrollView>
            <View className={clsx('px-4 pt-1', hasTwoColumns && 'pb-4')}>
              <PatientActions patientId={patientId} />
            </View>
          </View>
          <View className="flex-1 gap-3 px-4 pt-3">
            <PatientRecordTabs patientId={patientId} />
          </View>
        </Screen>
      )}
    </QueryScreen>
  );
}
