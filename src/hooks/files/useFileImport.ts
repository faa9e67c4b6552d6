import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import type { SeriesDetails } from '@/domain/dicom/seriesDetails';
import type { Patient } from '@/domain/patient/patient';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { PickedEntry } from '@/interfaces/FilePicker';
import { useDependencies } from '@/providers/dependenciesContext';
import { useDialogs } from '@/providers/DialogProvider';
import { invalidateRecordQueries } from '@/providers/LocalQueryProvider';
import { useServiceContext } from '@/providers/servicesContext';
import { importPickedEntries } from '@/services/files/importPickedEntries';
import type { ImportCallbacks } from '@/services/files/importTask';
import { pickEntries } from '@/services/files/pickEntries';
import { setImportProgress } from '@/stores/importStore';
import { selectPatientTab } from '@/stores/patientTabStore';

/** Returns a function that opens a picker and imports the selection. Unmounting does not stop it. */
export function useFileImport(
  patientId: string,
  renderIdentities: (patient: Patient, details: SeriesDetails) => ReactNode,
): (kind: PickedEntry['kind']) => void {
  const { t, formatFileSize } = useLocalizer();
  const context = useServiceContext();
  const queryClient = useQueryClient();
  const { filePicker, runWithScreenAwake } = useDependencies();
  const { requestConfirmation, showErrorToast } = useDialogs();

  function createCallbacks(patient: Patient): ImportCallbacks {
    return {
      onRecordsChange: () => void invalidateRecordQueries(queryClient),
      onProgress: setImportProgress,
      confirmLargeModel: ({ name, sizeBytes }) =>
        requestConfirmation({
          title: t('files:largeModel.title'),
          message: t('files:largeModel.message', { name, size: formatFileSize(sizeBytes) }),
          confirmLabel: t('files:largeModel.confirm'),
        }),
      confirmIdentity: (details) =>
        requestConfirmation({
          title: t('files:identity.title'),
          message: t('files:identity.message'),
          details: renderIdentities(patient, details),
          confirmLabel: t('files:identity.confirm'),
          cancelLabel: t('files:identity.cancel'),
        }),
    };
  }

  async function pickAndImport(kind: PickedEntry['kind']): Promise<void> {
    const entries = await pickEntries(filePicker, kind);
    const patient = await context.repository.getPatient(patientId);
    if (entries.length === 0 || !patient) return;
    selectPatientTab(patientId, 'files');
    await runWithScreenAwake(() =>
      importPickedEntries(context, { patient, entries }, createCallbacks(patient)),
    );
  }

  return useMutation({
    mutationFn: pickAndImport,
    onError: () => showErrorToast(t('files:import.error')),
  }).mutate;
}
