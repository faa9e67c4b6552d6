import { useState } from 'react';

import type { VolumeSummary } from '@/domain/volume/brickGrid';
import { getThresholdScale } from '@/domain/volume/threshold';
import type { Camera } from '@/rendering/camera/camera';
import { fitCamera } from '@/rendering/camera/fitCamera';
import { getStandardBasis, type StandardView } from '@/rendering/camera/standardViews';
import { getSeriesAxes } from '@/rendering/volume/seriesAxes';
import { createReconstructionStore, type ReconstructionStore } from '@/stores/reconstructionStore';
import { createSceneLoadStore, type SceneLoadStore } from '@/stores/sceneLoadStore';
import { createViewportStore, type ViewportStore } from '@/stores/viewportStore';

import type { Study } from '../dicomViewer/seriesQueries';
import { useCameraAnimation } from '../viewer/useCameraAnimation';

const FIT_MARGIN_FACTOR = 1.15;

export interface Reconstruction extends Study {
  store: ReconstructionStore;
  viewportStore: ViewportStore;
  loadStore: SceneLoadStore;
  /** The first summary also fits the camera. A reload after a lost GL context keeps the view. */
  setSummary: (summary: VolumeSummary) => void;
  showView: (view: StandardView) => void;
  resetView: () => void;
}

export function useReconstruction(study: Study): Reconstruction {
  const { series } = study;
  const moveCamera = useCameraAnimation();
  const [store] = useState(() =>
    createReconstructionStore(getThresholdScale(series).initialThreshold),
  );
  const [loadStore] = useState(createSceneLoadStore);

  function getCamera(view: StandardView): Camera {
    const positions = store.getState().summary?.cornersMm ?? [series.slices[0].positionMm];
    return fitCamera(getStandardBasis(getSeriesAxes(series), view), positions, FIT_MARGIN_FACTOR);
  }

  const [viewportStore] = useState(() => createViewportStore(getCamera('front')));
  const showView = (view: StandardView): void => moveCamera(viewportStore, getCamera(view));

  return {
    ...study,
    store,
    viewportStore,
    loadStore,
    showView,
    resetView: () => showView('front'),
    setSummary(summary) {
      const isFirst = store.getState().summary === null;
      store.setState({ summary });
      if (isFirst) viewportStore.setState({ camera: getCamera('front') });
    },
  };
}
