import {
  getDotProduct,
  getVectorLength,
  scaleVector,
  subtractVectors,
  type Vector3,
} from '@/domain/math/vector3';
import { toGridVector, type VolumeGrid } from '@/domain/volume/volumeGrid';

import { type Camera, getViewDirection } from '../camera/camera';

export interface ReconstructionSettings {
  mode: 'isosurface' | 'maximumIntensity';
  threshold: number;
  /** The part of the anatomy's depth that is removed from the near side, from 0 to 1. */
  cutFraction: number;
}

interface RayUniforms {
  rayStep: number[];
  cutT: number;
  depthRange: number[];
  /** Column-major. It maps millimeters in view space to grid units. */
  viewToGrid: number[];
}

const STEP_VOXELS = 0.7;
/** In voxels of the finest axis. It limits the step across thick slices, which can be unequal. */
const MAX_STEP_VOXELS = 2;
/** The shaders divide by each component of rayStep. */
const MIN_STEP_COMPONENT = 1e-7;
const NO_CUT_T = -1e9;

/** `cornersMm` enclose the anatomy, whose depth the cut and the depth cue span. */
export function getRayUniforms(
  grid: VolumeGrid,
  camera: Camera,
  cornersMm: Vector3[],
  cutFraction: number,
): RayUniforms {
  const direction = getViewDirection(camera);
  const stepMm = Math.min(
    STEP_VOXELS / getVectorLength(toGridVector(grid, direction)),
    MAX_STEP_VOXELS * Math.min(...grid.spacingMm),
  );
  const cornerTs = cornersMm.map(
    (cornerMm) => getDotProduct(subtractVectors(cornerMm, camera.target), direction) / stepMm,
  );
  const [nearT, farT] = [Math.min(...cornerTs), Math.max(...cornerTs)];
  const viewAxes = [camera.right, camera.up, scaleVector(direction, -1)];
  return {
    rayStep: toGridVector(grid, scaleVector(direction, stepMm)).map((component) =>
      Math.abs(component) < MIN_STEP_COMPONENT ? MIN_STEP_COMPONENT : component,
    ),
    cutT: cutFraction > 0 ? nearT + cutFraction * (farT - nearT) : NO_CUT_T,
    depthRange: [nearT, farT],
    viewToGrid: viewAxes.flatMap((axis) => toGridVector(grid, axis)),
  };
}
