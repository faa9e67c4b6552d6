import HardDrive from 'lucide-react-native/icons/hard-drive';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { GroupRow } from '@/components/ui/GroupRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useStorageUsedQuery } from '@/hooks/settings/storageQueries';
import { useLocalizer } from '@/i18n/useLocalizer';

import { DeleteAllDataForm } from './DeleteAllDataForm';

export function StorageGroup(): ReactNode {
  const { t, formatFileSize } = useLocalizer();
  const { data: usedBytes, isError, refetch } = useStorageUsedQuery();
  const [isDeletionOpen, setIsDeletionOpen] = useState(false);
  return (
    <>
      <RowGroup title={t('settings:storage.title')}>
        <GroupRow
          icon={HardDrive}
          label={t('settings:storage.used')}
          description={t(isError ? 'settings:storage.loadError' : 'settings:storage.description')}
          value={usedBytes === undefined ? undefined : formatFileSize(usedBytes)}
          onPress={isError ? refetch : undefined}
        />
        <GroupRow
          icon={Trash}
          tone="danger"
          label={t('settings:deleteAll.label')}
          onPress={() => setIsDeletionOpen(true)}
        />
      </RowGroup>
      {isDeletionOpen && (
        <Sheet
          title={t('settings:deleteAll.title')}
          onRequestClose={() => setIsDeletionOpen(false)}
        >
          <DeleteAllDataForm />
        </Sheet>
      )}
    </>
  );
}
