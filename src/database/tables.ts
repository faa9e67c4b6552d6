import type { AnalysisRecord } from '@/domain/analysis/analysisRecord';
import type { Measurement } from '@/domain/measurement/measurement';
import type { MediaFile } from '@/domain/media/mediaFile';
import type { Patient } from '@/domain/patient/patient';

/** A table whose columns are named like the fields of `Entity`. */
export interface Table<Entity> {
  name: string;
  scalarColumns: (keyof Entity & string)[];
  jsonColumns: (keyof Entity & string)[];
}

export const PATIENTS: Table<Patient> = {
  name: 'patients',
  scalarColumns: [
    'id',
    'name',
    'chartNumber',
    'birthDate',
    'sex',
    'notes',
    'createdAt',
    'updatedAt',
  ],
  jsonColumns: [],
};

export const ANALYSES: Table<AnalysisRecord> = {
  name: 'analyses',
  scalarColumns: ['id', 'patientId', 'type', 'methodVersion', 'createdAt', 'updatedAt'],
  jsonColumns: ['inputs', 'results'],
};

export const MEDIA_FILES: Table<MediaFile> = {
  name: 'mediaFiles',
  scalarColumns: [
    'id',
    'patientId',
    'kind',
    'displayName',
    'path',
    'sizeBytes',
    'sliceCount',
    'status',
    'error',
    'importedAt',
    'updatedAt',
  ],
  jsonColumns: ['details'],
};

export const MEASUREMENTS: Table<Measurement> = {
  name: 'measurements',
  scalarColumns: [
    'id',
    'fileId',
    'label',
    'distanceMm',
    'plane',
    'fieldId',
    'createdAt',
    'updatedAt',
  ],
  jsonColumns: ['pointA', 'pointB'],
};
