import { normalizeLine } from './normalizeLine';

/** The patient list shows "#" before a chart number, so users may type it too. */
export function normalizeChartNumber(text: string): string {
  return normalizeLine(text).replace(/^# ?/, '');
}

/** Returns the key under which chart numbers must be unique: trimmed and case-folded. */
export function getChartNumberKey(chartNumber: string): string {
  // Upper-casing first applies expansions such as "ß" to "SS", as Unicode case folding does.
  return chartNumber.trim().normalize('NFC').toUpperCase().toLowerCase();
}

export class DuplicateChartNumberError extends Error {
  constructor(existingPatientId: string) {
    super(`chartNumber is already assigned to patientId ${existingPatientId}`);
    this.name = 'DuplicateChartNumberError';
  }
}
