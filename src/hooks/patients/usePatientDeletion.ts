import { useMutation } from '@tanstack/react-query';

import type { Patient } from '@/domain/patient/patient';
import { formatCascadeMessage } from '@/helpers/patients/patientText';
import { useLocalizer } from '@/i18n/useLocalizer';
import { useDialogs } from '@/providers/DialogProvider';
import { useServiceContext } from '@/providers/servicesContext';
import { deletePatient } from '@/services/patients/deletePatient';

/** Returns a function that asks for confirmation, and then deletes the patient. */
export function usePatientDeletion(onDeleted?: () => void): (patient: Patient) => void {
  const localizer = useLocalizer();
  const { t } = localizer;
  const context = useServiceContext();
  const { requestConfirmation, showToast, showErrorToast } = useDialogs();

  async function confirmAndDelete(patient: Patient): Promise<void> {
    const analyses = await context.repository.listAnalyses(patient.id);
    const mediaFiles = await context.repository.listMediaFiles(patient.id);
    const isConfirmed = await requestConfirmation({
      title: t('patients:delete.title', { name: patient.name }),
      message: formatCascadeMessage(localizer, analyses.length, mediaFiles.length),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deletePatient(context, patient.id);
    onDeleted?.();
    showToast(t('patients:delete.done'));
  }

  return useMutation({
    mutationFn: confirmAndDelete,
    onError: () => showErrorToast(t('common:deleteError')),
  }).mutate;
}
