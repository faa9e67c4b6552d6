import {
  type AnalysisField,
  getFieldRange,
  getToothFieldId,
  hasContralateralMismatch,
} from '@/domain/analysis/analysisField';
import { DECIMAL_KEY, parseLength } from '@/domain/analysis/lengthEntry';
import { getContralateralTooth } from '@/domain/dentition/tooth';
import type { FieldError } from '@/helpers/analyses/evaluateForm';
import type { Verdict } from '@/helpers/analyses/resultSection';
import type { Localizer } from '@/i18n/localizer';

import type { AnalysisFormState } from './analysisFormStore';

/** Only "contralateralMismatch" does not block saving. */
export type FieldIssue = FieldError | 'skipped' | 'contralateralMismatch';

export function isBeingEntered(state: AnalysisFormState, fieldId: string): boolean {
  return state.entrySource !== null && state.activeField?.id === fieldId;
}

export function selectFieldText(
  state: AnalysisFormState,
  { id }: AnalysisField,
  { t, formatDecimal }: Localizer,
): string {
  const text = state.draft.texts[id] ?? '';
  if (isBeingEntered(state, id)) {
    // Keyboard text is never rewritten: a native input drops updates during a burst of keys.
    if (state.entrySource === 'keyboard') return text;
    return text.replace(DECIMAL_KEY, t('analyses:keypad.decimalSeparator'));
  }
  const lengthMm = parseLength(text);
  return lengthMm === null ? text : formatDecimal(lengthMm, 1);
}

function isSkipped(state: AnalysisFormState, field: AnalysisField): boolean {
  if (field === state.activeField || !state.missingFields.includes(field)) return false;
  const laterFields = state.requiredFields.slice(state.requiredFields.indexOf(field) + 1);
  return laterFields.some(({ id }) => state.draft.texts[id]);
}

export function selectFieldIssue(
  state: AnalysisFormState,
  field: AnalysisField,
): FieldIssue | null {
  if (isBeingEntered(state, field.id)) {
    // Further characters can complete any text except a number that is already too large.
    const lengthMm = parseLength(state.draft.texts[field.id] ?? '') ?? 0;
    return lengthMm > getFieldRange(field).maxMm ? 'outOfRange' : null;
  }
  const error = state.errors[field.id];
  if (error) return error;
  if (isSkipped(state, field)) return 'skipped';
  const hasMismatch =
    field.kind === 'tooth' &&
    !isBeingEntered(state, getToothFieldId(getContralateralTooth(field.fdi))) &&
    hasContralateralMismatch(state.values.lengthsMm, field.fdi);
  return hasMismatch ? 'contralateralMismatch' : null;
}

export function selectIsDirty({
  method,
  values,
  initialValues,
  errors,
}: AnalysisFormState): boolean {
  return (
    values.probability !== initialValues.probability ||
    method.fields.some(
      ({ id }) => errors[id] || values.lengthsMm[id] !== initialValues.lengthsMm[id],
    )
  );
}

/** Says that the form is complete, or why it cannot be saved. */
export function selectSaveStatus(state: AnalysisFormState, localizer: Localizer): Verdict {
  const { t } = localizer;
  const { method, errors, missingFields, results } = state;
  // An unfinished entry, such as the 1 of 10.4, counts as missing and not as invalid.
  const invalidCount = method.fields.filter(
    (field) => errors[field.id] && selectFieldIssue(state, field),
  ).length;
  const missingCount = method.fields.filter(
    (field) => errors[field.id] || missingFields.includes(field),
  ).length;
  if (invalidCount > 0)
    return { label: t('analyses:form.invalid', { invalidCount }), tone: 'danger' };
  if (missingCount > 0)
    return { label: t('analyses:form.missing', { missingCount }), tone: 'neutral' };
  const rejectionLabel = !results && method.getRejectionLabel?.(localizer);
  if (rejectionLabel) return { label: rejectionLabel, tone: 'danger' };
  const partialLabel = results && method.getPartialResultLabel?.(localizer, results);
  return { label: partialLabel ?? t('analyses:form.complete'), tone: 'success', status: 'within' };
}
