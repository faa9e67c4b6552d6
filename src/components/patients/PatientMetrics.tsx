import FolderOpen from 'lucide-react-native/icons/folder-open';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MetricTile } from '@/components/ui/MetricTile';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import { BOLTON_SCOPES, boltonResultsSchema } from '@/domain/analysis/calculateBolton';
import { sumSizeBytes } from '@/domain/media/sumSizeBytes';
import { formatQuantityValue, NO_VALUE_TEXT } from '@/helpers/analyses/quantity';
import { useLatestBoltonAnalysis } from '@/hooks/analyses/analysisQueries';
import { useMediaFileListQuery } from '@/hooks/files/mediaFileQueries';
import { useLocalizer } from '@/i18n/useLocalizer';

export function PatientMetrics({ patientId }: { patientId: string }): ReactNode {
  const localizer = useLocalizer();
  const { t, formatFileSize } = localizer;
  const bolton = useLatestBoltonAnalysis(patientId);
  const boltonResults = bolton && boltonResultsSchema.parse(bolton.results);
  const { data: mediaFiles } = useMediaFileListQuery(patientId);
  const totalSizeBytes = sumSizeBytes(mediaFiles ?? []);
  const { isExpanded, isTextEnlarged } = useWindowLayout();
  // Three tiles of enlarged text do not fit a narrow pane, and the Files tab shows the count too.
  const hasFileTile = isExpanded || !isTextEnlarged;

  return (
    <View className="flex-row gap-3">
      {BOLTON_SCOPES.map((scope) => (
        <MetricTile
          key={scope}
          icon={Scale}
          label={t(`analyses:bolton.ratio.${scope}`)}
          value={formatQuantityValue(localizer, {
            value: boltonResults?.[`${scope}Ratio`],
            unit: '%',
          })}
          suffix={boltonResults && '%'}
        />
      ))}
      {hasFileTile && (
        <MetricTile
          icon={FolderOpen}
          label={t('patients:detail.files')}
          value={mediaFiles?.length.toString() ?? NO_VALUE_TEXT}
          suffix={totalSizeBytes > 0 ? `· ${formatFileSize(totalSizeBytes)}` : undefined}
        />
      )}
    </View>
  );
}
