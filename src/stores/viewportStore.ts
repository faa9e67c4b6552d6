import { createStore, type StoreApi } from 'zustand';

import type { Camera, Viewport } from '@/rendering/camera/camera';
import type { MagnifiedPoint } from '@/rendering/camera/magnifier';

export interface DraggedPoint extends MagnifiedPoint {
  lineId: string;
  pointIndex: number;
}

interface ViewportState extends Viewport {
  /** A drag, a pinch or a camera animation is in progress. */
  isMoving: boolean;
  draggedPoint: DraggedPoint | null;
}

/** The state that changes on each frame of a gesture. Only the canvas and overlays subscribe. */
export type ViewportStore = StoreApi<ViewportState>;

export function createViewportStore(camera: Camera): ViewportStore {
  return createStore<ViewportState>(() => ({
    camera,
    // Nonzero, so that projections are finite before the first layout.
    size: { width: 1, height: 1 },
    isMoving: false,
    draggedPoint: null,
  }));
}
