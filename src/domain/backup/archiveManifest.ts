import { z } from 'zod';

import { ArchiveError } from './archiveError';
import { assertArchiveLimit } from './archiveLimits';
import { vector3Schema } from '../math/vector3Schema';
import { sumSizeBytes } from '../media/sumSizeBytes';
import { SEXES } from '../patient/patient';

export const ARCHIVE_FORMAT_VERSION = 1;
export const MANIFEST_ENTRY_NAME = 'arcada.json';

/** With the UUID of the media file, this is all that a restored path is built from. */
const STORED_FILE_NAME_PATTERN = /^[a-z][A-Za-z0-9]{0,63}\.[a-z]{1,8}$/;

/** A fixed precision lets timestamps compare as text. */
const timestampSchema = z.iso.datetime({ precision: 3 });
const jsonSchema = z.unknown().default(null);
const recordFields = { id: z.uuid(), updatedAt: timestampSchema };

/** Stops at the first invalid record. z.array describes each one, which can exhaust the memory. */
function createListSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .array(z.unknown())
    .refine((items) => items.every((item) => itemSchema.safeParse(item).success))
    .pipe(z.array(itemSchema));
}

const patientSchema = z.object({
  ...recordFields,
  name: z.string().trim().min(1),
  chartNumber: z.string().nullable(),
  birthDate: z.iso.date().nullable(),
  sex: z.enum(SEXES),
  notes: z.string().nullable(),
  createdAt: timestampSchema,
});

const analysisSchema = z.object({
  ...recordFields,
  type: z.string(),
  inputs: jsonSchema,
  results: jsonSchema,
  methodVersion: z.string(),
  createdAt: timestampSchema,
});

const measurementSchema = z.object({
  ...recordFields,
  label: z.string(),
  pointA: vector3Schema,
  pointB: vector3Schema,
  distanceMm: z.number().nonnegative(),
  plane: z.enum(['model', 'axial', 'coronal', 'sagittal']),
  fieldId: z.string().nullable(),
  createdAt: timestampSchema,
});

const mediaFileSchema = z.object({
  ...recordFields,
  kind: z.enum(['stl', 'dicom_series']),
  displayName: z.string(),
  sliceCount: z.int().nonnegative().nullable(),
  details: jsonSchema,
  importedAt: timestampSchema,
  /** The size in bytes of each file in the media directory. Empty when they are not included. */
  storedFiles: z.record(z.string().regex(STORED_FILE_NAME_PATTERN), z.int().nonnegative()),
  measurements: createListSchema(measurementSchema),
});

const manifestSchema = z
  .object({
    formatVersion: z.literal(ARCHIVE_FORMAT_VERSION),
    patient: patientSchema,
    analyses: createListSchema(analysisSchema),
    mediaFiles: createListSchema(mediaFileSchema),
  })
  .refine(({ analyses, mediaFiles }) => {
    const records = [
      ...analyses,
      ...mediaFiles,
      ...mediaFiles.flatMap((file) => file.measurements),
    ];
    return new Set(records.map(({ id }) => id)).size === records.length;
  }, 'Two records have the same id');

const newerVersionSchema = z.object({ formatVersion: z.int().gt(ARCHIVE_FORMAT_VERSION) });

export type ArchiveManifest = z.infer<typeof manifestSchema>;
export type ArchivedMediaFile = z.infer<typeof mediaFileSchema>;

export interface StoredFile {
  fileId: string;
  name: string;
  sizeBytes: number;
}

export function listStoredFiles(mediaFiles: ArchivedMediaFile[]): StoredFile[] {
  return mediaFiles.flatMap(({ id, storedFiles }) =>
    Object.entries(storedFiles).map(([name, sizeBytes]) => ({ fileId: id, name, sizeBytes })),
  );
}

export function getStoredSizeBytes(mediaFiles: ArchivedMediaFile[]): number {
  return sumSizeBytes(listStoredFiles(mediaFiles));
}

export function getEntryName({ fileId, name }: StoredFile): string {
  return `files/${fileId}/${name}`;
}

/** Validates `value` and drops the fields that the format does not have. */
export function parseArchiveManifest(value: unknown): ArchiveManifest {
  if (newerVersionSchema.safeParse(value).success) {
    throw new ArchiveError('newer_version', `formatVersion exceeds ${ARCHIVE_FORMAT_VERSION}`);
  }
  const { data: manifest, error } = manifestSchema.safeParse(value);
  if (error) throw new ArchiveError('damaged', `Invalid manifest: ${error.issues[0].message}`);
  assertArchiveLimit('storedSizeBytes', getStoredSizeBytes(manifest.mediaFiles));
  assertArchiveLimit('entryCount', listStoredFiles(manifest.mediaFiles).length + 1);
  return manifest;
}
