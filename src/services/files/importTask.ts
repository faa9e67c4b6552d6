import type { SeriesDetails } from '@/domain/dicom/seriesDetails';
import type { MediaFile } from '@/domain/media/mediaFile';
import type { Patient } from '@/domain/patient/patient';

import type { ServiceContext } from '../ServiceContext';
import type { StudyStage } from '../studies/studyStage';
import type { ImportStaging } from '../unpacking/ImportStaging';

export type ImportStage = 'waiting' | 'listing' | 'copying' | 'unpacking' | 'meshing' | StudyStage;

export interface ImportCallbacks {
  /** Called after a media file record is added, changed or removed. */
  onRecordsChange(): void;
  onProgress(fileId: string, stage: ImportStage, fraction: number): void;
  /** Resolves to whether a model above LARGE_MODEL_SIZE_BYTES is imported. */
  confirmLargeModel(file: { name: string; sizeBytes: number }): Promise<boolean>;
  /** Resolves to whether a series with another name or birth date is attached to the patient. */
  confirmIdentity(details: SeriesDetails): Promise<boolean>;
}

/** What the imports of one selection share. */
export interface ImportRequest {
  context: ServiceContext;
  patient: Patient;
  callbacks: ImportCallbacks;
  importedAt: string;
}

/** One running import, shown as one row. */
export interface ImportTask extends ImportRequest {
  /** The saved record, with status "importing". */
  record: MediaFile;
  /** Its directory is deleted when the import ends. */
  staging: ImportStaging;
  signal: AbortSignal;
  /** Like ReportProgress, it yields to the UI and rejects after cancellation. */
  reportStage(stage: ImportStage, fraction: number): Promise<void>;
}

/** A complete media directory that has no ready record yet. */
export type StoredMedia = Pick<MediaFile, 'id' | 'kind' | 'displayName' | 'sliceCount' | 'details'>;
