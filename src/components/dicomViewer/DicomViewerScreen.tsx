import { clsx } from 'clsx';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import { isRadiograph } from '@/domain/volume/seriesTraits';
import type { Study } from '@/hooks/dicomViewer/seriesQueries';
import type { PaneTool } from '@/hooks/dicomViewer/usePaneGestures';
import { useStudyView } from '@/hooks/dicomViewer/useStudyView';
import { useMeasurementTool } from '@/hooks/measurements/useMeasurementTool';

import { PaneGrid } from './PaneGrid';
import { StudyHeader } from './StudyHeader';
import { StudyLoader } from './StudyLoader';
import { StudyNotices } from './StudyNotices';
import { StudyToolbar } from './StudyToolbar';
import { ToolOptions } from './ToolOptions';

function DicomViewer(study: Study): ReactNode {
  const { isWide, isExpanded, isShort } = useWindowLayout();
  const view = useStudyView(study);
  const measurementTool = useMeasurementTool(study.mediaFile.id);
  const [tool, setTool] = useState<PaneTool>(isRadiograph(study.series) ? 'pan' : 'crosshair');
  const hasSideToolbar = isExpanded || isShort;

  function handleReconstructionPress(): void {
    const openReconstruction = (): void =>
      router.navigate(`/studies/${study.mediaFile.id}/reconstruction`);
    // That screen can flip such a series, which would lose the draft of this one.
    if (study.series.isDirectionUnknown) measurementTool.requestDiscard(openReconstruction);
    else openReconstruction();
  }

  const toolProps = { view, tool, measurementTool };
  const toolbar = (
    <StudyToolbar {...toolProps} isVertical={hasSideToolbar} onToolChange={setTool} />
  );
  const toolOptions = <ToolOptions {...toolProps} />;

  return (
    <Screen>
      <StudyHeader study={study} onReconstructionPress={handleReconstructionPress}>
        {hasSideToolbar && <View className="-my-1.5 w-[360px]">{toolOptions}</View>}
      </StudyHeader>
      <View className="flex-1 flex-row gap-2 px-4 pb-2">
        {hasSideToolbar && (
          <ScrollView alwaysBounceVertical={false} className="grow-0">
            {toolbar}
          </ScrollView>
        )}
        <View className="flex-1">
          <StudyNotices
            study={study}
            loadStore={view.loadStore}
            requestDiscard={measurementTool.requestDiscard}
          />
          <PaneGrid {...toolProps} />
        </View>
      </View>
      {!hasSideToolbar && (
        <View className={clsx('gap-2 px-4 pb-3', isWide && 'flex-row items-center')}>
          <View className={clsx(isWide && 'flex-1')}>{toolOptions}</View>
          <View className={clsx(isWide && 'flex-1')}>{toolbar}</View>
        </View>
      )}
    </Screen>
  );
}

export function DicomViewerScreen({ fileId }: { fileId: string }): ReactNode {
  return <StudyLoader fileId={fileId}>{(study) => <DicomViewer {...study} />}</StudyLoader>;
}
