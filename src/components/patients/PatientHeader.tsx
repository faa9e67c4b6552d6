import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { ArchiveTaskDialogs } from '@/components/backup/ArchiveTaskDialogs';
import { ExportPatientSheet } from '@/components/backup/ExportPatientSheet';
import { type MenuItem, MenuSheet } from '@/components/ui/MenuSheet';
import type { Patient } from '@/domain/patient/patient';
import { usePatientExport } from '@/hooks/backup/usePatientExport';
import { usePatientDeletion } from '@/hooks/patients/usePatientDeletion';
import { useLocalizer } from '@/i18n/useLocalizer';
import { useDialogs } from '@/providers/DialogProvider';

import { CompactPatientHeader } from './CompactPatientHeader';
import { ExpandedPatientHeader } from './ExpandedPatientHeader';
import { PatientFormSheet } from './PatientFormSheet';

interface PatientHeaderProps {
  patient: Patient;
  isExpanded?: boolean;
  /** Leaves the record, from the back button or after deletion. A pane beside the list has none. */
  onClose?: () => void;
}

/** Owns the sheets of both header layouts, so that a rotation keeps an open form or an export. */
export function PatientHeader({
  patient,
  isExpanded = false,
  onClose,
}: PatientHeaderProps): ReactNode {
  const { t } = useLocalizer();
  const { showToast } = useDialogs();
  const requestDeletion = usePatientDeletion(onClose);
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

  const layoutProps = {
    patient,
    onEditPress: () => setOpenSheet('form'),
    onMenuPress: () => setOpenSheet('menu'),
  };

  return (
    <>
      {isExpanded ? (
        <ExpandedPatientHeader {...layoutProps} />
      ) : (
        <CompactPatientHeader {...layoutProps} onBackPress={onClose} />
      )}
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
    </>
  );
}
