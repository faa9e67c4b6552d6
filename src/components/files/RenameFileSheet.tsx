import type { ReactNode } from 'react';

import { TextPromptSheet } from '@/components/ui/TextPromptSheet';
import type { MediaFile } from '@/domain/media/mediaFile';
import { useUpdateMediaFileMutation } from '@/hooks/files/mediaFileQueries';
import { useLocalizer } from '@/i18n/useLocalizer';

interface RenameFileSheetProps {
  mediaFile: MediaFile;
  onClose: () => void;
}

export function RenameFileSheet({ mediaFile, onClose }: RenameFileSheetProps): ReactNode {
  const { t } = useLocalizer();
  const update = useUpdateMediaFileMutation(mediaFile.id);
  return (
    <TextPromptSheet
      title={t('files:rename.title')}
      label={t('files:rename.label')}
      initialText={mediaFile.displayName}
      onSave={(displayName) => update.mutateAsync({ displayName })}
      onClose={onClose}
    />
  );
}
