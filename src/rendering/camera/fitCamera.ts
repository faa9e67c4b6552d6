import { addVectors, getDotProduct, scaleVector, type Vector3 } from '@/domain/math/vector3';

import { type Camera, type CameraBasis, getViewDirection } from './camera';

/** Keeps the scale finite when all `positions` project to one point. */
const MIN_EXTENT_MM = 0.001;

/** Returns the camera that shows `positions`, with their extent multiplied by `marginFactor`. */
export function fitCamera(basis: CameraBasis, positions: Vector3[], marginFactor: number): Camera {
  const { right, up } = basis;
  const ranges = [right, up, getViewDirection(basis)].map((axis) => {
    const coordinates = positions.map((position) => getDotProduct(position, axis));
    const minimum = Math.min(...coordinates);
    const maximum = Math.max(...coordinates);
    return {
      center: scaleVector(axis, (minimum + maximum) / 2),
      extentMm: Math.max(maximum - minimum, MIN_EXTENT_MM) * marginFactor,
    };
  });
  return {
    right,
    up,
    target: ranges.map((range) => range.center).reduce(addVectors),
    widthMm: ranges[0].extentMm,
    heightMm: ranges[1].extentMm,
  };
}
