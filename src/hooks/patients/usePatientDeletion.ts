import { useMutation } from '@tanstack/react-query';

import type { Patient } from '@/domain/patient/patient';
import { useLocalizer } from '@/i18n/useLocalizer';
import { useDialogs } from '@/providers/DialogProvider';
import { useServiceContext } from '@/providers/servicesContext';
import { deletePatient } from '@/services/patients/deletePatient';

/** Returns a function that asks for confirmation, and then deletes the patient. */
export function usePatientDeletion(onDeleted?: () => void): (patient: Patient) => void {
  const { t } = useLocalizer();
  const context = useServiceContext();
  const { requestConfirmation, showToast, showErrorToast } = useDialogs();

  async function describeDeletion(patientId: string): Promise<string> {
    const analysisCount = (await context.repository.listAnalyses(patientId)).length;
    const fileCount = (await context.repository.listMediaFiles(patientId)).length;
    if (analysisCount + fileCount === 0) return t('patients:delete.emptyMessage');
    return t('patients:delete.message', {
      analyses: t('patients:analysisCount', { count: analysisCount }),
      files: t('patients:fileCount', { count: fileCount }),
    });
  }

  async function confirmAndDelete(patient: Patient): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('patients:delete.title', { name: patient.name }),
      message: await describeDeletion(patient.id),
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
