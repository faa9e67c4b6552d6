import { memo, type ReactNode, useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { GlCanvas } from '@/components/viewer/GlCanvas';
import type { Mesh } from '@/domain/mesh/mesh';
import { useDrawFrame } from '@/hooks/viewer/useDrawFrame';
import { drawViewport } from '@/rendering/drawViewport';
import { ModelScene } from '@/rendering/model/ModelScene';
import type { ViewportStore } from '@/stores/viewportStore';

interface ModelCanvasProps {
  store: ViewportStore;
  meshes: Mesh[];
  isWireframe: boolean;
  onSceneCreate: (scene: ModelScene) => void;
}

function ModelDrawing({ store, meshes, isWireframe, onSceneCreate }: ModelCanvasProps): ReactNode {
  const [scene] = useState(() => new ModelScene());
  useEffect(() => onSceneCreate(scene), [scene, onSceneCreate]);
  useEffect(() => () => scene.releaseResources(), [scene]);

  useDrawFrame(
    (renderer) =>
      drawViewport(renderer, store.getState(), (viewport) => {
        if (isWireframe) scene.drawWireframes(renderer, meshes, viewport);
        else scene.drawSurfaces(renderer, meshes, viewport);
      }),
    [store],
  );
  return null;
}

function ModelCanvas(props: ModelCanvasProps): ReactNode {
  return (
    <GlCanvas isAntialiased>
      <ModelDrawing {...props} />
    </GlCanvas>
  );
}

// Each render draws a frame, so a new array of the same meshes must not cause one.
export default memo(
  ModelCanvas,
  ({ meshes: previousMeshes, ...previousProps }, { meshes, ...props }) =>
    shallow(previousMeshes, meshes) && shallow(previousProps, props),
);
