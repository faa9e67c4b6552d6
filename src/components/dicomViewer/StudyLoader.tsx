import type { ReactNode } from 'react';
import { View } from 'react-native';

import { QueryScreen } from '@/components/shell/QueryScreen';
import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';
import { ViewerFrame } from '@/components/viewer/ViewerFrame';
import { ViewerProgress } from '@/components/viewer/ViewerProgress';
import type { MediaFile } from '@/domain/media/mediaFile';
import { type Study, useSeriesQuery } from '@/hooks/dicomViewer/seriesQueries';
import { useMediaFileQuery } from '@/hooks/files/mediaFileQueries';
import { navigateBack } from '@/hooks/navigation/navigateBack';
import { useLocalizer } from '@/i18n/useLocalizer';

import { StudyErrorState } from './StudyErrorState';

type RenderStudy = (study: Study) => ReactNode;

function SeriesLoader({
  mediaFile,
  children,
}: {
  mediaFile: MediaFile;
  children: RenderStudy;
}): ReactNode {
  const { t } = useLocalizer();
  const { data: series, isError, refetch } = useSeriesQuery(mediaFile);
  if (series) return children({ mediaFile, series });
  return (
    <Screen>
      <TitleBar title={mediaFile.displayName} onBackPress={navigateBack} />
      <View className="flex-1">
        {isError ? (
          <StudyErrorState onRetry={refetch} />
        ) : (
          <ViewerProgress label={t('dicomViewer:loading')} fraction={0} onCancel={navigateBack} />
        )}
      </View>
    </Screen>
  );
}

/**
 * Renders the loading, error and not-found states of a study's screen, and then `children`. They
 * mount again after a flip, so their series never changes.
 */
export function StudyLoader({
  fileId,
  children,
}: {
  fileId: string;
  children: RenderStudy;
}): ReactNode {
  const { data, isError, refetch } = useMediaFileQuery(fileId);
  const isOtherFile = data && (data.kind !== 'dicom_series' || data.status !== 'ready');
  return (
    <ViewerFrame>
      <QueryScreen query={{ data: isOtherFile ? null : data, isError, refetch }}>
        {(mediaFile) => (
          <SeriesLoader key={JSON.stringify([fileId, mediaFile.details])} mediaFile={mediaFile}>
            {children}
          </SeriesLoader>
        )}
      </QueryScreen>
    </ViewerFrame>
  );
}
