import { useRef } from 'react';

import type { Vector3 } from '@/domain/math/vector3';
import { dragWindow } from '@/domain/volume/valueWindow';
import { type ScreenPoint, unprojectPoint } from '@/rendering/camera/camera';
import { panCamera } from '@/rendering/camera/cameraMotion';
import { projectOntoSlice } from '@/rendering/volume/slicePlanes';
import { moveCrosshair, type SliceIndices } from '@/stores/sliceStore';

import type { Pane, StudyView } from './useStudyView';
import type { Drag } from '../viewer/drags';
import type { ViewerGestureHandlers } from '../viewer/useViewerGesture';

/** What one finger does in a pane. */
export type PaneTool = 'crosshair' | 'pan' | 'window' | 'measure';

interface PaneGestures extends ViewerGestureHandlers {
  pickPosition: (point: ScreenPoint) => Vector3;
}

export function usePaneGestures(view: StudyView, pane: Pane, tool: PaneTool): PaneGestures {
  const { sliceStore, panes } = view;
  // The slices before each of the last two taps, the earlier first.
  const tapHistory = useRef<SliceIndices[]>([]);

  function pickPosition(point: ScreenPoint): Vector3 {
    const sliceIndex = sliceStore.getState().sliceIndices[pane.name];
    return projectOntoSlice(pane, sliceIndex, unprojectPoint(pane.store.getState(), point));
  }

  const panDrag: Drag = {
    onMove: (_point, delta) =>
      pane.store.setState((state) => ({ camera: panCamera(state, delta) })),
  };
  const drags: Record<PaneTool, Drag> = {
    pan: panDrag,
    measure: panDrag,
    crosshair: { onMove: (point) => moveCrosshair(sliceStore, panes, pickPosition(point)) },
    window: {
      onMove: (_point, delta) =>
        sliceStore.setState(({ valueWindow }) => ({ valueWindow: dragWindow(valueWindow, delta) })),
    },
  };

  return {
    pickPosition,
    startDrag: () => drags[tool],
    onTap(point) {
      if (tool !== 'crosshair') return;
      tapHistory.current = [...tapHistory.current.slice(-1), sliceStore.getState().sliceIndices];
      moveCrosshair(sliceStore, panes, pickPosition(point));
    },
    onDoubleTap() {
      view.resetCamera(pane);
      if (tool !== 'crosshair') return;
      // Undoes both taps. It waits because onTap for the second one can be called after this.
      requestAnimationFrame(() => {
        const [sliceIndices] = tapHistory.current;
        if (sliceIndices) sliceStore.setState({ sliceIndices });
      });
    },
  };
}
