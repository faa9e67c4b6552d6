import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { QueryScreen } from '@/components/shell/QueryScreen';
import { Screen } from '@/components/ui/Screen';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import { navigateBack } from '@/hooks/navigation/navigateBack';
import { usePatientQuery } from '@/hooks/patients/patientQueries';

import { PatientHeader } from './PatientHeader';
import { PatientRecordTabs } from './PatientRecordTabs';

/** Patient detail as a screen of its own, on a phone. */
export function PatientRecordScreen({ patientId }: { patientId: string }): ReactNode {
  const query = usePatientQuery(patientId);
  const insets = useSafeAreaInsets();
  const { isWide, isShort } = useWindowLayout();
  const hasTwoColumns = isWide || isShort;

  return (
    <QueryScreen query={query}>
      {(patient) => (
        <Screen
          excludedEdge={hasTwoColumns ? undefined : 'top'}
          className={clsx(hasTwoColumns && 'flex-row')}
        >
          <View
            className={clsx(
              'bg-primarySoft',
              hasTwoColumns ? 'my-3 ml-4 w-[44%] rounded-sheet' : 'max-h-[60%] rounded-b-sheet',
            )}
            // In one column, the tint continues under the status bar.
            style={{ paddingTop: hasTwoColumns ? 0 : insets.top }}
          >
            <PatientHeader patient={patient} onClose={navigateBack} />
          </View>
          <View className="flex-1 px-4 pt-3">
            <PatientRecordTabs patientId={patientId} />
          </View>
        </Screen>
      )}
    </QueryScreen>
  );
}
