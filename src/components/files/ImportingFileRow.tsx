import FileDown from 'lucide-react-native/icons/file-down';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import type { MediaFile } from '@/domain/media/mediaFile';
import { estimateRemainingSeconds } from '@/domain/task/stageProgress';
import { formatRemainingTime } from '@/helpers/files/importText';
import { joinDetails } from '@/helpers/joinDetails';
import { useMediaFileDeletion } from '@/hooks/files/useMediaFileDeletion';
import { useLocalizer } from '@/i18n/useLocalizer';
import { useImportProgress } from '@/stores/importStore';

import { FileHeading } from './FileHeading';

/** The only component that re-renders when an import reports progress. */
function ImportProgress({ mediaFile }: { mediaFile: MediaFile }): ReactNode {
  const localizer = useLocalizer();
  const { t, formatPercent } = localizer;
  const progress = useImportProgress(mediaFile.id);
  const { stage, fraction } = progress;
  const remainingSeconds = estimateRemainingSeconds(progress);

  return (
    <View className="gap-1.5">
      <ProgressBar
        label={t('files:progress.label', { name: mediaFile.displayName })}
        fraction={fraction}
      />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <AppText isNumeric variant="caption" weight="medium" color="primary">
          {joinDetails([
            t(`files:progress.stage.${stage}`),
            fraction > 0 && formatPercent(fraction * 100, 0),
          ])}
        </AppText>
        {remainingSeconds !== null && (
          <AppText isNumeric variant="caption" color="textMuted">
            {formatRemainingTime(localizer, remainingSeconds)}
          </AppText>
        )}
      </View>
    </View>
  );
}

export function ImportingFileRow({ mediaFile }: { mediaFile: MediaFile }): ReactNode {
  const { t } = useLocalizer();
  const { isTextEnlarged } = useWindowLayout();
  const deletion = useMediaFileDeletion();
  return (
    <Card className="gap-3 p-3">
      <FileHeading icon={FileDown} tone="neutral" name={mediaFile.displayName}>
        <Button
          isIconOnly={isTextEnlarged}
          variant="outline"
          icon={isTextEnlarged ? X : undefined}
          label={t('common:actions.cancel')}
          aria-label={t('files:progress.cancel', { name: mediaFile.displayName })}
          isBusy={deletion.isPending}
          onPress={() => deletion.mutate(mediaFile)}
        />
      </FileHeading>
      <ImportProgress mediaFile={mediaFile} />
    </Card>
  );
}
