import type { SeriesDetails } from './seriesDetails';
import type { PatientFields } from '../patient/patient';
import { foldText } from '../patient/patientSearch';

/** A PatientName has up to three representations, each "family^given^middle^prefix^suffix". */
function listRepresentations(patientName: string): string[] {
  return patientName
    .split('=')
    .map((representation) => {
      const [family, given, middle, , suffix] = representation.split('^');
      return [given, middle, family, suffix].join(' ').trim().replace(/\s+/g, ' ');
    })
    .filter((name) => name !== '');
}

/** Formats "Silva^Ana^Maria" as "Ana Maria Silva". */
export function formatPersonName(patientName: string): string {
  return listRepresentations(patientName)[0] ?? '';
}

function getComparableName(name: string): string {
  return (foldText(name).match(/[^\s,._-]+/g) ?? []).sort().join(' ');
}

/** Compares the values that both sides have. Names ignore word order, case and accents. */
export function hasIdentityConflict(
  { patientName, patientBirthDate }: Pick<SeriesDetails, 'patientName' | 'patientBirthDate'>,
  { name, birthDate }: Pick<PatientFields, 'name' | 'birthDate'>,
): boolean {
  const studyNames = listRepresentations(patientName ?? '').map(getComparableName);
  const hasNameConflict = studyNames.length > 0 && !studyNames.includes(getComparableName(name));
  const hasBirthDateConflict =
    patientBirthDate !== null && birthDate !== null && patientBirthDate !== birthDate;
  return hasNameConflict || hasBirthDateConflict;
}
