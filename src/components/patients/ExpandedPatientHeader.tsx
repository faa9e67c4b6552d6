import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { NewAnalysisButton } from '@/components/analyses/NewAnalysisButton';
import { CompareButton } from '@/components/comparison/CompareButton';
import { ImportFileButton } from '@/components/files/ImportFileButton';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import type { Patient } from '@/domain/patient/patient';
import { useLocalizer } from '@/i18n/useLocalizer';

import { PatientNotes } from './PatientNotes';
import { PatientSummary } from './PatientSummary';

interface ExpandedPatientHeaderProps {
  patient: Patient;
  onEditPress: () => void;
  onMenuPress: () => void;
}

export function ExpandedPatientHeader({
  patient,
  onEditPress,
  onMenuPress,
}: ExpandedPatientHeaderProps): ReactNode {
  const { t } = useLocalizer();
  return (
    <View className="gap-4">
      <View className="flex-row items-center gap-2">
        <Avatar name={patient.name} size={72} />
        <View className="mx-2 flex-1">
          <PatientSummary patient={patient} />
        </View>
        <Button
          variant="outline"
          icon={Pencil}
          label={t('common:actions.edit')}
          onPress={onEditPress}
        />
        <Button
          isIconOnly
          variant="outline"
          icon={Ellipsis}
          label={t('common:actions.more')}
          onPress={onMenuPress}
        />
      </View>
      {patient.notes !== null && <PatientNotes notes={patient.notes} />}
      <View className="flex-row flex-wrap gap-2">
        <NewAnalysisButton patientId={patient.id} />
        <ImportFileButton patientId={patient.id} className="mr-auto" />
        <CompareButton patientId={patient.id} />
      </View>
    </View>
  );
}
