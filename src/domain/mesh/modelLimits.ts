import { ModelError } from './modelError';

/** 200 MiB, so that a file that any operating system lists as 200 MB is accepted. */
const MAX_STL_SIZE_BYTES = 200 * 2 ** 20;

/** Beyond this distance from the origin, float32 cannot resolve 0.1 mm. */
export const MAX_VERTEX_DISTANCE_MM = 1_000_000;

export function assertStlSize(sizeBytes: number): void {
  if (sizeBytes > MAX_STL_SIZE_BYTES) {
    throw new ModelError(
      'model_too_large',
      `STL sizeBytes ${sizeBytes} exceeds the limit ${MAX_STL_SIZE_BYTES}`,
    );
  }
}

/** Returns false for NaN and infinite coordinates too. */
export function isValidVertex(x: number, y: number, z: number): boolean {
  return x * x + y * y + z * z <= MAX_VERTEX_DISTANCE_MM * MAX_VERTEX_DISTANCE_MM;
}
