import assert from 'node:assert/strict';

import { z } from 'zod';

import { getDotProduct, normalizeVector } from '@/domain/math/vector3';
import { vector3Schema } from '@/domain/math/vector3Schema';
import type { MediaFile } from '@/domain/media/mediaFile';
import { intersectMesh } from '@/domain/mesh/intersectMesh';
import { modelDetailsSchema } from '@/domain/mesh/modelDetails';
import { loadModel } from '@/services/models/loadModel';
import type { ServiceContext } from '@/services/ServiceContext';

import { assertClose } from './assertClose';

const BOUNDS_TOLERANCE_MM = 0.001;
const HIT_TOLERANCE_MM = 0.01;
const DIRECTION_TOLERANCE_DEGREES = 25;

const modelCaseSchema = z
  .object({
    triangleCount: z.number(),
    boundsMinMm: vector3Schema,
    boundsMaxMm: vector3Schema,
    rays: z.array(
      z.object({ origin: vector3Schema, direction: vector3Schema, hitMm: vector3Schema }),
    ),
    occlusalDirection: vector3Schema,
    anteriorDirection: vector3Schema,
  })
  .partial();

/** Loads `mediaFile` as the model viewer does, and throws at the first mismatch with `testCase`. */
export async function checkModelCase(
  { fileStore }: ServiceContext,
  mediaFile: MediaFile,
  testCase: unknown,
): Promise<void> {
  const expected = modelCaseSchema.parse(testCase);
  const mesh = await loadModel(fileStore, mediaFile, async () => {});
  assertClose('triangleCount', mesh.indices.length / 3, expected.triangleCount, 0);
  assertClose('boundsMinMm', mesh.bounds.min, expected.boundsMinMm, BOUNDS_TOLERANCE_MM);
  assertClose('boundsMaxMm', mesh.bounds.max, expected.boundsMaxMm, BOUNDS_TOLERANCE_MM);
  expected.rays?.forEach(({ origin, direction, hitMm }, index) => {
    const hit = intersectMesh(mesh, origin, normalizeVector(direction));
    assertClose(`rays[${index}].hitMm`, hit?.point, hitMm, HIT_TOLERANCE_MM);
  });

  const { orientation } = modelDetailsSchema.parse(mediaFile.details);
  const minimumCosine = Math.cos((DIRECTION_TOLERANCE_DEGREES * Math.PI) / 180);
  for (const name of ['occlusalDirection', 'anteriorDirection'] as const) {
    if (!expected[name]) continue;
    const actual = orientation?.[name];
    assert.ok(
      actual && getDotProduct(actual, normalizeVector(expected[name])) >= minimumCosine,
      `${name} is ${actual}, expected ${expected[name]} within ${DIRECTION_TOLERANCE_DEGREES} degrees`,
    );
  }
}
