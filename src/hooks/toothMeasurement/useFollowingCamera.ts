import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { Mesh } from '@/domain/mesh/mesh';
import type { ArchGuide } from '@/domain/scan/archGuide';
import { estimateFieldPosition } from '@/domain/scan/fieldGeometry';
import type { Camera } from '@/rendering/camera/camera';
import { getCloseUpCamera } from '@/rendering/model/getCloseUpCamera';
import { getModelCamera, type ModelPose } from '@/rendering/model/modelViews';
import type { MeasuringRun } from '@/stores/measuringRunStore';
import { createViewportStore, type ViewportStore } from '@/stores/viewportStore';

import { useCameraAnimation } from '../viewer/useCameraAnimation';

interface FollowingCamera {
  store: ViewportStore;
  isWholeArchShown: boolean;
  /** Switches between the whole arch and the active field, both in the occlusal view. */
  toggleWholeArch: () => void;
}

/** Moves the camera to each field as it becomes active, and to the whole arch at the end. */
export function useFollowingCamera(
  mesh: Mesh,
  pose: ModelPose,
  guide: ArchGuide | null,
  run: MeasuringRun,
): FollowingCamera {
  const moveCamera = useCameraAnimation();
  const archCamera = useMemo(() => getModelCamera([mesh], pose, 'occlusal'), [mesh, pose]);
  const [store] = useState(() => createViewportStore(archCamera));
  const isWholeArchShown = useStore(store, ({ camera }) => camera === archCamera);
  const hasLayout = useStore(store, ({ size }) => size.width > 1);

  function showActiveField(camera: Camera): void {
    if (!guide || !hasLayout) return;
    const target = estimateFieldPosition(guide, run.activeField, run);
    moveCamera(store, getCloseUpCamera({ ...store.getState(), camera }, target));
  }

  const followRun = useEffectEvent(() => {
    if (run.isFinished) moveCamera(store, archCamera);
    else showActiveField(store.getState().camera);
  });
  useEffect(() => followRun(), [run.activeField, run.isFinished, guide, hasLayout]);

  return {
    store,
    isWholeArchShown,
    toggleWholeArch: () =>
      isWholeArchShown ? showActiveField(archCamera) : moveCamera(store, archCamera),
  };
}
