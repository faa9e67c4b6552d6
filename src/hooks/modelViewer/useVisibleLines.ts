import { useEffect, useState } from 'react';

import type { MeasurementLine } from '@/domain/measurement/measurementLine';
import type { Mesh } from '@/domain/mesh/mesh';
import { isPositionVisible } from '@/domain/scan/isPositionVisible';
import { getViewDirection } from '@/rendering/camera/camera';
import type { ViewportStore } from '@/stores/viewportStore';

/**
 * Leaves out the inactive lines whose points are all behind `meshes`. It casts a ray per point, so
 * it updates when the camera stops, not on each frame.
 */
export function useVisibleLines(
  store: ViewportStore,
  meshes: Mesh[],
  lines: MeasurementLine[],
): MeasurementLine[] {
  const [restingCamera, setRestingCamera] = useState(store.getState().camera);
  useEffect(
    () =>
      store.subscribe(({ camera, isMoving }) => {
        if (!isMoving) setRestingCamera(camera);
      }),
    [store],
  );
  const viewDirection = getViewDirection(restingCamera);
  return lines.filter(
    ({ isActive, points }) =>
      isActive || points.some((position) => isPositionVisible(meshes, position, viewDirection)),
  );
}
