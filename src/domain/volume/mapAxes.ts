import type { Vector3 } from '../math/vector3';

/** Returns the vector whose component on each axis is `getComponent(axis)`. */
export function mapAxes(getComponent: (axis: 0 | 1 | 2) => number): Vector3 {
  return [getComponent(0), getComponent(1), getComponent(2)];
}
