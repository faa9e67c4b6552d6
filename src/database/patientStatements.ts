import { DuplicateChartNumberError, getChartNumberKey } from '@/domain/patient/chartNumber';
import type { Patient, PatientListItem } from '@/domain/patient/patient';
import { getSearchableText, getSearchTerms } from '@/domain/patient/patientSearch';
import type { PatientQuery } from '@/interfaces/Repository';

import type { SqlConnection } from './SqlConnection';
import { PATIENTS, type Table } from './tables';
import { selectRecords, upsertRecord } from './tableStatements';

interface IndexedPatient extends Patient {
  chartNumberKey: string | null;
  searchableText: string;
}

const INDEXED_PATIENTS: Table<IndexedPatient> = {
  ...PATIENTS,
  scalarColumns: [...PATIENTS.scalarColumns, 'chartNumberKey', 'searchableText'],
};

const PATIENT_LIST_ITEMS: Table<PatientListItem> = {
  ...PATIENTS,
  scalarColumns: [...PATIENTS.scalarColumns, 'lastActivityAt'],
};

export function selectPatientPage(
  connection: SqlConnection,
  { searchText, offset, limit }: PatientQuery,
): Promise<PatientListItem[]> {
  const terms = getSearchTerms(searchText);
  // instr, unlike LIKE, gives "%" and "_" in a term no special meaning.
  const conditions = ['TRUE', ...terms.map(() => 'instr(searchableText, ?) > 0')];
  return selectRecords(
    connection,
    PATIENT_LIST_ITEMS,
    `WHERE ${conditions.join(' AND ')} ORDER BY lastActivityAt DESC, id LIMIT ? OFFSET ?`,
    [...terms, limit, offset],
  );
}

export async function selectPatientByChartNumber(
  connection: SqlConnection,
  chartNumber: string,
): Promise<Patient | null> {
  const [patient] = await selectRecords(connection, PATIENTS, 'WHERE chartNumberKey = ?', [
    getChartNumberKey(chartNumber),
  ]);
  return patient ?? null;
}

export async function upsertPatient(connection: SqlConnection, patient: Patient): Promise<void> {
  const { chartNumber } = patient;
  if (chartNumber !== null) {
    const existingPatient = await selectPatientByChartNumber(connection, chartNumber);
    if (existingPatient && existingPatient.id !== patient.id) {
      throw new DuplicateChartNumberError(existingPatient.id);
    }
  }
  await upsertRecord(connection, INDEXED_PATIENTS, {
    ...patient,
    chartNumberKey: chartNumber === null ? null : getChartNumberKey(chartNumber),
    searchableText: getSearchableText(patient),
  });
}
