import { lazy, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { ScaleBar } from '@/components/dicomViewer/ScaleBar';
import { SceneLoadStatus } from '@/components/dicomViewer/SceneLoadStatus';
import { SeriesOrientationMarks } from '@/components/dicomViewer/SeriesOrientationMarks';
import { CanvasBoundary } from '@/components/viewer/CanvasBoundary';
import { ViewerBackdrop } from '@/components/viewer/ViewerBackdrop';
import { ViewerPane } from '@/components/viewer/ViewerPane';
import type { Reconstruction } from '@/hooks/reconstruction/useReconstruction';
import { startOrbitDrag } from '@/hooks/viewer/drags';
import { useLocalizer } from '@/i18n/useLocalizer';

import { NoSurfaceMessage } from './NoSurfaceMessage';
import { RefinementProgress } from './RefinementProgress';

const ReconstructionCanvas = lazy(() => import('./ReconstructionCanvas'));

export function ReconstructionPane({
  reconstruction,
}: {
  reconstruction: Reconstruction;
}): ReactNode {
  const { t } = useLocalizer();
  const { series, store, viewportStore, loadStore } = reconstruction;
  const isLoaded = useStore(store, ({ summary }) => summary !== null);
  return (
    <View className="flex-1">
      <ViewerBackdrop />
      <CanvasBoundary>
        <ReconstructionCanvas reconstruction={reconstruction} />
      </CanvasBoundary>
      <ViewerPane
        store={viewportStore}
        label={t('reconstruction:title')}
        startDrag={() => startOrbitDrag(viewportStore)}
        onDoubleTap={reconstruction.resetView}
      >
        <SeriesOrientationMarks series={series} store={viewportStore} />
        {isLoaded && <ScaleBar series={series} store={viewportStore} />}
      </ViewerPane>
      {isLoaded && <RefinementProgress reconstruction={reconstruction} />}
      <NoSurfaceMessage reconstruction={reconstruction} />
      <SceneLoadStatus store={loadStore} label={t('reconstruction:building')} />
    </View>
  );
}
