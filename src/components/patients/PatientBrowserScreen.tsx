import { clsx } from 'clsx';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { QueryContent } from '@/components/shell/QueryContent';
import { TabHeader, TabScreen } from '@/components/shell/TabScreen';
import { Badge } from '@/components/ui/Badge';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { usePatientCountQuery } from '@/hooks/patients/patientQueries';
import { usePatientNavigation } from '@/hooks/patients/usePatientNavigation';
import { useSelectedPatientId } from '@/hooks/patients/useSelectedPatientId';
import { useLocalizer } from '@/i18n/useLocalizer';

import { EmptyPatientList } from './EmptyPatientList';
import { PatientFormSheet } from './PatientFormSheet';
import { PatientList } from './PatientList';
import { SelectedPatientPane } from './SelectedPatientPane';

export function PatientBrowserScreen({
  requestedPatientId,
}: {
  requestedPatientId?: string;
}): ReactNode {
  const { t } = useLocalizer();
  const { isSplitView, openPatient } = usePatientNavigation();
  const countQuery = usePatientCountQuery();
  const selectedPatientId = useSelectedPatientId(requestedPatientId);
  const [isFormOpen, setIsFormOpen] = useState(false);
  const patientCount = countQuery.data ?? 0;
  const hasDetailPane = isSplitView && patientCount > 0;

  function renderContent(): ReactNode {
    if (patientCount === 0) return <EmptyPatientList onAddPress={() => setIsFormOpen(true)} />;
    return (
      <>
        <PatientList
          selectedPatientId={hasDetailPane ? selectedPatientId : undefined}
          onPatientPress={(patient) => openPatient(patient.id)}
        />
        <FloatingButton
          icon={Plus}
          label={t('patients:list.add')}
          onPress={() => setIsFormOpen(true)}
        />
      </>
    );
  }

  return (
    <TabScreen className="flex-row">
      <View
        className={clsx(
          'px-4',
          hasDetailPane ? 'w-2/5 max-w-[372px] border-r border-border' : 'flex-1',
        )}
      >
        <TabHeader title={t('common:tabs.patients')}>
          {patientCount > 0 && <Badge label={t('patients:list.count', { count: patientCount })} />}
        </TabHeader>
        <QueryContent query={countQuery}>{renderContent}</QueryContent>
      </View>
      {hasDetailPane && <SelectedPatientPane patientId={selectedPatientId} />}
      {isFormOpen && (
        <PatientFormSheet
          onClose={() => setIsFormOpen(false)}
          onSaved={(patient) => openPatient(patient.id)}
        />
      )}
    </TabScreen>
  );
}
