import { z } from 'zod';

import { toCalendarDate } from './calendarDate';
import { normalizeChartNumber } from './chartNumber';
import { normalizeLine } from './normalizeLine';
import { SEXES } from './patient';

export const PATIENT_LIMITS = {
  maxNameLength: 100,
  maxChartNumberLength: 40,
  maxNotesLength: 5000,
  minBirthYear: 1900,
};

/** The codes that appear as messages of field errors. */
export type PatientErrorCode =
  | 'nameRequired'
  | 'nameTooLong'
  | 'chartNumberTooLong'
  | 'chartNumberDuplicate'
  | 'birthDateInvalid'
  | 'birthDateInFuture'
  | 'notesTooLong';

function createTextSchema(
  normalizeText: (text: string) => string,
  maxLength: number,
  errorCode: PatientErrorCode,
): z.ZodString {
  return z
    .string()
    .overwrite(normalizeText)
    .normalize('NFC')
    .refine((text) => [...text].length <= maxLength, errorCode);
}

function convertEmptyToNull(text: string): string | null {
  return text === '' ? null : text;
}

/** Validates the form's values and converts them to PatientFields. */
export const patientFormSchema = z.object({
  name: createTextSchema(normalizeLine, PATIENT_LIMITS.maxNameLength, 'nameTooLong').min(
    1,
    'nameRequired',
  ),
  chartNumber: createTextSchema(
    normalizeChartNumber,
    PATIENT_LIMITS.maxChartNumberLength,
    'chartNumberTooLong',
  ).transform(convertEmptyToNull),
  birthDate: z.iso
    .date('birthDateInvalid')
    .refine((date) => date >= `${PATIENT_LIMITS.minBirthYear}-01-01`, 'birthDateInvalid')
    .refine((date) => date <= toCalendarDate(new Date()), 'birthDateInFuture')
    .nullable(),
  sex: z.enum(SEXES),
  notes: createTextSchema(
    (text) => text.trim(),
    PATIENT_LIMITS.maxNotesLength,
    'notesTooLong',
  ).transform(convertEmptyToNull),
});

export type PatientFormValues = z.input<typeof patientFormSchema>;
