import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { QueryScreen } from '@/components/shell/QueryScreen';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import { navigateBack } from '@/hooks/navigation/navigateBack';
import { usePatientQuery } from '@/hooks/patients/patientQueries';

import { PatientActions } from './PatientActions';
import { PatientEditControls } from './PatientEditControls';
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
          <View className={hasTwoColumns ? 'w-[46%]' : 'max-h-[55%]'}>
            <ScreenHeader onBackPress={navigateBack}>
              <PatientEditControls patient={patient} onDeleted={navigateBack} />
            </ScreenHeader>
            <ScrollView alwaysBounceVertical={false} contentContainerClassName="px-4 py-1">
              <PatientSummary patient={patient} />
            </ScrollView>
          </View>
          <View className="flex-1 gap-3 px-4 pt-3">
            <PatientActions patientId={patientId} />
            <PatientRecordTabs patientId={patientId} />
          </View>
        </Screen>
      )}
    </QueryScreen>
  );
}
