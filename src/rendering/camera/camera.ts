import {
  addVectors,
  getCrossProduct,
  getDotProduct,
  scaleVector,
  subtractVectors,
  type Vector3,
} from '@/domain/math/vector3';

/** In layout points from the viewport's top left corner. */
export interface ScreenPoint {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The perpendicular unit vectors, in world coordinates, that point right and up on the screen. */
export interface CameraBasis {
  right: Vector3;
  up: Vector3;
}

/** An orthographic camera. It shows at least `widthMm` by `heightMm`, centered on `target`. */
export interface Camera extends CameraBasis {
  target: Vector3;
  widthMm: number;
  heightMm: number;
}

export interface Viewport {
  camera: Camera;
  size: Size;
}

/** It is derived from the basis, so no camera can show a mirror image. */
export function getViewDirection({ right, up }: CameraBasis): Vector3 {
  return getCrossProduct(up, right);
}

export function getMmPerPoint({ camera, size }: Viewport): number {
  return Math.max(camera.widthMm / size.width, camera.heightMm / size.height);
}

export function getScreenCenter({ width, height }: Size): ScreenPoint {
  return { x: width / 2, y: height / 2 };
}

export function getScreenDistance(a: ScreenPoint, b: ScreenPoint): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

export function projectPoint(viewport: Viewport, position: Vector3): ScreenPoint {
  const { camera, size } = viewport;
  const offset = scaleVector(subtractVectors(position, camera.target), 1 / getMmPerPoint(viewport));
  return {
    x: size.width / 2 + getDotProduct(offset, camera.right),
    y: size.height / 2 - getDotProduct(offset, camera.up),
  };
}

/** Returns the world position under `point`, in the plane through the camera's target. */
export function unprojectPoint(viewport: Viewport, point: ScreenPoint): Vector3 {
  const { camera, size } = viewport;
  const offset = addVectors(
    scaleVector(camera.right, point.x - size.width / 2),
    scaleVector(camera.up, size.height / 2 - point.y),
  );
  return addVectors(camera.target, scaleVector(offset, getMmPerPoint(viewport)));
}
