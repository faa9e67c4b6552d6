import { createSerialQueue } from '@/domain/task/createSerialQueue';
import type { Repository } from '@/interfaces/Repository';

import { migrateDatabase, MIGRATIONS } from './migrateDatabase';
import { selectPatientByChartNumber, selectPatientPage } from './patientStatements';
import { saveRecordBatch } from './saveRecordBatch';
import { selectNumber, type SqlConnection } from './SqlConnection';
import { ANALYSES, MEASUREMENTS, MEDIA_FILES, PATIENTS } from './tables';
import { deleteRecordById, selectRecordById, selectRecords } from './tableStatements';

export const DATABASE_FILE_NAME = 'arcada.db';

const ANALYSES_OF_PATIENT = 'WHERE patientId = ? ORDER BY createdAt DESC, id';
const MEDIA_FILES_OF_PATIENT =
  'WHERE patientId = ? ORDER BY importedAt DESC, sliceCount DESC, sizeBytes DESC, id';
const MEDIA_FILES_BY_STATUS = 'WHERE status = coalesce(?, status)';
const MEASUREMENTS_OF_FILE = 'WHERE fileId = ? ORDER BY createdAt, id';

async function excludeReadyFileIds(
  connection: SqlConnection,
  fileIds: string[],
): Promise<string[]> {
  const rows = await connection.getAllAsync<{ value: string }>(
    `SELECT value FROM json_each(?)
     WHERE NOT EXISTS (SELECT 1 FROM mediaFiles WHERE mediaFiles.id = value AND status = 'ready')`,
    [JSON.stringify(fileIds)],
  );
  return rows.map(({ value }) => value);
}

function createRepository(connection: SqlConnection): Repository {
  // withTransactionAsync does not isolate concurrent statements, so reads and writes are queued.
  const enqueue = createSerialQueue();
  return {
    saveRecords: (batch) => enqueue(() => saveRecordBatch(connection, batch)),

    listPatients: (query) => enqueue(() => selectPatientPage(connection, query)),
    countPatients: () => enqueue(() => selectNumber(connection, 'SELECT count(*) FROM patients')),
    getPatient: (id) => enqueue(() => selectRecordById(connection, PATIENTS, id)),
    findPatientByChartNumber: (chartNumber) =>
      enqueue(() => selectPatientByChartNumber(connection, chartNumber)),
    deletePatient: (id) => enqueue(() => deleteRecordById(connection, PATIENTS, id)),

    listAnalyses: (patientId) =>
      enqueue(() => selectRecords(connection, ANALYSES, ANALYSES_OF_PATIENT, [patientId])),
    getAnalysis: (id) => enqueue(() => selectRecordById(connection, ANALYSES, id)),
    deleteAnalysis: (id) => enqueue(() => deleteRecordById(connection, ANALYSES, id)),

    listMediaFiles: (patientId) =>
      enqueue(() => selectRecords(connection, MEDIA_FILES, MEDIA_FILES_OF_PATIENT, [patientId])),
    listAllMediaFiles: (status) =>
      enqueue(() =>
        selectRecords(connection, MEDIA_FILES, MEDIA_FILES_BY_STATUS, [status ?? null]),
      ),
    excludeReadyFileIds: (ids) => enqueue(() => excludeReadyFileIds(connection, ids)),
    getMediaFile: (id) => enqueue(() => selectRecordById(connection, MEDIA_FILES, id)),
    deleteMediaFile: (id) => enqueue(() => deleteRecordById(connection, MEDIA_FILES, id)),
    getStorageUsedBytes: () =>
      enqueue(() => selectNumber(connection, 'SELECT total(sizeBytes) FROM mediaFiles')),

    listMeasurements: (fileId) =>
      enqueue(() => selectRecords(connection, MEASUREMENTS, MEASUREMENTS_OF_FILE, [fileId])),
    deleteMeasurement: (id) => enqueue(() => deleteRecordById(connection, MEASUREMENTS, id)),

    deleteAllRecords: () => enqueue(() => connection.execAsync('DELETE FROM patients; VACUUM')),
  };
}

/** Configures and migrates `connection`. On failure it closes the connection and keeps the file. */
export async function openSqliteRepository(connection: SqlConnection): Promise<Repository> {
  try {
    // The default rollback journal is kept: unlike a write-ahead log, it is deleted at each
    // commit, so it retains no deleted record.
    await connection.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
    await migrateDatabase(connection, MIGRATIONS);
    return createRepository(connection);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
}
