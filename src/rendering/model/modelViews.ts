import {
  getCrossProduct,
  getMidpoint,
  getVectorLength,
  scaleVector,
  subtractVectors,
} from '@/domain/math/vector3';
import type { Measurement } from '@/domain/measurement/measurement';
import type { Mesh } from '@/domain/mesh/mesh';
import type { ModelDetails, ModelOrientation } from '@/domain/mesh/modelDetails';
import { isPositionVisible } from '@/domain/scan/isPositionVisible';
import { sampleVertices } from '@/domain/scan/sampleVertices';
import { getLeftDirection } from '@/domain/scan/scanOrientation';

import { type Camera, type CameraBasis, getViewDirection } from '../camera/camera';
import { fitCamera } from '../camera/fitCamera';
import { getStandardBasis, type PatientAxes } from '../camera/standardViews';

export const MODEL_VIEWS = ['occlusal', 'right', 'front', 'left'] as const;
export type ModelView = (typeof MODEL_VIEWS)[number];

export type ModelPose = Pick<ModelDetails, 'arch' | 'orientation'>;

const FILE_ORIENTATION: ModelOrientation = {
  occlusalDirection: [0, 0, 1],
  anteriorDirection: [0, 1, 0],
};

const MARGIN_FACTOR = 1.24;
const MEASUREMENT_MARGIN_MM = 30;

/** An unknown orientation is taken from the file's axes, and an unknown arch as upper. */
function getAssumedAxes(pose: ModelPose): PatientAxes {
  const orientation = pose.orientation ?? FILE_ORIENTATION;
  const arch = pose.arch ?? 'upper';
  return {
    left: getLeftDirection(orientation, arch),
    posterior: scaleVector(orientation.anteriorDirection, -1),
    superior: scaleVector(orientation.occlusalDirection, arch === 'upper' ? -1 : 1),
  };
}

/** Returns null unless both the arch and the orientation are known. */
export function getKnownAxes(pose: ModelPose): PatientAxes | null {
  return pose.arch && pose.orientation ? getAssumedAxes(pose) : null;
}

export function getModelBasis(pose: ModelPose, view: ModelView): CameraBasis {
  const occlusalView = pose.arch === 'lower' ? 'top' : 'bottom';
  return getStandardBasis(getAssumedAxes(pose), view === 'occlusal' ? occlusalView : view);
}

export function getModelCamera(
  meshes: Pick<Mesh, 'positions'>[],
  pose: ModelPose,
  view: ModelView,
): Camera {
  return fitCamera(getModelBasis(pose, view), meshes.flatMap(sampleVertices), MARGIN_FACTOR);
}

/** Centers a measurement, in the first standard view that shows both points and most of its length. */
export function getMeasurementCamera(
  meshes: Mesh[],
  pose: ModelPose,
  { pointA, pointB, distanceMm }: Measurement,
): Camera {
  const bases = MODEL_VIEWS.map((view) => getModelBasis(pose, view));
  const basis = bases.find((candidate) => {
    const direction = getViewDirection(candidate);
    const projectedMm = getVectorLength(
      getCrossProduct(subtractVectors(pointB, pointA), direction),
    );
    return (
      projectedMm > distanceMm * Math.SQRT1_2 &&
      [pointA, pointB].every((position) => isPositionVisible(meshes, position, direction))
    );
  });
  const spanMm = distanceMm + MEASUREMENT_MARGIN_MM;
  return {
    ...(basis ?? bases[0]),
    target: getMidpoint(pointA, pointB),
    widthMm: spanMm,
    heightMm: spanMm,
  };
}
