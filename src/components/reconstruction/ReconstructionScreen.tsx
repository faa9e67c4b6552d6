import { clsx } from 'clsx';
import Box from 'lucide-react-native/icons/box';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StudyLoader } from '@/components/dicomViewer/StudyLoader';
import { StudyNotices } from '@/components/dicomViewer/StudyNotices';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { TitleBar } from '@/components/ui/TitleBar';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import { formatReconstructionError } from '@/helpers/studies/studyText';
import type { Study } from '@/hooks/dicomViewer/seriesQueries';
import { navigateBack } from '@/hooks/navigation/navigateBack';
import { useReconstruction } from '@/hooks/reconstruction/useReconstruction';
import { useLocalizer } from '@/i18n/useLocalizer';

import { ReconstructionControls } from './ReconstructionControls';
import { ReconstructionPane } from './ReconstructionPane';

function ReconstructionViewer(study: Study): ReactNode {
  const { t } = useLocalizer();
  const { isShort } = useWindowLayout();
  const reconstruction = useReconstruction(study);

  return (
    <Screen>
      <TitleBar
        title={t('reconstruction:title')}
        subtitle={study.mediaFile.displayName}
        onBackPress={navigateBack}
      >
        <Button
          isIconOnly
          variant="outline"
          icon={RotateCcw}
          label={t('viewer:tools.reset')}
          onPress={() => reconstruction.resetView()}
        />
      </TitleBar>
      <View className={clsx('flex-1', isShort && 'flex-row')}>
        <View className={clsx('flex-1 pl-4', isShort ? 'pb-3' : 'pb-2 pr-4')}>
          <StudyNotices study={study} loadStore={reconstruction.loadStore} />
          <ReconstructionPane reconstruction={reconstruction} />
        </View>
        <ReconstructionControls reconstruction={reconstruction} />
      </View>
    </Screen>
  );
}

export function ReconstructionScreen({ fileId }: { fileId: string }): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;

  function renderStudy(study: Study): ReactNode {
    const errorMessage = formatReconstructionError(localizer, study.series);
    if (errorMessage === null) return <ReconstructionViewer {...study} />;
    return (
      <Screen>
        <TitleBar title={t('reconstruction:title')} onBackPress={navigateBack} />
        <StatusMessage
          icon={Box}
          title={t('reconstruction:unavailable.title')}
          message={errorMessage}
        />
      </Screen>
    );
  }

  return <StudyLoader fileId={fileId}>{renderStudy}</StudyLoader>;
}
