import Box from 'lucide-react-native/icons/box';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, type ReactNode, useState } from 'react';

import { QueryContent } from '@/components/shell/QueryContent';
import { CardList } from '@/components/ui/CardList';
import { type MenuItem, MenuSheet } from '@/components/ui/MenuSheet';
import { StatusMessage } from '@/components/ui/StatusMessage';
import type { MediaFile } from '@/domain/media/mediaFile';
import { useMediaFileListQuery } from '@/hooks/files/mediaFileQueries';
import { useMediaFileDeletion } from '@/hooks/files/useMediaFileDeletion';
import { useLocalizer } from '@/i18n/useLocalizer';

import { FailedFileRow } from './FailedFileRow';
import { ImportingFileRow } from './ImportingFileRow';
import { ReadyFileRow } from './ReadyFileRow';
import { RenameFileSheet } from './RenameFileSheet';

export function MediaFileList({ patientId }: { patientId: string }): ReactNode {
  const { t } = useLocalizer();
  const query = useMediaFileListQuery(patientId);
  const deletion = useMediaFileDeletion();
  const [menuFile, setMenuFile] = useState<MediaFile | null>(null);
  const [renamedFile, setRenamedFile] = useState<MediaFile | null>(null);

  function getMenuItems(mediaFile: MediaFile): MenuItem[] {
    return [
      { label: t('common:actions.rename'), icon: Pencil, onPress: () => setRenamedFile(mediaFile) },
      {
        label: t('files:delete.action'),
        icon: Trash,
        isDestructive: true,
        onPress: () => deletion.mutate(mediaFile),
      },
    ];
  }

  function renderRow({ item }: { item: MediaFile }): ReactElement {
    // The key keeps a recycled row from showing another import's pending cancellation.
    if (item.status === 'importing') return <ImportingFileRow key={item.id} mediaFile={item} />;
    if (item.status === 'failed') return <FailedFileRow mediaFile={item} />;
    return <ReadyFileRow mediaFile={item} onMenuPress={() => setMenuFile(item)} />;
  }

  return (
    <>
      <QueryContent query={query}>
        {(mediaFiles) =>
          mediaFiles.length === 0 ? (
            <StatusMessage
              icon={Box}
              title={t('files:list.emptyTitle')}
              message={t('files:list.emptyMessage')}
            />
          ) : (
            // A new import changes the key, which returns the list to its first row.
            <CardList key={mediaFiles[0].importedAt} data={mediaFiles} renderItem={renderRow} />
          )
        }
      </QueryContent>
      {menuFile && (
        <MenuSheet
          title={menuFile.displayName}
          items={getMenuItems(menuFile)}
          onClose={() => setMenuFile(null)}
        />
      )}
      {renamedFile && (
        <RenameFileSheet mediaFile={renamedFile} onClose={() => setRenamedFile(null)} />
      )}
    </>
  );
}
