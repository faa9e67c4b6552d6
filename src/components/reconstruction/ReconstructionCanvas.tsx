import { useThree } from '@react-three/fiber/native';
import { type ReactNode, useCallback, useEffect } from 'react';

import { GlCanvas } from '@/components/viewer/GlCanvas';
import { chooseStride, type VolumeLimits } from '@/domain/volume/chooseStride';
import { getThresholdScale } from '@/domain/volume/threshold';
import { useLoadedScene } from '@/hooks/dicomViewer/useLoadedScene';
import type { Reconstruction } from '@/hooks/reconstruction/useReconstruction';
import { useDrawFrame } from '@/hooks/viewer/useDrawFrame';
import { drawViewport } from '@/rendering/drawViewport';
import { ReconstructionScene } from '@/rendering/volume/ReconstructionScene';
import { findThresholdError } from '@/stores/reconstructionStore';

interface ReconstructionCanvasProps {
  reconstruction: Reconstruction;
}

function ReconstructionDrawing({ reconstruction }: ReconstructionCanvasProps): ReactNode {
  const { series, store, viewportStore, loadStore, setSummary } = reconstruction;
  const invalidate = useThree((state) => state.invalidate);
  const createScene = useCallback(
    (limits: VolumeLimits) =>
      new ReconstructionScene(series, chooseStride(series, limits), getThresholdScale(series)),
    [series],
  );
  const scene = useLoadedScene(createScene, loadStore);

  useEffect(() => {
    if (scene) setSummary(scene.summary);
  }, [scene, setSummary]);

  useDrawFrame(
    (renderer) => {
      const state = store.getState();
      const viewport = viewportStore.getState();
      const isInteracting = state.isSliding || viewport.isMoving;
      let refinedFraction = 1;
      if (scene && !findThresholdError(state, series)) {
        drawViewport(renderer, viewport, () => {
          refinedFraction = scene.draw(renderer, viewport, state, isInteracting);
        });
      }
      if (refinedFraction !== state.refinedFraction) store.setState({ refinedFraction });
      if (refinedFraction < 1 && !isInteracting) invalidate();
    },
    [store, viewportStore],
  );
  return null;
}

export default function ReconstructionCanvas(props: ReconstructionCanvasProps): ReactNode {
  return (
    <GlCanvas>
      <ReconstructionDrawing {...props} />
    </GlCanvas>
  );
}
