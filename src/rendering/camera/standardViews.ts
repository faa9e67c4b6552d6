import { getDotProduct, scaleVector, type Vector3 } from '@/domain/math/vector3';

import type { CameraBasis } from './camera';

/** The patient's directions as right-handed unit vectors in world coordinates. */
export interface PatientAxes {
  left: Vector3;
  posterior: Vector3;
  superior: Vector3;
}

const PATIENT_DIRECTIONS = [
  'left',
  'right',
  'posterior',
  'anterior',
  'superior',
  'inferior',
] as const;

type PatientDirection = (typeof PATIENT_DIRECTIONS)[number];

/** Named after the side of the patient that faces the viewer. */
export type StandardView = 'front' | 'right' | 'left' | 'top' | 'bottom';

const SCREEN_DIRECTIONS: Record<StandardView, Record<keyof CameraBasis, PatientDirection>> = {
  front: { right: 'left', up: 'superior' },
  right: { right: 'anterior', up: 'superior' },
  left: { right: 'posterior', up: 'superior' },
  top: { right: 'left', up: 'posterior' },
  bottom: { right: 'left', up: 'anterior' },
};

const MIN_DIRECTION_COSINE = Math.cos((40 * Math.PI) / 180);

function getDirectionVectors(axes: PatientAxes): Record<PatientDirection, Vector3> {
  return {
    ...axes,
    right: scaleVector(axes.left, -1),
    anterior: scaleVector(axes.posterior, -1),
    inferior: scaleVector(axes.superior, -1),
  };
}

export function getStandardBasis(axes: PatientAxes, view: StandardView): CameraBasis {
  const vectors = getDirectionVectors(axes);
  const { right, up } = SCREEN_DIRECTIONS[view];
  return { right: vectors[right], up: vectors[up] };
}

/** Returns the patient direction within 40 degrees of the unit `vector`, if there is one. */
export function findPatientDirection(
  axes: PatientAxes,
  vector: Vector3,
): PatientDirection | undefined {
  const vectors = getDirectionVectors(axes);
  return PATIENT_DIRECTIONS.find(
    (direction) => getDotProduct(vectors[direction], vector) > MIN_DIRECTION_COSINE,
  );
}
