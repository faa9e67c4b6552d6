import { getSmoothStep, interpolateLinear } from '../anatomy/fieldMath';

/** Replaces `value` with `tissueValue` where `distance` is negative, with a blurred boundary. */
export function applyTissue(
  value: number,
  tissueValue: number,
  distance: number,
  blurMm = 0.5,
): number {
  if (distance >= blurMm) return value;
  return interpolateLinear(value, tissueValue, getSmoothStep(blurMm, -blurMm, distance));
}

/** Deterministic white noise from -1 to 1. */
export function getWhiteNoise(sampleIndex: number): number {
  const hash = Math.imul(sampleIndex, 0x9e3779b1);
  return Math.imul(hash ^ (hash >>> 15), 0x85ebca6b) / 2 ** 31;
}
