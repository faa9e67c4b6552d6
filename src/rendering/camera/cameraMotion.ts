import { clampValue } from '@/domain/math/clampValue';
import { rotateVector } from '@/domain/math/rotateVector';
import {
  addVectors,
  getCrossProduct,
  getDotProduct,
  getVectorLength,
  normalizeVector,
  scaleVector,
  type Vector3,
} from '@/domain/math/vector3';

import {
  type Camera,
  type CameraBasis,
  getScreenCenter,
  getViewDirection,
  type ScreenPoint,
  unprojectPoint,
  type Viewport,
} from './camera';

const RADIANS_PER_POINT = 0.008;
const MIN_SPAN_MM = 4;
const MAX_SPAN_MM = 1000;

function interpolateVectors(from: Vector3, to: Vector3, fraction: number): Vector3 {
  return addVectors(scaleVector(from, 1 - fraction), scaleVector(to, fraction));
}

function rotateBasis({ right, up }: CameraBasis, axis: Vector3, angleRadians: number): CameraBasis {
  return {
    right: rotateVector(right, axis, angleRadians),
    up: rotateVector(up, axis, angleRadians),
  };
}

/** Orbits the target so that the near side of the scene follows a drag of `delta`. */
export function orbitCamera(camera: Camera, delta: ScreenPoint): Camera {
  const dragLength = Math.hypot(delta.x, delta.y);
  if (dragLength === 0) return camera;
  const axis = normalizeVector(
    addVectors(scaleVector(camera.up, delta.x), scaleVector(camera.right, delta.y)),
  );
  return { ...camera, ...rotateBasis(camera, axis, -dragLength * RADIANS_PER_POINT) };
}

/** Moves the scene by `delta` on the screen. */
export function panCamera(viewport: Viewport, delta: ScreenPoint): Camera {
  const center = getScreenCenter(viewport.size);
  const target = unprojectPoint(viewport, { x: center.x - delta.x, y: center.y - delta.y });
  return { ...viewport.camera, target };
}

/** Magnifies the scene by `factor`. The position under `focalPoint` stays there. */
export function zoomCamera(viewport: Viewport, factor: number, focalPoint: ScreenPoint): Camera {
  const { camera } = viewport;
  const spanMm = Math.max(camera.widthMm, camera.heightMm);
  // A fitted camera can start outside the limits; it may then only move toward them.
  const spanRatio =
    clampValue(spanMm / factor, Math.min(MIN_SPAN_MM, spanMm), Math.max(MAX_SPAN_MM, spanMm)) /
    spanMm;
  return {
    ...camera,
    target: interpolateVectors(unprojectPoint(viewport, focalPoint), camera.target, spanRatio),
    widthMm: camera.widthMm * spanRatio,
    heightMm: camera.heightMm * spanRatio,
  };
}

function interpolateBasis(from: CameraBasis, to: CameraBasis, fraction: number): CameraBasis {
  const axisPairs = [
    [from.right, to.right],
    [from.up, to.up],
    [getViewDirection(from), getViewDirection(to)],
  ];
  const crossSum = axisPairs.map(([a, b]) => getCrossProduct(a, b)).reduce(addVectors);
  const trace = axisPairs.reduce((sum, [a, b]) => sum + getDotProduct(a, b), 0);
  const angleRadians = Math.atan2(getVectorLength(crossSum), trace - 1);
  // At 0 and 180 degrees crossSum vanishes, and each nonzero pair sum is a rotation axis.
  const [longestPairSum] = axisPairs
    .map(([a, b]) => addVectors(a, b))
    .sort((a, b) => getVectorLength(b) - getVectorLength(a));
  const axis = getVectorLength(crossSum) > 1e-6 ? crossSum : longestPairSum;
  return rotateBasis(from, normalizeVector(axis), angleRadians * fraction);
}

export function interpolateCameras(from: Camera, to: Camera, fraction: number): Camera {
  return {
    ...interpolateBasis(from, to, fraction),
    target: interpolateVectors(from.target, to.target, fraction),
    widthMm: from.widthMm + (to.widthMm - from.widthMm) * fraction,
    heightMm: from.heightMm + (to.heightMm - from.heightMm) * fraction,
  };
}
