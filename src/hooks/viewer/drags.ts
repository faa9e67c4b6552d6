import type { Vector3 } from '@/domain/math/vector3';
import { type MeasurementLine, replaceLinePoint } from '@/domain/measurement/measurementLine';
import { getScreenDistance, projectPoint, type ScreenPoint } from '@/rendering/camera/camera';
import { orbitCamera } from '@/rendering/camera/cameraMotion';
import type { PickPosition } from '@/rendering/pickNearestPosition';
import type { ViewportStore } from '@/stores/viewportStore';
import { TOUCH_TARGET_SIZE } from '@/tokens/layout';

/** What one finger does from the start of its movement to its release. */
export interface Drag {
  onMove(point: ScreenPoint, delta: ScreenPoint): void;
  /** `isCompleted` is false when a second finger or the system interrupts the drag. */
  onEnd?(isCompleted: boolean): void;
}

export interface LineEditing {
  lines: MeasurementLine[];
  pickPosition: PickPosition;
  onLineChange: (lineId: string, points: Vector3[]) => void;
}

export function startOrbitDrag(store: ViewportStore): Drag {
  return {
    onMove: (_point, delta) =>
      store.setState(({ camera }) => ({ camera: orbitCamera(camera, delta) })),
  };
}

/** Where the points of two lines nearly coincide, this bias selects that of the active line. */
const ACTIVE_LINE_BIAS = 8;

/** Starts to drag the editable point nearest to `startPoint`. Returns null when none is in reach. */
export function startPointDrag(
  store: ViewportStore,
  { lines, pickPosition, onLineChange }: LineEditing,
  startPoint: ScreenPoint,
): Drag | null {
  const [handle] = lines
    .filter((line) => line.isEditable)
    .flatMap((line) =>
      line.points.map((position, pointIndex) => {
        const center = projectPoint(store.getState(), position);
        const distance = getScreenDistance(center, startPoint);
        const rank = distance - (line.isActive ? ACTIVE_LINE_BIAS : 0);
        return { line, pointIndex, center, distance, rank };
      }),
    )
    .filter(({ distance }) => distance <= TOUCH_TARGET_SIZE / 2)
    .sort((a, b) => a.rank - b.rank);
  if (!handle) return null;

  const { line, pointIndex, center } = handle;
  let position = line.points[pointIndex];
  return {
    onMove(fingerPoint) {
      const x = center.x + fingerPoint.x - startPoint.x;
      const y = center.y + fingerPoint.y - startPoint.y;
      position = pickPosition({ x, y }) ?? position;
      store.setState({ draggedPoint: { lineId: line.id, pointIndex, position, fingerPoint } });
    },
    onEnd(isCompleted) {
      if (isCompleted) onLineChange(line.id, replaceLinePoint(line.points, pointIndex, position));
      store.setState({ draggedPoint: null });
    },
  };
}
