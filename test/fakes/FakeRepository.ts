import type { AnalysisRecord } from '@/domain/analysis/analysisRecord';
import type { Measurement } from '@/domain/measurement/measurement';
import type { MediaFile, MediaStatus } from '@/domain/media/mediaFile';
import { DuplicateChartNumberError, getChartNumberKey } from '@/domain/patient/chartNumber';
import type { Patient } from '@/domain/patient/patient';
import { getSearchableText, getSearchTerms } from '@/domain/patient/patientSearch';
import type { PatientQuery, RecordBatch, Repository } from '@/interfaces/Repository';

interface Tables {
  patients: Record<string, Patient>;
  analyses: Record<string, AnalysisRecord>;
  mediaFiles: Record<string, MediaFile>;
  measurements: Record<string, Measurement>;
  lastActivityAt: Record<string, string>;
}

const createTables = (): Tables => ({
  patients: {},
  analyses: {},
  mediaFiles: {},
  measurements: {},
  lastActivityAt: {},
});

const cloneJson = <Value>(value: Value): Value => JSON.parse(JSON.stringify(value));

const compareText = (a: string, b: string) => Number(a > b) - Number(a < b);

function findByChartNumber(tables: Tables, chartNumber: string) {
  const key = getChartNumberKey(chartNumber);
  return Object.values(tables.patients).find(
    (patient) => patient.chartNumber !== null && getChartNumberKey(patient.chartNumber) === key,
  );
}

function recordActivity(tables: Tables, patientId: string, updatedAt: string) {
  if (!tables.patients[patientId]) throw new Error(`No parent record for patientId ${patientId}`);
  if (updatedAt > (tables.lastActivityAt[patientId] ?? ''))
    tables.lastActivityAt[patientId] = updatedAt;
}

export class FakeRepository implements Repository {
  private tables = createTables();

  async saveRecords(batch: RecordBatch) {
    const { patients = [], analyses = [], mediaFiles = [], measurements = [] } = cloneJson(batch);
    const tables = cloneJson(this.tables);
    for (const patient of patients) {
      const existingPatient = patient.chartNumber && findByChartNumber(tables, patient.chartNumber);
      if (existingPatient && existingPatient.id !== patient.id) {
        throw new DuplicateChartNumberError(existingPatient.id);
      }
      tables.patients[patient.id] = patient;
      recordActivity(tables, patient.id, patient.updatedAt);
    }
    for (const analysis of analyses) {
      tables.analyses[analysis.id] = analysis;
      recordActivity(tables, analysis.patientId, analysis.updatedAt);
    }
    for (const mediaFile of mediaFiles) {
      tables.mediaFiles[mediaFile.id] = mediaFile;
      recordActivity(tables, mediaFile.patientId, mediaFile.updatedAt);
    }
    for (const measurement of measurements) {
      tables.measurements[measurement.id] = measurement;
      recordActivity(
        tables,
        tables.mediaFiles[measurement.fileId]?.patientId,
        measurement.updatedAt,
      );
    }
    this.tables = tables;
  }

  async listPatients({ searchText, offset, limit }: PatientQuery) {
    const terms = getSearchTerms(searchText);
    return Object.values(this.tables.patients)
      .filter((patient) => terms.every((term) => getSearchableText(patient).includes(term)))
      .map((patient) => ({ ...patient, lastActivityAt: this.tables.lastActivityAt[patient.id] }))
      .sort((a, b) => compareText(b.lastActivityAt, a.lastActivityAt) || compareText(a.id, b.id))
      .slice(offset, offset + limit);
  }

  async countPatients() {
    return Object.keys(this.tables.patients).length;
  }

  async getPatient(patientId: string): Promise<Patient | null> {
    return this.tables.patients[patientId] ?? null;
  }

  async findPatientByChartNumber(chartNumber: string) {
    return findByChartNumber(this.tables, chartNumber) ?? null;
  }

  async deletePatient(patientId: string) {
    for (const { id } of await this.listAnalyses(patientId)) await this.deleteAnalysis(id);
    for (const { id } of await this.listMediaFiles(patientId)) await this.deleteMediaFile(id);
    delete this.tables.patients[patientId];
    delete this.tables.lastActivityAt[patientId];
  }

  async listAnalyses(patientId: string) {
    return Object.values(this.tables.analyses)
      .filter((analysis) => analysis.patientId === patientId)
      .sort((a, b) => compareText(b.createdAt, a.createdAt) || compareText(a.id, b.id));
  }

  async getAnalysis(analysisId: string): Promise<AnalysisRecord | null> {
    return this.tables.analyses[analysisId] ?? null;
  }

  async deleteAnalysis(analysisId: string) {
    delete this.tables.analyses[analysisId];
  }

  async listMediaFiles(patientId: string) {
    return Object.values(this.tables.mediaFiles)
      .filter((mediaFile) => mediaFile.patientId === patientId)
      .sort(
        (a, b) =>
          compareText(b.importedAt, a.importedAt) ||
          (b.sliceCount ?? 0) - (a.sliceCount ?? 0) ||
          b.sizeBytes - a.sizeBytes ||
          compareText(a.id, b.id),
      );
  }

  async listAllMediaFiles(status?: MediaStatus) {
    return Object.values(this.tables.mediaFiles).filter(
      (file) => !status || file.status === status,
    );
  }

  async excludeReadyFileIds(fileIds: string[]) {
    return fileIds.filter((fileId) => this.tables.mediaFiles[fileId]?.status !== 'ready');
  }

  async getMediaFile(fileId: string): Promise<MediaFile | null> {
    return this.tables.mediaFiles[fileId] ?? null;
  }

  async deleteMediaFile(fileId: string) {
    for (const { id } of await this.listMeasurements(fileId)) await this.deleteMeasurement(id);
    delete this.tables.mediaFiles[fileId];
  }

  async getStorageUsedBytes() {
    return Object.values(this.tables.mediaFiles).reduce((sum, file) => sum + file.sizeBytes, 0);
  }

  async listMeasurements(fileId: string) {
    return Object.values(this.tables.measurements)
      .filter((measurement) => measurement.fileId === fileId)
      .sort((a, b) => compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id));
  }

  async deleteMeasurement(measurementId: string) {
    delete this.tables.measurements[measurementId];
  }

  async deleteAllRecords() {
    this.tables = createTables();
  }
}
