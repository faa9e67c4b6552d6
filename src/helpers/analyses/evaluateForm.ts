import {
  type AnalysisField,
  type FieldLengths,
  getFieldRange,
} from '@/domain/analysis/analysisField';
import { parseLength } from '@/domain/analysis/lengthEntry';
import { isInRange } from '@/domain/analysis/lengthRange';

import type { AnalysisValues, MethodDescription } from './methodDescription';

/** AnalysisValues as entered: each length is still text. */
export interface FormDraft extends Omit<AnalysisValues, 'lengthsMm'> {
  /** By field id. */
  texts: Partial<Record<string, string>>;
}

export type FieldError = 'notANumber' | 'outOfRange';

export interface FormEvaluation {
  /** Holds the valid lengths only. */
  values: AnalysisValues;
  /** By field id. */
  errors: Partial<Record<string, FieldError>>;
  requiredFields: AnalysisField[];
  /** The required fields without a valid length. */
  missingFields: AnalysisField[];
  inputs: object;
  results: object | null;
  flaggedTeeth: number[];
  canSave: boolean;
}

export function evaluateForm(
  method: MethodDescription,
  { texts, ...options }: FormDraft,
): FormEvaluation {
  const lengthsMm: FieldLengths = {};
  const errors: FormEvaluation['errors'] = {};
  for (const field of method.fields) {
    const text = texts[field.id]?.trim();
    if (!text) continue;
    const lengthMm = parseLength(text);
    if (lengthMm === null) errors[field.id] = 'notANumber';
    else if (isInRange(lengthMm, getFieldRange(field))) lengthsMm[field.id] = lengthMm;
    else errors[field.id] = 'outOfRange';
  }

  const values = { ...options, lengthsMm };
  const requiredFields = method.getRequiredFields?.(lengthsMm) ?? method.fields;
  const missingFields = requiredFields.filter(({ id }) => lengthsMm[id] === undefined);
  const inputs = method.toInputs(values);
  const results = missingFields.length === 0 ? method.calculateResults(inputs) : null;
  const flaggedTeeth = (results && method.getFlaggedTeeth?.(results)) ?? [];
  const canSave = results !== null && Object.keys(errors).length === 0;
  return { values, errors, requiredFields, missingFields, inputs, results, flaggedTeeth, canSave };
}
