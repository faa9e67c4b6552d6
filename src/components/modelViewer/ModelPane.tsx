import { lazy, type ReactNode, useState } from 'react';

import { CanvasBoundary } from '@/components/viewer/CanvasBoundary';
import { EdgeFade } from '@/components/viewer/EdgeFade';
import { MeasurablePane, type MeasurablePaneProps } from '@/components/viewer/MeasurablePane';
import { OrientationMarks } from '@/components/viewer/OrientationMarks';
import { ViewerBackdrop } from '@/components/viewer/ViewerBackdrop';
import type { Mesh } from '@/domain/mesh/mesh';
import { useVisibleLines } from '@/hooks/modelViewer/useVisibleLines';
import { type Drag, startOrbitDrag } from '@/hooks/viewer/drags';
import { useLocalizer } from '@/i18n/useLocalizer';
import { getScreenCenter } from '@/rendering/camera/camera';
import type { ModelScene } from '@/rendering/model/ModelScene';
import { getKnownAxes, type ModelPose } from '@/rendering/model/modelViews';
import type { PickPosition } from '@/rendering/pickNearestPosition';

const ModelCanvas = lazy(() => import('./ModelCanvas'));

/** A view narrower than this shows a few teeth, and orbits them instead of the arch's center. */
const CLOSE_UP_WIDTH_MM = 45;

interface ModelPaneProps extends Omit<MeasurablePaneProps, 'label' | 'startDrag' | 'pickPosition'> {
  meshes: Mesh[];
  pose: ModelPose;
  isWireframe?: boolean;
}

export function ModelPane({
  meshes,
  pose,
  isWireframe = false,
  ...paneProps
}: ModelPaneProps): ReactNode {
  const { t } = useLocalizer();
  const [scene, setScene] = useState<ModelScene | null>(null);
  const { store } = paneProps;
  const visibleLines = useVisibleLines(store, meshes, paneProps.lines);
  const axes = getKnownAxes(pose);

  const pickPosition: PickPosition = (point) =>
    scene && scene.pickPosition(meshes, store.getState(), point);

  function startDrag(): Drag {
    const { camera, size } = store.getState();
    const target = camera.widthMm < CLOSE_UP_WIDTH_MM && pickPosition(getScreenCenter(size));
    if (target) store.setState({ camera: { ...camera, target } });
    return startOrbitDrag(store);
  }

  return (
    <>
      <ViewerBackdrop />
      <CanvasBoundary>
        <ModelCanvas
          store={store}
          meshes={meshes}
          isWireframe={isWireframe}
          onSceneCreate={setScene}
        />
      </CanvasBoundary>
      <EdgeFade />
      <MeasurablePane
        {...paneProps}
        label={t('modelViewer:paneLabel')}
        lines={visibleLines}
        pickPosition={pickPosition}
        startDrag={startDrag}
      >
        {axes && <OrientationMarks isLateralOnly store={store} axes={axes} />}
      </MeasurablePane>
    </>
  );
}
