import type { ReactNode } from 'react';

import { useLocalizer } from '@/i18n/useLocalizer';
import { useDependencies } from '@/providers/dependenciesContext';
import { useDialogs } from '@/providers/DialogProvider';
import { useServiceContext } from '@/providers/servicesContext';
import { isArchiveSaved } from '@/services/backup/archiveResult';
import { backUpAllPatients } from '@/services/backup/backUpAllPatients';

import { type ArchiveTask, useArchiveTask } from './useArchiveTask';
import { useSettingsUpdate } from '../settings/useSettingsUpdate';

export function useBackup(confirmationDetails: ReactNode): ArchiveTask<void> {
  const { t } = useLocalizer();
  const context = useServiceContext();
  const { filePicker } = useDependencies();
  const { requestConfirmation, showErrorToast } = useDialogs();
  const updateSettings = useSettingsUpdate();

  return useArchiveTask(async (trackProgress) => {
    if ((await context.repository.countPatients()) === 0) {
      showErrorToast(t('backup:backUp.noPatients'));
      return null;
    }
    const isConfirmed = await requestConfirmation({
      title: t('backup:backUp.label'),
      message: t('backup:backUp.message'),
      details: confirmationDetails,
      confirmLabel: t('files:import.directory'),
    });
    const directory = isConfirmed && (await filePicker.pickWritableDirectory());
    if (!directory) return null;

    const startedAt = new Date().toISOString();
    const results = await trackProgress((reportProgress) =>
      backUpAllPatients(context, directory, reportProgress),
    );
    if (results?.every(isArchiveSaved)) updateSettings({ lastBackupAt: startedAt });
    return results;
  });
}
