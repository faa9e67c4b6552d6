import { useState } from 'react';

import { getMidpoint } from '@/domain/math/vector3';
import type { Measurement } from '@/domain/measurement/measurement';
import { getInitialWindow } from '@/domain/volume/valueWindow';
import { listSlicePlanes, type SlicePlane } from '@/rendering/volume/slicePlanes';
import { createSceneLoadStore, type SceneLoadStore } from '@/stores/sceneLoadStore';
import { createSliceStore, moveCrosshair, type SliceStore } from '@/stores/sliceStore';
import { createViewportStore, type ViewportStore } from '@/stores/viewportStore';

import type { Study } from './seriesQueries';
import { useCameraAnimation } from '../viewer/useCameraAnimation';

export interface Pane extends SlicePlane {
  store: ViewportStore;
}

export interface StudyView extends Study {
  panes: Pane[];
  /** The largest first. */
  visiblePanes: Pane[];
  sliceStore: SliceStore;
  loadStore: SceneLoadStore;
  /** Shows only `pane`, or all panes again with `pane` as the largest. */
  toggleEnlargement: (pane: Pane) => void;
  resetCamera: (pane: Pane) => void;
  resetView: () => void;
  showMeasurement: (measurement: Measurement) => void;
}

/** The panes of a study, their cameras and their slices. `study.series` must not change. */
export function useStudyView(study: Study): StudyView {
  const { series } = study;
  const moveCamera = useCameraAnimation();
  const [panes] = useState(() =>
    listSlicePlanes(series).map((plane) => ({
      ...plane,
      store: createViewportStore(plane.initialCamera),
    })),
  );
  const [sliceStore] = useState(() => createSliceStore(panes, getInitialWindow(series)));
  const [loadStore] = useState(createSceneLoadStore);
  const [mainPane, setMainPane] = useState(panes[0]);
  const [isEnlarged, setIsEnlarged] = useState(false);

  const resetCamera = (pane: Pane): void => moveCamera(pane.store, pane.initialCamera);

  return {
    ...study,
    panes,
    visiblePanes: [mainPane, ...panes.filter((pane) => !isEnlarged && pane !== mainPane)],
    sliceStore,
    loadStore,
    resetCamera,
    toggleEnlargement(pane) {
      setMainPane(pane);
      setIsEnlarged(!isEnlarged);
    },
    resetView() {
      panes.forEach(resetCamera);
      sliceStore.setState(sliceStore.getInitialState());
    },
    showMeasurement({ plane, pointA, pointB }) {
      const pane = panes.find(({ name }) => name === plane) ?? mainPane;
      moveCrosshair(sliceStore, panes, getMidpoint(pointA, pointB));
      resetCamera(pane);
      setMainPane(pane);
    },
  };
}
