import FileX from 'lucide-react-native/icons/file-x';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { MediaFile } from '@/domain/media/mediaFile';
import { formatFailureCause, formatFailureTitle } from '@/helpers/files/importText';
import { joinDetails } from '@/helpers/joinDetails';
import { useMediaFileDeletion } from '@/hooks/files/useMediaFileDeletion';
import { useLocalizer } from '@/i18n/useLocalizer';

import { FileHeading } from './FileHeading';

export function FailedFileRow({ mediaFile }: { mediaFile: MediaFile }): ReactNode {
  const localizer = useLocalizer();
  const { t, formatDate } = localizer;
  const deletion = useMediaFileDeletion();
  const { displayName, error, importedAt } = mediaFile;

  return (
    <Card className="gap-2 p-3">
      <FileHeading
        icon={FileX}
        tone="danger"
        name={displayName}
        captions={[joinDetails([t('files:failure.status'), formatDate(importedAt)])]}
      >
        <Button
          isIconOnly
          variant="plain"
          icon={Trash}
          label={t('files:failure.remove', { name: displayName })}
          onPress={() => deletion.mutate(mediaFile)}
          className="-mx-2"
        />
      </FileHeading>
      <View accessible role="alert" className="rounded-control bg-dangerSoft px-3 py-2">
        <AppText variant="caption" weight="semibold" color="danger">
          {formatFailureTitle(localizer, error)}
        </AppText>
        <AppText variant="caption">{formatFailureCause(localizer, error)}</AppText>
      </View>
    </Card>
  );
}
