import { z } from 'zod';

import { MAX_FRAME_SIDE } from './studyLimits';
import { vector3Schema } from '../math/vector3Schema';

const readonlyVectorSchema = vector3Schema.readonly();
const indexSchema = z.int().nonnegative();
const frameSideSchema = z.int().min(1).max(MAX_FRAME_SIDE);
const lengthSchema = z.number().positive();

const storedSliceSchema = z.object({
  /** The LPS position of the center of the voxel in row 0, column 0. */
  positionMm: readonlyVectorSchema,
  /** value = stored value * rescaleSlope + rescaleIntercept */
  rescaleSlope: z.number(),
  rescaleIntercept: z.number(),
  /** The index of the frame in its original file. */
  frameIndex: indexSchema,
  /** The file in the series' directory that has the pixels, and where they start. */
  fileName: z.string().regex(/^\w+\.\w+$/),
  byteOffset: indexSchema,
});

export const seriesManifestSchema = z.object({
  version: z.literal(1),
  columnCount: frameSideSchema,
  rowCount: frameSideSchema,
  /** Rows run top to bottom with no padding. gray16 is little endian; rgb8 is interleaved. */
  pixelFormat: z.enum(['gray16', 'gray8', 'rgb8']),
  /** The stored value is the low bitsStored bits of a sample, in two's complement if isSigned. */
  bitsStored: z.int().min(1).max(16),
  isSigned: z.boolean(),
  /** MONOCHROME1: the lowest value is displayed as white. */
  isInverted: z.boolean(),
  /** The distance between adjacent columns. */
  columnSpacingMm: lengthSchema,
  rowSpacingMm: lengthSchema,
  /** Where the in-plane spacing applies. With "missing" it is 1 mm. */
  calibration: z.enum(['patient', 'detector', 'missing']),
  /** The LPS unit vector along a row, in which the column index increases. */
  rowDirection: readonlyVectorSchema,
  columnDirection: readonlyVectorSchema,
  /** If false, the directions are assumed to be axial. */
  hasOrientation: z.boolean(),
  /** The median step along the normal. Distances come from each slice's positionMm. */
  sliceSpacingMm: lengthSchema,
  /** If true, the slices are assumed to be 1 mm apart. */
  isSliceSpacingMissing: z.boolean(),
  /** If true, the slices have no positions of their own, and their order may be reversed. */
  isDirectionUnknown: z.boolean(),
  /** Slices are absent in the distanceMm between slice sliceIndex and the next. */
  gaps: z.array(z.object({ sliceIndex: indexSchema, distanceMm: lengthSchema })),
  defaultWindow: z.object({ center: z.number(), width: lengthSchema }),
  /** The extremes of a sample of the rescaled values. Single voxels can lie outside. */
  valueRange: z.object({ minimum: z.number(), maximum: z.number() }),
  /** Ascending along the normal. */
  slices: z.array(storedSliceSchema).min(1),
});

export type SeriesManifest = z.infer<typeof seriesManifestSchema>;
export type StoredSlice = z.infer<typeof storedSliceSchema>;
export type ValueWindow = SeriesManifest['defaultWindow'];
