import type { AnalysisRecord } from '@/domain/analysis/analysisRecord';
import type { Measurement } from '@/domain/measurement/measurement';
import type { MediaFile, MediaStatus } from '@/domain/media/mediaFile';
import type { Patient, PatientListItem } from '@/domain/patient/patient';

export interface PatientQuery {
  searchText: string;
  offset: number;
  limit: number;
}

export interface RecordBatch {
  patients?: Patient[];
  analyses?: AnalysisRecord[];
  mediaFiles?: MediaFile[];
  measurements?: Measurement[];
}

export interface Repository {
  /**
   * Inserts or updates each record by id, in one transaction. Rejects when a record's parent does
   * not exist, and with DuplicateChartNumberError when another patient has the chart number.
   */
  saveRecords(batch: RecordBatch): Promise<void>;

  /** Most recent activity first. */
  listPatients(query: PatientQuery): Promise<PatientListItem[]>;
  countPatients(): Promise<number>;
  getPatient(patientId: string): Promise<Patient | null>;
  findPatientByChartNumber(chartNumber: string): Promise<Patient | null>;
  /** Cascades to the patient's analyses, media files and measurements. */
  deletePatient(patientId: string): Promise<void>;

  /** Newest `createdAt` first. */
  listAnalyses(patientId: string): Promise<AnalysisRecord[]>;
  getAnalysis(analysisId: string): Promise<AnalysisRecord | null>;
  deleteAnalysis(analysisId: string): Promise<void>;

  /** Newest `importedAt` first, then largest `sliceCount` and `sizeBytes` first. */
  listMediaFiles(patientId: string): Promise<MediaFile[]>;
  listAllMediaFiles(status?: MediaStatus): Promise<MediaFile[]>;
  /** Returns the `fileIds` that have no record with status "ready". */
  excludeReadyFileIds(fileIds: string[]): Promise<string[]>;
  getMediaFile(fileId: string): Promise<MediaFile | null>;
  /** Cascades to the file's measurements. */
  deleteMediaFile(fileId: string): Promise<void>;
  /** The sum of `sizeBytes` over all media files. */
  getStorageUsedBytes(): Promise<number>;

  /** Oldest `createdAt` first. */
  listMeasurements(fileId: string): Promise<Measurement[]>;
  deleteMeasurement(measurementId: string): Promise<void>;

  /** Deletes every record, and leaves no copy in free pages or in a journal. */
  deleteAllRecords(): Promise<void>;
}

/** The database was written by a later release. It is left untouched. */
export class NewerDatabaseError extends Error {
  constructor(schemaVersion: number, supportedVersion: number) {
    super(`Database schemaVersion ${schemaVersion} exceeds supportedVersion ${supportedVersion}`);
    this.name = 'NewerDatabaseError';
  }
}
