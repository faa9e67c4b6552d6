import { z } from 'zod';

import { toLocalDate } from './calendarDate';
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

function createTextSchema(maxLength: number, errorCode: PatientErrorCode): z.ZodString {
  return z
    .string()
    .trim()
    .normalize('NFC')
    .refine((text) => [...text].length <= maxLength, errorCode);
}

function convertEmptyToNull(text: string): string | null {
  return text === '' ? null : text;
}

/** Validates the form's values and converts them to PatientFields. */
export const patientFormSchema = z.object({
  name: createTextSchema(PATIENT_LIMITS.maxNameLength, 'nameTooLong').min(1, 'nameRequired'),
  chartNumber: createTextSchema(
    PATIENT_LIMITS.maxChartNumberLength,
    'chartNumberTooLong',
  ).transform(convertEmptyToNull),
  birthDate: z.iso
    .date('birthDateInvalid')
    .refine((date) => date >= `${PATIENT_LIMITS.minBirthYear}-01-01`, 'birthDateInvalid')
    .refine((date) => date <= toLocalDate(new Date()), 'birthDateInFuture')
    .nullable(),
  sex: z.enum(SEXES),
  notes: createTextSchema(PATIENT_LIMITS.maxNotesLength, 'notesTooLong').transform(
    convertEmptyToNull,
  ),
});

export type PatientFormValues = z.input<typeof patientFormSchema>;
