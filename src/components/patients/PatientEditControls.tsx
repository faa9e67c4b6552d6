import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { ArchiveTaskDialogs } from '@/components/backup/ArchiveTaskDialogs';
import { ExportPatientSheet } from '@/components/backup/ExportPatientSheet';
import { Button } from '@/components/ui/Button';
import { type MenuItem, MenuSheet } from '@/components/ui/MenuSheet';
import type { Patient } from '@/domain/patient/patient';
import { usePatientExport } from '@/hooks/backup/usePatientExport';
import { usePatientDeletion } from '@/hooks/patients/usePatientDeletion';
import { useLocalizer } from '@/i18n/useLocalizer';
import { useDialogs } from '@/providers/DialogProvider';

import { PatientFormSheet } from './PatientFormSheet';

interface PatientEditControlsProps {
  patient: Patient;
  onDeleted?: () => void;
}

export function PatientEditControls({ patient, onDeleted }: PatientEditControlsProps): ReactNode {
  const { t } = useLocalizer();
  const { showToast } = useDialogs();
  const requestDeletion = usePatientDeletion(onDeleted);
  const patientExport = usePatientExport();
  const [openSheet, setOpenSheet] = useState<'form' | 'menu' | 'export' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const menuItems: MenuItem[] = [
    {
      label: t('backup:export.label'),
      description: t('backup:export.description'),
      icon: Share,
      onPress: () => setOpenSheet('export'),
    },
    {
      label: t('patients:delete.action'),
      icon: Trash,
      isDestructive: true,
      onPress: () => requestDeletion(patient),
    },
  ];

  return (
    <View className="flex-row gap-2">
      <Button
        variant="outline"
        icon={Pencil}
        label={t('common:actions.edit')}
        onPress={() => setOpenSheet('form')}
      />
      <Button
        isIconOnly
        variant="outline"
        icon={Ellipsis}
        label={t('common:actions.more')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'form' && (
        <PatientFormSheet
          patient={patient}
          onClose={closeSheet}
          onSaved={() => showToast(t('patients:form.saved'))}
        />
      )}
      {openSheet === 'menu' && (
        <MenuSheet title={patient.name} items={menuItems} onClose={closeSheet} />
      )}
      {openSheet === 'export' && (
        <ExportPatientSheet patient={patient} onExport={patientExport.start} onClose={closeSheet} />
      )}
      <ArchiveTaskDialogs kind="export" task={patientExport} />
    </View>
  );
}
