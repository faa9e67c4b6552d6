import { randomUUID } from 'node:crypto';

import type { AnalysisRecord } from '@/domain/analysis/analysisRecord';
import type { Measurement } from '@/domain/measurement/measurement';
import { getMediaDirectory, type MediaFile } from '@/domain/media/mediaFile';
import type { Patient } from '@/domain/patient/patient';

const TIMESTAMP = '2026-03-02T12:00:00.000Z';

export function buildPatient(overrides: Partial<Patient> = {}): Patient {
  return {
    id: randomUUID(),
    name: 'Ana Souza',
    chartNumber: null,
    birthDate: null,
    sex: 'unspecified',
    notes: null,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildAnalysisRecord(
  patientId: string,
  overrides: Partial<AnalysisRecord> = {},
): AnalysisRecord {
  return {
    id: randomUUID(),
    patientId,
    type: 'bolton',
    inputs: {},
    results: {},
    methodVersion: '1',
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildMediaFile(patientId: string, overrides: Partial<MediaFile> = {}): MediaFile {
  const id = overrides.id ?? randomUUID();
  return {
    id,
    patientId,
    kind: 'stl',
    displayName: 'Upper.stl',
    path: getMediaDirectory(id),
    sizeBytes: 0,
    sliceCount: null,
    status: 'ready',
    error: null,
    details: null,
    importedAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildMeasurement(
  fileId: string,
  overrides: Partial<Measurement> = {},
): Measurement {
  return {
    id: randomUUID(),
    fileId,
    label: 'Intercanine',
    pointA: [0, 0, 0],
    pointB: [3, 4, 0],
    distanceMm: 5,
    plane: 'model',
    fieldId: null,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}
