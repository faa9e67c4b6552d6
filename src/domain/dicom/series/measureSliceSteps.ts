import type { PositionedSlice, SliceStack } from './sortSlices';
import { getDotProduct, subtractVectors, type Vector3 } from '../../math/vector3';
import { getSliceNormal } from '../seriesGeometry';
import type { SeriesManifest } from '../seriesManifest';

/** One absent slice doubles a step. */
const GAP_STEP_RATIO = 1.5;

interface SliceStep {
  distanceMm: number;
  /** In units of SliceThickness: a series can continue with thicker slices and lack none. */
  relativeDistance: number;
}

function getLowerMedian(values: number[]): number | undefined {
  return [...values].sort((a, b) => a - b)[(values.length - 1) >> 1];
}

function listSteps(slices: PositionedSlice[], normal: Vector3): SliceStep[] {
  return slices.slice(1).map((next, index) => {
    const previous = slices[index];
    const distanceMm = getDotProduct(subtractVectors(next.positionMm, previous.positionMm), normal);
    const thicknessMm = Math.max(
      previous.frame.sliceThicknessMm ?? 0,
      next.frame.sliceThicknessMm ?? 0,
    );
    return { distanceMm, relativeDistance: distanceMm / (thicknessMm || 1) };
  });
}

/** Finds the usual step of `stack`, and the gaps between those of its slices that are readable. */
export function measureSliceSteps(
  stack: SliceStack,
  readableSlices: PositionedSlice[],
): Pick<SeriesManifest, 'sliceSpacingMm' | 'gaps'> {
  const normal = getSliceNormal(stack.geometry);
  const steps = listSteps(stack.slices, normal);
  const usualDistanceMm = getLowerMedian(steps.map((step) => step.distanceMm));
  const usualRelativeDistance = getLowerMedian(steps.map((step) => step.relativeDistance)) ?? 1;
  return {
    sliceSpacingMm: usualDistanceMm ?? stack.slices[0].frame.sliceThicknessMm ?? 1,
    gaps: listSteps(readableSlices, normal).flatMap(
      ({ distanceMm, relativeDistance }, sliceIndex) =>
        relativeDistance > GAP_STEP_RATIO * usualRelativeDistance ? { sliceIndex, distanceMm } : [],
    ),
  };
}
