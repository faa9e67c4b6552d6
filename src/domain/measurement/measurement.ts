import { roundDecimal } from '../math/rounding';
import { getDistance, type Vector3 } from '../math/vector3';

export type MeasurementPlane = 'model' | 'axial' | 'coronal' | 'sagittal';

export interface Measurement {
  id: string;
  fileId: string;
  label: string;
  /** In millimeters: file coordinates on a model, patient (LPS) coordinates on a series. */
  pointA: Vector3;
  pointB: Vector3;
  distanceMm: number;
  plane: MeasurementPlane;
  /** The analysis input (a tooth or a space) that was measured, or null for a free measurement. */
  fieldId: string | null;
  createdAt: string;
  updatedAt: string;
}

export function calculateDistanceMm(pointA: Vector3, pointB: Vector3): number {
  return roundDecimal(getDistance(pointA, pointB), 1);
}
