import type { SliceStack } from './sortSlices';
import { getDotProduct, subtractVectors } from '../../math/vector3';
import { getSliceNormal } from '../seriesGeometry';
import type { SeriesManifest } from '../seriesManifest';

/** One absent slice doubles a step. */
const GAP_STEP_RATIO = 1.5;

function getLowerMedian(values: number[]): number {
  return [...values].sort((a, b) => a - b)[(values.length - 1) >> 1];
}

/**
 * Finds the usual step and the gaps. Steps are compared relative to SliceThickness, because a
 * series can continue with thicker slices and a larger step without lacking any.
 */
export function measureSliceSteps({
  geometry,
  slices,
}: SliceStack): Pick<SeriesManifest, 'sliceSpacingMm' | 'gaps'> {
  const normal = getSliceNormal(geometry);
  const steps = slices.slice(1).map((next, sliceIndex) => {
    const previous = slices[sliceIndex];
    const distanceMm = getDotProduct(subtractVectors(next.positionMm, previous.positionMm), normal);
    const thicknessMm = Math.max(
      previous.frame.sliceThicknessMm ?? 0,
      next.frame.sliceThicknessMm ?? 0,
    );
    return { sliceIndex, distanceMm, relativeStep: distanceMm / (thicknessMm || 1) };
  });
  const maxRelativeStep = GAP_STEP_RATIO * getLowerMedian(steps.map((step) => step.relativeStep));
  return {
    sliceSpacingMm:
      getLowerMedian(steps.map((step) => step.distanceMm)) ||
      (slices[0].frame.sliceThicknessMm ?? 1),
    gaps: steps
      .filter(({ relativeStep }) => relativeStep > maxRelativeStep)
      .map(({ sliceIndex, distanceMm }) => ({ sliceIndex, distanceMm })),
  };
}
