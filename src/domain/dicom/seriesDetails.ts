import { z } from 'zod';

const countSchema = z.int().nonnegative();

/** The `details` of a MediaFile of kind "dicom_series". */
export const seriesDetailsSchema = z.object({
  version: z.literal(1),
  /** PatientName as the study has it, such as "Silva^Ana". */
  patientName: z.string().nullable(),
  patientBirthDate: z.iso.date().nullable(),
  studyDate: z.iso.date().nullable(),
  description: z.string().nullable(),
  modality: z.string().nullable(),
  /** Slices that the export contained but that could not be read. */
  damagedSliceCount: countSchema,
  gapCount: countSchema,
  /** Unsupported images of the same export. Counted on its largest series only. */
  skippedImageCount: countSchema,
  /** Whether the user reversed a series whose slice direction is unknown. */
  isFlipped: z.boolean(),
  /** Measurements made with the opposite flip. The restore that brings the files mirrors them. */
  pendingFlipMeasurementIds: z.array(z.uuid()).optional(),
});

export type SeriesDetails = z.infer<typeof seriesDetailsSchema>;
