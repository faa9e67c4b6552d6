import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { NewAnalysisButton } from '@/components/analyses/NewAnalysisButton';
import { CompareButton } from '@/components/comparison/CompareButton';
import { ImportFileButton } from '@/components/files/ImportFileButton';
import { Avatar } from '@/components/ui/Avatar';
import { BackButton } from '@/components/ui/BackButton';
import { Button } from '@/components/ui/Button';
import { RoundButton } from '@/components/ui/RoundButton';
import type { Patient } from '@/domain/patient/patient';
import { useLocalizer } from '@/i18n/useLocalizer';

import { PatientNotes } from './PatientNotes';
import { PatientSummary } from './PatientSummary';

interface CompactPatientHeaderProps {
  patient: Patient;
  onBackPress?: () => void;
  onEditPress: () => void;
  onMenuPress: () => void;
}

/** A centered header for a tinted surface. Its text scrolls when the parent limits its height. */
export function CompactPatientHeader({
  patient,
  onBackPress,
  onEditPress,
  onMenuPress,
}: CompactPatientHeaderProps): ReactNode {
  const { t } = useLocalizer();
  return (
    <View className="shrink grow py-3">
      <View className="flex-row items-start justify-between px-4">
        <View className="w-touch">{onBackPress && <BackButton onPress={onBackPress} />}</View>
        <View className="rounded-full bg-card p-[3px]">
          <Avatar name={patient.name} size={56} />
        </View>
        <Button
          isIconOnly
          variant="outline"
          icon={Ellipsis}
          label={t('common:actions.more')}
          onPress={onMenuPress}
        />
      </View>
      <ScrollView
        tabIndex={0}
        alwaysBounceVertical={false}
        contentContainerClassName="gap-2 px-4 pb-3 pt-1.5"
      >
        <PatientSummary isCompact patient={patient} />
        {patient.notes !== null && <PatientNotes isCompact notes={patient.notes} />}
      </ScrollView>
      <View className="flex-row px-2">
        <NewAnalysisButton patientId={patient.id} component={RoundButton} />
        <ImportFileButton patientId={patient.id} component={RoundButton} />
        <CompareButton patientId={patient.id} component={RoundButton} />
        <RoundButton
          variant="outline"
          icon={Pencil}
          label={t('common:actions.edit')}
          onPress={onEditPress}
        />
      </View>
    </View>
  );
}
