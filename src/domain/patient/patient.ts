import type { CalendarDate } from './calendarDate';

export const SEXES = ['F', 'M', 'other', 'unspecified'] as const;
type Sex = (typeof SEXES)[number];

/** The fields that the user edits. */
export interface PatientFields {
  name: string;
  chartNumber: string | null;
  birthDate: CalendarDate | null;
  sex: Sex;
  notes: string | null;
}

/** Timestamps in all records are ISO 8601 strings in UTC, so they sort as text. */
export interface Patient extends PatientFields {
  id: string;
  createdAt: string;
  updatedAt: string;
}

export interface PatientListItem extends Patient {
  /** The latest `updatedAt` written for the patient or their analyses, files or measurements. */
  lastActivityAt: string;
}
