import type { RecordBatch } from '@/interfaces/Repository';

import { upsertPatient } from './patientStatements';
import type { SqlConnection } from './SqlConnection';
import { ANALYSES, MEASUREMENTS, MEDIA_FILES } from './tables';
import { upsertRecord } from './tableStatements';

const UPDATE_ACTIVITY = 'UPDATE patients SET lastActivityAt = max(lastActivityAt, ?)';
const UPDATE_ACTIVITY_BY_PATIENT_ID = `${UPDATE_ACTIVITY} WHERE id = ?`;
const UPDATE_ACTIVITY_BY_FILE_ID = `${UPDATE_ACTIVITY} WHERE id = (SELECT patientId FROM mediaFiles WHERE id = ?)`;

export function saveRecordBatch(
  connection: SqlConnection,
  { patients = [], analyses = [], mediaFiles = [], measurements = [] }: RecordBatch,
): Promise<void> {
  return connection.withTransactionAsync(async () => {
    for (const patient of patients) {
      await upsertPatient(connection, patient);
      await connection.runAsync(UPDATE_ACTIVITY_BY_PATIENT_ID, [patient.updatedAt, patient.id]);
    }
    for (const analysis of analyses) await upsertRecord(connection, ANALYSES, analysis);
    for (const mediaFile of mediaFiles) await upsertRecord(connection, MEDIA_FILES, mediaFile);
    for (const { updatedAt, patientId } of [...analyses, ...mediaFiles]) {
      await connection.runAsync(UPDATE_ACTIVITY_BY_PATIENT_ID, [updatedAt, patientId]);
    }
    for (const measurement of measurements) {
      await upsertRecord(connection, MEASUREMENTS, measurement);
      await connection.runAsync(UPDATE_ACTIVITY_BY_FILE_ID, [
        measurement.updatedAt,
        measurement.fileId,
      ]);
    }
  });
}
