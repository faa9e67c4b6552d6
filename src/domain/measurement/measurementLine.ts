import type { MeasurementPlane } from './measurement';
import type { Vector3 } from '../math/vector3';

/** A saved or unfinished measurement, as a viewer shows it. */
export interface MeasurementLine {
  id: string;
  plane: MeasurementPlane;
  /** One point until the second is placed. */
  points: Vector3[];
  /** It is highlighted. */
  isActive: boolean;
  /** Its points can be dragged. */
  isEditable: boolean;
}

export function replaceLinePoint(
  points: Vector3[],
  pointIndex: number,
  position: Vector3,
): Vector3[] {
  return points.map((point, index) => (index === pointIndex ? position : point));
}
