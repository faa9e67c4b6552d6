import { type ReactNode, useCallback } from 'react';
import { useStore } from 'zustand';

import { GlCanvas } from '@/components/viewer/GlCanvas';
import { chooseStride } from '@/domain/volume/chooseStride';
import { isRadiograph } from '@/domain/volume/seriesTraits';
import { type CreateScene, useLoadedScene } from '@/hooks/dicomViewer/useLoadedScene';
import type { StudyView } from '@/hooks/dicomViewer/useStudyView';
import { useDrawFrame } from '@/hooks/viewer/useDrawFrame';
import type { ScreenPoint, Viewport } from '@/rendering/camera/camera';
import { drawViewport } from '@/rendering/drawViewport';
import { RadiographScene } from '@/rendering/volume/RadiographScene';
import { projectOntoSlice } from '@/rendering/volume/slicePlanes';
import { SliceScene } from '@/rendering/volume/SliceScene';

interface SliceCanvasProps {
  view: StudyView;
  /** The top left corner of each of `view.visiblePanes`. */
  origins: ScreenPoint[];
}

function SliceDrawing({ view, origins }: SliceCanvasProps): ReactNode {
  const { series, sliceStore, visiblePanes } = view;
  const radiographIndex = useStore(sliceStore, ({ sliceIndices }) =>
    isRadiograph(series) ? sliceIndices.axial : null,
  );
  const createScene = useCallback<CreateScene<SliceScene | RadiographScene>>(
    (limits, renderer) =>
      radiographIndex === null
        ? new SliceScene(series, chooseStride(series, limits))
        : new RadiographScene(series, radiographIndex, renderer.capabilities.maxTextureSize),
    [series, radiographIndex],
  );
  const scene = useLoadedScene(createScene, view.loadStore);

  useDrawFrame(
    (renderer) => {
      const { sliceIndices, valueWindow } = sliceStore.getState();
      visiblePanes.forEach((pane, index) => {
        function drawSlice({ camera, size }: Viewport): void {
          const target = projectOntoSlice(pane, sliceIndices[pane.name], camera.target);
          scene?.draw(renderer, { camera: { ...camera, target }, size }, valueWindow);
        }
        drawViewport(renderer, pane.store.getState(), drawSlice, origins[index]);
      });
    },
    [sliceStore, ...visiblePanes.map((pane) => pane.store)],
  );
  return null;
}

export default function SliceCanvas(props: SliceCanvasProps): ReactNode {
  return (
    <GlCanvas>
      <SliceDrawing {...props} />
    </GlCanvas>
  );
}
