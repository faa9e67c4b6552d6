import { lazy, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { ScaleBar } from '@/components/dicomViewer/ScaleBar';
import { SceneLoadStatus } from '@/components/dicomViewer/SceneLoadStatus';
import { SeriesOrientationMarks } from '@/components/dicomViewer/SeriesOrientationMarks';
import { CanvasBoundary } from '@/components/viewer/CanvasBoundary';
import { PaneFrame } from '@/components/viewer/PaneFrame';
import { ViewerBackdrop } from '@/components/viewer/ViewerBackdrop';
import { ViewerPane } from '@/components/viewer/ViewerPane';
import type { Reconstruction } from '@/hooks/reconstruction/useReconstruction';
import { startOrbitDrag } from '@/hooks/viewer/drags';
import { useLocalizer } from '@/i18n/useLocalizer';
import { findThresholdError } from '@/stores/reconstructionStore';

import { NoSurfaceMessage } from './NoSurfaceMessage';
import { RefinementProgress } from './RefinementProgress';
import { XRaySwitch } from './XRaySwitch';

const ReconstructionCanvas = lazy(() => import('./ReconstructionCanvas'));

export function ReconstructionPane({
  reconstruction,
}: {
  reconstruction: Reconstruction;
}): ReactNode {
  const { t } = useLocalizer();
  const { series, store, viewportStore, loadStore } = reconstruction;
  const isLoaded = useStore(store, ({ summary }) => summary !== null);
  const thresholdError = useStore(store, (state) => findThresholdError(state, series));
  return (
    <View className="flex-1">
      <ViewerBackdrop />
      <CanvasBoundary>
        <ReconstructionCanvas reconstruction={reconstruction} />
      </CanvasBoundary>
      <PaneFrame />
      <ViewerPane
        store={viewportStore}
        label={t('reconstruction:title')}
        startDrag={() => startOrbitDrag(viewportStore)}
        onDoubleTap={reconstruction.resetView}
      >
        {!thresholdError && <SeriesOrientationMarks series={series} store={viewportStore} />}
        {isLoaded && <ScaleBar series={series} store={viewportStore} />}
      </ViewerPane>
      {isLoaded && <RefinementProgress reconstruction={reconstruction} />}
      {thresholdError && <NoSurfaceMessage error={thresholdError} />}
      <View className="absolute left-2 top-2">
        <XRaySwitch store={store} />
      </View>
      <SceneLoadStatus store={loadStore} label={t('reconstruction:building')} />
    </View>
  );
}
