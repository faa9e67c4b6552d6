import { z } from 'zod';

import { ARCHES } from '../dentition/arch';
import { getDotProduct, getVectorLength } from '../math/vector3';
import { vector3Schema } from '../math/vector3Schema';

const DIRECTION_TOLERANCE = 0.001;

const unitVectorSchema = vector3Schema
  .readonly()
  .refine((vector) => Math.abs(getVectorLength(vector) - 1) < DIRECTION_TOLERANCE);

const orientationSchema = z
  .object({
    /** Where the cusps point, in the file's coordinates. */
    occlusalDirection: unitVectorSchema,
    /** From the molars toward the incisors, in the file's coordinates. */
    anteriorDirection: unitVectorSchema,
  })
  .refine(
    ({ occlusalDirection, anteriorDirection }) =>
      Math.abs(getDotProduct(occlusalDirection, anteriorDirection)) < DIRECTION_TOLERANCE,
  );

/** The `details` of a MediaFile whose kind is "stl". */
export const modelDetailsSchema = z.object({
  version: z.literal(1),
  triangleCount: z.int().positive(),
  arch: z.enum(ARCHES).nullable(),
  /** Null when the mesh is not recognized as a dental arch. */
  orientation: orientationSchema.nullable(),
});

export type ModelOrientation = z.infer<typeof orientationSchema>;
export type ModelDetails = z.infer<typeof modelDetailsSchema>;
