import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import FolderOutput from 'lucide-react-native/icons/folder-output';
import { type ReactNode, useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { GroupRow } from '@/components/ui/GroupRow';
import { type MenuItem, MenuSheet } from '@/components/ui/MenuSheet';
import { RowGroup } from '@/components/ui/RowGroup';
import { useBackup } from '@/hooks/backup/useBackup';
import { useRestore } from '@/hooks/backup/useRestore';
import { useLocalizer } from '@/i18n/useLocalizer';
import { useSettings } from '@/providers/SettingsProvider';

import { ArchiveTaskDialogs } from './ArchiveTaskDialogs';
import { ChartNumberConflictSheet } from './ChartNumberConflictSheet';

export function BackupGroup(): ReactNode {
  const { t, formatDate } = useLocalizer();
  const { lastBackupAt } = useSettings().settings;
  const backup = useBackup(<Banner tone="warning" message={t('backup:notEncrypted')} />);
  const restore = useRestore();
  const [isRestoreMenuOpen, setIsRestoreMenuOpen] = useState(false);

  const restoreItems: MenuItem[] = [
    {
      icon: FileArchive,
      label: t('backup:restore.archives'),
      description: t('backup:restore.archivesDescription'),
      onPress: () => restore.start('file'),
    },
    {
      icon: FolderOpen,
      label: t('files:import.directory'),
      description: t('backup:restore.directoryDescription'),
      onPress: () => restore.start('directory'),
    },
  ];

  return (
    <>
      <RowGroup title={t('backup:title')} footnote={t('backup:footnote')}>
        <GroupRow
          icon={FolderOutput}
          label={t('backup:backUp.label')}
          description={
            lastBackupAt === null
              ? t('backup:backUp.never')
              : t('backup:backUp.last', { date: formatDate(lastBackupAt) })
          }
          onPress={backup.start}
        />
        <GroupRow
          icon={ArchiveRestore}
          label={t('backup:restore.label')}
          description={t('backup:restore.description')}
          onPress={() => setIsRestoreMenuOpen(true)}
        />
      </RowGroup>
      {isRestoreMenuOpen && (
        <MenuSheet
          title={t('backup:restore.label')}
          items={restoreItems}
          onClose={() => setIsRestoreMenuOpen(false)}
        />
      )}
      <ArchiveTaskDialogs kind="backUp" task={backup} />
      {restore.conflict ? (
        <ChartNumberConflictSheet {...restore.conflict} />
      ) : (
        <ArchiveTaskDialogs kind="restore" task={restore} />
      )}
    </>
  );
}
