import { createStore, type StoreApi } from 'zustand';

import type { AnalysisField } from '@/domain/analysis/analysisField';
import type { Arch } from '@/domain/dentition/arch';
import type { Vector3 } from '@/domain/math/vector3';
import {
  type FieldInProgress,
  type FieldPoints,
  getFieldArch,
  type PointPair,
} from '@/domain/scan/fieldGeometry';

interface MeasuringRunActions {
  setFirstPoint(position: Vector3 | null): void;
  /** Sets the points of the active field, and selects the next field that has none. */
  completeField(points: PointPair): void;
  /** Replaces the points of any field, and keeps the selection. */
  adjustField(field: AnalysisField, points: PointPair): void;
  selectField(field: AnalysisField): void;
  selectArch(arch: Arch): void;
  skipField(): void;
  /** Removes a single first point, or else reverts the last change and selects its field. */
  undoChange(): void;
}

/** The progress of measuring a method's teeth and spaces on scans. */
export interface MeasuringRun {
  /** In measuring order. */
  fields: AnalysisField[];
  fieldPoints: FieldPoints;
  activeField: AnalysisField;
  /** Each field is measured or skipped. `activeField` then only selects the arch that is shown. */
  isFinished: boolean;
  firstPoint: Vector3 | null;
  skippedFields: AnalysisField[];
  /** Oldest first. */
  changes: { field: AnalysisField; previousPoints: PointPair | null }[];
  actions: MeasuringRunActions;
}

export type MeasuringRunStore = StoreApi<MeasuringRun>;

function createActions({ getState, setState }: MeasuringRunStore): MeasuringRunActions {
  function selectField(activeField: AnalysisField): void {
    setState({ activeField, firstPoint: null, isFinished: false });
  }

  function selectNextField(): void {
    const { fields, fieldPoints, activeField, skippedFields } = getState();
    const nextField = [...fields.slice(fields.indexOf(activeField)), ...fields].find(
      (field) => !fieldPoints[field.id] && !skippedFields.includes(field),
    );
    setState({ activeField: nextField ?? activeField, firstPoint: null, isFinished: !nextField });
  }

  function adjustField(field: AnalysisField, points: PointPair): void {
    setState(({ fieldPoints, changes }) => ({
      fieldPoints: { ...fieldPoints, [field.id]: points },
      changes: [...changes, { field, previousPoints: fieldPoints[field.id] ?? null }],
    }));
  }

  return {
    selectField,
    adjustField,
    setFirstPoint: (firstPoint) => setState({ firstPoint }),
    completeField(points) {
      adjustField(getState().activeField, points);
      selectNextField();
    },
    selectArch(arch) {
      const { fields, fieldPoints } = getState();
      const archFields = fields.filter((field) => getFieldArch(field) === arch);
      const activeField = archFields.find(({ id }) => !fieldPoints[id]) ?? archFields[0];
      setState({ activeField, firstPoint: null });
    },
    skipField() {
      setState((run) => ({ skippedFields: [...run.skippedFields, run.activeField] }));
      selectNextField();
    },
    undoChange() {
      const { firstPoint, fieldPoints, changes } = getState();
      const change = changes.at(-1);
      if (firstPoint || !change) {
        setState({ firstPoint: null });
        return;
      }
      setState({
        fieldPoints: { ...fieldPoints, [change.field.id]: change.previousPoints },
        changes: changes.slice(0, -1),
      });
      selectField(change.field);
    },
  };
}

/** Starts at `fieldInProgress`, or else at the first of `fields` that has no `fieldPoints`. */
export function createMeasuringRunStore(
  fields: AnalysisField[],
  fieldPoints: FieldPoints,
  fieldInProgress: FieldInProgress | null,
): MeasuringRunStore {
  const firstMissingField = fields.find(({ id }) => !fieldPoints[id]);
  return createStore((_set, _get, store) => ({
    fields,
    fieldPoints,
    activeField: firstMissingField ?? fields[0],
    isFinished: !firstMissingField,
    firstPoint: null,
    ...fieldInProgress,
    skippedFields: [],
    changes: [],
    actions: createActions(store),
  }));
}
