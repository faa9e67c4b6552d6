type MediaKind = 'stl' | 'dicom_series';
export type MediaStatus = 'importing' | 'ready' | 'failed';

export interface MediaFile {
  id: string;
  patientId: string;
  kind: MediaKind;
  displayName: string;
  /** The directory that holds all of this entry's files, relative to the FileStore root. */
  path: string;
  /** The total size of the files under `path`. */
  sizeBytes: number;
  sliceCount: number | null;
  status: MediaStatus;
  /** The error code when `status` is "failed". Never translated text. */
  error: string | null;
  /** JSON specific to `kind`, such as a model's arch. The code for that kind validates it. */
  details: unknown;
  importedAt: string;
  updatedAt: string;
}

export const MEDIA_ROOT_DIRECTORY = 'media';

export function getMediaDirectory(fileId: string): string {
  return `${MEDIA_ROOT_DIRECTORY}/${fileId}`;
}
