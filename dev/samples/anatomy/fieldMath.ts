import { clampValue } from '@/domain/math/clampValue';

// Shapes are approximate signed distance fields in millimeters, negative inside.

/** The union of two fields, with a fillet of about `radius`. */
export function getSmoothMin(a: number, b: number, radius: number): number {
  const overlap = Math.max(radius - Math.abs(a - b), 0);
  return Math.min(a, b) - (overlap * overlap) / (4 * radius);
}

/** The intersection of two fields, with an edge rounded by about `radius`. */
export function getSmoothMax(a: number, b: number, radius: number): number {
  return -getSmoothMin(-a, -b, radius);
}

/** Rises from 0 at `start` to 1 at `end`, with zero slope at both. */
export function getSmoothStep(start: number, end: number, value: number): number {
  const fraction = clampValue((value - start) / (end - start), 0, 1);
  return fraction * fraction * (3 - 2 * fraction);
}

/** A bell curve that is 1 at `value` 0 and 0 beyond `radius`. */
export function getFalloff(value: number, radius: number): number {
  return getSmoothStep(radius, 0, Math.abs(value));
}

export function interpolateLinear(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Equals Math.hypot, which is several times slower. */
export function getNorm(x: number, y: number, z = 0): number {
  return Math.sqrt(x * x + y * y + z * z);
}

/** Deterministic smooth noise from -1 to 1, with a wavelength of about 6 units. */
export function getNoise(x: number, y: number, z: number): number {
  const warp = Math.sin(0.71 * y + 0.43 * z - 0.29 * x);
  return (
    Math.sin(x + 0.37 * z + 1.9 * warp) * Math.sin(0.83 * y - 0.91 * z + 1.3 * Math.sin(0.53 * x))
  );
}

/** Returns the value from `minimum` to `maximum` at which `isBelowRoot` turns false. */
export function findRoot(
  minimum: number,
  maximum: number,
  isBelowRoot: (value: number) => boolean,
): number {
  let low = minimum;
  let high = maximum;
  while (high - low > 1e-6) {
    const middle = (low + high) / 2;
    if (isBelowRoot(middle)) low = middle;
    else high = middle;
  }
  return low;
}
