import type { SeriesDetails } from './seriesDetails';
import type { PatientFields } from '../patient/patient';
import { foldText } from '../patient/patientSearch';

const TITLE_PATTERN = /^\s*((dra?|sra?|srta|mrs?|ms|miss|profa?)\.?)?\s*$/i;

/**
 * The components are "family^given^middle^prefix^suffix". A prefix that is not a title means that
 * the exporter replaced each space with "^", so every component is part of the name.
 */
function formatRepresentation(representation: string): string {
  const components = representation.split('^');
  const [family, given, middle, prefix = '', ...suffixes] = components;
  const words = TITLE_PATTERN.test(prefix) ? [given, middle, family, ...suffixes] : components;
  return words.join(' ').trim().replace(/\s+/g, ' ');
}

/** A PatientName has up to three representations: alphabetic, ideographic and phonetic. */
function listRepresentations(patientName: string): string[] {
  return patientName
    .split('=')
    .map(formatRepresentation)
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
