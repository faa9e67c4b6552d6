import { createStore, type StoreApi } from 'zustand';

import type { AnalysisField, FieldLengths } from '@/domain/analysis/analysisField';
import { appendKey, isKeypadEntryComplete } from '@/domain/analysis/lengthEntry';
import type { MoyersProbability } from '@/domain/analysis/moyersTable';
import type { ScanSource } from '@/domain/analysis/scanSource';
import { evaluateForm, type FormDraft, type FormEvaluation } from '@/helpers/analyses/evaluateForm';
import type { AnalysisValues, MethodDescription } from '@/helpers/analyses/methodDescription';

export interface AnalysisFormActions {
  selectField(field: AnalysisField | null): void;
  selectPreviousField(): void;
  /** After the last field, selects the first one that blocks saving, or none. */
  selectNextField(): void;
  /** Returns the focus to the active field, which a caliper cannot type into without it. */
  requestFocus(): void;
  /** `key` is a digit or DECIMAL_KEY. The first key replaces the active field's value. */
  pressKey(key: string): void;
  pressBackspace(): void;
  /** Takes text from a hardware keyboard, a caliper or the clipboard. It never advances. */
  typeText(field: AnalysisField, text: string): void;
  submitText(field: AnalysisField): void;
  blurField(field: AnalysisField): void;
  setProbability(probability: MoyersProbability): void;
  /** Sets the method's fields that `lengthsMm` has, and keeps the others. */
  fillFields(lengthsMm: FieldLengths, scanSources?: ScanSource[]): void;
}

/** The evaluation always includes the entry in progress, so saving needs no commit step. */
export interface AnalysisFormState extends FormEvaluation {
  method: MethodDescription;
  initialValues: AnalysisValues;
  draft: FormDraft;
  activeField: AnalysisField | null;
  /** Where the active field's unfinished text comes from, or null when it has none. */
  entrySource: 'keypad' | 'keyboard' | null;
  /** The active field's input takes the focus whenever this changes. */
  focusRequestCount: number;
  actions: AnalysisFormActions;
}

export type AnalysisFormStore = StoreApi<AnalysisFormState>;

function toTexts(lengthsMm: FieldLengths): FormDraft['texts'] {
  const entries = Object.entries(lengthsMm).filter(([, lengthMm]) => lengthMm !== undefined);
  return Object.fromEntries(entries.map(([fieldId, lengthMm]) => [fieldId, String(lengthMm)]));
}

function createActions(
  method: MethodDescription,
  { getState, setState }: AnalysisFormStore,
): AnalysisFormActions {
  const { fields } = method;

  function updateDraft(changes: Partial<FormDraft>): void {
    const draft = { ...getState().draft, ...changes };
    setState({ draft, ...evaluateForm(method, draft) });
  }

  function enterText(field: AnalysisField, text: string, entrySource: 'keypad' | 'keyboard'): void {
    setState({ activeField: field, entrySource });
    updateDraft({ texts: { ...getState().draft.texts, [field.id]: text } });
  }

  function getKeypadText({ id }: AnalysisField): string {
    const { entrySource, draft } = getState();
    return entrySource === 'keypad' ? (draft.texts[id] ?? '') : '';
  }

  function finishEntry(nextField: AnalysisField | null): void {
    setState({ activeField: nextField, entrySource: null });
  }

  function findBlockingField(): AnalysisField | null {
    const { missingFields, errors } = getState();
    return missingFields[0] ?? fields.find(({ id }) => errors[id]) ?? null;
  }

  function findNextField(field: AnalysisField): AnalysisField | null {
    const nextField = fields[fields.indexOf(field) + 1];
    if (!nextField) return findBlockingField();
    if (nextField.kind === field.kind) return nextField;
    // When only the lower teeth are measured, their spaces must not go into the upper arch's fields.
    return getState().missingFields.find(({ kind }) => kind === nextField.kind) ?? nextField;
  }

  function selectPreviousField(): void {
    const { activeField } = getState();
    const activeIndex = activeField ? fields.indexOf(activeField) : fields.length;
    finishEntry(fields[Math.max(activeIndex - 1, 0)]);
  }

  function requestFocus(): void {
    setState({ focusRequestCount: getState().focusRequestCount + 1 });
  }

  function isTypingIn(field: AnalysisField): boolean {
    return getState().activeField === field && getState().entrySource === 'keyboard';
  }

  return {
    selectField(field) {
      if (field !== getState().activeField) finishEntry(field);
    },
    selectPreviousField,
    selectNextField() {
      const { activeField } = getState();
      finishEntry(activeField ? findNextField(activeField) : fields[0]);
    },
    requestFocus,
    pressKey(key) {
      const { activeField } = getState();
      if (!activeField) return;
      const text = appendKey(getKeypadText(activeField), key, activeField.kind);
      if (text !== '') enterText(activeField, text, 'keypad');
      if (isKeypadEntryComplete(text)) finishEntry(findNextField(activeField));
    },
    pressBackspace() {
      const { activeField, draft } = getState();
      if (activeField && draft.texts[activeField.id]) {
        enterText(activeField, getKeypadText(activeField).slice(0, -1), 'keypad');
      } else {
        selectPreviousField();
      }
    },
    typeText: (field, text) => enterText(field, text, 'keyboard'),
    submitText(field) {
      // A caliper's CR+LF submits twice; the second submit follows no text and must not skip a
      // tooth. The last field stays active, because on Android a blur would pass the LF to a button.
      if (isTypingIn(field)) finishEntry(findNextField(field) ?? field);
    },
    blurField(field) {
      if (isTypingIn(field)) finishEntry(field);
    },
    setProbability: (probability) => updateDraft({ probability }),
    fillFields(lengthsMm, scanSources = []) {
      const { draft } = getState();
      updateDraft({
        texts: { ...draft.texts, ...toTexts(lengthsMm) },
        scanSources: [...(draft.scanSources ?? []), ...scanSources],
      });
      finishEntry(findBlockingField());
      requestFocus();
    },
  };
}

export function createAnalysisFormStore(
  method: MethodDescription,
  initialValues: AnalysisValues,
): AnalysisFormStore {
  const { lengthsMm, ...options } = initialValues;
  const draft = { ...options, texts: toTexts(lengthsMm) };
  const evaluation = evaluateForm(method, draft);
  return createStore((_set, _get, store) => ({
    ...evaluation,
    method,
    initialValues,
    draft,
    activeField: evaluation.missingFields[0] ?? null,
    entrySource: null,
    focusRequestCount: 0,
    actions: createActions(method, store),
  }));
}
