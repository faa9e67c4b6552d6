import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MetricTile } from '@/components/ui/MetricTile';
import { useMediaFileListQuery } from '@/hooks/files/mediaFileQueries';
import { useLocalizer } from '@/i18n/useLocalizer';

export function PatientMetrics({ patientId }: { patientId: string }): ReactNode {
  const { t, formatFileSize } = useLocalizer();
  const { data: mediaFiles = [] } = useMediaFileListQuery(patientId);
  const totalSizeBytes = mediaFiles.reduce((sum, file) => sum + file.sizeBytes, 0);

  return (
    <View className="flex-row gap-3">
      <MetricTile
        icon={FolderOpen}
        label={t('patients:detail.files')}
        value={String(mediaFiles.length)}
        suffix={totalSizeBytes > 0 ? `· ${formatFileSize(totalSizeBytes)}` : undefined}
      />
    </View>
  );
}
